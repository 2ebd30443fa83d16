import type { z } from 'zod';
import { maySee } from '../audience';
import type { Actor } from '../desk';
import type {
  AnyRecord,
  Change,
  Entity,
  RecordReader,
  Records,
} from '../entities';
import type { Op } from '../outboxItem';
import type { Role } from '../records/people';
import { Refusal } from '../refusal';

export interface Request {
  records: RecordReader;
  actor: Actor;
  desk: string;
  /** The id of the record that the item is about. */
  id: string;
  payload: Record<string, unknown>;
  /** When the user acted: the item's own stamp, but never in the future. */
  at: string;
}

export interface Applied {
  /** Every record to write or delete. Empty when the item changes nothing. */
  changes: Change[];
  /** The reply: the stored record or, for a delete, its id. */
  record: AnyRecord | { id: string };
}

/** An operation that is missing is one that nobody may do. */
export type Rules = Partial<Record<Op, (request: Request) => Applied>>;

export const put = <E extends Entity>(entity: E, record: Records[E]) =>
  ({ entity, id: record.id, record }) as Change;

export const drop = (entity: Entity, id: string) =>
  ({ entity, id, record: null }) as Change;

export const unchanged = (record: Applied['record']): Applied => ({
  changes: [],
  record,
});

export const stored = <E extends Entity>(
  entity: E,
  record: Records[E],
  derived: Change[] = [],
): Applied => ({
  changes: [put(entity, record), ...derived],
  record,
});

export const revised = <E extends Entity>(
  entity: E,
  before: Records[E],
  after: Records[E],
): Applied => (after === before ? unchanged(before) : stored(entity, after));

export function parse<T>(
  schema: z.ZodType<T>,
  value: unknown,
  ...field: string[]
): T {
  const result = schema.safeParse(value);
  if (result.success) {
    return result.data;
  }
  const causes = result.error.issues
    .slice(0, 3)
    .map(({ path, message }) => `${[...field, ...path].join('.')}: ${message}`);
  throw new Refusal('invalid', causes.join('; '));
}

export function onlyAs(role: Role, { actor }: Request, deed: string): void {
  if (actor.role !== role) {
    throw new Refusal('forbidden', `Only the ${role} may ${deed}`);
  }
}

/** A record that the actor may not see is refused exactly as one that does not exist. */
export function find<E extends Entity>(
  { records, actor }: Request,
  entity: E,
  id: string,
): Records[E] {
  const record = records.get(entity, id);
  if (!record || !maySee(actor, entity, record)) {
    throw new Refusal(
      'not_found',
      `The ${entity} does not exist, or was removed`,
    );
  }
  return record;
}

/** The fields of a new record that come from the token and the clock, whatever the payload says. */
export const provenance = ({ actor, desk, at }: Request) => ({
  managerId: desk,
  authorId: actor.id,
  createdAt: at,
  updatedAt: at,
  stamps: undefined,
});

/** Deletes a record once `derive` has allowed it and named what else changes. Deleting twice is no error. */
export function remove<E extends Entity>(
  request: Request,
  entity: E,
  derive: (record: Records[E]) => Change[] = () => [],
): Applied {
  const { records, id } = request;
  if (!records.get(entity, id) && records.everExisted(entity, id)) {
    return unchanged({ id });
  }
  return {
    changes: [...derive(find(request, entity, id)), drop(entity, id)],
    record: { id },
  };
}

/** A contact who has since been removed is accepted, so that work done offline is not refused. */
export function checkExecutors(
  { records }: Request,
  ids: readonly string[] = [],
): void {
  const unknown = ids.find(id => !records.everExisted('contact', id));
  if (unknown) {
    throw new Refusal('invalid', `executorIds: ${unknown} is not a contact`);
  }
}
