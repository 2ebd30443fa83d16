import { deskOf, type Actor } from '../../src/domain/desk';
import type { Db } from '../database/tables';
import { audiencesWith, reaches } from '../ledger/audiences';

async function seesMention(
  db: Db,
  actor: Actor,
  key: string,
  kind: 'file' | 'media',
) {
  const rows = await db
    .selectFrom('mentions')
    .innerJoin('records', join =>
      join
        .onRef('records.entity', '=', 'mentions.entity')
        .onRef('records.id', '=', 'mentions.id'),
    )
    .select('audience')
    .distinct()
    .where('key', '=', key)
    .where('mentions.entity', kind === 'file' ? '=' : '!=', 'document')
    .execute();
  const audiences = audiencesWith(actor);
  return rows.some(({ audience }) => reaches(audience, audiences));
}

export const mayReadFile = (db: Db, actor: Actor, key: string) =>
  seesMention(db, actor, key, 'file');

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
  return upload !== undefined || seesMention(db, actor, key, 'media');
}
