import { excerptOf, type MarkedText } from '../../domain/text/excerpt';
import { matchesNumber, type Query, type Term } from '../../domain/text/query';
import {
  createSieve,
  hitsIn,
  joinSpans,
  spansInNumber,
  type Hit,
} from '../../domain/text/spans';
import { createWordReader, piecesOf } from '../../domain/text/tokens';
import type { Pace } from '../../repositories/pace';
import type { Passage, PassageSource } from './passages';

export interface Snippet extends MarkedText {
  source: PassageSource | 'page';
  /** Counted from 1. */
  page?: number;
}

export interface Heading {
  number: string;
  title: string;
  sender: string;
}

/** Why something was found. */
export interface Explanation extends Record<keyof Heading, MarkedText> {
  /** For the terms that the heading does not show, when the users' own words have them all. */
  snippet?: Snippet;
  /** The terms that only the pages can have. */
  inPages: Term[];
}

const termsOf = (hits: readonly Hit[]) => new Set(hits.map(({ term }) => term));

/** More of the wanted terms is better, and then more of them exactly as typed. */
function scoreOf(hits: readonly Hit[], wanted: readonly Term[]) {
  const found = hits.filter(({ term }) => wanted.includes(term));
  return (
    termsOf(found).size * (wanted.length + 1) +
    termsOf(found.filter(hit => hit.exact)).size
  );
}

const excerptFor = (
  text: string,
  hits: readonly Hit[],
  wanted: readonly Term[],
) => excerptOf(text, hits, ({ term }) => wanted.includes(term));

export function explain(
  heading: Heading,
  passagesOf: () => readonly Passage[],
  query: Query,
): Explanation {
  const { number, title, sender } = heading;
  const inTitle = hitsIn(title, query.terms);
  const inSender = hitsIn(sender, query.terms);
  const shown = termsOf([...inTitle, ...inSender]);
  const wanted = query.terms.filter(
    term => !shown.has(term) && !matchesNumber(term, number),
  );

  const read = createWordReader();
  const sieve = createSieve(wanted);
  const passages = (wanted.length > 0 ? passagesOf() : [])
    .filter(({ text }) => sieve(text) > 0)
    .map(passage => ({
      ...passage,
      hits: hitsIn(passage.text, query.terms, read),
    }))
    .sort((a, b) => scoreOf(b.hits, wanted) - scoreOf(a.hits, wanted));
  const own = termsOf(passages.flatMap(({ hits }) => hits));
  const inPages = wanted.filter(term => !own.has(term));
  const best = inPages.length === 0 ? passages[0] : undefined;
  return {
    number: { text: number, spans: spansInNumber(number, query) },
    title: { text: title, spans: joinSpans(inTitle) },
    sender: { text: sender, spans: joinSpans(inSender) },
    snippet: best && {
      source: best.source,
      page: best.page || undefined,
      ...excerptFor(best.text, best.hits, wanted),
    },
    inPages,
  };
}

/** How many pieces are read in the hope of a better match than one that has every wanted term. */
const PATIENCE = 60;

/** The first place in the pages that has the most of the wanted terms. */
export async function findInPages(
  pages: Iterable<string>,
  query: Query,
  wanted: readonly Term[],
  pace: Pace,
): Promise<Snippet | undefined> {
  const sieve = createSieve(wanted);
  const read = createWordReader();
  const mostFor = (terms: number) => terms * (wanted.length + 2);
  let best: Snippet | undefined;
  let score = 0;
  let patience = PATIENCE;
  let page = 0;
  for (const text of pages) {
    page++;
    for (const piece of piecesOf(text)) {
      if (mostFor(sieve(piece)) > score) {
        const hits = hitsIn(piece, query.terms, read);
        if (scoreOf(hits, wanted) > score) {
          score = scoreOf(hits, wanted);
          best = { source: 'page', page, ...excerptFor(piece, hits, wanted) };
        }
        const hasAll = score >= wanted.length * (wanted.length + 1);
        if (score === mostFor(wanted.length) || (hasAll && --patience === 0)) {
          return best;
        }
      }
      if (pace.isDue()) {
        await pace.rest();
      }
    }
  }
  return best;
}
