import { slices } from '../database/slices';
import type { Tables } from '../database/tables';
import type { Writing } from '../ledger/Writing';
import type { BlobStore } from './BlobStore';

/** Notes files that are already stored. Fails if `prune` took one between its storing and now. */
export async function recordBlobs(
  { db }: Writing,
  store: BlobStore,
  blobs: readonly Tables['blobs'][],
): Promise<void> {
  for (const rows of slices(blobs)) {
    const returning = await db
      .deleteFrom('erased')
      .where(
        'key',
        'in',
        rows.map(({ key }) => key),
      )
      .returning('key')
      .execute();
    for (const { key } of returning) {
      const stream = await store.read(key).catch(() => {
        throw new Error(
          `The file ${key} was pruned while it was being stored. Try again`,
        );
      });
      stream.destroy();
    }
    await db
      .insertInto('blobs')
      .values(rows)
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
}
