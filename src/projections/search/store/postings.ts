import { FIELD_COUNT } from './entry';

/** One bit for each slot of a segment. */
export type Mask = Int32Array;

/** Numbers are stored as characters this much higher, which keeps control characters out. */
export const BASE = 32;

/** A slot must fit in one character below the surrogates. */
export const MOST_SLOTS = 30_000;

export const maskLength = (slots: number): number => (slots + 31) >> 5;

export const toChars = (values: readonly number[]): string =>
  String.fromCharCode(...values.map(value => value + BASE));

/** A short list is one character a slot, in any order. A long one is its mask, three characters a word. */
function encodeSlots(slots: readonly number[], length: number): string {
  if (slots.length < 2 * length) {
    return slots.length === 0 ? '' : toChars(slots);
  }
  const mask = new Int32Array(length);
  for (let at = 0; at < slots.length; at++) {
    mask[slots[at]! >> 5]! |= 1 << (slots[at]! & 31);
  }
  const thirds: number[] = [];
  mask.forEach(word =>
    thirds.push(word & 0x7ff, (word >>> 11) & 0x7ff, word >>> 22),
  );
  return toChars(thirds);
}

/** A row's value: the length of each field's list of slots, then the lists. */
export function encodePostings(
  fields: readonly (readonly number[] | undefined)[],
  length: number,
): string {
  let lengths = '';
  let lists = '';
  for (let field = 0; field < FIELD_COUNT; field++) {
    const slots = fields[field];
    const list = slots ? encodeSlots(slots, length) : '';
    lengths += String.fromCharCode(list.length + BASE);
    lists += list;
  }
  return lengths + lists;
}

/** Sets the bits of the list that lies between `start` and `end`. */
export function addList(
  mask: Mask,
  text: string,
  start: number,
  end: number,
): void {
  if (end - start === 3 * mask.length) {
    for (let at = start, word = 0; at < end; at += 3) {
      mask[word++]! |=
        (text.charCodeAt(at) - BASE) |
        ((text.charCodeAt(at + 1) - BASE) << 11) |
        ((text.charCodeAt(at + 2) - BASE) << 22);
    }
    return;
  }
  for (let at = start; at < end; at++) {
    const code = text.charCodeAt(at);
    // BASE is one whole word, and a shift takes only the low five bits of its count.
    mask[(code >> 5) - 1]! |= 1 << code;
  }
}

function slotsOf(mask: Mask): number[] {
  const slots: number[] = [];
  for (let word = 0; word < mask.length; word++) {
    for (let bits = mask[word]!; bits !== 0; bits &= bits - 1) {
      slots.push(word * 32 + 31 - Math.clz32(bits & -bits));
    }
  }
  return slots;
}

/** The slots of one field of the postings that begin at `start`. */
export function readList(
  text: string,
  start: number,
  field: number,
  length: number,
): number[] {
  let from = start + FIELD_COUNT;
  for (let before = 0; before < field; before++) {
    from += text.charCodeAt(start + before) - BASE;
  }
  const to = from + text.charCodeAt(start + field) - BASE;
  if (to - from === 3 * length) {
    const mask = new Int32Array(length);
    addList(mask, text, from, to);
    return slotsOf(mask);
  }
  const slots: number[] = [];
  for (let at = from; at < to; at++) {
    slots.push(text.charCodeAt(at) - BASE);
  }
  return slots;
}

export function countBits(word: number): number {
  const pairs = word - ((word >> 1) & 0x55555555);
  const nibbles = (pairs & 0x33333333) + ((pairs >> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >> 4)) & 0x0f0f0f0f, 0x01010101) >> 24;
}
