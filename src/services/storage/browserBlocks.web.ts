import { keysUnder, rethrowDiskFull, type Database } from './database.web';
import { SHELVES, type BlockFiles, type Shelf } from './sealedFiles';

/** Points a name at new blocks, or at none, and drops the old ones in the same transaction. */
async function replace(
  db: Database,
  shelf: Shelf,
  name: string,
  file?: { id: string; size: number },
) {
  const change = db.transaction([shelf, 'blocks'], 'readwrite');
  const files = change.objectStore(shelf);
  const old = await files.get(name);
  await Promise.all([
    old && change.objectStore('blocks').delete(keysUnder(old.id)),
    file ? files.put({ name, ...file }, name) : files.delete(name),
    change.done,
  ]).catch(rethrowDiskFull);
}

export const browserBlocks = (db: Database, shelf: Shelf): BlockFiles => ({
  list: () => db.getAll(shelf),

  async create(name) {
    const id = crypto.randomUUID();
    let count = 0;
    let size = 0;
    return {
      async append(block) {
        await db.put('blocks', block, [id, count++]).catch(rethrowDiskFull);
        size += block.length;
      },
      commit: () => replace(db, shelf, name, { id, size }),
      async abort() {
        if ((await db.get(shelf, name))?.id !== id) {
          await db.delete('blocks', keysUnder(id));
        }
      },
    };
  },

  async open(name) {
    const file = await db.get(shelf, name);
    if (!file) {
      throw new Error(`No file is named ${name}`);
    }
    return {
      size: file.size,
      async block(index) {
        const block = await db.get('blocks', [file.id, index]);
        if (!block) {
          throw new Error(`Part of ${name} is missing`);
        }
        return block;
      },
    };
  },

  remove: name => replace(db, shelf, name),
});

export async function dropUnfinishedBlocks(db: Database) {
  const ids = new Set((await db.getAllKeys('blocks')).map(([id]) => id));
  for (const shelf of SHELVES) {
    (await db.getAll(shelf)).forEach(({ id }) => ids.delete(id));
  }
  for (const id of ids) {
    await db.delete('blocks', keysUnder(id));
  }
}
