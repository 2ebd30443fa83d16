import { byNumber, collationKey, compare } from '../order';
import type { Doc } from '../records/document';
import type { Folder, SortField } from '../records/folder';

export type Sort = Pick<Folder, 'sortField' | 'sortDir'>;

/** The direction that most people want when they choose a field. */
export const naturalSort = (sortField: SortField): Sort => ({
  sortField,
  sortDir: sortField === 'receivedAt' ? 'desc' : 'asc',
});

export const isByWords = (field: SortField) =>
  field === 'title' || field === 'sender';

const keyOf = (document: Doc, field: SortField): string | null =>
  isByWords(field) ? collationKey(document[field]) : document[field];

/** A document with what it is sorted by, which is costly to work out. */
export interface Keyed {
  document: Doc;
  key: string | null;
}

export const keyed = (document: Doc, { sortField }: Sort): Keyed => ({
  document,
  key: keyOf(document, sortField),
});

/** Missing dates go last both ways. Ties go newest first, then by number. */
export function byKey({ sortDir }: Sort) {
  const sign = sortDir === 'asc' ? 1 : -1;
  return (a: Keyed, b: Keyed): number =>
    (a.key === null || b.key === null
      ? Number(a.key === null) - Number(b.key === null)
      : sign * compare(a.key, b.key)) ||
    compare(b.document.receivedAt, a.document.receivedAt) ||
    byNumber(a.document, b.document);
}

export const sortDocuments = (documents: readonly Doc[], sort: Sort): Doc[] =>
  documents
    .map(each => keyed(each, sort))
    .sort(byKey(sort))
    .map(({ document }) => document);
