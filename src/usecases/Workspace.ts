import type { SyncApi } from '../api/SyncApi';
import type { Doc } from '../domain/records/document';
import type { User } from '../domain/records/people';
import type { Entry, Overtaken } from '../repositories/outboxFile';
import type { RecordView } from '../repositories/RecordView';
import type {
  ByteRange,
  DevicePorts,
  Signal,
  TextStore,
} from '../services/ports';
import type { Readiness } from '../sync/Downloads';
import type { Intent } from '../sync/entries';
import type { SyncSummary } from '../sync/summary';

export type { Intent, SyncSummary };

export interface Outbox {
  /**
   * Saves the intents in one write, and resolves to their item ids once that is durable. The view
   * shows them at once. Rejects with a `Refusal` or `DiskFullError`, and then nothing is saved.
   * With `hold`, they wait five seconds, or until the app leaves the foreground.
   */
  submit(
    intents: readonly Intent[],
    options?: { hold?: boolean },
  ): Promise<string[]>;
  /** Drops the items if none has been sent or is a signature. Resolves to whether it did. */
  undo(itemIds: readonly string[]): Promise<boolean>;
  /** Whether this device closed the document, by an item that waits or was sent since unlock. */
  closes(documentId: string): boolean;
  /** Whether this device is forwarding the document. */
  forwards(documentId: string): boolean;
  /** The unsent actions, in order. Marking a document opened is left out. */
  waiting: Signal<readonly Entry[]>;
  /** Gives a failed item a new round of attempts. */
  retry(itemId: string): void;
  /** Drops an item that has failed, with the items that build on it. */
  discard(itemId: string): Promise<void>;
  /** Decisions that came second, kept until seen or, if they have a comment, until forgotten. */
  overtaken: Signal<readonly Overtaken[]>;
  markSeen(): Promise<void>;
  forget(documentId: string): Promise<void>;
}

export interface SyncControl {
  summary: Signal<SyncSummary>;
  /** Sends what is due and pulls. Resolves when done or found impossible; never rejects. */
  run(): Promise<void>;
  /** As `run`, and also ends every hold and retries what has failed. */
  flush(): Promise<void>;
}

export interface FileShelf {
  /** The size of a document's file if it is on the device. */
  documentSize(document: Doc): number | undefined;
  /** Downloads the file ahead of the others. Resolves to whether it is now on the device. */
  fetchDocument(document: Doc): Promise<boolean>;
  readDocument(document: Doc, range?: ByteRange): Promise<Uint8Array>;
  /** Saves media on the device and resolves to its key. It is uploaded with the item that names it. */
  saveMedia(bytes: Uint8Array, type: string): Promise<string>;
  /** Downloads the media if need be. Resolves to `undefined` when it is out of reach. */
  readMedia(mediaKey: string): Promise<Uint8Array | undefined>;
  /** Lets go of saved media that no item came to name, such as that of a discarded draft. */
  releaseMedia(mediaKey: string): Promise<void>;
  /** Calls back when a file arrives or leaves. */
  subscribe(listener: () => void): () => void;
  readiness: Signal<Readiness>;
  /** How many of the user's saves a full disk has refused since unlock. */
  savesWithoutRoom: Signal<number>;
}

/** One unlocked account on one device: what every use case works on. */
export interface Workspace {
  me(): User;
  /** The time, corrected by the server's clock. */
  now(): Date;
  records: RecordView;
  outbox: Outbox;
  sync: SyncControl;
  files: FileShelf;
  /** What stays on this device: autosaves, recent choices, reading positions. */
  local: TextStore;
  api: SyncApi;
  ports: DevicePorts;
  /** Runs `stop` when the workspace closes. Storage works until it has finished. */
  onClose(stop: () => unknown): void;
  close(): Promise<void>;
}
