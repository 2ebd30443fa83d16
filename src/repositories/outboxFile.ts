import type { OutboxItem } from '../domain/outboxItem';
import type { DecisionKind } from '../domain/records/document';
import type { Processed } from '../domain/refusal';
import type { TextStore } from '../services/ports';
import { readValue, writeValue } from './storedValue';

/** Why an attempt failed. Only a refusal is about the item; the others hold up the whole queue. */
export type Problem =
  | { kind: 'unreachable' }
  | { kind: 'failing' }
  | { kind: 'refused'; code: string; message: string };

/** An outbox item with what the device knows about it. */
export interface Entry extends OutboxItem {
  payload: { id: string } & Record<string, unknown>;
  /** When the user acted, by the corrected clock. */
  at: string;
  desk: string;
  /**
   * `tried`: the server may have it, so it cannot be undone.
   * `accepted`: it stays in the view until a pull has brought its result.
   */
  stage: 'new' | 'tried' | 'accepted';
  /** The title or name of what it is about, which may be gone by the time it is shown. */
  about?: string;
  /** The ids of the records it makes, on which later items may build. */
  makes: string[];
  /** The document that it puts in Archive. */
  closes?: string;
  /** Rebuilt from a record that a restored server lacked. */
  resent?: true;
  problem?: Problem;
}

/** A decision that came second. */
export interface Overtaken {
  documentId: string;
  title?: string;
  kind: DecisionKind;
  comment: string | null;
  processed?: Processed;
  /** The user has seen it. It stays for the sake of its comment. */
  seen?: true;
}

/** One value, so that an action, or an item turning into a notice, is one write. */
export interface OutboxFile {
  entries: readonly Entry[];
  overtaken: readonly Overtaken[];
}

export const readOutbox = (store: TextStore): OutboxFile =>
  readValue(store, 'outbox') ?? { entries: [], overtaken: [] };

export const writeOutbox = (store: TextStore, file: OutboxFile) =>
  writeValue(store, 'outbox', file);
