import { sql } from 'kysely';
import { deskOf, type Actor } from '../../src/domain/desk';
import type { Db } from '../database/tables';
import { audiencesWith, deskAudience, reaches } from '../ledger/audiences';

const mentioningRecords = (db: Db) =>
  db
    .selectFrom('mentions')
    .innerJoin('records', join =>
      join
        .onRef('records.entity', '=', 'mentions.entity')
        .onRef('records.id', '=', 'mentions.id'),
    );

async function seesMention(db: Db, actor: Actor, key: string) {
  const rows = await mentioningRecords(db)
    .select('audience')
    .distinct()
    .where('key', '=', key)
    .where('mentions.entity', '!=', 'document')
    .execute();
  const audiences = audiencesWith(actor);
  return rows.some(({ audience }) => reaches(audience, audiences));
}

/** The PDFs among `keys` that a document of the actor's desk names. The first such document settles it. */
export const filesSeenBy = (db: Db, actor: Actor, keys: readonly string[]) =>
  db
    .selectFrom('blobs')
    .where('blobs.key', 'in', keys)
    .where(({ exists }) =>
      exists(
        mentioningRecords(db)
          .select('mentions.id')
          .where('mentions.key', '=', sql.ref<string>('blobs.key'))
          .where('mentions.entity', '=', 'document')
          .where('audience', '=', deskAudience(deskOf(actor))),
      ),
    );

export const mayReadFile = async (db: Db, actor: Actor, key: string) =>
  (await filesSeenBy(db, actor, [key]).select('key').execute()).length > 0;

/** Knowing a key grants nothing: the desk uploaded the bytes, or sees a record that names them. */
export async function mayReadMedia(
  db: Db,
  actor: Actor,
  key: string,
): Promise<boolean> {
  const upload = await db
    .selectFrom('uploads')
    .select('key')
    .where(where => where.and({ key, desk: deskOf(actor) }))
    .executeTakeFirst();
  return upload !== undefined || seesMention(db, actor, key);
}
