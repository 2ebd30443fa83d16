import { createHash, randomUUID } from 'node:crypto';
import { mkdir, readdir, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Chunks, StoredBlob } from './BlobStore';

const ABANDONED_MS = 24 * 60 * 60 * 1000;

/** A blob's name is known only at its last byte, so it goes to a scratch file first. */
export async function spool(
  folder: string,
  chunks: Chunks,
  keep: (path: string, blob: StoredBlob) => Promise<void>,
): Promise<StoredBlob> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const path = join(folder, randomUUID());
  const hash = createHash('sha256');
  let size = 0;
  async function* measured() {
    for await (const chunk of chunks) {
      hash.update(chunk);
      size += chunk.length;
      yield chunk;
    }
  }
  try {
    await writeFile(path, measured(), { mode: 0o600 });
    const blob = { key: hash.digest('hex'), size };
    await keep(path, blob);
    return blob;
  } finally {
    await rm(path, { force: true });
  }
}

/** Removes what a killed process left. Newer files may belong to one that is still running. */
export async function clearAbandoned(folder: string): Promise<void> {
  for (const name of await readdir(folder).catch(() => [])) {
    const path = join(folder, name);
    const found = await stat(path).catch(() => undefined);
    if (found && Date.now() - found.mtimeMs > ABANDONED_MS) {
      await rm(path, { force: true });
    }
  }
}
