import { isCyrillic, mergeTwins } from './fold';

const LATIN = 'abcdefghijklmnopqrstuvwxyz';
const CYRILLIC = 'абвгдежзийклмнопрстуфхцчшщъыьэюя';

const SHORTEST = 3;
/** How much of a word's end may differ from every known word, being its ending. */
const ENDING = 3;

/**
 * The words that a folded word may be with one letter added, dropped, changed or swapped.
 * `begins` says whether any known key begins with the given one, which rules out most of them.
 */
export function oneTypoAway(
  word: string,
  begins: (key: string) => boolean,
): string[] {
  if (word.length < SHORTEST) {
    return [];
  }
  const alphabet = isCyrillic(word) ? CYRILLIC : LATIN;
  // Changing one letter in three makes another word altogether.
  const isShort = word.length === SHORTEST;
  const found = new Set<string>();
  const consider = (candidate: string, edited: number) => {
    const sure = Math.max(edited + 1, candidate.length - ENDING, SHORTEST);
    if (begins(mergeTwins(candidate.slice(0, sure)))) {
      found.add(candidate);
    }
  };
  for (let at = 0; at <= word.length; at++) {
    const head = word.slice(0, at);
    const tail = word.slice(at);
    if (at > 0 && !begins(mergeTwins(head))) {
      break;
    }
    if (tail.length > 1) {
      consider(head + tail[1] + tail[0] + tail.slice(2), at);
    }
    if (tail && !isShort) {
      consider(head + tail.slice(1), at);
    }
    for (const letter of alphabet) {
      if (begins(mergeTwins(head + letter))) {
        consider(head + letter + tail, at);
        if (tail && !isShort) {
          consider(head + letter + tail.slice(1), at);
        }
      }
    }
  }
  found.delete(word);
  return Array.from(found);
}
