import { matchesWord, parseQuery, type Query } from './query';
import { respell } from './respell';
import { createWordReader, findableTokens, type Word } from './tokens';

/** Where a word occurs: by item, the first field that has it. */
interface Occurrences {
  word: Word;
  fields: Map<number, number>;
}

/** In a list of names any word may be cut short, as in "iv pet". */
function parseOpen(text: string): Query {
  const query = parseQuery(text);
  return {
    ...query,
    terms: query.terms.map(term => ({ ...term, open: true })),
  };
}

function readWords<T>(
  items: readonly T[],
  fieldsOf: (item: T) => readonly (string | null | undefined)[],
): Map<string, Occurrences> {
  const read = createWordReader();
  const words = new Map<string, Occurrences>();
  items.forEach((item, at) =>
    fieldsOf(item).forEach((text, field) => {
      for (const { word } of findableTokens(text ?? '', read)) {
        const entry = words.get(word.folded) ?? { word, fields: new Map() };
        words.set(word.folded, entry);
        if (!entry.fields.has(at)) {
          entry.fields.set(at, field);
        }
      }
    }),
  );
  return words;
}

/** For each item that every term matches, the last field that was needed. */
function rank(words: Occurrences[], query: Query): Map<number, number> {
  let ranks: Map<number, number> | undefined;
  for (const term of query.terms) {
    const next = new Map<number, number>();
    for (const { word, fields } of words) {
      if (matchesWord(term, word)) {
        fields.forEach((field, at) => {
          const sofar = ranks ? ranks.get(at) : 0;
          if (sofar !== undefined) {
            next.set(
              at,
              Math.min(Math.max(field, sofar), next.get(at) ?? Infinity),
            );
          }
        });
      }
    }
    ranks = next;
  }
  return ranks ?? new Map();
}

/**
 * Searches a list held in memory, forgiving what document search forgives. Matches in an earlier
 * field come first, and the list's own order holds otherwise. Blank text matches every item.
 */
export function createListMatcher<T>(
  items: readonly T[],
  fieldsOf: (item: T) => readonly (string | null | undefined)[],
): (text: string) => readonly T[] {
  let read: Occurrences[] | undefined;
  return text => {
    const query = parseOpen(text);
    if (query.terms.length === 0) {
      return items;
    }
    const words = (read ??= Array.from(readWords(items, fieldsOf).values()));
    let ranks = rank(words, query);
    if (ranks.size === 0) {
      const keys = ` ${words.map(({ word }) => word.key).join(' ')} `;
      const instead = respell(
        query,
        {
          begins: key => keys.includes(` ${key}`),
          has: key => keys.includes(` ${key} `),
          count: other => rank(words, other).size,
        },
        parseOpen,
      );
      ranks = instead ? rank(words, instead) : ranks;
    }
    return Array.from(ranks)
      .sort(([a, aField], [b, bField]) => aField - bField || a - b)
      .map(([at]) => items[at]!);
  };
}
