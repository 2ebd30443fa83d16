import {
  getDocument,
  PasswordResponses,
  PDFDataRangeTransport,
  type PDFDocumentProxy,
  PDFWorker,
  VerbosityLevel,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { ShownFile } from '../../src/domain/viewerMessages';
import { readBytes } from './host';
import { takeWorker } from './workers';

export type Pages = Pick<PDFDocumentProxy, 'numPages' | 'getPage'>;

const CHUNK = 128 * 1024;
/** pdf.js may ask for a whole damaged file at once; no single message should carry that. */
const LONGEST_READ = 8 * CHUNK;

class Ranges extends PDFDataRangeTransport {
  constructor(
    private readonly file: ShownFile,
    private readonly onFail: () => void,
  ) {
    super(file.size, null);
  }

  override requestDataRange(begin: number, end: number) {
    this.gather(begin, Math.min(end, this.file.size))
      .then(bytes => this.onDataRange(begin, bytes))
      .catch(this.onFail);
  }

  private async gather(begin: number, stop: number) {
    const { id } = this.file;
    const bytes = new Uint8Array(stop - begin);
    for (let start = begin; start < stop; start += LONGEST_READ) {
      const end = Math.min(stop, start + LONGEST_READ);
      const part = await readBytes({ kind: 'range', id, start, end });
      bytes.set(part, start - begin);
    }
    return bytes;
  }
}

/** Character maps, standard fonts and image decoders come from the app too. */
class AppAssets {
  fetch({ filename }: { filename: string }) {
    return readBytes({ kind: 'asset', name: filename });
  }
}

interface Options {
  /** Reads the whole file, and checks every page's entry before it opens: pdf.js then repairs them. */
  thorough: boolean;
  password?: string;
  onLocked(wrongPassword: boolean): void;
  onFail(): void;
}

/**
 * Each file gets a worker of its own: one that hangs cannot hold up the next, and closing it
 * gives back all of its memory.
 */
export function openFile(
  file: ShownFile,
  { thorough, password, onLocked, onFail }: Options,
) {
  const port = takeWorker();
  port.addEventListener('error', onFail);
  const verbosity = VerbosityLevel.ERRORS;
  const task = getDocument({
    worker: PDFWorker.create({ port, verbosity }),
    range: new Ranges(file, onFail),
    rangeChunkSize: CHUNK,
    password,
    disableAutoFetch: !thorough,
    disableStream: true,
    BinaryDataFactory: AppAssets,
    useWorkerFetch: false,
    useSystemFonts: false,
    verbosity,
  });

  let answer: ((password: string) => void) | undefined;
  task.onPassword = (update: (password: string) => void, reason: number) => {
    answer = update;
    onLocked(reason === PasswordResponses.INCORRECT_PASSWORD);
  };

  return {
    opened: task.promise,
    unlock: (typed: string) => answer?.(typed),
    close() {
      // An orderly end also takes the file's fonts out of the page, but a busy worker never answers.
      const patience = new Promise(resolve => setTimeout(resolve, 2000));
      void Promise.race([task.destroy().catch(() => {}), patience]).then(() =>
        port.terminate(),
      );
    },
  };
}
