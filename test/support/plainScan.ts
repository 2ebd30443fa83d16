import { squash } from '../../src/domain/text/fold';
import {
  matchesNumber,
  matchesWord,
  type Query,
} from '../../src/domain/text/query';
import { createWordReader, findableTokens } from '../../src/domain/text/tokens';
import type {
  Entry,
  Filter,
  Period,
} from '../../src/projections/search/store/entry';

const read = createWordReader();

const within = (time: number | null, period?: Period) =>
  !period || (time !== null && period.from <= time && time < period.to);

function rankOf({ number, fields }: Entry, query: Query): number {
  const places = query.terms.map(term => {
    const field = fields.findIndex(texts =>
      texts.some(text =>
        findableTokens(text, read).some(({ word }) => matchesWord(term, word)),
      ),
    );
    return matchesNumber(term, number) ? 2 : field < 0 ? Infinity : 3 + field;
  });
  const rank = Math.max(2, ...places);
  const isRun =
    rank === 2 && query.number !== '' && squash(number).includes(query.number);
  return isRun ? Number(squash(number) !== query.number) : rank;
}

/** What a search must find, and in what order, worked out by reading every entry. */
export const plainScan = (
  entries: Iterable<Entry>,
  query: Query,
  filter: Filter,
): string[] =>
  [...entries]
    .filter(
      entry =>
        filter.accepts(entry.facets) &&
        within(entry.receivedAt, filter.received) &&
        within(entry.dueAt, filter.due),
    )
    .map(entry => ({ ...entry, rank: rankOf(entry, query) }))
    .filter(({ rank }) => rank < Infinity)
    .sort(
      (a, b) =>
        a.rank - b.rank ||
        b.receivedAt - a.receivedAt ||
        (a.id < b.id ? -1 : 1),
    )
    .map(({ id }) => id);
