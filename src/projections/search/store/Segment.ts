import { isAllTwins } from '../../../domain/text/fold';
import type { Term } from '../../../domain/text/query';
import { isFigure } from '../../../domain/text/tokens';
import { FIELD_COUNT, type Stub } from './entry';
import {
  BEYOND,
  BRANCH,
  LEAF,
  linkKey,
  NUMBER,
  RESPELT,
  STEM,
  storable,
  WORD,
} from './keys';
import type { Pages } from './Pages';
import { addList, BASE, maskLength, readList, type Mask } from './postings';
import { Cursor, type Table } from './table';
import { TermMasks } from './TermMasks';

const PAGE_BITS = 8;
export const STUBS_PER_PAGE = 1 << PAGE_BITS;

/** Where a segment lies in the store. */
export interface SegmentPlan {
  size: number;
  stubPages: number[];
  table: Table;
}

/** The words of a query stay the same while its last is typed. Two alphabets and the digits fit too. */
const REMEMBERED_TERMS = 72;

/** An unchanging part of the index. Its entries sit in slots, the newest in slot 0. */
export class Segment {
  readonly length: number;
  private readonly cursor: Cursor;
  private readonly terms = new Map<string, TermMasks>();
  /** Every word begins as one letter, which matches the most, so those are not crowded out. */
  private readonly initials = new Map<string, TermMasks>();
  /** The last beginning that no word here has: the keystrokes after it need not look. */
  private absent = BEYOND;
  private lastPart = BEYOND;
  private lastPartMask: Mask | null = null;

  constructor(
    readonly plan: SegmentPlan,
    private readonly pages: Pages,
  ) {
    this.length = maskLength(plan.size);
    this.cursor = this.newCursor();
  }

  newCursor(): Cursor {
    return new Cursor(this.plan.table, this.pages);
  }

  stub(slot: number): Stub {
    return this.stubsAround(slot)[slot % STUBS_PER_PAGE]!;
  }

  /** The page of stubs that has this slot's. */
  stubsAround(slot: number): readonly Stub[] {
    return this.pages.stubs(this.plan.stubPages[slot >> PAGE_BITS]!);
  }

  /** The slots of the entries with this id, link or whole number, among a few that have not. */
  linked(value: string): number[] {
    const key = linkKey(value);
    const { cursor } = this;
    return cursor.seek(key).key === key
      ? readList(cursor.text, cursor.start, 0, this.length)
      : [];
  }

  begins(key: string): boolean {
    const prefix = WORD + storable(key);
    return this.cursor.seek(prefix).key.startsWith(prefix);
  }

  has(key: string): boolean {
    const whole = WORD + storable(key) + LEAF;
    return this.cursor.seek(whole).key === whole;
  }

  /** The entries whose number contains `part`. */
  numbersWith(part: string): Mask | null {
    if (this.lastPartMask === null && part.startsWith(this.lastPart)) {
      return null;
    }
    if (part !== this.lastPart) {
      this.lastPartMask = this.findNumbers(storable(part));
      this.lastPart = part;
    }
    return this.lastPartMask;
  }

  numbersEqualTo(number: string): Mask | null {
    const whole = storable(number);
    return this.maskWhere(this.linked(whole), each => each === whole);
  }

  masksOf(term: Term): TermMasks {
    const name = `${term.word.folded}${term.open ? ' ' : '.'}${term.inNumber}`;
    const known = term.word.key.length === 1 ? this.initials : this.terms;
    let masks = known.get(name);
    if (!masks) {
      if (known.size >= REMEMBERED_TERMS) {
        known.clear();
      }
      masks = this.findTerm(term);
      known.set(name, masks);
    }
    return masks;
  }

  private findNumbers(part: string): Mask | null {
    const wanted = NUMBER + part;
    const { key, text, start } = this.cursor.seekBefore(`${wanted}$`);
    const stored = key.slice(0, -1);
    if (stored === wanted) {
      const mask = new Int32Array(this.length);
      const from = start + FIELD_COUNT;
      addList(mask, text, from, from + text.charCodeAt(start) - BASE);
      return mask;
    }
    if (!key.endsWith(LEAF) || !wanted.startsWith(stored)) {
      return null;
    }
    return this.maskWhere(readList(text, start, 0, this.length), number =>
      number.includes(part),
    );
  }

  private maskWhere(
    slots: readonly number[],
    isWanted: (number: string) => boolean,
  ) {
    let mask: Mask | null = null;
    for (let at = 0; at < slots.length; at++) {
      const slot = slots[at]!;
      if (isWanted(this.stub(slot)[3])) {
        mask ??= new Int32Array(this.length);
        mask[slot >> 5]! |= 1 << slot;
      }
    }
    return mask;
  }

  private findTerm({ word, open, inNumber }: Term): TermMasks {
    const { cursor } = this;
    const masks = new TermMasks(
      inNumber === null ? null : this.numbersWith(inNumber),
      this.length,
    );
    // When the stem itself was typed, the rows that begin with it have nearly all its words.
    const stem =
      (open && word.stem === word.key ? RESPELT : STEM) + storable(word.stem);
    if (!isFigure(word.key) && cursor.seek(stem).key === stem) {
      masks.addRow(cursor);
    }
    // A whole word is under its stem, unless a text has it in the other alphabet.
    if (!open && !isAllTwins(word.key)) {
      return masks;
    }
    const prefix = WORD + storable(word.key) + (open ? '' : LEAF);
    if (prefix.startsWith(this.absent)) {
      return masks;
    }
    if (!cursor.seek(prefix).key.startsWith(prefix)) {
      this.absent = prefix;
    }
    while (cursor.key.startsWith(prefix)) {
      masks.addRow(cursor);
      if (!cursor.key.endsWith(BRANCH)) {
        cursor.next();
      } else if (cursor.key.length > prefix.length + 1) {
        cursor.seek(cursor.key.slice(0, -1) + BEYOND);
      } else {
        break;
      }
    }
    return masks;
  }
}
