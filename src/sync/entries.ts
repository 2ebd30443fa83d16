import { v4 as uuid } from 'uuid';
import { applyItem } from '../domain/applyItem';
import { deskOf } from '../domain/desk';
import type { AnyRecord, Entity, RecordReader } from '../domain/entities';
import { LIMITS } from '../domain/limits';
import type { Op } from '../domain/outboxItem';
import type { DecisionKind } from '../domain/records/document';
import type { User } from '../domain/records/people';
import { Refusal, type Processed } from '../domain/refusal';
import type { Entry, Overtaken } from '../repositories/outboxFile';
import type { Overlay } from '../repositories/Overlay';
import { RETRY_MS } from './timing';

/** An action to record. The outbox adds the item's id, `updatedAt` and, to a create, `createdAt`. */
export interface Intent {
  entity: Entity;
  op: Op;
  payload: { id: string } & Record<string, unknown>;
}

const REFERENCES = ['id', 'documentId', 'folderId', 'draftId'];

/** The ids of the records that an item needs. */
export const referencesOf = ({ payload }: Intent) =>
  REFERENCES.map(field => payload[field]).filter(id => typeof id === 'string');

/** Marking a document opened is not the user's doing, so it is neither counted nor reported. */
export const isQuiet = ({ entity, payload }: Intent) =>
  entity === 'document' &&
  Object.keys(payload).every(field =>
    ['id', 'updatedAt', 'status'].includes(field),
  ) &&
  payload.status === 'opened';

export const hasFailed = (entry: Entry) => entry.attempts > RETRY_MS.length;

export const isRefused = (entry: Entry) => entry.problem?.kind === 'refused';

/** Whether it is the server or the network, not the item, that keeps it waiting. */
export const isStalled = (entry: Entry) => !!entry.problem && !isRefused(entry);

export const canUndo = (entry: Entry) =>
  entry.stage === 'new' && !entry.resent && entry.payload.kind !== 'signed';

/** The chosen entries, with every later one that builds on a record they make. */
export function withDependents(
  entries: readonly Entry[],
  isChosen: (entry: Entry) => boolean,
): Set<Entry> {
  const made = new Set<string>();
  const found = new Set<Entry>();
  for (const entry of entries) {
    if (isChosen(entry) || referencesOf(entry).some(id => made.has(id))) {
      found.add(entry);
      entry.makes.forEach(id => made.add(id));
    }
  }
  return found;
}

/** Unsent entries that cannot go before one that the server has refused. */
export function heldBack(unsent: readonly Entry[]): Set<Entry> {
  const made = new Set<string>();
  const edited = new Set<string>();
  const found = new Set<Entry>();
  for (const entry of unsent) {
    const target = `${entry.entity}:${entry.payload.id}`;
    if (edited.has(target) || referencesOf(entry).some(id => made.has(id))) {
      found.add(entry);
    }
    if (found.has(entry) || isRefused(entry)) {
      edited.add(target);
      entry.makes.forEach(id => made.add(id));
    }
  }
  return found;
}

export function titleFor(
  records: RecordReader,
  { entity, payload }: Intent,
): string | undefined {
  const fields: Record<string, unknown> = {
    ...records.get(entity, payload.id),
    ...payload,
  };
  const { title, name, documentId } = fields;
  const own = entity === 'user' ? undefined : (title ?? name);
  if (typeof own === 'string') {
    return own;
  }
  return typeof documentId === 'string'
    ? records.get('document', documentId)?.title
    : undefined;
}

export const stamped = (intent: Intent, at: string): Intent['payload'] => ({
  ...intent.payload,
  updatedAt: at,
  ...(intent.op === 'create' && { createdAt: at }),
});

const lastEdit = (record?: AnyRecord) =>
  record && 'updatedAt' in record ? record.updatedAt : '';

function checkSize(text: string) {
  const bytes = () => encodeURIComponent(text).replace(/%../g, '-').length;
  if (
    text.length * 3 > LIMITS.outboxItemBytes &&
    bytes() > LIMITS.outboxItemBytes
  ) {
    throw new Refusal('invalid', 'One change may be at most 1 MB');
  }
}

/** Makes an entry of an intent and applies it to `trial`, or throws the rules' `Refusal`. */
export function enter(
  trial: Overlay,
  user: User,
  intent: Intent,
  now: string,
): Entry {
  const { entity, op } = intent;
  // An edit must beat the state that its user saw, whatever the clocks say.
  const seen = lastEdit(trial.get(entity, intent.payload.id));
  const at = seen > now ? seen : now;
  const text = JSON.stringify({
    id: uuid(),
    entity,
    op,
    payload: stamped(intent, at),
  });
  checkSize(text);
  const item = JSON.parse(text) as Intent & { id: string };
  const { changes } = applyItem(trial, user, item, at);
  const entry: Entry = {
    ...item,
    at,
    attempts: 0,
    desk: deskOf(user),
    stage: 'new',
    about: titleFor(trial, intent),
    makes: changes
      .filter(change => !trial.get(change.entity, change.id))
      .map(({ id }) => id),
    closes:
      op === 'create'
        ? changes.find(change => change.entity === 'document')?.id
        : undefined,
  };
  trial.apply(changes);
  return entry;
}

/** What is kept of a decision that came second. */
export const overtakenBy = (
  { payload }: Intent,
  title: string | undefined,
  processed: Processed | undefined,
): Overtaken => ({
  documentId: String(payload.documentId),
  title,
  kind: payload.kind as DecisionKind,
  comment: typeof payload.comment === 'string' ? payload.comment : null,
  processed,
});
