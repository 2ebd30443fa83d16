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

interface Guess {
  term: Term;
  guess: string;
  /** A word as some text has it (0) is likelier than a word's start (1), or one that only shares its stem (2). */
  doubt: number;
}

/** A shorter guess must be a whole word: too many words begin with it. */
const SHORTEST_OPEN_GUESS = 5;
/** When every word is found on its own, the typo could be in any; only a short query is tried. */
const MOST_SUSPECTS = 4;
const SHORTEST_PART = 3;
const MOST_TYPOS = 2;
/** With two words to mend, only the likeliest guesses at each are tried together. */
const MOST_PAIRED = 6;

/** Whether it is neither a figure nor part of a reference. */
const isPlainWord = ({ word, inNumber }: Term) =>
  !isFigure(word.key) && inNumber === word.key;

function withGuess(query: Query, { term: wrong, guess }: Guess): Query {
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

const onlyOf = (terms: Term[]): Query => ({ text: '', terms, number: '' });

/** The words that find nothing even alone. It stops at one more than can be mended. */
function unknownTerms({ terms }: Query, haystack: Haystack): Term[] {
  const unknown: Term[] = [];
  for (const term of terms) {
    if (
      haystack.count(onlyOf([term])) === 0 &&
      unknown.push(term) > MOST_TYPOS
    ) {
      break;
    }
  }
  return unknown;
}

const guessesAt = (term: Term, { has, begins }: Haystack): Guess[] =>
  oneTypoAway(term.word.folded, begins).map(guess => {
    const { key } = wordOf(guess);
    return { term, guess, doubt: has(key) ? 0 : begins(key) ? 1 : 2 };
  });

/** Each way to mend both words. The later word goes first, so that the earlier keeps its place. */
function pairedGuesses(unknown: Term[], haystack: Haystack): Guess[][] {
  const [first = [], second = []] = unknown.map(term =>
    guessesAt(term, haystack)
      .sort((a, b) => a.doubt - b.doubt)
      .filter(one => haystack.count(withGuess(onlyOf([term]), one)) > 0)
      .slice(0, MOST_PAIRED),
  );
  return first.flatMap(one => second.map(other => [other, one]));
}

/** The corrections worth trying, each of one word or two. */
function corrections(query: Query, haystack: Haystack): Guess[][] {
  const unknown = unknownTerms(query, haystack);
  if (unknown.length > 1) {
    return unknown.length === MOST_TYPOS && unknown.every(isPlainWord)
      ? pairedGuesses(unknown, haystack)
      : [];
  }
  const suspects =
    unknown.length > 0 || query.terms.length > MOST_SUSPECTS
      ? unknown
      : query.terms;
  return suspects
    .filter(isPlainWord)
    .flatMap(term => guessesAt(term, haystack).map(one => [one]));
}

/** The least doubtful correction that finds something, and of those the one that finds most. */
function mendTypos(query: Query, haystack: Haystack): Query | undefined {
  const likeliestFirst = corrections(query, haystack)
    .map(guesses => ({
      guesses,
      doubt: guesses.reduce((sum, { doubt }) => sum + doubt, 0),
    }))
    .sort((a, b) => a.doubt - b.doubt);
  let best: { mended: Query; count: number; doubt: number } | undefined;
  for (const { guesses, doubt } of likeliestFirst) {
    if (best && doubt > best.doubt) {
      break;
    }
    const mended = guesses.reduce(withGuess, query);
    const count = haystack.count(mended);
    if (count > (best?.count ?? 0)) {
      best = { mended, count, doubt };
    }
  }
  return best?.mended;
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
 * layout, a typo mended in one word or two, or else the same thing put another way. No figure changes its value.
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
    mendTypos(query, haystack) ??
    [...rewordings(query.text), ...respaced(query, haystack)]
      .map(text => parse(text))
      .find(other => other.terms.length > 0 && haystack.count(other) > 0)
  );
}
