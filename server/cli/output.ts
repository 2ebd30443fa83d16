import { lightFormat } from 'date-fns/lightFormat';
import { countCharacters, shorten } from '../../src/domain/characters';

const MAX_CELL = 60;

/** What a command has to say: `json` for `--json`, and `text` otherwise. */
export interface Report {
  json: unknown;
  text: string;
}

/** Keeps users' text from moving the cursor or starting a new line. */
export const oneLine = (text: string) => text.replace(/\p{Cc}+/gu, ' ').trim();

function columnOf(heading: string, values: (string | null | undefined)[]) {
  // Ids and e-mails are copied into other commands, so they stay whole.
  const limit = /^(ID|E-MAIL)$/.test(heading) ? Infinity : MAX_CELL;
  const cells = [heading, ...values].map(value =>
    shorten(oneLine(value ?? ''), limit),
  );
  const lengths = cells.map(countCharacters);
  const width = lengths.reduce((widest, length) => Math.max(widest, length));
  return cells.map(
    (cell, row) => cell + ' '.repeat(width - (lengths[row] ?? 0)),
  );
}

export const table = <T>(
  rows: readonly T[],
  columns: Record<string, (row: T) => string | null | undefined>,
  empty: string,
): Report => ({
  json: rows,
  // Laying out a long list takes longer than reading it, and `--json` has no use for that.
  get text() {
    const laidOut = Object.entries(columns).map(([heading, read]) =>
      columnOf(heading, rows.map(read)),
    );
    const lines = Array.from({ length: rows.length + 1 }, (_, line) =>
      laidOut
        .map(column => column[line])
        .join('  ')
        .trimEnd(),
    );
    return rows.length > 0 ? lines.join('\n') : empty;
  },
});

export const counted = (count: number, noun: string) =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

export const localTime = (instant: string | null) =>
  instant && lightFormat(instant, 'yyyy-MM-dd HH:mm');
