import { parseQuery, type Query } from './query';

const MOST_TRIED = 16;

export interface FewerWords {
  text: string;
  count: number;
}

/**
 * For a text that finds nothing, such as a pasted sentence: those of its words that find something
 * together, with the rarest taken first. It is only ever offered, since every word must match.
 */
export function fewerWords(
  text: string,
  countOf: (query: Query) => number,
): FewerWords | undefined {
  const words = text
    .split(/\s+/, MOST_TRIED)
    .filter(word => parseQuery(word).terms.length > 0);
  if (words.length < 2) {
    return undefined;
  }
  const tryOnly = (places: number[]): FewerWords => {
    const some = words.filter((_, at) => places.includes(at)).join(' ');
    return { text: some, count: countOf(parseQuery(some)) };
  };
  const rarestFirst = words
    .map((_, at) => ({ at, ...tryOnly([at]) }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => a.count - b.count || b.text.length - a.text.length);

  const kept: number[] = [];
  let best: FewerWords | undefined;
  for (const { at } of rarestFirst) {
    const more = tryOnly([...kept, at]);
    if (more.count > 0) {
      kept.push(at);
      best = more;
    }
  }
  return best;
}
