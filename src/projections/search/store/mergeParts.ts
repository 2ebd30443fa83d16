import type { Pace } from '../../../repositories/pace';
import { comesBefore, FIELD_COUNT, type Stub } from './entry';
import { BRANCH, NUMBER } from './keys';
import type { Pages } from './Pages';
import { GONE, Part } from './Part';
import {
  BASE,
  encodePostings,
  maskLength,
  MOST_SLOTS,
  readList,
} from './postings';
import { Segment } from './Segment';
import type { TableRow } from './table';
import { writeSegment } from './writeSegment';

/** Bounds the time and memory of one merge. */
const MOST_CHARS = 12_000_000;
/** A segment is rewritten once this share of its entries is gone. */
const MOST_GONE = 0.25;

const weightOf = ({ segment, gone }: Part) =>
  segment.plan.table.chars * (1 - gone / segment.plan.size);

/**
 * The parts to make into one next: the smallest, up to the largest that weighs no more than `ratio`
 * times those below it. A higher ratio leaves fewer parts to search, and rewrites them more often.
 */
export function partsToMerge(parts: readonly Part[], ratio: number): Part[] {
  const rising = [...parts].sort((a, b) => weightOf(a) - weightOf(b));
  let chosen = 0;
  let weight = 0;
  let slots = 0;
  for (const [at, part] of rising.entries()) {
    slots += part.segment.plan.size - part.gone;
    if (slots > MOST_SLOTS || weight + weightOf(part) > MOST_CHARS) {
      break;
    }
    if (weightOf(part) <= ratio * weight) {
      chosen = at + 1;
    }
    weight += weightOf(part);
  }
  return chosen > 1
    ? rising.slice(0, chosen)
    : rising
        .filter(({ segment, gone }) => gone > segment.plan.size * MOST_GONE)
        .slice(0, 1);
}

/** The rows of all the parts as one sorted run, with each slot moved to its new place. */
function* mergeRows(
  parts: readonly Part[],
  moves: readonly Int32Array[],
  length: number,
): Generator<TableRow | null> {
  const cursors = parts.map(({ segment }) => segment.newCursor().seek(''));
  for (;;) {
    let key = NUMBER;
    for (const cursor of cursors) {
      if (cursor.key !== '' && cursor.key < key) {
        key = cursor.key;
      }
    }
    if (key === NUMBER) {
      return;
    }
    const isDerived = key.endsWith(BRANCH);
    const fields: number[][] = [];
    cursors.forEach((cursor, source) => {
      if (cursor.key !== key) {
        return;
      }
      const move = moves[source]!;
      for (let field = 0; field < FIELD_COUNT && !isDerived; field++) {
        if (cursor.text.charCodeAt(cursor.start + field) > BASE) {
          const slots = readList(
            cursor.text,
            cursor.start,
            field,
            parts[source]!.segment.length,
          );
          for (let at = 0; at < slots.length; at++) {
            if (move[slots[at]!]! >= 0) {
              (fields[field] ??= []).push(move[slots[at]!]!);
            }
          }
        }
      }
      cursor.next();
    });
    yield fields.length > 0
      ? { key, value: encodePostings(fields, length) }
      : null;
  }
}

/** Writes the entries that the parts still have as one new part. At least one must be left. */
export async function mergeParts(
  parts: readonly Part[],
  pages: Pages,
  pace: Pace,
): Promise<Part> {
  const moves = parts.map(({ segment }) =>
    new Int32Array(segment.plan.size).fill(-1),
  );
  const nextSlots = parts.map(() => 0);
  const stubs: Stub[] = [];
  const tags: string[] = [];
  for (;;) {
    let newest: Stub | undefined;
    let from = 0;
    for (let source = 0; source < parts.length; source++) {
      const part = parts[source]!;
      while (part.tagAt(nextSlots[source]!) === GONE) {
        nextSlots[source]!++;
      }
      const stub =
        nextSlots[source]! < part.tags.length &&
        part.segment.stub(nextSlots[source]!);
      if (stub && (!newest || comesBefore(stub, newest))) {
        newest = stub;
        from = source;
      }
    }
    if (!newest) {
      break;
    }
    const slot = nextSlots[from]!++;
    moves[from]![slot] = stubs.length;
    stubs.push(newest);
    tags.push(parts[from]!.tags[slot]!);
    if (pace.isDue()) {
      await pace.rest();
    }
  }
  const rows = mergeRows(parts, moves, maskLength(stubs.length));
  return new Part(
    new Segment(await writeSegment(stubs, rows, pages, pace), pages),
    tags.join(''),
  );
}
