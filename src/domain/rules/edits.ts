import type { z } from 'zod';
import { Refusal } from '../refusal';
import { parse, type Request } from './rule';

interface Stamped {
  updatedAt: string;
  stamps?: Record<string, string>;
}

const stampsOf = (record: Stamped) =>
  record.stamps ?? { '*': record.updatedAt };

/** The fields that an update changes, each checked against the record's schema. */
export function editsOf<T extends object, K extends keyof T & string>(
  { payload }: Request,
  schema: z.ZodType<T> & Pick<z.ZodObject, 'shape'>,
  allowed: readonly K[],
): Partial<Pick<T, K>> {
  const fields = Object.keys(payload).filter(
    field =>
      field !== 'id' && field !== 'updatedAt' && payload[field] !== undefined,
  );
  const barred = fields.find(field => !allowed.includes(field as K));
  if (barred) {
    throw new Refusal('forbidden', `You may not change ${barred}`);
  }
  return Object.fromEntries(
    fields.map(field => [
      field,
      parse(schema.shape[field] as z.ZodType, payload[field], field),
    ]),
  ) as Partial<Pick<T, K>>;
}

/** Sets fields that follow from the rules. They take no part in conflicts between edits. */
export const derive = <T extends Stamped>(
  record: T,
  fields: NoInfer<Partial<T>>,
  at: string,
): T => ({
  ...record,
  ...fields,
  stamps: stampsOf(record),
  updatedAt: at > record.updatedAt ? at : record.updatedAt,
});

/** Applies each edit unless its field was edited later. Returns `record` itself if all lose. */
export function merge<T extends Stamped>(
  record: T,
  edits: NoInfer<Partial<T>>,
  at: string,
): T {
  const stamps = stampsOf(record);
  const winners = Object.entries(edits).filter(
    ([field]) => at >= (stamps[field] ?? stamps['*'] ?? ''),
  );
  if (winners.length === 0) {
    return record;
  }
  return {
    ...derive(record, Object.fromEntries(winners) as Partial<T>, at),
    stamps: {
      ...stamps,
      ...Object.fromEntries(winners.map(([field]) => [field, at])),
    },
  };
}
