import type { SealedFiles } from '../services/ports';
import { fromUtf8, toUtf8 } from '../services/utf8';

const FORMAT = '1';
const PAGE_BREAK = '\f';
const PAGE_BREAK_BYTE = 12;

/** The text of each document's pages: one sealed file a document, read only when it is needed. */
export class PageTexts {
  constructor(private readonly files: SealedFiles) {}

  async save(documentId: string, pages: readonly string[]): Promise<void> {
    const writer = await this.files.create(documentId);
    try {
      const flat = pages.map(page => page.replace(/\f/g, ' '));
      await writer.append(toUtf8([FORMAT, ...flat, ''].join(PAGE_BREAK)));
      await writer.commit();
    } catch (error) {
      await writer.abort();
      throw error;
    }
  }

  /**
   * Each page is decoded as it is reached, so a long file need not hold the screen.
   * Resolves to `undefined` if the text cannot be read; the server has it too.
   */
  async read(documentId: string): Promise<Iterable<string> | undefined> {
    const bytes = await this.files.read(documentId).catch(() => undefined);
    const pages = bytes && splitPages(bytes);
    return pages?.next().value === FORMAT ? pages : undefined;
  }

  remove(documentId: string): Promise<void> {
    return this.files.remove(documentId);
  }
}

function* splitPages(bytes: Uint8Array): Generator<string> {
  for (
    let start = 0, end;
    (end = bytes.indexOf(PAGE_BREAK_BYTE, start)) >= 0;
    start = end + 1
  ) {
    yield fromUtf8(bytes.subarray(start, end));
  }
}
