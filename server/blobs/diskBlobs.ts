import { access, mkdir, open, rename, rm } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { CHUNK_BYTES, flushFile, flushFolder } from '../disk';
import type { BlobStore } from './BlobStore';
import { spool } from './spool';

export function diskBlobs(folder: string, scratch: string): BlobStore {
  const pathOf = (key: string) => join(folder, key.slice(0, 2), key);
  return {
    add: chunks =>
      spool(scratch, chunks, async (path, { key }) => {
        const shelf = dirname(pathOf(key));
        await flushFile(path);
        if (await mkdir(shelf, { recursive: true, mode: 0o700 })) {
          await flushFolder(folder);
        }
        await rename(path, pathOf(key));
        await flushFolder(shelf);
      }),
    async read(key, span) {
      const file = await open(pathOf(key));
      const highWaterMark = Math.min(CHUNK_BYTES, (await file.stat()).size + 1);
      return file.createReadStream({ ...span, highWaterMark });
    },
    async withFile(key, work) {
      await access(pathOf(key));
      await work(resolve(pathOf(key)));
    },
    remove: key => rm(pathOf(key), { force: true }),
  };
}
