import type { AnyRecord, Change, Entity } from '../domain/entities';

/** A change that is no delete. */
export type Row = Change & { record: AnyRecord };

export const keyOf = ({ entity, id }: { entity: Entity; id: string }) =>
  `${entity}:${id}`;

export const rowOf = (entity: Entity, record: AnyRecord) =>
  ({ entity, id: record.id, record }) as Row;

export const isRow = (change: Change): change is Row => change.record !== null;

/** The document that a record is, or hangs from. */
export function documentIdOf({ entity, id, record }: Row): string | undefined {
  if (entity === 'document') {
    return id;
  }
  return ('documentId' in record && record.documentId) || undefined;
}

/** Whether two JSON values are alike, whatever the order of their keys. */
export function isAlike(a: unknown, b: unknown): boolean {
  if (a === b) {
    return true;
  }
  if (typeof a !== 'object' || typeof b !== 'object' || !a || !b) {
    return false;
  }
  const left = a as Record<string, unknown>;
  const right = b as Record<string, unknown>;
  return (
    Object.keys(left).every(key => isAlike(left[key], right[key])) &&
    Object.keys(right).every(key => key in left || right[key] === undefined)
  );
}
