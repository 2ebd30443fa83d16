import { randomUUID } from 'node:crypto';
import { shownTo } from '../../src/domain/desk';
import type { Entity } from '../../src/domain/entities';
import type { Op } from '../../src/domain/outboxItem';
import type { Criteria } from '../../src/domain/search/criteria';
import { assignmentIdIn } from '../../src/projections/search/entries';
import { createFinder } from '../../src/usecases/search/createFinder';
import { searchOf } from '../../src/usecases/search/searchOf';
import type { Workspace } from '../../src/usecases/Workspace';

interface Device {
  workspace: Workspace;
}

/** Searches as the screen does, once the index has caught up. `names` are numbers, or assignments' titles. */
export async function searchIn(
  { workspace }: Device,
  text: string,
  filters: Criteria = {},
) {
  const { records, me, now } = workspace;
  const search = searchOf(workspace);
  await search.catchUp();
  const find = createFinder(filters, {
    isShown: shownTo(records, me()),
    now: now(),
  });
  const results = find(search.state.current().index!, text, 1000);
  const names = results.ids.map(
    id =>
      records.get('document', id)?.number ??
      records.get('assignment', assignmentIdIn(id) ?? '')?.title,
  );
  return { ...results, names };
}

export const found = async (...search: Parameters<typeof searchIn>) =>
  (await searchIn(...search)).names;

/** Records one action, and resolves to the id of its record. */
export async function act(
  { workspace }: Device,
  entity: Entity,
  op: Op,
  fields: object,
) {
  const payload = { id: randomUUID(), ...fields };
  await workspace.outbox.submit([{ entity, op, payload }]);
  return payload.id;
}

export const annotate = (device: Device, documentId: string, text: string) =>
  act(device, 'annotation', 'create', {
    documentId,
    page: 2,
    type: 'stamp',
    geometry: {},
    text,
  });
