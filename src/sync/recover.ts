import { v4 as uuid } from 'uuid';
import { applyItem, authorOf } from '../domain/applyItem';
import { deskOf } from '../domain/desk';
import type { Change, Entity } from '../domain/entities';
import type { User } from '../domain/records/people';
import { Refusal } from '../domain/refusal';
import { documentIdOf, isAlike, rowOf, type Row } from '../repositories/change';
import type { Erasure } from '../repositories/Erasures';
import type { Entry } from '../repositories/outboxFile';
import { Overlay } from '../repositories/Overlay';
import { RecordTable } from '../repositories/RecordTable';
import { referencesOf, titleFor, type Intent } from './entries';
import type { SyncParts } from './SyncParts';

/** Each after what it needs. A decision goes before a resolution, which would close its document. */
const ORDER: readonly Entity[] = [
  'user',
  'settings',
  'folder',
  'template',
  'document',
  'annotation',
  'resolutionDraft',
  'decision',
  'resolution',
  'assignment',
];

type Fields = Record<string, unknown> & { stamps?: Record<string, string> };

/** A folder names no author, so either side of the desk brings it back. */
function isMadeBy(user: User, { entity, record }: Row) {
  if (entity === 'folder') {
    return record.system === 'none' && record.ownerManagerId === deskOf(user);
  }
  return (
    entity !== 'settings' &&
    authorOf(record) === user.id &&
    !('resolutionId' in record && record.resolutionId)
  );
}

function createOf({ entity, id, record }: Row): Intent {
  const { stamps, createdAt, updatedAt, ...fields } = record as Fields;
  const at = createdAt ?? stamps?.['*'] ?? updatedAt;
  return {
    entity,
    op: 'create',
    payload: { ...fields, id, createdAt: at, updatedAt: at },
  };
}

/** One update for each field whose last edit the server has not seen, under that edit's own stamp. */
function editsOf({ entity, id, record }: Row, theirs: Fields = {}): Intent[] {
  const mine = record as Fields;
  const edits = Object.entries(mine.stamps ?? {})
    .filter(
      ([field, at]) => field !== '*' && at > (theirs.stamps?.[field] ?? ''),
    )
    .map(([field, updatedAt]) => ({ [field]: mine[field], updatedAt }));
  if (mine.openedAt && !theirs.openedAt) {
    edits.push({ status: 'opened', updatedAt: String(mine.openedAt) });
  }
  return edits.map(edit => ({
    entity,
    op: 'update',
    payload: { ...edit, id },
  }));
}

/** The items that bring the restored server's records up to what this user had done. */
function intentsFor(
  mine: RecordTable,
  theirs: RecordTable,
  user: User,
  erased: readonly Erasure[],
) {
  const trial = new Overlay(theirs);
  const intents: Intent[] = [];
  const refusalOf = (intent: Intent) => {
    try {
      const item = { ...intent, id: 'trial' };
      const at = String(intent.payload.updatedAt);
      trial.apply(applyItem(trial, user, item, at).changes);
    } catch (error) {
      if (error instanceof Refusal) {
        return error;
      }
      throw error;
    }
  };
  for (const entity of ORDER) {
    for (const row of mine.all(entity).map(record => rowOf(entity, record))) {
      if (!trial.get(entity, row.id) && isMadeBy(user, row)) {
        // Queued even if the rules refuse it, so that it is kept and shown.
        const create = createOf(row);
        intents.push(create);
        if (refusalOf(create)) {
          continue;
        }
      }
      // A stamp does not say whose edit it was, so every edit that this user may make goes.
      for (const edit of editsOf(row, trial.get(entity, row.id) as Fields)) {
        const refusal = refusalOf(edit);
        const awaitsOthers =
          refusal?.code === 'not_found' && isOwnAnswer(user, row, edit);
        if (!refusal || awaitsOthers) {
          intents.push(edit);
        }
      }
    }
  }
  // Last, since deleting a folder moves whatever is still in it.
  for (const { entity, payload, at } of erased) {
    const intent: Intent = {
      entity,
      op: 'delete',
      payload: { ...payload, updatedAt: at },
    };
    const isBack =
      trial.get(entity, payload.id) && !mine.get(entity, payload.id);
    if (isBack && !refusalOf(intent)) {
      intents.push(intent);
    }
  }
  return intents;
}

/** An edit of this user's to a record that only its author can bring back. */
function isOwnAnswer(user: User, { entity, record }: Row, edit: Intent) {
  if (entity === 'resolution') {
    return record.transcriptBy === user.id;
  }
  return (
    entity === 'assignment' &&
    record.executorIds.includes(user.id) &&
    ('comment' in edit.payload ||
      ['inProgress', 'done'].includes(String(edit.payload.status)))
  );
}

/**
 * Given all that a restored server holds, queues what it lacks of this user's work. Once that is
 * saved, resolves to the changes that make the device's copy match, and the documents spared.
 */
export async function recover(
  { server, queue, view, erasures }: SyncParts,
  everything: readonly Change[],
) {
  await server.openArchive();
  const mine = server.table;
  const theirs = new RecordTable();
  everything.forEach(change => theirs.apply(change));
  const user = view.me();

  const isQueued = (intent: Intent) =>
    queue.entries.some(
      ({ entity, op, payload }) =>
        entity === intent.entity &&
        op === intent.op &&
        payload.id === intent.payload.id &&
        (op !== 'update' || isAlike(payload, intent.payload)),
    );
  const resent = intentsFor(mine, theirs, user, erasures.all())
    .filter(intent => !isQueued(intent))
    .map((intent): Entry => ({
      ...intent,
      id: uuid(),
      attempts: 0,
      at: String(intent.payload.updatedAt),
      desk: deskOf(user),
      stage: 'new',
      about: titleFor(intent.op === 'delete' ? theirs : mine, intent),
      makes: intent.op === 'create' ? [intent.payload.id] : [],
      resent: true,
    }));
  queue.note(entry => entry.stage === 'accepted', { stage: 'tried' });
  queue.revive(entry => !!entry.problem);
  queue.replace([
    ...queue.entries.filter(entry => entry.resent),
    ...resent,
    ...queue.entries.filter(entry => !entry.resent),
  ]);
  await queue.save();

  const needed = new Set(queue.entries.flatMap(referencesOf));
  // A withdrawn document is no stray: its decision and assignments stay, and must not go with it.
  const known = new Set(theirs.rows().map(documentIdOf));
  const strays = mine
    .all('document')
    .filter(({ id }) => needed.has(id) && !known.has(id))
    .map(({ id }) => id);
  const lost = mine
    .rows()
    .filter(
      row =>
        !theirs.get(row.entity, row.id) &&
        !strays.includes(documentIdOf(row) ?? ''),
    )
    .map((row): Change => ({ ...row, record: null }));
  return { differences: [...lost, ...theirs.rows()], strays };
}
