import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addYears } from 'date-fns/addYears';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { z } from 'zod';
import { startOf } from '../due';
import { documentStatusSchema, purposeSchema } from '../records/document';
import { daySchema, idSchema } from '../records/fields';

const presetSchema = z.enum([
  'today',
  'last7Days',
  'next7Days',
  'thisMonth',
  'lastMonth',
  'thisYear',
]);
export type Preset = z.infer<typeof presetSchema>;

const dateFieldSchema = z.enum(['received', 'due']);
export type DateKind = z.infer<typeof dateFieldSchema>;

export const PRESETS: Record<DateKind, readonly Preset[]> = {
  received: ['today', 'last7Days', 'thisMonth', 'lastMonth', 'thisYear'],
  due: ['today', 'next7Days', 'thisMonth', 'lastMonth', 'thisYear'],
};

/** A preset stays relative, so a saved "this month" follows the calendar. Both days are included. */
const datesSchema = z.object({
  field: dateFieldSchema,
  preset: presetSchema.optional(),
  from: daySchema.optional(),
  to: daySchema.optional(),
});
export type DateRange = z.infer<typeof datesSchema>;

/** A filter that this version cannot read is left out, and the others hold. */
const lenient = <T extends z.ZodType>(schema: T) =>
  schema.optional().catch(undefined);

export const criteriaSchema = z.object({
  purpose: lenient(purposeSchema),
  dates: lenient(datesSchema),
  folderId: lenient(idSchema),
  status: lenient(documentStatusSchema),
  overdue: lenient(z.literal(true)),
});

/** A search's filters. */
export type Criteria = z.infer<typeof criteriaSchema>;
export type Criterion = keyof Criteria;

export interface SearchRequest {
  text: string;
  filters: Criteria;
}

const CRITERIA = Object.keys(criteriaSchema.shape) as Criterion[];

export const activeCriteria = (criteria: Criteria): Criterion[] =>
  CRITERIA.filter(name => criteria[name] !== undefined);

export const withoutCriteria = (
  criteria: Criteria,
  dropped: readonly Criterion[],
): Criteria =>
  Object.fromEntries(
    Object.entries(criteria).filter(
      ([name]) => !dropped.includes(name as Criterion),
    ),
  );

export const hasWords = (text: string): boolean => /[\p{L}\p{Nd}]/u.test(text);

export const isBlank = ({ text, filters }: SearchRequest): boolean =>
  !hasWords(text) && activeCriteria(filters).length === 0;

const identityOf = ({ text, filters }: SearchRequest) =>
  JSON.stringify([text.trim().toLowerCase(), criteriaSchema.parse(filters)]);

export const isSameSearch = (a: SearchRequest, b: SearchRequest): boolean =>
  identityOf(a) === identityOf(b);

function presetBounds(preset: Preset, now: Date): [Date, Date] {
  const day = startOfDay(now);
  const month = startOfMonth(now);
  switch (preset) {
    case 'today':
      return [day, addDays(day, 1)];
    case 'last7Days':
      return [addDays(day, -6), addDays(day, 1)];
    case 'next7Days':
      return [day, addDays(day, 7)];
    case 'thisMonth':
      return [month, addMonths(month, 1)];
    case 'lastMonth':
      return [addMonths(month, -1), month];
    case 'thisYear':
      return [startOfYear(now), addYears(startOfYear(now), 1)];
  }
}

/** In milliseconds, from the first local midnight up to the one that ends the last day. */
export function boundsOf(
  { preset, from, to }: DateRange,
  now: Date,
): { from: number; to: number } {
  // Where the clocks go forward at midnight a day begins at one, and the next day does not.
  const midnight = (moment: Date) => startOfDay(moment).getTime();
  if (preset) {
    const [first, end] = presetBounds(preset, now);
    return { from: midnight(first), to: midnight(end) };
  }
  return {
    from: from ? midnight(startOf(from)) : -Infinity,
    to: to ? midnight(addDays(startOf(to), 1)) : Infinity,
  };
}
