import { countCharacters, shorten } from '../../src/domain/characters';

const MAX_CELL = 60;

/** What a command has to say: `json` for `--json`, and `text` otherwise. */
export interface Report {
  json: unknown;
  text: string;
}

/** Keeps users' text from moving the cursor or starting a new line. */
export const oneLine = (text: string) => text.replace(/\p{Cc}+/gu, ' ').trim();

export function table<T>(
  rows: readonly T[],
  columns: Record<string, (row: T) => string | null | undefined>,
  empty: string,
): Report {
  const cells = [
    Object.keys(columns),
    ...rows.map(row =>
      Object.entries(columns).map(([heading, read]) => {
        const text = oneLine(read(row) ?? '');
        // Ids and e-mails are copied into other commands, so they stay whole.
        return /^(ID|E-MAIL)$/.test(heading) ? text : shorten(text, MAX_CELL);
      }),
    ),
  ];
  const widths = Object.keys(columns).map((_, column) =>
    cells.reduce(
      (widest, line) => Math.max(widest, countCharacters(line[column] ?? '')),
      0,
    ),
  );
  const lines = cells.map(line =>
    line
      .map(
        (cell, column) =>
          cell + ' '.repeat((widths[column] ?? 0) - countCharacters(cell)),
      )
      .join('  ')
      .trimEnd(),
  );
  return { json: rows, text: rows.length > 0 ? lines.join('\n') : empty };
}

export const counted = (count: number, noun: string) =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;
