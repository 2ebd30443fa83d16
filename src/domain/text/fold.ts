const CYRILLIC_TWINS = 'авекмнорстухіјѕ';
const LATIN_TWINS = 'abekmhopctyxijs';

const pair = (from: string, to: string): Record<string, string> =>
  Object.fromEntries(Array.from(from, (letter, at) => [letter, to.charAt(at)]));

const TO_LATIN = pair(CYRILLIC_TWINS, LATIN_TWINS);
const TO_CYRILLIC = pair(LATIN_TWINS.slice(0, 12), CYRILLIC_TWINS);

/** Letters that Unicode does not decompose, as they are typed on a keyboard that lacks them. */
const PLAIN: Record<string, string> = {
  ...pair('øłđıς', 'oldiσ'),
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
};

const SIMPLE = /^[ -~а-яА-Я]*$/;
const UNSEEN = /[\p{M}\u00ad\u200b-\u200f\u2060\ufeff]/gu;

/** Lower case without accents or ligatures. Ё becomes е; й stays, being a letter of its own. */
export const fold = (text: string): string =>
  SIMPLE.test(text)
    ? text.toLowerCase()
    : text
        .replace(/№/g, '#')
        .normalize('NFKD')
        .toLowerCase()
        .replace(/и\u0306/g, 'й')
        .replace(UNSEEN, '')
        .replace(/[øłđıςßæœ]/g, letter => PLAIN[letter] ?? letter);

function translate(text: string, table: Record<string, string>): string {
  let result = '';
  for (let at = 0; at < text.length; at++) {
    const letter = text[at]!;
    result += table[letter] ?? letter;
  }
  return result;
}

/** Folded text in which Latin and Cyrillic letters that look alike are the same letter. */
export const mergeTwins = (folded: string): string =>
  translate(folded, TO_LATIN);

const ALL_TWINS = new RegExp(`^[${LATIN_TWINS}]+$`);

/** Whether a key could have been written in either alphabet. */
export const isAllTwins = (key: string): boolean => ALL_TWINS.test(key);

export const isCyrillic = (folded: string): boolean => /[а-я]/.test(folded);

/** Mends a folded word typed in two alphabets, such as "дoговор" with a Latin o. */
export function inOneAlphabet(word: string): string {
  if (!isCyrillic(word) || !/[a-z]/.test(word)) {
    return word;
  }
  const latin = mergeTwins(word);
  const cyrillic = translate(word, TO_CYRILLIC);
  if (isCyrillic(latin) || /[a-z]/.test(cyrillic)) {
    return isCyrillic(latin) ? cyrillic : latin;
  }
  return word.replace(/[a-z]/g, '').length * 2 >= word.length
    ? cyrillic
    : latin;
}

/** A registration number as it is compared: its letters and digits, and nothing else. */
export const squash = (text: string): string =>
  mergeTwins(fold(text).replace(/[^\p{L}\p{Nd}]+/gu, ''));

/** A pattern that finds a key in folded text, whichever alphabet its look-alikes are in. */
export const twinPattern = (key: string): string =>
  Array.from(key, letter => {
    const twin = CYRILLIC_TWINS[LATIN_TWINS.indexOf(letter)];
    return twin ? `[${letter}${twin}]` : letter;
  }).join('');
