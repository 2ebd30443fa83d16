import type { TextStore } from '../../../services/ports';
import type { Pace } from '../../../repositories/pace';
import { buildSegment } from './buildSegment';
import type { Entry, Facets } from './entry';
import { mergeParts, partsToMerge } from './mergeParts';
import type { Pages } from './Pages';
import { GONE, Part } from './Part';
import { toChars } from './postings';
import { Segment, type SegmentPlan } from './Segment';

export interface Update {
  /** New entries, and those whose words changed. A thousand at most. */
  put?: readonly Entry[];
  /** New facets by id, or `null` to remove the entry. */
  retag?: ReadonlyMap<string, Facets | null>;
  checkpoint?: string;
}

/** Raise it when the layout, the folding or the stemming changes: the index is then built anew. */
const FORMAT = 2;
const KEY = 'manifest';

interface Stored {
  format: number;
  checkpoint?: string;
  facets: (Facets | null)[];
  parts: { plan: SegmentPlan; tags: string; gone: number }[];
}

const pagesOf = (plans: readonly { plan: SegmentPlan }[]) =>
  plans.flatMap(({ plan }) => plan.stubPages.concat(plan.table.pages));

function locateIn(parts: readonly Part[], id: string) {
  for (const [at, part] of parts.entries()) {
    for (const slot of part.segment.linked(id)) {
      if (part.tagAt(slot) !== GONE && part.segment.stub(slot)[0] === id) {
        return { at, part, slot };
      }
    }
  }
  return undefined;
}

/** The one key that says what the index is made of. Pages are written first, so a kill loses nothing. */
export class Manifest {
  parts: readonly Part[] = [];
  /** Every combination of facets met so far. A tag is a place in this list. */
  readonly facets: (Facets | null)[] = [null];
  checkpoint: string | undefined;
  private readonly tags = new Map<string, number>();

  constructor(
    private readonly store: TextStore,
    private readonly pages: Pages,
  ) {
    const stored = JSON.parse(store.get(KEY) ?? '{"parts":[]}') as Stored;
    if (stored.format === FORMAT) {
      this.checkpoint = stored.checkpoint;
      stored.facets.forEach(facets => this.tagOf(facets));
      this.parts = stored.parts.map(
        ({ plan, tags, gone }) =>
          new Part(new Segment(plan, pages), tags, gone),
      );
    }
    // Those of an older format are blanked by the first update.
    pages.reserve(pagesOf(stored.parts));
  }

  locate(id: string) {
    return locateIn(this.parts, id);
  }

  update(
    { put = [], retag, checkpoint = this.checkpoint }: Update,
    pace: Pace,
  ) {
    return this.replace(checkpoint, async () => {
      const parts = [...this.parts];
      for (const [id, facets] of [
        ...(retag ?? []),
        ...put.map(entry => [entry.id, null] as const),
      ]) {
        const place = locateIn(parts, id);
        if (place) {
          parts[place.at] = place.part.retagged(place.slot, this.tagOf(facets));
        }
        if (pace.isDue()) {
          await pace.rest();
        }
      }
      if (put.length > 0) {
        const { plan, slotted } = await buildSegment(put, this.pages, pace);
        const tags = toChars(slotted.map(entry => this.tagOf(entry.facets)));
        parts.push(new Part(new Segment(plan, this.pages), tags));
      }
      return parts.filter(({ segment, gone }) => gone < segment.plan.size);
    });
  }

  async merge(ratio: number, pace: Pace): Promise<boolean> {
    const chosen = partsToMerge(this.parts, ratio);
    if (chosen.length > 0) {
      await this.replace(this.checkpoint, async () => [
        ...this.parts.filter(part => !chosen.includes(part)),
        await mergeParts(chosen, this.pages, pace),
      ]);
    }
    return chosen.length > 0;
  }

  private async replace(
    checkpoint: string | undefined,
    write: () => Promise<Part[]>,
  ) {
    try {
      const parts = await write();
      const stored: Stored = {
        format: FORMAT,
        checkpoint,
        facets: this.facets,
        parts: parts.map(({ segment, tags, gone }) => ({
          plan: segment.plan,
          tags,
          gone,
        })),
      };
      await this.store.set(KEY, JSON.stringify(stored));
      this.parts = parts;
      this.checkpoint = checkpoint;
    } finally {
      await this.pages.keepOnly(pagesOf(this.parts.map(part => part.segment)));
    }
  }

  private tagOf(facets: Facets | null): number {
    if (!facets) {
      return GONE;
    }
    const name = JSON.stringify(facets);
    let tag = this.tags.get(name);
    if (tag === undefined) {
      tag = this.facets.push(facets) - 1;
      this.tags.set(name, tag);
    }
    return tag;
  }
}
