import { createHash } from 'node:crypto';
import type { BlobStore } from './BlobStore';

/** Reads a stored file's bytes, and throws after the last if they no longer match its key. */
export async function* verified(store: Pick<BlobStore, 'read'>, key: string) {
  const hash = createHash('sha256');
  for await (const chunk of await store.read(key)) {
    hash.update(chunk);
    yield chunk as Buffer;
  }
  if (hash.digest('hex') !== key) {
    throw new Error(`The stored file ${key} is damaged`);
  }
}
