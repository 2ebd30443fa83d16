import { inOtherLayout } from './layout';
import { parseQuery, type Query, type Term } from './query';
import { isFigure, wordOf } from './tokens';
import { oneTypoAway } from './typos';

/** What a query is tried against. */
export interface Haystack {
  /** Whether any key begins with, or is, the given one. */
  begins(key: string): boolean;
  has(key: string): boolean;
  count(query: Query): number;
}

/** A shorter guess must be a whole word: too many words begin with it. */
const SHORTEST_OPEN_GUESS = 5;
/** When every word is found on its own, the typo could be in any; only a short query is tried. */
const MOST_SUSPECTS = 4;

function withGuess(query: Query, wrong: Term, guess: string): Query {
  const term: Term = {
    ...wrong,
    word: wordOf(guess),
    open: wrong.open && guess.length >= SHORTEST_OPEN_GUESS,
    inNumber: null,
  };
  return {
    text:
      query.text.slice(0, wrong.start) + guess + query.text.slice(wrong.end),
    terms: query.terms.map(other => (other === wrong ? term : other)),
    number: '',
  };
}

function suspects(query: Query, haystack: Haystack): Term[] {
  const unknown: Term[] = [];
  for (const term of query.terms) {
    if (
      haystack.count({ text: '', terms: [term], number: '' }) === 0 &&
      unknown.push(term) > 1
    ) {
      return [];
    }
  }
  return (
    unknown.length > 0 || query.terms.length > MOST_SUSPECTS
      ? unknown
      : query.terms
  ).filter(
    ({ word, inNumber }) => !isFigure(word.key) && inNumber === word.key,
  );
}

function mendTypo(query: Query, haystack: Haystack): Query | undefined {
  const guesses = suspects(query, haystack).flatMap(term =>
    oneTypoAway(term.word.folded, haystack.begins).map(guess => ({
      guess,
      term,
      key: wordOf(guess).key,
    })),
  );
  // A word as some text has it makes a better guess than one that only shares its stem.
  for (const isLikely of [haystack.has, haystack.begins, () => true]) {
    let best: Query | undefined;
    let most = 0;
    for (const { term, guess, key } of guesses) {
      const mended = isLikely(key) && withGuess(query, term, guess);
      const count = mended ? haystack.count(mended) : 0;
      if (mended && count > most) {
        best = mended;
        most = count;
      }
    }
    if (best) {
      return best;
    }
  }
  return undefined;
}

/**
 * What to search instead of a query that matches nothing: the same keys in the other keyboard
 * layout, or else one typo mended. Figures and references are never changed.
 */
export function respell(
  query: Query,
  haystack: Haystack,
  parse: (text: string) => Query = parseQuery,
): Query | undefined {
  const retyped = inOtherLayout(query.text)
    .map(text => parse(text))
    // Letters that turn into punctuation would drop out of the query, and match anything.
    .find(
      other =>
        other.number.length >= query.number.length && haystack.count(other) > 0,
    );
  return retyped ?? mendTypo(query, haystack);
}
