import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import type { Doc } from '../records/document';
import type { Folder } from '../records/folder';

export type Period =
  | 'overdue'
  | 'today'
  | 'tomorrow'
  | 'yesterday'
  | 'thisWeek'
  | 'nextWeek'
  | 'lastWeek'
  | 'later'
  | 'noDate';

/** A named period, or the calendar month that starts at `month`. */
export type Heading = { period: Period } | { period: 'month'; month: string };

export interface Group {
  heading: Heading | null;
  documents: Doc[];
}

/** The instants from `from` up to, but not including, `to`. */
interface Span {
  heading: Heading;
  from: string;
  to: string;
}

const EVER = '';
const NEVER = '~';
const weekOf = (now: Date) => startOfWeek(now, { weekStartsOn: 1 });

function dueSpans(now: Date): Span[] {
  const today = startOfDay(now);
  const ends: [Period, string][] = [
    ['overdue', now.toISOString()],
    ['today', addDays(today, 1).toISOString()],
    ['tomorrow', addDays(today, 2).toISOString()],
    ['thisWeek', addWeeks(weekOf(now), 1).toISOString()],
    ['nextWeek', addWeeks(weekOf(now), 2).toISOString()],
    ['later', NEVER],
  ];
  return ends.map(([period, to]) => ({ heading: { period }, from: EVER, to }));
}

function receivedSpans(now: Date): Span[] {
  const today = startOfDay(now);
  const starts: [Period, Date][] = [
    ['today', today],
    ['yesterday', addDays(today, -1)],
    ['thisWeek', weekOf(now)],
    ['lastWeek', addWeeks(weekOf(now), -1)],
  ];
  return starts.map(([period, from]) => ({
    heading: { period },
    from: from.toISOString(),
    to: NEVER,
  }));
}

function monthSpan(instant: string): Span {
  const start = startOfMonth(new Date(instant));
  const month = start.toISOString();
  return {
    heading: { period: 'month', month },
    from: month,
    to: addMonths(start, 1).toISOString(),
  };
}

const NO_DATE: Heading = { period: 'noDate' };
const holds = ({ from, to }: Span, instant: string) =>
  from <= instant && instant < to;

/** Splits a sorted list under date headings. A list sorted by words is one group with none. */
export function groupByDate(
  sorted: readonly Doc[],
  { sortField, system }: Pick<Folder, 'sortField' | 'system'>,
  now: Date,
): Group[] {
  if (sortField === 'title' || sortField === 'sender') {
    return sorted.length ? [{ heading: null, documents: [...sorted] }] : [];
  }
  // What is done cannot be overdue, so Archive shows its due dates by month.
  const due = system === 'archive' ? [] : dueSpans(now);
  const spans = sortField === 'dueAt' ? due : receivedSpans(now);
  let month: Span | undefined;
  const headingOf = (instant: string | null): Heading => {
    if (instant === null) {
      return NO_DATE;
    }
    const named = spans.find(span => holds(span, instant));
    if (named) {
      return named.heading;
    }
    month = month && holds(month, instant) ? month : monthSpan(instant);
    return month.heading;
  };

  const groups: Group[] = [];
  for (const document of sorted) {
    const heading = headingOf(document[sortField]);
    const last = groups[groups.length - 1];
    if (last?.heading === heading) {
      last.documents.push(document);
    } else {
      groups.push({ heading, documents: [document] });
    }
  }
  return groups;
}
