import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { getDocumentProxy } from 'unpdf';

export interface TextLayer {
  pages: number;
  read(page: number): Promise<string>;
  close(): Promise<void>;
}

/** Without these, text in a Chinese, Japanese or Korean font that is not embedded comes out empty. */
const CMAPS = fileURLToPath(new URL('./cmaps/', import.meta.url));

/** Resolves to `undefined` for a file that needs a password. */
export async function openTextLayer(
  path: string,
): Promise<TextLayer | undefined> {
  // pdf.js refuses a Buffer, so it gets a plain view of the same memory.
  const { buffer, byteOffset, length } = await readFile(path);
  const document = await getDocumentProxy(
    new Uint8Array(buffer, byteOffset, length),
    {
      cMapUrl: CMAPS,
      cMapPacked: true,
      standardFontDataUrl: undefined,
      verbosity: 0,
    },
  ).catch((error: Error) => {
    if (error.name !== 'PasswordException') {
      throw error;
    }
  });
  return document
    ? {
        pages: document.numPages,
        async read(number) {
          const page = await document.getPage(number + 1);
          const { items } = await page.getTextContent();
          page.cleanup();
          return items
            .map(item =>
              'str' in item ? item.str + (item.hasEOL ? '\n' : '') : '',
            )
            .join('');
        },
        close: () => document.loadingTask.destroy(),
      }
    : undefined;
}
