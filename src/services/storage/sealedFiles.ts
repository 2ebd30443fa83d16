import { concatBytes } from '@noble/hashes/utils.js';
import { SEAL_OVERHEAD, type Sealer } from '../crypto/sealer';
import { createTurns } from '../inTurn';
import type { SealedFiles, SealedFileWriter } from '../ports';

export const CHUNK_BYTES = 256 * 1024;
export const BLOCK_BYTES = CHUNK_BYTES + SEAL_OVERHEAD;

export const SHELVES = ['files', 'texts'] as const;
export type Shelf = (typeof SHELVES)[number];

/** Files as rows of blocks, each `BLOCK_BYTES` long but the last. Sizes count the stored bytes. */
export interface BlockFiles {
  list(): Promise<{ name: string; size: number }[]>;
  /** Each `append` is one block. */
  create(name: string): Promise<SealedFileWriter>;
  open(name: string): Promise<{
    size: number;
    block(index: number): Promise<Uint8Array>;
  }>;
  remove(name: string): Promise<void>;
}

const blocksIn = (storedSize: number) => Math.ceil(storedSize / BLOCK_BYTES);

const contentSize = (storedSize: number) =>
  storedSize - blocksIn(storedSize) * SEAL_OVERHEAD;

/** Marking the last chunk means that a file cut short does not read as a shorter file. */
const labelOf = (name: string, index: number, last: boolean) =>
  JSON.stringify([name, index, last]);

function sealingWriter(
  name: string,
  target: SealedFileWriter,
  sealer: Sealer,
): SealedFileWriter {
  const inTurn = createTurns();
  let parts: Uint8Array[] = [];
  let filled = 0;
  let index = 0;

  async function flush(last: boolean) {
    const label = labelOf(name, index++, last);
    await target.append(await sealer.seal(concatBytes(...parts), label));
    parts = [];
    filled = 0;
  }

  return {
    append: bytes =>
      inTurn(async () => {
        for (let at = 0; at < bytes.length;) {
          if (filled === CHUNK_BYTES) {
            await flush(false);
          }
          const part = bytes.subarray(at, at + CHUNK_BYTES - filled);
          // A copy, since the caller may fill its buffer again.
          parts.push(new Uint8Array(part));
          filled += part.length;
          at += part.length;
        }
      }),
    commit: () =>
      inTurn(async () => {
        await flush(true);
        await target.commit();
      }),
    abort: () => inTurn(() => target.abort()),
  };
}

export const sealedFiles = (
  blocks: BlockFiles,
  sealer: Sealer,
): SealedFiles => ({
  list: async () =>
    (await blocks.list()).map(({ name, size }) => ({
      name,
      size: contentSize(size),
    })),

  create: async name => sealingWriter(name, await blocks.create(name), sealer),

  async read(name, range) {
    const file = await blocks.open(name);
    const size = contentSize(file.size);
    const start = Math.max(0, range?.start ?? 0);
    const end = Math.min(size, range?.end ?? size);
    const bytes = new Uint8Array(Math.max(0, end - start));
    for (let at = start; at < end;) {
      const index = Math.floor(at / CHUNK_BYTES);
      const label = labelOf(name, index, index === blocksIn(file.size) - 1);
      const chunk = await sealer.open(await file.block(index), label);
      const offset = index * CHUNK_BYTES;
      bytes.set(chunk.subarray(at - offset, end - offset), at - start);
      at = offset + CHUNK_BYTES;
    }
    return bytes;
  },

  remove: name => blocks.remove(name),
});
