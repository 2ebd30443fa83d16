import { byNumber, collationKey, compare } from '../order';
import type { Doc } from '../records/document';
import type { Folder, SortField } from '../records/folder';

export type Sort = Pick<Folder, 'sortField' | 'sortDir'>;

/** The direction that most people want when they choose a field. */
export const naturalSort = (sortField: SortField): Sort => ({
  sortField,
  sortDir: sortField === 'receivedAt' ? 'desc' : 'asc',
});

const keyOf = (document: Doc, field: SortField): string | null =>
  field === 'title' || field === 'sender'
    ? collationKey(document[field])
    : document[field];

/** Missing dates go last both ways. Ties go newest first, then by number. */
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
        byNumber(a.document, b.document),
    )
    .map(({ document }) => document);
}
