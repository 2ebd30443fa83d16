import { squash } from './fold';
import {
  isFigure,
  JOINERS,
  splitTokens,
  type Token,
  type Word,
  type WordReader,
} from './tokens';

/** The most characters that a search reads. */
export const LONGEST_QUERY = 500;

/** One word or figure of a query. Its span is in the query's text. */
export interface Term extends Token {
  /** Whether it also matches what merely begins with it. */
  open: boolean;
  /**
   * What a registration number must contain to match. In "MEM-77" that is "mem77" for both terms,
   * so that MEM-177 does not. A guessed word has none.
   */
  inNumber: string | null;
}

export interface Query {
  text: string;
  terms: Term[];
  /** The whole text as a registration number. */
  number: string;
}

const NUMBER_SIGN = /(^|\s)(?:no|nr|n)(?:[.°º]\s*|\s+)(?=\S*\d)/gi;
const GLUE = new RegExp(`^[${JOINERS}]?$`);

function toTerms(text: string, tokens: Token[]): Term[] {
  const terms: Term[] = [];
  for (let first = 0; first < tokens.length;) {
    let next = first;
    let joined = '';
    do {
      joined += tokens[next++]!.word.key;
    } while (
      next < tokens.length &&
      GLUE.test(text.slice(tokens[next - 1]!.end, tokens[next]!.start))
    );
    const isReference = next - first > 1 && /\d/.test(joined);
    for (; first < next; first++) {
      const { word, start, end } = tokens[first]!;
      terms.push({
        word,
        start,
        end,
        open: first === tokens.length - 1 || isFigure(word.key),
        inNumber: isReference ? joined : word.key,
      });
    }
  }
  return terms;
}

/** The part of a text that is searched, never ending in half a character. */
export const cutQuery = (typed: string): string =>
  typed
    .trim()
    .slice(0, LONGEST_QUERY)
    .replace(/[\ud800-\udbff]$/, '');

/** Reads what was typed. Every term must match, and the last may be unfinished. */
export function parseQuery(typed: string, read?: WordReader): Query {
  const text = cutQuery(typed);
  const unsigned = text.replace(NUMBER_SIGN, sign => ' '.repeat(sign.length));
  const terms = toTerms(text, splitTokens(unsigned, read));
  let number = '';
  for (const term of terms) {
    number += term.word.key;
  }
  return { text, terms, number };
}

export const matchesWord = (term: Term, word: Word): boolean =>
  word.stem === term.word.stem ||
  (term.open ? word.key.startsWith(term.word.key) : word.key === term.word.key);

export const matchesNumber = (term: Term, number: string): boolean =>
  term.inNumber !== null && squash(number).includes(term.inNumber);
