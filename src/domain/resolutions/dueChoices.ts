import { addBusinessDays } from 'date-fns/addBusinessDays';
import { addDays } from 'date-fns/addDays';
import { isWeekend } from 'date-fns/isWeekend';
import { nextFriday } from 'date-fns/nextFriday';
import { dayOf } from '../due';

/**
 * The days to offer as chips, soonest first: the next working day, the Friday after it, and ten
 * days on, or a fortnight if that is a weekend. The chosen day is always among them, in the place
 * of another, so that the chips keep to one line.
 */
export function dueChoices(
  now: Date,
  chosen: string | null,
  room: number,
): string[] {
  const next = addBusinessDays(now, 1);
  const later = addDays(now, isWeekend(addDays(now, 10)) ? 14 : 10);
  const days = [next, nextFriday(next), later].slice(0, room).map(dayOf);
  if (chosen && !days.includes(chosen)) {
    days[Math.min(1, room - 1)] = chosen;
  }
  return days;
}
