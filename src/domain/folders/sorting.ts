import type { Doc } from '../records/document';
import type { Folder, SortField } from '../records/folder';

export type Sort = Pick<Folder, 'sortField' | 'sortDir'>;

/** The direction that most people want when they choose a field. */
export const naturalSort = (sortField: SortField): Sort => ({
  sortField,
  sortDir: sortField === 'receivedAt' ? 'desc' : 'asc',
});

const UNACCENTED = /^[\x20-\x7eа-я«»№–—]*$/;
const ACCENTS = /[\u0300-\u036f]/g;
const PUNCTUATION = /[\s!-/:-@[-`{-~«»\u2010-\u2027]+/g;

/**
 * Text that compares in dictionary order: case, accents and punctuation aside, Ё with Е, and
 * numbers by value. `Intl.Collator` is no use here: its order differs between iOS and Android, and
 * under Hermes each comparison is a call into the platform.
 */
function collationKey(text: string): string {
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

const keyOf = (document: Doc, field: SortField): string | null =>
  field === 'title' || field === 'sender'
    ? collationKey(document[field])
    : document[field];

const compare = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);

/** Missing dates go last both ways. Ties go newest first, then by id, so every device agrees. */
export function sortDocuments(
  documents: readonly Doc[],
  { sortField, sortDir }: Sort,
): Doc[] {
  const sign = sortDir === 'asc' ? 1 : -1;
  return documents
    .map(document => ({ document, key: keyOf(document, sortField) }))
    .sort(
      (a, b) =>
        (a.key === null || b.key === null
          ? Number(a.key === null) - Number(b.key === null)
          : sign * compare(a.key, b.key)) ||
        compare(b.document.receivedAt, a.document.receivedAt) ||
        compare(a.document.id, b.document.id),
    )
    .map(({ document }) => document);
}
