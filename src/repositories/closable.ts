import type { SealedFiles, SealedStorage } from '../services/ports';

/** Storage that can be closed: writes in flight finish, and later ones are refused. */
export function closable(sealed: SealedStorage) {
  const inFlight = new Set<Promise<unknown>>();
  let closed = false;

  async function whileOpen<T>(work: () => Promise<T>): Promise<T> {
    if (closed) {
      throw new Error('The workspace is closed');
    }
    const running = work();
    inFlight.add(running);
    try {
      return await running;
    } finally {
      inFlight.delete(running);
    }
  }

  const guarded = (files: SealedFiles): SealedFiles => ({
    list: () => files.list(),
    read: (name, range) => files.read(name, range),
    remove: name => whileOpen(() => files.remove(name)),
    async create(name) {
      const writer = await whileOpen(() => files.create(name));
      return {
        append: bytes => whileOpen(() => writer.append(bytes)),
        commit: () => whileOpen(() => writer.commit()),
        abort: () => writer.abort(),
      };
    },
  });

  const storage: SealedStorage = {
    async openStore(name) {
      const store = await whileOpen(() => sealed.openStore(name));
      return {
        get: key => store.get(key),
        set: (key, value) => whileOpen(() => store.set(key, value)),
        remove: key => whileOpen(() => store.remove(key)),
      };
    },
    files: guarded(sealed.files),
    texts: guarded(sealed.texts),
  };

  return {
    storage,
    async close() {
      closed = true;
      await Promise.allSettled(inFlight);
    },
  };
}
