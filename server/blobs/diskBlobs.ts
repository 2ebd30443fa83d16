import { mkdir, open, rename } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { BlobStore } from './BlobStore';
import { spool } from './spool';

export async function flush(path: string, flags: 'r' | 'r+') {
  const handle = await open(path, flags);
  await handle.sync().finally(() => handle.close());
}

/** Makes a folder's new entries durable. Windows cannot open a folder, and needs no such step. */
const flushFolder = async (path: string) =>
  process.platform === 'win32' ? undefined : flush(path, 'r');

export function diskBlobs(folder: string, scratch: string): BlobStore {
  const pathOf = (key: string) => join(folder, key.slice(0, 2), key);
  return {
    add: chunks =>
      spool(scratch, chunks, async (path, { key }) => {
        const shelf = dirname(pathOf(key));
        await flush(path, 'r+');
        if (await mkdir(shelf, { recursive: true, mode: 0o700 })) {
          await flushFolder(folder);
        }
        await rename(path, pathOf(key));
        await flushFolder(shelf);
      }),
    read: async (key, span) => (await open(pathOf(key))).createReadStream(span),
  };
}
