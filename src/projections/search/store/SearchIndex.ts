import { parseQuery, type Query } from '../../../domain/text/query';
import { respell } from '../../../domain/text/respell';
import { createWordReader } from '../../../domain/text/tokens';
import type { TextStore } from '../../../services/ports';
import type { Pace } from '../../../repositories/pace';
import type { Facets, Filter, Stub } from './entry';
import { Manifest, type Update } from './Manifest';
import { Matches, RANKS } from './Matches';
import { CACHED_CHARS, Pages } from './Pages';
import { GONE } from './Part';

export interface Found {
  /** What was searched for: not what was typed, if that matched nothing and could be respelled. */
  query: Query;
  respelled: boolean;
  /** The best, in order. */
  ids: string[];
  /** Counts them all. */
  total(): number;
}

export interface Search {
  text: string;
  /** What the user may see at all. Only when nothing there matches is the text respelled. */
  visible: Filter;
  /** What is asked for, of that. */
  filter: Filter;
  limit: number;
}

const TYPED_WORDS = 200;
const NO_WORDS: Query = { text: '', terms: [], number: '' };
const NONE: readonly Stub[] = [];

/**
 * An inverted index on a text store: a few unchanging segments, read a page at a time as searches
 * need them. A search may run at any time; the calls that write must wait for each other.
 */
export class SearchIndex {
  private readonly pages: Pages;
  private readonly manifest: Manifest;
  private readonly read = createWordReader(TYPED_WORDS);

  constructor(store: TextStore) {
    this.pages = new Pages(store);
    this.manifest = new Manifest(store, this.pages);
  }

  search({ text, visible, filter, limit }: Search): Found {
    const typed = parseQuery(text, this.read);
    const found = this.find(typed, filter, limit);
    if (
      found.ids.length > 0 ||
      typed.terms.length === 0 ||
      this.count(typed, visible) > 0
    ) {
      return found;
    }
    const { parts } = this.manifest;
    const instead = respell(typed, {
      begins: key => parts.some(({ segment }) => segment.begins(key)),
      has: key => parts.some(({ segment }) => segment.has(key)),
      count: other => this.count(other, visible),
    });
    return instead
      ? { ...this.find(instead, filter, limit), respelled: true }
      : found;
  }

  count(query: Query, filter: Filter): number {
    return countOf(this.match(query, filter));
  }

  size(filter: Filter): number {
    return this.count(NO_WORDS, filter);
  }

  /** The entries that a filter lets through, newest first. */
  list(filter: Filter, limit = Infinity): string[] {
    return bestOf(this.match(NO_WORDS, filter), limit);
  }

  lookup(id: string): { print: number; facets: Facets } | undefined {
    const place = this.manifest.locate(id);
    return (
      place && {
        print: place.part.segment.stub(place.slot)[4],
        facets: this.manifest.facets[place.part.tagAt(place.slot)]!,
      }
    );
  }

  /** The entries whose words came from this record, among a few others. */
  linkedTo(id: string): string[] {
    return this.manifest.parts.flatMap(part =>
      part.segment
        .linked(id)
        .filter(slot => part.tagAt(slot) !== GONE)
        .map(slot => part.segment.stub(slot)[0]),
    );
  }

  /** What the last update said the index had caught up with. */
  checkpoint(): string | undefined {
    return this.manifest.checkpoint;
  }

  /** All of an update takes effect, and is durable, or none of it. */
  update(update: Update, pace: Pace): Promise<void> {
    return this.manifest.update(update, pace);
  }

  /** Merges some segments if that is due, and resolves to whether it was. */
  tidy(when: 'busy' | 'idle', pace: Pace): Promise<boolean> {
    return this.manifest.merge(when === 'busy' ? 1 / 5 : 16, pace);
  }

  /** Reads pages ahead of the keystrokes that will need them, as many as stay in memory. */
  async warm(pace: Pace): Promise<void> {
    const { pages, manifest } = this;
    for (const part of manifest.parts) {
      const { stubPages, table } = part.segment.plan;
      const reads = [
        ...stubPages.map(page => () => pages.stubs(page)),
        ...table.pages.map(page => () => pages.text(page)),
      ];
      for (const read of reads) {
        const isCurrent = manifest.parts.some(
          ({ segment }) => segment === part.segment,
        );
        if (!isCurrent || pages.cachedChars > CACHED_CHARS * 0.9) {
          return;
        }
        read();
        if (pace.isDue()) {
          await pace.rest();
        }
      }
    }
  }

  private find(query: Query, filter: Filter, limit: number): Found {
    const matches = this.match(query, filter);
    const ids = bestOf(matches, limit);
    const total = () => (ids.length < limit ? ids.length : countOf(matches));
    return { query, respelled: false, ids, total };
  }

  private match(query: Query, filter: Filter): Matches[] {
    const { parts, facets } = this.manifest;
    const found: Matches[] = [];
    for (let at = 0; at < parts.length; at++) {
      const part = parts[at]!;
      const matches = Matches.of(
        part.segment,
        query,
        part.allowed(filter, facets),
      );
      if (matches) {
        found.push(matches);
      }
    }
    return found;
  }
}

const countOf = (matches: readonly Matches[]) =>
  matches.reduce((count, each) => count + each.count(), 0);

function bestOf(matches: readonly Matches[], limit: number): string[] {
  let stubs: readonly Stub[] = [];
  for (let rank = 0; rank < RANKS && stubs.length < limit; rank++) {
    let best = NONE;
    for (let at = 0; at < matches.length; at++) {
      best = matches[at]!.take(rank, best, limit - stubs.length);
    }
    stubs = best === NONE ? stubs : stubs.concat(best);
  }
  return stubs.map(stub => stub[0]);
}
