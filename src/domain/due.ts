import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** The local calendar day of a moment, as `YYYY-MM-DD`. */
export const dayOf = (moment: Date): string => format(moment, 'yyyy-MM-dd');

/** Local midnight at the start of a `YYYY-MM-DD` day. */
export const startOf = (day: string): Date => parseISO(day);

/** A due day is overdue once that local day has ended. */
export const isDayOverdue = (day: string | null, now: Date): boolean =>
  day !== null && day < dayOf(now);
