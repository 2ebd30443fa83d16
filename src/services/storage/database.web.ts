import { openDB, type DBSchema, type IDBPDatabase } from 'idb';
import { DiskFullError } from '../ports';
import { SHELVES } from './sealedFiles';

type FileList = {
  key: string;
  value: { name: string; id: string; size: number };
};

interface Schema extends DBSchema {
  /** By store and key. */
  entries: { key: [string, string]; value: Uint8Array };
  files: FileList;
  texts: FileList;
  /** By file id and index. */
  blocks: { key: [string, number]; value: Uint8Array };
  secrets: { key: string; value: { key: CryptoKey; sealed: Uint8Array } };
}

export type Database = IDBPDatabase<Schema>;

let opened: Promise<Database> | undefined;

export const database = () =>
  (opened ??= openDB<Schema>('execdocs', 1, {
    upgrade(db) {
      for (const name of [
        'entries',
        'blocks',
        'secrets',
        ...SHELVES,
      ] as const) {
        db.createObjectStore(name);
      }
    },
  }));

/** Every key whose first part is `first`. Arrays sort after strings and numbers. */
export const keysUnder = (first: string) =>
  IDBKeyRange.bound([first], [first, []]);

export function rethrowDiskFull(error: unknown): never {
  throw error instanceof DOMException && error.name === 'QuotaExceededError'
    ? new DiskFullError(error.message)
    : error;
}
