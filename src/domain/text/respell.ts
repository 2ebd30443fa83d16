import { inOtherLayout } from './layout';
import { parseQuery, type Query, type Term } from './query';
import { rewordings } from './rewordings';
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
const SHORTEST_PART = 3;

/** Whether it is neither a figure nor part of a reference. */
const isPlainWord = ({ word, inNumber }: Term) =>
  !isFigure(word.key) && inNumber === word.key;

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
  ).filter(isPlainWord);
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

/** The text with one space put in between two known words, or taken out to make one. */
function respaced({ text, terms }: Query, haystack: Haystack): string[] {
  const words = terms.filter(isPlainWord);
  return words.slice(0, MOST_SUSPECTS).flatMap(({ word, start, end }, at) => {
    const { key, folded } = word;
    const readings: string[] = [];
    const next = words[at + 1];
    if (
      next &&
      next.start === end + 1 &&
      haystack.begins(key + next.word.key)
    ) {
      readings.push(text.slice(0, end) + text.slice(next.start));
    }
    for (let cut = SHORTEST_PART; cut <= key.length - SHORTEST_PART; cut++) {
      if (haystack.has(key.slice(0, cut)) && haystack.has(key.slice(cut))) {
        const parts = `${folded.slice(0, cut)} ${folded.slice(cut)}`;
        readings.push(text.slice(0, start) + parts + text.slice(end));
      }
    }
    return readings;
  });
}

/**
 * What to search instead of a query that matches nothing: the same keys in the other keyboard
 * layout, one typo mended, or else the same thing put another way. No figure changes its value.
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
  return (
    retyped ??
    mendTypo(query, haystack) ??
    [...rewordings(query.text), ...respaced(query, haystack)]
      .map(text => parse(text))
      .find(other => other.terms.length > 0 && haystack.count(other) > 0)
  );
}
