import { open } from 'node:fs/promises';

/** Node's 64 KB would make a large file cost more in calls than in copying. */
export const CHUNK_BYTES = 512 * 1024;

async function flush(path: string, flags: 'r' | 'r+') {
  const handle = await open(path, flags);
  await handle.sync().finally(() => handle.close());
}

export const flushFile = (path: string) => flush(path, 'r+');

/** Makes a folder's new entries durable. Windows cannot open a folder, and needs no such step. */
export const flushFolder = async (path: string) =>
  process.platform === 'win32' ? undefined : flush(path, 'r');
