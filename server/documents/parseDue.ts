import { endOfDay } from 'date-fns/endOfDay';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

/** A day with no time is due at its end, in this computer's time zone. */
export function parseDue(text: string): string {
  const date = parseISO(text);
  if (!isValid(date)) {
    throw new Error(`"${text}" is not a date`);
  }
  return (text.includes(':') ? date : endOfDay(date)).toISOString();
}
