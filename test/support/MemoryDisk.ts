import { createHash } from 'node:crypto';
import {
  DiskFullError,
  type SealedFiles,
  type SealedStorage,
  type Sha256,
} from '../../src/services/ports';

export function createSha256(): Sha256 {
  const hash = createHash('sha256');
  return { update: bytes => hash.update(bytes), hex: () => hash.digest('hex') };
}

/** A device's storage, which outlives the app that runs on it. */
export class MemoryDisk {
  readonly stores = new Map<string, Map<string, string>>();
  readonly files = new Map<string, Uint8Array>();
  readonly texts = new Map<string, Uint8Array>();
  /** The stores that the running app has opened. */
  opened: string[] = [];
  /** Set to a list to collect each read, as the store's name and the key. */
  reads?: string[];
  /** The most that stores and files may hold together. */
  capacity = Infinity;
  /** Runs before each write, and may kill the app with `cutOff`. */
  beforeWrite = () => {};
  private run = 0;

  used() {
    const values = [...this.stores.values()].flatMap(store => [
      ...store.values(),
    ]);
    return [...values, ...this.files.values(), ...this.texts.values()].reduce(
      (sum, { length }) => sum + length,
      0,
    );
  }

  /** From now on the running app's writes neither land nor return. */
  cutOff() {
    this.run += 1;
  }

  /** The storage as a newly started app sees it. */
  mount(): SealedStorage {
    const run = ++this.run;
    this.opened = [];
    const write = async (growth: number, change: () => void) => {
      if (run === this.run) {
        this.beforeWrite();
      }
      if (run !== this.run) {
        return new Promise<void>(() => {});
      }
      const limited = growth > 0 && this.capacity < Infinity;
      if (limited && this.used() + growth > this.capacity) {
        throw new DiskFullError('No space left on the device');
      }
      change();
    };
    const shelf = (files: Map<string, Uint8Array>): SealedFiles => ({
      list: async () =>
        [...files].map(([name, { length }]) => ({ name, size: length })),
      read: async (name, range) => {
        const bytes = files.get(name);
        if (!bytes) {
          throw new Error(`No file named ${name}`);
        }
        return bytes.slice(range?.start, range?.end);
      },
      remove: name => write(0, () => files.delete(name)),
      create: async name => {
        const chunks: Uint8Array[] = [];
        return {
          append: async bytes => {
            chunks.push(bytes.slice());
          },
          commit: () => {
            const bytes = new Uint8Array(Buffer.concat(chunks));
            return write(bytes.length, () => files.set(name, bytes));
          },
          abort: async () => {},
        };
      },
    });
    return {
      openStore: async name => {
        const store = this.stores.get(name) ?? new Map<string, string>();
        this.stores.set(name, store);
        this.opened.push(name);
        return {
          get: key => {
            this.reads?.push(`${name} ${key}`);
            return store.get(key);
          },
          set: (key, value) =>
            write(value.length - (store.get(key)?.length ?? 0), () =>
              store.set(key, value),
            ),
          remove: key => write(0, () => store.delete(key)),
        };
      },
      files: shelf(this.files),
      texts: shelf(this.texts),
    };
  }
}
