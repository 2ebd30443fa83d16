import type { OpenStorage } from '../DeviceServices';
import type { SealedFiles, SealedStorage, TextStore } from '../ports';

/** Lets storage be closed, so that work still under way cannot write anything after a Wipe. */
export function closable(storage: SealedStorage): OpenStorage {
  const writing = new Set<Promise<unknown>>();
  const stores = new Map<string, Promise<TextStore>>();
  let closed = false;

  async function guarded<T>(write: () => Promise<T>): Promise<T> {
    if (closed) {
      throw new Error('The storage is closed');
    }
    const result = write();
    writing.add(result);
    try {
      return await result;
    } finally {
      writing.delete(result);
    }
  }

  async function openGuarded(name: string): Promise<TextStore> {
    const store = await guarded(() => storage.openStore(name));
    return {
      get: key => store.get(key),
      set: (key, value) => guarded(() => store.set(key, value)),
      remove: key => guarded(() => store.remove(key)),
    };
  }

  const guardFiles = (files: SealedFiles): SealedFiles => ({
    ...files,
    async create(name) {
      const writer = await guarded(() => files.create(name));
      return {
        append: bytes => guarded(() => writer.append(bytes)),
        commit: () => guarded(() => writer.commit()),
        abort: () => writer.abort(),
      };
    },
    remove: name => guarded(() => files.remove(name)),
  });

  return {
    openStore(name) {
      const store =
        stores.get(name) ??
        openGuarded(name).catch(error => {
          stores.delete(name);
          throw error;
        });
      stores.set(name, store);
      return store;
    },
    files: guardFiles(storage.files),
    texts: guardFiles(storage.texts),
    async close() {
      closed = true;
      await Promise.allSettled([...writing]);
    },
  };
}
