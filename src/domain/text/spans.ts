import { fold, mergeTwins, squash, twinPattern } from './fold';
import {
  LONGEST_QUERY,
  matchesWord,
  parseQuery,
  type Query,
  type Term,
} from './query';
import {
  createWordReader,
  findableTokens,
  isFigure,
  type Span,
  type WordReader,
} from './tokens';

/** In order, with those that overlap or touch made one. */
export function joinSpans(spans: readonly Span[]): Span[] {
  const joined: Span[] = [];
  for (const { start, end } of [...spans].sort((a, b) => a.start - b.start)) {
    const last = joined[joined.length - 1];
    if (last && start <= last.end) {
      last.end = Math.max(last.end, end);
    } else {
      joined.push({ start, end });
    }
  }
  return joined;
}

/** Finds needles in a text as `reduce` leaves it, and says where they are in the text itself. */
function findReduced(
  text: string,
  needles: readonly string[],
  reduce: (character: string) => string,
): Span[] {
  const known = new Map<string, string>();
  const places: Span[] = [];
  let reduced = '';
  for (const { 0: character, index } of text.matchAll(/\P{M}\p{M}*/gu)) {
    const letters = known.get(character) ?? reduce(character);
    known.set(character, letters);
    reduced += letters;
    while (places.length < reduced.length) {
      places.push({ start: index, end: index + character.length });
    }
  }
  const spans: Span[] = [];
  for (const needle of needles.filter(Boolean)) {
    for (
      let at = reduced.indexOf(needle);
      at >= 0;
      at = reduced.indexOf(needle, at + needle.length)
    ) {
      spans.push({
        start: places[at]!.start,
        end: places[at + needle.length - 1]!.end,
      });
    }
  }
  return spans;
}

const withoutGaps = (text: string) =>
  mergeTwins(fold(text)).replace(/[\s\-\u2010-\u2015\u2212]+/g, '');

/**
 * Every place where any of the phrases occurs, in order, as a find bar wants it. Case, accents,
 * look-alikes, spaces and hyphens do not count, so a phrase is found across a line break.
 */
export const findPhrases = (text: string, phrases: readonly string[]): Span[] =>
  findReduced(
    text,
    Array.from(
      new Set(
        phrases.map(phrase => withoutGaps(phrase.slice(0, LONGEST_QUERY))),
      ),
    ),
    withoutGaps,
  ).sort((a, b) => a.start - b.start);

/** The parts of a registration number that a query matches. */
export function spansInNumber(number: string, query: Query): Span[] {
  const whole = query.number && squash(number).includes(query.number);
  const needles = whole
    ? [query.number]
    : query.terms.map(term => term.inNumber ?? '');
  return joinSpans(findReduced(number, needles, squash));
}

export interface Hit extends Span {
  term: Term;
  /** The very word that was typed, not another form or a longer word. */
  exact: boolean;
}

/** The words of a text that the terms match, in order. */
export function hitsIn(
  text: string,
  terms: readonly Term[],
  read?: WordReader,
): Hit[] {
  const hits: Hit[] = [];
  for (const { word, start, end } of findableTokens(text, read)) {
    for (const term of terms) {
      if (matchesWord(term, word)) {
        hits.push({ term, start, end, exact: word.key === term.word.key });
      }
    }
  }
  return hits.sort((a, b) => a.start - b.start);
}

/** The words of a text that a search for `words` matches, in order. */
export const findWords = (text: string, words: readonly string[]): Span[] =>
  joinSpans(
    hitsIn(text, parseQuery(words.join(' ')).terms, createWordReader()),
  );

/** Gives, far more quickly than `hitsIn`, the most terms that a text could match. */
export function createSieve(terms: readonly Term[]): (text: string) => number {
  const patterns = terms.map(({ word: { key, stem } }) => {
    if (isFigure(key)) {
      return new RegExp(Array.from(key).join('\\D?'));
    }
    // Stemming may respell the last letters of a stem, as in "policy" and "polici".
    const root = stem.slice(0, Math.max(1, stem.length - 2));
    return new RegExp(`${twinPattern(root)}|${twinPattern(key)}`);
  });
  return text => {
    const folded = fold(text).replace(/-\r?\n/g, '');
    return patterns.filter(pattern => pattern.test(folded)).length;
  };
}
