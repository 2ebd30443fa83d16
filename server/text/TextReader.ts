import type { FileText } from '../../src/domain/wire';
import { ReaderProcess } from './ReaderProcess';
import type { PageReading, Step } from './steps';

const MB = 1024 * 1024;

const TEXT_CAPS = {
  memoryBytes: 1536 * MB,
  /** For opening a file, or reading one page. */
  stepMs: 2 * 60_000,
  fileMs: 30 * 60_000,
  /** After so many pages have failed, the rest of the file is left. */
  failures: 5,
  pageChars: 50_000,
  fileChars: 10_000_000,
};

export interface TextReaderOptions {
  /** Holds a `.traineddata` file for each language to recognise besides English. */
  ocrFolder?: string;
  /** Hears why a page was left unread. */
  onSkipped?(page: number, cause: unknown): void;
  caps?: Partial<typeof TEXT_CAPS>;
  script?: URL;
}

/** What OCR has read of one file so far, by page. */
export type Recognised = Record<number, PageReading>;

/** Starting the process takes longer than reading most files, so it waits a while for the next. */
const LINGER_MS = 10_000;

/** Leaves out control characters, which no database or screen wants. */
const tidy = (text: string) =>
  text
    .replace(/[^\P{Cc}\n]|\p{Cs}/gu, ' ')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n\s*/g, '\n')
    .trim();

const hasWords = (text: string) => /[\p{L}\p{N}]/u.test(text);

/** Reads the text of PDFs, one at a time, with OCR for the pages that have none. */
export class TextReader {
  private readonly caps;
  private process?: ReaderProcess;
  private lingering?: NodeJS.Timeout;

  constructor(private readonly options: TextReaderOptions = {}) {
    this.caps = { ...TEXT_CAPS, ...options.caps };
  }

  /**
   * A page that passes a cap or cannot be read has the source `none`, and a file with a password
   * has no pages. Rejects if the file cannot be opened, or on `signal`. OCR adds each page to
   * `recognised` and skips those already there, so that an interrupted file need not start again.
   */
  async read(
    path: string,
    signal: AbortSignal,
    recognised: Recognised = {},
  ): Promise<FileText> {
    clearTimeout(this.lingering);
    try {
      return { pages: await this.readPages(path, signal, recognised) };
    } finally {
      this.lingering = setTimeout(() => this.close(), LINGER_MS).unref();
    }
  }

  close(): void {
    this.process?.kill();
    this.process = undefined;
  }

  private async readPages(
    path: string,
    signal: AbortSignal,
    recognised: Recognised,
  ) {
    const { caps, options } = this;
    const deadline = Date.now() + caps.fileMs;
    const open = () =>
      this.perform(
        { kind: 'open', path, ocrFolder: options.ocrFolder },
        signal,
      );
    const pages: FileText['pages'] = Array.from(
      { length: Number(await open()) },
      () => ({
        text: '',
        source: 'none',
      }),
    );
    const readPage = async (kind: 'text' | 'ocr', page: number) => {
      if (!this.process) {
        await open();
      }
      return (await this.perform({ kind, page }, signal)) as PageReading;
    };
    let room = caps.fileChars;
    let failures = 0;

    // Every text layer is read before any OCR, which is what may run out of time.
    for (const kind of ['text', 'ocr'] as const) {
      for (const [page, { source }] of pages.entries()) {
        if (source !== 'none') {
          continue;
        }
        if (Date.now() > deadline || room <= 0 || failures >= caps.failures) {
          options.onSkipped?.(
            page + 1,
            new Error('The file has passed a cap, and the rest is left'),
          );
          return pages;
        }
        try {
          const read =
            kind === 'ocr'
              ? (recognised[page] ??= await readPage(kind, page))
              : await readPage(kind, page);
          const text = tidy(read.text.slice(0, Math.min(room, caps.pageChars)));
          if (hasWords(text)) {
            pages[page] = { ...read, text, source: kind };
            room -= text.length;
          }
        } catch (error) {
          signal.throwIfAborted();
          failures++;
          options.onSkipped?.(page + 1, error);
        }
      }
    }
    return pages;
  }

  private async perform(step: Step, signal: AbortSignal) {
    const { script = new URL('./text.worker.mjs', import.meta.url) } =
      this.options;
    this.process ??= new ReaderProcess(script, this.caps.memoryBytes);
    try {
      return await this.process.perform(step, this.caps.stepMs, signal);
    } catch (error) {
      this.close();
      throw error;
    }
  }
}
