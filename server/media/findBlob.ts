import type { Actor } from '../../src/domain/desk';
import { hashSchema } from '../../src/domain/records/fields';
import type { Tables } from '../database/tables';
import { Failure } from '../failure';
import type { Organisation } from '../organisation';
import { mayReadFile, mayReadMedia } from './access';

/** What the actor may not read is refused exactly as what does not exist. */
export async function findBlob(
  { db }: Organisation,
  actor: Actor,
  kind: 'file' | 'media',
  key: string,
): Promise<Tables['blobs']> {
  const mayRead = kind === 'file' ? mayReadFile : mayReadMedia;
  if (!hashSchema.safeParse(key).success || !(await mayRead(db, actor, key))) {
    throw new Failure('not_found', `There is no such ${kind}`);
  }
  const blob = await db
    .selectFrom('blobs')
    .selectAll()
    .where('key', '=', key)
    .executeTakeFirstOrThrow();
  return kind === 'file' ? { ...blob, type: 'application/pdf' } : blob;
}
