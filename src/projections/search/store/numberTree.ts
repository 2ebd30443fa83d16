import type { Pace } from '../../../repositories/pace';
import { BRANCH, LEAF, NUMBER } from './keys';
import { encodePostings, maskLength } from './postings';
import type { TableRow } from './table';

/** A part that so few numbers contain is not split further: a search checks each of them. */
const LEAF_SIZE = 16;
/** A place in a number is its slot and, in the low byte, its position. */
export const LONGEST_NUMBER = 255;

function slotsAt(places: readonly number[]): number[] {
  const slots: number[] = [];
  for (let at = 0, last = -1; at < places.length; at++) {
    const slot = places[at]! >> 8;
    if (slot !== last) {
      slots.push((last = slot));
    }
  }
  return slots;
}

/** Emits, in the order of their keys, the rows of a suffix tree over the numbers that is cut short where they are few. */
export async function writeNumberTree(
  numbers: readonly string[],
  emit: (rows: TableRow[]) => Promise<void>,
  pace: Pace,
): Promise<void> {
  const length = maskLength(numbers.length);

  /** `places` are where the numbers go on after `part`, or begin at all for the empty part. */
  async function branch(part: string, places: readonly number[]) {
    const following = new Map<string, number[]>();
    for (let at = 0; at < places.length; at++) {
      const place = places[at]!;
      const letter = numbers[place >> 8]![place & 255];
      if (letter !== undefined) {
        const list = following.get(letter);
        if (list) {
          list.push(place + 1);
        } else {
          following.set(letter, [place + 1]);
        }
      }
      if ((at & 1023) === 0 && pace.isDue()) {
        await pace.rest();
      }
    }
    const rows: TableRow[] = [];
    for (const letter of Array.from(following.keys()).sort()) {
      const further = following.get(letter)!;
      const slots = slotsAt(further);
      const isLeaf = slots.length <= LEAF_SIZE;
      rows.push({
        key: NUMBER + part + letter + (isLeaf ? LEAF : BRANCH),
        value: encodePostings([slots], length),
      });
      if (!isLeaf) {
        await emit(rows.splice(0));
        await branch(part + letter, further);
      }
    }
    await emit(rows);
  }

  const starts: number[] = [];
  for (let slot = 0; slot < numbers.length; slot++) {
    for (let position = 0; position < numbers[slot]!.length; position++) {
      starts.push((slot << 8) | position);
    }
    if (pace.isDue()) {
      await pace.rest();
    }
  }
  await branch('', starts);
}
