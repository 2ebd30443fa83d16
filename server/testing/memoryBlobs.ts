import { tmpdir } from 'node:os';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { BlobStore } from '../blobs/BlobStore';
import { spool } from '../blobs/spool';
import { sha256 } from '../sha256';

export function memoryBlobs(): BlobStore {
  const stored = new Map<string, Buffer>();
  return {
    async add(chunks) {
      const bytes = await buffer(Readable.from(chunks));
      const key = sha256(bytes);
      stored.set(key, bytes);
      return { key, size: bytes.length };
    },
    async read(key, span) {
      const bytes = stored.get(key);
      if (!bytes) {
        throw new Error(`No blob ${key}`);
      }
      return Readable.from(
        [span ? bytes.subarray(span.start, span.end + 1) : bytes],
        { objectMode: false },
      );
    },
    async withFile(key, work) {
      await spool(tmpdir(), await this.read(key), work);
    },
    async remove(key) {
      stored.delete(key);
    },
  };
}
