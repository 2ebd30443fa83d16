import { fold, inOneAlphabet, mergeTwins } from './fold';
import { stemOf } from './stem';

export interface Span {
  start: number;
  /** Exclusive. */
  end: number;
}

/** A word, or a figure: digits with the punctuation between them left out. */
export interface Word {
  /** Folded, and still readable. */
  folded: string;
  /** What is compared. */
  key: string;
  /** The key without its ending. */
  stem: string;
}

export interface Token extends Span {
  word: Word;
}

const LONGEST_KEY = 40;
/** A table row can chain any number of digit groups; a reference has few. */
const MOST_GROUPS = 8;

export const JOINERS = '\\-./\\\\_:\\u2010-\\u2015\\u2212';
const IDEOGRAPHS = '\\u3040-\\u30ff\\u3400-\\u9fff';
const LETTERS = `(?:(?![${IDEOGRAPHS}])[\\p{L}\\p{M}\\u00ad])+`;
const FIGURE = `\\p{Nd}+(?:[${JOINERS}]\\p{Nd}+){0,${MOST_GROUPS - 1}}`;
const TOKEN = new RegExp(
  `(${FIGURE})|([${IDEOGRAPHS}]|${LETTERS})(?:['’][sS](?!\\p{L}))?`,
  'gu',
);
const JOINER = new RegExp(`[${JOINERS}]`, 'g');
const AMOUNT =
  /\d{1,3}([, \u00a0\u202f'’])\d{3}(?:\1\d{3}){0,3}(?:\.\d+)?(?!\d)/y;
const LINE_BREAK = /^-\r?\n$/;

export const isFigure = (key: string): boolean => key.charCodeAt(0) <= 0x39;

export function wordOf(text: string): Word {
  const folded = inOneAlphabet(fold(text))
    .replace(/[^\p{L}\p{Nd}]/gu, '')
    .slice(0, LONGEST_KEY);
  const key = mergeTwins(folded);
  return {
    folded,
    key,
    stem: isFigure(key) ? key : mergeTwins(stemOf(folded)),
  };
}

export type WordReader = (text: string) => Word;

/** `wordOf` with a memory, for text in which words repeat. */
export function createWordReader(capacity = 20_000): WordReader {
  const known = new Map<string, Word>();
  return text => {
    let word = known.get(text);
    if (!word) {
      if (known.size >= capacity) {
        known.clear();
      }
      word = wordOf(text);
      known.set(text, word);
    }
    return word;
  };
}

/** The words and figures of a text as they were written, in order. */
export function splitTokens(text: string, read: WordReader = wordOf): Token[] {
  const tokens: Token[] = [];
  TOKEN.lastIndex = 0;
  for (let found = TOKEN.exec(text); found; found = TOKEN.exec(text)) {
    const written = found[1] ?? found[2]!;
    const word = read(written);
    if (word.key) {
      tokens.push({
        word,
        start: found.index,
        end: found.index + written.length,
      });
    }
  }
  return tokens;
}

/** The amount that begins at `start`, if its thousands are set apart, as in 18,400 or 1 250 000. */
function amountAt(text: string, start: number): string | undefined {
  AMOUNT.lastIndex = start;
  return AMOUNT.exec(text)?.[0];
}

/**
 * Everything by which a text can be found: its tokens, a figure from each of its groups onward,
 * an amount as one figure, and a word that a line break split in two.
 */
export function findableTokens(
  text: string,
  read: WordReader = wordOf,
): Token[] {
  const tokens: Token[] = [];
  let before: Token | undefined;
  for (const token of splitTokens(text, read)) {
    const { start, end } = token;
    if (isFigure(token.word.key)) {
      tokens.push(token);
      const figure = text.slice(start, end);
      for (const { index } of figure.matchAll(JOINER)) {
        const word = read(figure.slice(index + 1));
        tokens.push({ word, start: start + index + 1, end });
      }
      const amount = end - start <= 3 && amountAt(text, start);
      if (amount) {
        tokens.push({ word: read(amount), start, end: start + amount.length });
      }
      before = undefined;
      continue;
    }
    if (
      before &&
      start - before.end > 1 &&
      LINE_BREAK.test(text.slice(before.end, start))
    ) {
      const word = read(text.slice(before.start, end));
      tokens.push({ word, start: before.start, end });
    }
    tokens.push(token);
    before = token;
  }
  return tokens;
}

const PIECE = 2000;

/** Cuts a long text at spaces into pieces that each take a moment to read. */
export function piecesOf(text: string): string[] {
  const pieces: string[] = [];
  for (let start = 0; start < text.length;) {
    const gap = text
      .slice(start + PIECE, start + 2 * PIECE)
      .search(/ (?!\d{3}\b)|[^-\r]\n/);
    const end = start + (gap < 0 ? 2 * PIECE : PIECE + gap + 1);
    pieces.push(text.slice(start, end));
    start = end;
  }
  return pieces;
}
