import { archiveIdOf, deskOf, type Actor } from '../../src/domain/desk';
import type { Entity } from '../../src/domain/entities';
import type { Db } from '../database/tables';
import { audiencesWith } from '../ledger/audiences';
import { CONTENT, PAGE_RECORDS, type Candidate } from './page';

/** What a first screen needs, most needed first. Each part is cut at a page, and no archived document is read. */
export async function openWorkOf(db: Db, actor: Actor): Promise<Candidate[]> {
  const live = (...entities: Entity[]) =>
    db
      .selectFrom('records')
      .select(['records.entity', 'records.id', ...CONTENT])
      .where('records.entity', 'in', entities)
      .where('records.audience', '!=', '')
      .limit(PAGE_RECORDS);
  const known = (entity: Entity) =>
    live(entity).where(
      'records.id',
      'in',
      db
        .selectFrom('feed')
        .select('id')
        .where('audience', 'in', audiencesWith(actor))
        .where('entity', '=', entity),
    );
  const within = async (parents: Candidate[], ...entities: Entity[]) =>
    parents.length === 0
      ? []
      : live(...entities)
          .where(
            'parent',
            'in',
            parents.map(({ id }) => id),
          )
          .execute();

  const folders = await known('folder').execute();
  const archiveId = archiveIdOf(deskOf(actor));
  const documents = await within(
    folders.filter(({ id }) => id !== archiveId),
    'document',
  );
  return [
    await known('user').execute(),
    await known('settings').execute(),
    folders,
    await known('template').execute(),
    documents,
    await within(documents, 'resolutionDraft', 'annotation', 'resolution'),
    // Quotes in a user's text are escaped in JSON, so these match the field alone.
    await known('assignment')
      .where('body', 'not like', '%"status":"done"%')
      .where('body', 'not like', '%"status":"cancelled"%')
      .execute(),
    await known('contact').execute(),
  ].flat();
}
