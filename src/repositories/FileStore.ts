import type { ByteRange, DevicePorts, TextStore } from '../services/ports';
import { readValue, writeValue } from './storedValue';

/** A document's file or a piece of media, under the SHA-256 of its bytes. */
export interface StoredFile {
  hash: string;
  name: string;
  size: number;
  type: string;
}

class DamagedFileError extends Error {}

// The type rides in the name, so that a file is one write and needs no index.
const nameOf = (hash: string, type: string) =>
  `${hash}-${type
    .slice(0, 64)
    .replace(/[^\x20-\x7e]/g, '')
    .replace(/./g, letter => letter.charCodeAt(0).toString(16))}`;

function fileNamed(name: string, size: number): StoredFile | undefined {
  const [, hash, type] = name.match(/^([0-9a-f]{64})-([0-9a-f]*)$/) ?? [];
  return hash === undefined || type === undefined
    ? undefined
    : {
        hash,
        name,
        size,
        type: type.replace(/../g, hex =>
          String.fromCharCode(parseInt(hex, 16)),
        ),
      };
}

type Ports = Pick<DevicePorts, 'storage' | 'createSha256'>;

/** The files on the device, and which of them the server does not have yet. */
export class FileStore {
  private readonly byHash = new Map<string, StoredFile>();
  private readonly listeners = new Set<() => void>();
  private readonly unsent: Set<string>;

  private constructor(
    private readonly ports: Ports,
    private readonly store: TextStore,
  ) {
    this.unsent = new Set(readValue<string[]>(store, 'unsent-media'));
  }

  static async open(ports: Ports, store: TextStore) {
    const files = new FileStore(ports, store);
    for (const { name, size } of await ports.storage.files.list()) {
      const file = fileNamed(name, size);
      if (file) {
        files.byHash.set(file.hash, file);
      }
    }
    return files;
  }

  subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  find(hash: string) {
    return this.byHash.get(hash);
  }

  all() {
    return [...this.byHash.values()];
  }

  isUnsent(hash: string) {
    return this.unsent.has(hash);
  }

  async read(hash: string, range?: ByteRange) {
    const file = this.find(hash);
    if (!file) {
      throw new Error('The file is not on this device');
    }
    return this.ports.storage.files.read(file.name, range);
  }

  /** Stores what `fill` appends. Nothing is kept unless all of it has the given hash. */
  async write(
    hash: string,
    type: string,
    fill: (append: (bytes: Uint8Array) => Promise<void>) => Promise<void>,
  ) {
    const name = nameOf(hash, type);
    const writer = await this.ports.storage.files.create(name);
    const digest = this.ports.createSha256();
    let size = 0;
    try {
      await fill(bytes => {
        digest.update(bytes);
        size += bytes.length;
        return writer.append(bytes);
      });
      if (digest.hex() !== hash) {
        throw new DamagedFileError('The file does not match its hash');
      }
      await writer.commit();
    } catch (error) {
      await writer.abort().catch(() => {});
      throw error;
    }
    this.byHash.set(hash, { hash, name, size, type });
    this.announce();
  }

  /** Stores media made on this device. It counts as unsent until `release`. */
  async add(bytes: Uint8Array, type: string) {
    const digest = this.ports.createSha256();
    digest.update(bytes);
    const hash = digest.hex();
    this.unsent.add(hash);
    await this.saveUnsent();
    if (!this.find(hash)) {
      await this.write(hash, type, append => append(bytes));
    }
    return hash;
  }

  async release(hashes: readonly string[]) {
    if (hashes.filter(hash => this.unsent.delete(hash)).length > 0) {
      await this.saveUnsent();
    }
  }

  async remove(hash: string) {
    const file = this.find(hash);
    if (file) {
      this.byHash.delete(hash);
      this.announce();
      await this.ports.storage.files.remove(file.name);
    }
  }

  private saveUnsent() {
    return writeValue(this.store, 'unsent-media', [...this.unsent]);
  }

  private announce() {
    [...this.listeners].forEach(listener => listener());
  }
}
