import { addBusinessDays } from 'date-fns/addBusinessDays';
import { addDays } from 'date-fns/addDays';
import { differenceInBusinessDays } from 'date-fns/differenceInBusinessDays';
import { isWeekend } from 'date-fns/isWeekend';
import { previousFriday } from 'date-fns/previousFriday';
import { dayOf, startOf } from '../due';
import type { Deadline } from '../records/template';

function aimOf(
  deadline: Deadline,
  now: Date,
  documentDue?: string | null,
): Date | undefined {
  if (deadline.unit === 'documentDue') {
    return documentDue ? new Date(documentDue) : undefined;
  }
  return (deadline.unit === 'workingDays' ? addBusinessDays : addDays)(
    now,
    deadline.days,
  );
}

/**
 * The day that a relative deadline means today, or `null` if it needs a due date that the
 * document lacks. A weekend gives the Friday before, unless that has passed. It is never in the past.
 */
export function dueDayOf(
  deadline: Deadline,
  now: Date,
  documentDue?: string | null,
): string | null {
  const aim = aimOf(deadline, now, documentDue);
  if (!aim) {
    return null;
  }
  const today = dayOf(now);
  const choices = isWeekend(aim) ? [previousFriday(aim), aim] : [aim];
  return choices.map(dayOf).find(day => day >= today) ?? today;
}

/** The working days after today, up to and including a day. The library counts the first day and not the last. */
export const workingDaysTo = (day: string, now: Date): number =>
  differenceInBusinessDays(addDays(startOf(day), 1), addDays(now, 1));
