import type { Doc } from './records/document';

export const compare = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);

const UNACCENTED = /^[\x20-\x7eа-я«»№–—]*$/;
const ACCENTS = /[\u0300-\u036f]/g;
const PUNCTUATION = /[\s!-/:-@[-`{-~«»\u2010-\u2027]+/g;

/**
 * Text that compares in dictionary order: case, accents and punctuation aside, Ё with Е, and
 * numbers by value. `Intl.Collator` is no use here: its order differs between iOS and Android, and
 * under Hermes each comparison is a call into the platform.
 */
export function collationKey(text: string): string {
  const lower = text.toLowerCase();
  const bare = UNACCENTED.test(lower)
    ? lower
    : lower
        .normalize('NFD')
        // Й is a letter of its own, not И with an accent.
        .replace(/и\u0306/g, 'й')
        .replace(ACCENTS, '');
  return bare
    .replace(PUNCTUATION, ' ')
    .trim()
    .replace(
      /0*(\d+)/g,
      (_, digits: string) => String(digits.length).padStart(3, '0') + digits,
    );
}

const numberKeys = new WeakMap<Doc, string>();

function numberKey(document: Doc): string {
  if (!numberKeys.has(document)) {
    numberKeys.set(document, collationKey(document.number));
  }
  return numberKeys.get(document)!;
}

/** Settles a tie alike on every device. A register's documents all arrive at one moment, so ties are common. */
export const byNumber = (a: Doc, b: Doc): number =>
  compare(numberKey(a), numberKey(b)) || compare(a.id, b.id);
