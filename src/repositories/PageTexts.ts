import type { Scan, ScannedPage } from '../domain/text/scan';
import type { SealedFiles } from '../services/ports';
import { fromUtf8, toUtf8 } from '../services/utf8';

const FORMAT = '1';
/** A form feed ends the format and each page. A vertical tab parts a page's text from its scan. */
const PAGE_END = '\f';
const SCAN_START = '\v';

interface StoredPage {
  text: Uint8Array;
  scan?: Uint8Array;
}

function splitPages(bytes: Uint8Array): StoredPage[] {
  const pages: StoredPage[] = [];
  for (
    let start = 0, end;
    (end = bytes.indexOf(PAGE_END.charCodeAt(0), start)) >= 0;
    start = end + 1
  ) {
    const page = bytes.subarray(start, end);
    const parting = page.indexOf(SCAN_START.charCodeAt(0));
    pages.push(
      parting < 0
        ? { text: page }
        : { text: page.subarray(0, parting), scan: page.subarray(parting + 1) },
    );
  }
  return pages;
}

function* textsOf(pages: readonly StoredPage[]) {
  for (const { text } of pages) {
    yield fromUtf8(text);
  }
}

/** The text of each document's pages: one sealed file a document, read only when it is needed. */
export class PageTexts {
  constructor(private readonly files: SealedFiles) {}

  async save(
    documentId: string,
    pages: readonly { text: string; scan?: Scan }[],
  ): Promise<void> {
    const stored = pages.map(
      ({ text, scan }) =>
        text.replace(/[\f\v]/g, ' ') +
        (scan ? SCAN_START + JSON.stringify(scan) : ''),
    );
    const writer = await this.files.create(documentId);
    try {
      await writer.append(toUtf8([FORMAT, ...stored, ''].join(PAGE_END)));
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
    const pages = await this.open(documentId);
    return pages && textsOf(pages);
  }

  async readScans(documentId: string): Promise<ScannedPage[]> {
    return ((await this.open(documentId)) ?? []).flatMap(
      ({ text, scan }, at) =>
        scan
          ? {
              page: at + 1,
              text: fromUtf8(text),
              scan: JSON.parse(fromUtf8(scan)) as Scan,
            }
          : [],
    );
  }

  /** The documents whose text is here. */
  async list(): Promise<string[]> {
    return (await this.files.list()).map(({ name }) => name);
  }

  remove(documentId: string): Promise<void> {
    return this.files.remove(documentId);
  }

  private async open(documentId: string) {
    const bytes = await this.files.read(documentId).catch(() => undefined);
    const [format, ...pages] = bytes ? splitPages(bytes) : [];
    return format && fromUtf8(format.text) === FORMAT ? pages : undefined;
  }
}
