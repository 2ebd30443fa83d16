import type { Query } from '../../../domain/text/query';
import { comesBefore, FIELD_COUNT, type Stub } from './entry';
import { countBits, type Mask } from './postings';
import { STUBS_PER_PAGE, type Segment } from './Segment';
import type { TermMasks } from './TermMasks';

/**
 * Matches rank as: the whole number; the query as one run in a number; every term in the number;
 * and then with each further field allowed to hold a term.
 */
const WHOLE_NUMBER = 0;
const IN_NUMBER = 2;
export const RANKS = IN_NUMBER + 1 + FIELD_COUNT;

function isSame(masks: readonly Mask[], others: readonly Mask[] | undefined) {
  let same = masks.length === others?.length;
  for (let at = 0; same && at < masks.length; at++) {
    same = masks[at] === others![at];
  }
  return same;
}

/** The entries of one segment that match a query, given out rank by rank. */
export class Matches {
  /** What the filter allows, less what was given out. */
  private left: Mask;
  private readonly isInNumbers: boolean;
  /** The masks of the last rank that was searched. */
  private searched: readonly Mask[] | undefined;

  private constructor(
    private readonly segment: Segment,
    private readonly number: string,
    private readonly terms: readonly TermMasks[],
    private readonly allowed: Mask,
  ) {
    this.left = allowed;
    this.isInNumbers = this.within(0) !== null;
  }

  /** `null` when it is already plain that there are none. */
  static of(segment: Segment, query: Query, allowed: Mask): Matches | null {
    const terms: TermMasks[] = [];
    for (let at = 0; at < query.terms.length; at++) {
      const masks = segment.masksOf(query.terms[at]!);
      if (masks.isNowhere()) {
        return null;
      }
      terms.push(masks);
    }
    return new Matches(segment, query.number, terms, allowed);
  }

  count(): number {
    const masks = this.within(FIELD_COUNT);
    const { allowed } = this;
    let count = 0;
    for (let place = 0; masks && place < allowed.length; place++) {
      let bits = allowed[place]!;
      for (let at = 0; at < masks.length && bits !== 0; at++) {
        bits &= masks[at]![place]!;
      }
      count += bits && countBits(bits);
    }
    return count;
  }

  /** Merges the matches of one rank into `best`, newest first, keeping at most `limit`. */
  take(rank: number, best: readonly Stub[], limit: number): readonly Stub[] {
    if (rank <= IN_NUMBER && !this.isInNumbers) {
      return best;
    }
    const masks =
      rank < IN_NUMBER ? this.asNumber(rank) : this.within(rank - IN_NUMBER);
    if (!masks || isSame(masks, this.searched)) {
      return best;
    }
    this.searched = masks;
    if (this.left === this.allowed) {
      this.left = new Int32Array(this.allowed);
    }
    const { segment, left } = this;
    // Most words are ruled out by two masks alone, in the tightest loop.
    const first = masks[0] ?? left;
    const second = masks[1] ?? left;
    const merged: Stub[] = [];
    const known = best.length;
    let kept = 0;
    for (let place = 0, end = left.length; place < end; place++) {
      let bits = first[place]! & second[place]!;
      if (bits === 0) {
        continue;
      }
      for (let at = 2; at < masks.length; at++) {
        bits &= masks[at]![place]!;
      }
      if (bits === 0 || (bits &= left[place]!) === 0) {
        continue;
      }
      left[place]! ^= bits;
      const stubs = segment.stubsAround(place << 5);
      const top = ((place << 5) % STUBS_PER_PAGE) + 31;
      for (; bits !== 0; bits &= bits - 1) {
        const stub = stubs[top - Math.clz32(bits & -bits)]!;
        while (kept < known && comesBefore(best[kept]!, stub)) {
          merged.push(best[kept++]!);
        }
        if (merged.push(stub) >= limit) {
          return merged.slice(0, limit);
        }
      }
    }
    return merged.length === 0
      ? best
      : merged.concat(best.slice(kept)).slice(0, limit);
  }

  private within(fields: number): Mask[] | null {
    const masks: Mask[] = [];
    for (let at = 0; at < this.terms.length; at++) {
      const mask = this.terms[at]!.within(fields);
      if (!mask) {
        return null;
      }
      masks.push(mask);
    }
    return masks;
  }

  private asNumber(rank: number): Mask[] | null {
    const { segment, number } = this;
    const run = number !== '' && segment.numbersWith(number);
    const mask =
      run && (rank === WHOLE_NUMBER ? segment.numbersEqualTo(number) : run);
    return mask ? [mask] : null;
  }
}
