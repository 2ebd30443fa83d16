import { endOfDay } from 'date-fns/endOfDay';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { enUS } from 'date-fns/locale/en-US';
import { ru } from 'date-fns/locale/ru';
import { parse } from 'date-fns/parse';
import { parseISO } from 'date-fns/parseISO';

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** Two-digit years are read as the nearest to this. */
const REFERENCE = new Date(2050, 0, 1);
const TIME =
  /(?:t|,? (?:at )?)(\d{1,2}:\d\d)(:\d\d(?:\.\d+)?)? ?([ap]m)? ?(z|utc|gmt|[+-]\d\d(?::?\d\d)?)?$/;

const withYears = (...patterns: string[]) =>
  patterns.flatMap(pattern => [`${pattern} yyyy`, `${pattern} yy`]);
const DAY_FIRST = withYears('d M');
const MONTH_FIRST = withYears('M d');
const SPELLED = withYears('d MMMM', 'MMMM d', 'EEEE d MMMM', 'EEEE MMMM d');

/** Punctuation differs from writer to writer and means nothing, so it is dropped first. */
function firstMatch(text: string, patterns: readonly string[]) {
  const words = text
    .replace(/(?<=\d)(st|nd|rd|th)( of)?\b|(?<=\d ?)(года|г\.?)$/g, '')
    .replace(/\bsept\b/, 'sep')
    .replace(/[\s.,/«»"-]+/g, ' ')
    .trim();
  for (const locale of [enUS, ru]) {
    for (const pattern of patterns) {
      const day = parse(words, pattern, REFERENCE, { locale });
      if (day.getFullYear() >= 1900) {
        return day;
      }
    }
  }
  return undefined;
}

function parseDay(text: string, order?: DateOrder): Date | undefined {
  const spelled = /\p{L}{3}/u.test(text.replace(/года$/, ''));
  if (/^\d{8}$/.test(text)) {
    return firstMatch(text, ['yyyyMMdd']);
  }
  if (/^\d{4}\D/.test(text)) {
    return firstMatch(text, [spelled ? 'yyyy MMMM d' : 'yyyy M d']);
  }
  if (!/\D(\d\d|\d{4})\D*$/.test(text)) {
    return undefined;
  }
  if (spelled) {
    return firstMatch(text, SPELLED);
  }
  if (text.includes('.') || order) {
    const monthFirst = order === 'mdy' && !text.includes('.');
    return firstMatch(text, monthFirst ? MONTH_FIRST : DAY_FIRST);
  }
  const dayFirst = firstMatch(text, DAY_FIRST);
  const monthFirst = firstMatch(text, MONTH_FIRST);
  if (dayFirst && monthFirst && +dayFirst !== +monthFirst) {
    throw new Error(
      `"${text}" is ambiguous: ${format(dayFirst, 'd MMMM')} or ${format(monthFirst, 'd MMMM')}. Pass --date-order dmy or --date-order mdy`,
    );
  }
  return dayFirst ?? monthFirst;
}

function atTime(day: Date, [, clock = '', seconds = '', half, zone]: string[]) {
  const time = parse(clock + (half ?? ''), half ? 'h:mma' : 'H:mm', REFERENCE);
  if (!isValid(time)) {
    return time;
  }
  const hours = format(time, 'HH:mm');
  // Spreadsheets write a plain day as its midnight.
  if (hours === '00:00' && !zone && !/[1-9]/.test(seconds)) {
    return endOfDay(day);
  }
  const offset = zone?.replace(/^[a-z]+$/, 'Z') ?? '';
  return parseISO(`${format(day, 'yyyy-MM-dd')}T${hours}${seconds}${offset}`);
}

/**
 * Reads an ISO, dotted or spelled-out date, in English or Russian, with or without a time. A day
 * with no time is due at its end, and a time with no zone is in this computer's.
 */
export function parseDue(typed: string, order?: DateOrder): string {
  const text = typed.slice(0, 100).trim().toLowerCase().replace(/\s+/g, ' ');
  const time = TIME.exec(text);
  const day = parseDay(text.slice(0, time?.index), order);
  const due = day && (time ? atTime(day, time) : endOfDay(day));
  if (!due || !isValid(due)) {
    throw new Error(
      `"${typed.slice(0, 100)}" is not a date. Write it like 2027-03-31, 31.03.2027 or 31 March 2027`,
    );
  }
  return due.toISOString();
}
