import type { Sealer } from '../crypto/sealer';
import type { InTurn } from '../inTurn';
import type { TextStore } from '../ports';
import { fromUtf8, toUtf8 } from '../utf8';
import { keysUnder, rethrowDiskFull, type Database } from './database.web';

/** IndexedDB cannot be read synchronously, so the store is decrypted into memory when it opens. */
export async function openBrowserStore(
  db: Database,
  sealer: Sealer,
  inTurn: InTurn,
  name: string,
): Promise<TextStore> {
  const labelOf = (key: string) => JSON.stringify([name, key]);
  const stored = new Map<string, string | undefined>();
  const unwritten = new Map<string, { value: string | undefined }>();

  const { store } = db.transaction('entries');
  const [keys, values] = await Promise.all([
    store.getAllKeys(keysUnder(name)),
    store.getAll(keysUnder(name)),
  ]);
  await Promise.all(
    keys.map(async ([, key], at) =>
      stored.set(key, fromUtf8(await sealer.open(values[at]!, labelOf(key)))),
    ),
  );

  function write(key: string, value: string | undefined) {
    const entry = { value };
    unwritten.set(key, entry);
    return inTurn(async () => {
      try {
        if (value === undefined) {
          await db.delete('entries', [name, key]);
        } else {
          const sealed = await sealer.seal(toUtf8(value), labelOf(key));
          await db.put('entries', sealed, [name, key]).catch(rethrowDiskFull);
        }
        stored.set(key, value);
      } finally {
        if (unwritten.get(key) === entry) {
          unwritten.delete(key);
        }
      }
    });
  }

  return {
    get: key =>
      unwritten.has(key) ? unwritten.get(key)?.value : stored.get(key),
    set: write,
    remove: key => write(key, undefined),
  };
}
