import type { Readable } from 'node:stream';

export type Chunks = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

/** Both ends are included, as in HTTP. */
export interface Span {
  start: number;
  end: number;
}

export interface StoredBlob {
  /** The SHA-256 of the bytes. */
  key: string;
  size: number;
}

/** How many `add` calls keep a disk or a bucket busy. */
export const FILES_AT_ONCE = 8;

/** PDFs and media, named by their content and so never changed. */
export interface BlobStore {
  /** Resolves once the bytes are durable. If `chunks` throws, nothing is kept. */
  add(chunks: Chunks): Promise<StoredBlob>;
  read(key: string, span?: Span): Promise<Readable>;
  /** Lends the bytes as a file on this machine, for another process to read. */
  withFile(key: string, work: (path: string) => Promise<void>): Promise<void>;
  /** One that is not there is no error. */
  remove(key: string): Promise<void>;
}
