import { z } from 'zod';
import { maySee } from './audience';
import { deskOf, type Actor } from './desk';
import type { AnyRecord, Entity, RecordReader } from './entities';
import type { SentItem } from './outboxItem';
import { idSchema, instantSchema } from './records/fields';
import { Refusal } from './refusal';
import { settingsRules, userRules } from './rules/account';
import { annotationRules } from './rules/annotation';
import { assignmentRules } from './rules/assignment';
import { decisionRules } from './rules/decision';
import { documentRules } from './rules/document';
import { folderRules } from './rules/folder';
import { resolutionRules } from './rules/resolution';
import { resolutionDraftRules } from './rules/resolutionDraft';
import {
  find,
  parse,
  unchanged,
  type Applied,
  type Request,
  type Rules,
} from './rules/rule';
import { templateRules } from './rules/template';

export type { Applied };

const RULES: Record<Entity, Rules> = {
  user: userRules,
  contact: {},
  folder: folderRules,
  document: documentRules,
  annotation: annotationRules,
  resolution: resolutionRules,
  resolutionDraft: resolutionDraftRules,
  decision: decisionRules,
  assignment: assignmentRules,
  template: templateRules,
  settings: settingsRules,
};

const headSchema = z.object({
  id: idSchema,
  createdAt: instantSchema.optional(),
  updatedAt: instantSchema.optional(),
});

/** Who made a record. A folder belongs to its whole desk and names nobody. */
export function authorOf(record: AnyRecord): string | undefined {
  const { authorId, userId, ownerId } = record as Partial<
    Record<'authorId' | 'userId' | 'ownerId', string>
  >;
  return authorId ?? userId ?? ownerId;
}

/** A create that its author repeats is answered with what was stored. */
function repeated(
  { actor }: Request,
  entity: Entity,
  record: AnyRecord,
): Applied {
  if (
    !maySee(actor, entity, record) ||
    (authorOf(record) ?? actor.id) !== actor.id
  ) {
    throw new Refusal('forbidden', 'Another record already has this id');
  }
  return unchanged(record);
}

/**
 * Works out what one outbox item does to the records, or throws a `Refusal`. It writes nothing.
 * The server, the in-memory stand-in and each device's own view all run it.
 */
export function applyItem(
  records: RecordReader,
  actor: Actor,
  { entity, op, payload }: SentItem,
  now: string,
): Applied {
  const head = parse(
    headSchema,
    entity === 'settings'
      ? { id: payload.userId ?? actor.id, ...payload }
      : payload,
  );
  const stamp = (op === 'create' && head.createdAt) || head.updatedAt || now;
  const request: Request = {
    records,
    actor,
    desk: deskOf(actor),
    id: head.id,
    payload,
    at: stamp < now ? stamp : now,
  };

  const rule = RULES[entity][op];
  if (!rule) {
    if (op !== 'create') {
      find(request, entity, head.id);
    }
    throw new Refusal('forbidden', `An app may not ${op} this ${entity}`);
  }
  const existing =
    op === 'create' && entity !== 'settings' && records.get(entity, head.id);
  return existing ? repeated(request, entity, existing) : rule(request);
}
