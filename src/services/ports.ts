/**
 * What the app needs from a device. `x.ts` gives each port on a phone, `x.web.ts` in a browser.
 */

/** Thrown by a store or a file that cannot be written for lack of room. */
export class DiskFullError extends Error {}

/**
 * Encrypted text by key. A write shows in `get` at once and is durable when its promise resolves;
 * if it rejects, the old value is back. Writes land in order, and none spans two keys.
 * A value holds no NUL and no lone surrogate, which a phone would not give back.
 * Keep keys few: each new one rewrites MMKV's index of keys on iOS.
 */
export interface TextStore {
  get(key: string): string | undefined;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface ByteRange {
  start: number;
  /** Exclusive. */
  end: number;
}

/** Nothing shows under the file's name until `commit`. */
export interface SealedFileWriter {
  append(bytes: Uint8Array): Promise<void>;
  commit(): Promise<void>;
  abort(): Promise<void>;
}

/** Files encrypted in chunks, so that any range can be read without the rest. */
export interface SealedFiles {
  /** Every committed file, with the size of its content. */
  list(): Promise<{ name: string; size: number }[]>;
  create(name: string): Promise<SealedFileWriter>;
  read(name: string, range?: ByteRange): Promise<Uint8Array>;
  remove(name: string): Promise<void>;
}

/** The stores and files under one data key. */
export interface SealedStorage {
  /** Opening costs time in proportion to the store's size, so rarely used data gets its own. */
  openStore(name: string): Promise<TextStore>;
  files: SealedFiles;
  /** Page text, one file a document. Kept apart, so that listing `files` stays quick. */
  texts: SealedFiles;
}

export interface Sha256 {
  update(bytes: Uint8Array): void;
  hex(): string;
}

export interface ByteRequest {
  method: 'GET' | 'POST';
  url: string;
  headers: Record<string, string>;
  body?: Uint8Array;
}

export interface ByteReply {
  status: number;
  /** With lower-case names. */
  headers: Record<string, string>;
  body: Uint8Array;
}

/** Moves raw bytes over HTTP. Resolves on any status, and rejects when no reply arrives. */
export type SendBytes = (request: ByteRequest) => Promise<ByteReply>;

export interface Signal<T> {
  current(): T;
  subscribe(listener: (value: T) => void): () => void;
}

export interface Clock {
  now(): number;
  /** Returns a function that cancels the call. */
  after(ms: number, call: () => void): () => void;
}

/** The abilities that an unlocked workspace runs on. */
export interface DevicePorts {
  storage: SealedStorage;
  clock: Clock;
  createSha256(): Sha256;
  /** Whether the device has a network at all; our server may still be out of reach. */
  connected: Signal<boolean>;
  foreground: Signal<boolean>;
}
