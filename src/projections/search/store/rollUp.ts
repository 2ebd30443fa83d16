import type { Pace } from '../../../repositories/pace';
import { FIELD_COUNT } from './entry';
import { BRANCH } from './keys';
import { encodePostings, readList } from './postings';
import type { TableRow } from './table';

/** What stepping to a row costs a search, counted in characters of postings. */
const ROW_COST = 40;
/** A saving smaller than this is not worth a row. */
const LEAST_SAVING = 120;

const costOf = (rows: readonly TableRow[]) =>
  rows.reduce((cost, row) => cost + ROW_COST + row.value.length, 0);

async function unite(
  rows: readonly TableRow[],
  length: number,
  pace: Pace,
): Promise<string> {
  const seen = new Int32Array(length);
  const fields: number[][] = [];
  for (let field = 0; field < FIELD_COUNT; field++) {
    const slots: number[] = [];
    for (const { value } of rows) {
      const list = readList(value, 0, field, length);
      for (let at = 0; at < list.length; at++) {
        const slot = list[at]!;
        if ((seen[slot >> 5]! & (1 << slot)) === 0) {
          seen[slot >> 5]! |= 1 << slot;
          slots.push(slot);
        }
      }
      if (list.length > 0 && pace.isDue()) {
        await pace.rest();
      }
    }
    fields.push(slots);
  }
  return encodePostings(fields, length);
}

/**
 * Adds to sorted word rows, which share their first `shared` characters, a row for each beginning
 * that many words have. One typed letter then reads one row, not thousands.
 */
export async function rollUp(
  rows: readonly TableRow[],
  shared: number,
  length: number,
  pace: Pace,
): Promise<TableRow[]> {
  const branches = new Map<number, TableRow[]>();

  /** Resolves to the rows that a search for the range's common beginning will read. */
  async function cover(
    from: number,
    to: number,
    depth: number,
  ): Promise<TableRow[]> {
    const read: TableRow[] = [];
    for (let first = from, last = from; first < to; first = last) {
      const letter = rows[first]!.key[depth];
      while (last < to && rows[last]!.key[depth] === letter) {
        last++;
      }
      const group = rows.slice(first, last);
      const isCheap =
        group.length === 1 ||
        (group.length < 8 && costOf(group) < LEAST_SAVING);
      read.push(...(isCheap ? group : await cover(first, last, depth + 1)));
    }
    const cost = costOf(read);
    if (read.length > 1 && cost >= LEAST_SAVING) {
      const key = rows[from]!.key.slice(0, depth) + BRANCH;
      const branch = { key, value: await unite(read, length, pace) };
      if (cost - costOf([branch]) >= LEAST_SAVING) {
        branches.set(from, [branch, ...(branches.get(from) ?? [])]);
        return [branch];
      }
    }
    return read;
  }

  await cover(0, rows.length, shared);
  return rows.flatMap((row, at) => branches.get(at)?.concat(row) ?? row);
}
