import type { Facets, Filter, Period } from './entry';
import { BASE, type Mask } from './postings';
import type { Segment } from './Segment';

/** The tag of an entry that was removed. Any other is a place in the index's list of facets. */
export const GONE = 0;

const isWithin = (time: number | null, period: Period | undefined) =>
  !period || (time !== null && time >= period.from && time < period.to);

/** A segment with what has changed about its entries since: one character, the tag, for each slot. */
export class Part {
  private readonly allowedBy = new WeakMap<Filter, Mask>();

  constructor(
    readonly segment: Segment,
    readonly tags: string,
    /** How many of its entries are gone. */
    readonly gone = 0,
  ) {}

  tagAt(slot: number): number {
    return this.tags.charCodeAt(slot) - BASE;
  }

  retagged(slot: number, tag: number): Part {
    const { tags } = this;
    return new Part(
      this.segment,
      tags.slice(0, slot) +
        String.fromCharCode(tag + BASE) +
        tags.slice(slot + 1),
      this.gone + Number(tag === GONE),
    );
  }

  allowed(filter: Filter, facets: readonly (Facets | null)[]): Mask {
    let mask = this.allowedBy.get(filter);
    if (!mask) {
      const { segment, tags } = this;
      const { received, due } = filter;
      const accepted = facets.map(
        each => each !== null && filter.accepts(each),
      );
      mask = new Int32Array(segment.length);
      for (let slot = 0; slot < tags.length; slot++) {
        if (
          accepted[tags.charCodeAt(slot) - BASE] &&
          (!(received || due) ||
            (isWithin(segment.stub(slot)[1], received) &&
              isWithin(segment.stub(slot)[2], due)))
        ) {
          mask[slot >> 5]! |= 1 << slot;
        }
      }
      this.allowedBy.set(filter, mask);
    }
    return mask;
  }
}
