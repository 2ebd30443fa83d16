import { stemmer as stemRussian } from '@orama/stemmers/russian';
import { stem as stemEnglish } from 'porter2';
import { isCyrillic } from './fold';

const SHORTEST = 3;

/** The vowel that comes and goes: поставок and поставка, образец and образца. */
const FLEETING_VOWEL = /([бвгджзклмнпрстфхцчшщ])[ое]([кц])$/;

/**
 * Snowball takes the end of some Russian nouns for an ending, so "кредит" gives "кред" while
 * "кредита" gives "кредит". Stemming until nothing changes brings them together.
 */
function stemToTheEnd(word: string): string {
  const stem = stemRussian(word);
  return stem === word || stem.length < SHORTEST ? word : stemToTheEnd(stem);
}

/** A folded word without its English or Russian ending. */
export function stemOf(word: string): string {
  if (word.length <= SHORTEST) {
    return word;
  }
  if (!isCyrillic(word)) {
    return stemEnglish(word);
  }
  const stem = stemToTheEnd(word);
  return stem.length > SHORTEST + 1
    ? stem.replace(FLEETING_VOWEL, '$1$2')
    : stem;
}
