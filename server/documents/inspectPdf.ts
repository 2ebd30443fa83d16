import type { PDFiumLibrary } from '@hyzyla/pdfium';
import { LIMITS } from '../../src/domain/limits';
import { tooLarge } from '../failure';
import { readUpTo } from '../readUpTo';

/** Readers look for the header in the first kilobyte only. */
const HEADER_BYTES = 1024;
const PADDING_BYTES = 64 * 1024;

let library: Promise<PDFiumLibrary> | undefined;
const pdfium = () =>
  (library ??= import('@hyzyla/pdfium').then(loaded =>
    loaded.PDFiumLibrary.init(),
  ));

/** PDFium repairs a file that is cut short, and so would pass one with pages or revisions missing. */
function endsProperly(file: Buffer): boolean {
  const tail = file.subarray(-PADDING_BYTES).toString('latin1');
  const marker = tail.lastIndexOf('%%EOF');
  return marker >= 0 && !/\d\s+\d+\s+obj|xref/.test(tail.slice(marker));
}

async function countPages(file: Buffer): Promise<number | undefined> {
  const reader = await pdfium();
  try {
    const pdf = await reader.loadDocument(file);
    const pages = pdf.getPageCount();
    pdf.destroy();
    return pages;
  } catch (error) {
    const { message } = error as Error;
    if (message.startsWith('Password required')) {
      return undefined;
    }
    throw new Error(`The PDF is damaged and cannot be opened (${message})`);
  }
}

export const readPdf = (path: string) =>
  readUpTo(path, 'The file', LIMITS.pdfBytes);

/** Throws the cause if the file cannot be a document. A file with a password has no page count. */
export async function inspectPdf(
  bytes: Uint8Array,
): Promise<{ pages?: number }> {
  if (bytes.length > LIMITS.pdfBytes) {
    throw tooLarge('The file', LIMITS.pdfBytes);
  }
  const file = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  if (!file.subarray(0, HEADER_BYTES).includes('%PDF-')) {
    throw new Error(
      file.length ? 'The file is not a PDF' : 'The file is empty, not a PDF',
    );
  }
  if (!endsProperly(file)) {
    throw new Error('The PDF is cut short: its end is missing');
  }
  const pages = await countPages(file);
  if (pages === 0) {
    throw new Error('The PDF has no pages');
  }
  if (pages !== undefined && pages > LIMITS.pdfPages) {
    throw new Error(
      `The PDF has ${pages} pages, more than the limit of ${LIMITS.pdfPages}`,
    );
  }
  return { pages };
}
