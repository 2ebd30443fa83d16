import {
  activeCriteria,
  hasWords,
  withoutCriteria,
  type Criteria,
  type Criterion,
} from '../../domain/search/criteria';
import { fewerWords, type FewerWords } from '../../domain/text/fewerWords';
import type { Query } from '../../domain/text/query';
import {
  filterOf,
  narrowed,
  type Viewer,
} from '../../projections/search/filters';
import type {
  Found,
  SearchIndex,
} from '../../projections/search/store/SearchIndex';

/** Leaving out these filters would find so many. */
export interface WayOut {
  drop: Criterion[];
  count: number;
}

export interface Results extends Pick<Found, 'query' | 'respelled' | 'ids'> {
  documents: number;
  assignments: number;
  /** Given only when nothing was found. */
  waysOut: WayOut[];
  /** How many documents the filters let through whose page text is not on the device yet. */
  withoutText: number;
  /** For a text that finds nothing: the part of it that does. */
  fewer(): FewerWords | undefined;
}

export type Finder = (
  index: SearchIndex,
  text: string,
  limit: number,
) => Results;

/** Searches with one set of filters. Keep it between keystrokes: the index remembers its filters. */
export function createFinder(criteria: Criteria, viewer: Viewer): Finder {
  const visible = filterOf({}, true, viewer);
  const everything = filterOf(criteria, true, viewer);
  const documents = filterOf(criteria, false, viewer);
  const textless = narrowed(
    documents,
    facets => facets.kind === 'document' && !facets.hasText,
  );
  const active = activeCriteria(criteria);

  function waysOut(index: SearchIndex, query: Query): WayOut[] {
    const without = (drop: Criterion[]) => {
      const rest = withoutCriteria(criteria, drop);
      return {
        drop,
        count: index.count(
          query,
          filterOf(rest, query.terms.length > 0, viewer),
        ),
      };
    };
    const single = active
      .map(name => without([name]))
      .filter(({ count }) => count > 0);
    return single.length > 0 || active.length < 2
      ? single
      : [without(active)].filter(({ count }) => count > 0);
  }

  return (index, text, limit) => {
    const filter = hasWords(text) ? everything : documents;
    const { total, ...found } = index.search({ text, visible, filter, limit });
    const count = index.count(found.query, documents);
    return {
      ...found,
      documents: count,
      assignments: total() - count,
      waysOut: found.ids.length === 0 ? waysOut(index, found.query) : [],
      withoutText: hasWords(text) ? index.size(textless) : 0,
      fewer: () => fewerWords(text, query => index.count(query, everything)),
    };
  };
}
