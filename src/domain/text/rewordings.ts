import { fold } from './fold';

/** What an e-mail's subject or a file's name brings along when it is pasted. */
const WRAPPING = /^(?:(?:re|fwd?|отв|ответ|пересл)\s*:\s*)+|\.pdf$/gi;

const SMALL_WORDS = new Set(
  (
    'a an the about and at by for from in of on re to with ' +
    'в во для до за и из к ко на о об обо от по при про с со у'
  ).split(' '),
);

const GROUPED_AMOUNT = /\b\d{1,3}(?:[,\s'’]\d{3})+\b/g;
const DATE = /\b(\d{1,2})([./])(\d{1,2})\2(\d{4})\b/g;
/** The last digits of a reference such as "IN-41", and the zeros before them. After a decimal point, zeros count. */
const SERIAL = /([^\s\d.,:])0*([1-9]\d*)(?!\S)/;
const ZEROS = ['0000', '000', '00', '0', ''];

/** A small word before a figure may be the letters of a number, as in "IN 41". */
const withoutSmallWords = (text: string) =>
  text.replace(/(\S+)(?:\s+(?![\s\d])|$)/g, (whole, word: string) =>
    SMALL_WORDS.has(fold(word)) ? '' : whole,
  );

/** The same figures, written as registers and letters write them. */
const otherFormats = (text: string) => [
  text.replace(GROUPED_AMOUNT, amount => amount.replace(/\D/g, '')),
  text.replace(DATE, (_, day: string, mark: string, month: string, year) =>
    [day.padStart(2, '0'), month.padStart(2, '0'), year].join(mark),
  ),
  ...ZEROS.map(zeros =>
    text.replace(SERIAL, (_, head: string, digits) => head + zeros + digits),
  ),
];

/** Other ways to put a text that mean the same, the closest first. No figure changes its value. */
export function rewordings(text: string): string[] {
  const bare = text.replace(WRAPPING, '');
  const readings = new Set(
    [bare, withoutSmallWords(bare).trim()].flatMap(words => [
      words,
      ...otherFormats(words),
    ]),
  );
  readings.delete(text);
  return Array.from(readings);
}
