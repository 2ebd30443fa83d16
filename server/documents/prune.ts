import type { Db } from '../database/tables';
import type { Organisation } from '../organisation';

const DAY_MS = 24 * 60 * 60 * 1000;
/** Twice as long as a session may lie unused. */
export const RECEIPT_MS = 180 * DAY_MS;
/** Far longer than any load takes from storing a file to recording it. */
const ERASED_MS = 7 * DAY_MS;

export interface Pruned {
  files: number;
  bytes: number;
  receipts: number;
}

/** Media is left alone: an item that names it may still be waiting on a device. */
const withdrawnFiles = (db: Db) =>
  db
    .selectFrom('blobs')
    .leftJoin('mentions', 'mentions.key', 'blobs.key')
    .leftJoin('uploads', 'uploads.key', 'blobs.key')
    .where('mentions.key', 'is', null)
    .where('uploads.key', 'is', null)
    .select(['blobs.key', 'size'])
    .execute();

async function measure(db: Db, now: number): Promise<Pruned> {
  const files = await withdrawnFiles(db);
  const { receipts } = await db
    .selectFrom('receipts')
    .select(({ fn }) => fn.countAll<number>().as('receipts'))
    .where('at', '<', now - RECEIPT_MS)
    .executeTakeFirstOrThrow();
  const bytes = files.reduce((sum, { size }) => sum + size, 0);
  return { files: files.length, bytes, receipts };
}

async function deleteRows(db: Db, now: number) {
  for (const { key } of await withdrawnFiles(db)) {
    await db.insertInto('erased').values({ key, at: null }).execute();
    await db.deleteFrom('texts').where('key', '=', key).execute();
    await db.deleteFrom('blobs').where('key', '=', key).execute();
  }
  await db
    .deleteFrom('receipts')
    .where('at', '<', now - RECEIPT_MS)
    .execute();
  await db
    .updateTable('receipts')
    .set({ at: now })
    .where('at', 'is', null)
    .execute();
}

/**
 * Under the writers' lock, so that a load of the same file either keeps it or learns that it went.
 * Each file goes once: a second time could take it from a load, and then forget having done so.
 */
async function deleteFiles(org: Organisation, now: number) {
  const due = await org.db
    .selectFrom('erased')
    .select('key')
    .where('at', 'is', null)
    .execute();
  for (const { key } of due) {
    await org.ledger.write(async ({ db }) => {
      const claimed = await db
        .updateTable('erased')
        .set({ at: org.now() })
        .where('key', '=', key)
        .where('at', 'is', null)
        .returning('key')
        .executeTakeFirst();
      if (claimed) {
        await org.blobs.remove(key);
      }
    });
  }
  await org.db
    .deleteFrom('erased')
    .where('at', '<', now - ERASED_MS)
    .execute();
}

/** Deletes the PDFs and text of withdrawn documents, and old receipts. Rows go first, so a kill leaves none without its file. */
export async function prune(
  org: Organisation,
  { dryRun = false } = {},
): Promise<Pruned> {
  const now = org.now();
  if (dryRun) {
    return measure(org.db, now);
  }
  const pruned = await org.ledger.write(async ({ db }) => {
    const found = await measure(db, now);
    await deleteRows(db, now);
    return found;
  });
  await deleteFiles(org, now);
  return pruned;
}
