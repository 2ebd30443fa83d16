import { keysUnder, rethrowDiskFull, type Database } from './database.web';
import type { BlockFiles, Shelf } from './sealedFiles';

/** Lists, among the stores' entries, the files whose blocks no name points at yet. */
const UNFINISHED = 'unfinished files';

interface NewFile {
  id: string;
  size: number;
  lastIndex: number;
  lastBlock?: Uint8Array;
}

/** Points a name at a new file, or at none, and drops the old blocks in the same transaction. */
async function replace(
  db: Database,
  shelf: Shelf,
  name: string,
  file?: NewFile,
) {
  const change = db.transaction([shelf, 'blocks', 'entries'], 'readwrite');
  const files = change.objectStore(shelf);
  const blocks = change.objectStore('blocks');
  const old = await files.get(name);
  await Promise.all([
    old && blocks.delete(keysUnder(old.id)),
    file?.lastBlock && blocks.put(file.lastBlock, [file.id, file.lastIndex]),
    file?.lastIndex &&
      change.objectStore('entries').delete([UNFINISHED, file.id]),
    file
      ? files.put({ name, id: file.id, size: file.size }, name)
      : files.delete(name),
    change.done,
  ]).catch(rethrowDiskFull);
}

async function dropUnfinished(db: Database, id: string) {
  if (await db.getKey('entries', [UNFINISHED, id])) {
    await db.delete('blocks', keysUnder(id));
    await db.delete('entries', [UNFINISHED, id]);
  }
}

export const browserBlocks = (db: Database, shelf: Shelf): BlockFiles => ({
  list: () => db.getAll(shelf),

  /** The last block is written with the name, so a short file is one transaction. */
  async create(name) {
    const file: NewFile = { id: crypto.randomUUID(), size: 0, lastIndex: 0 };
    async function writeLast(block: Uint8Array) {
      if (file.lastIndex === 0) {
        await db.put('entries', new Uint8Array(), [UNFINISHED, file.id]);
      }
      await db.put('blocks', block, [file.id, file.lastIndex++]);
    }
    return {
      async append(block) {
        if (file.lastBlock) {
          await writeLast(file.lastBlock).catch(rethrowDiskFull);
        }
        file.lastBlock = block;
        file.size += block.length;
      },
      commit: () => replace(db, shelf, name, file),
      abort: () => dropUnfinished(db, file.id),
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
  for (const [, id] of await db.getAllKeys('entries', keysUnder(UNFINISHED))) {
    await dropUnfinished(db, id);
  }
}
