import { hashOf } from '../../../repositories/hashOf';

/**
 * The keys of a segment's one sorted table. The first character says what kind of row it is.
 * Both closing marks sort before any letter or digit, so a row precedes all that extend its text.
 */
const LINK = 'l';
/** The words of a stem that do not begin with it, such as "policy" for "polici". */
export const RESPELT = 'r';
export const STEM = 's';
export const WORD = 'w';
export const NUMBER = 'x';

/** Closes a row that covers every longer key too. */
export const BRANCH = '!';
/** Closes a whole word, or a part of a number below which nothing is stored. */
export const LEAF = '#';
/** Sorts after everything. */
export const BEYOND = '\uffff';

const SURROGATE = /[\ud800-\udfff]/;
const SURROGATES = /[\ud800-\udfff]/g;

/** Keys get cut at any length, and half a surrogate pair would not survive the store. */
export const storable = (text: string): string =>
  SURROGATE.test(text)
    ? text.replace(SURROGATES, half =>
        String.fromCharCode(half.charCodeAt(0) + 0x800),
      )
    : text;

const LINK_BUCKETS = 4096;

/** The row that lists, among a few others, the entries with this id, link or whole number. */
export const linkKey = (value: string): string =>
  LINK + (hashOf(value) % LINK_BUCKETS).toString(36);
