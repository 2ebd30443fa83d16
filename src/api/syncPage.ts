import { ENTITIES, type Change } from '../domain/entities';
import { SYNC_KEY, type SyncPage } from '../domain/wire';

export const changesIn = (page: SyncPage): Change[] => [
  ...page.deleted.map(({ entity, id }) => ({ entity, id, record: null })),
  ...ENTITIES.flatMap(entity =>
    page[SYNC_KEY[entity]].map(
      record => ({ entity, id: record.id, record }) as Change,
    ),
  ),
];

/** The lists of a sync page that carries these changes. */
export const listsOf = (changes: readonly Change[]) => ({
  ...Object.fromEntries(
    ENTITIES.map(entity => [
      SYNC_KEY[entity],
      changes.flatMap(change =>
        change.entity === entity && change.record ? [change.record] : [],
      ),
    ]),
  ),
  deleted: changes
    .filter(change => !change.record)
    .map(({ entity, id }) => ({ entity, id })),
});
