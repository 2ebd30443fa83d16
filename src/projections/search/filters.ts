import { boundsOf, type Criteria } from '../../domain/search/criteria';
import type { Doc } from '../../domain/records/document';
import type { Facets, Filter } from './store/entry';

export interface Viewer {
  /** The test of whether the user sees a document at all. */
  isShown(document: Pick<Doc, 'forwardedByAssistant' | 'status'>): boolean;
  now: Date;
}

/** Assignments are found by their words; filters alone list documents. */
export function filterOf(
  criteria: Criteria,
  withAssignments: boolean,
  { isShown, now }: Viewer,
): Filter {
  const { purpose, status, folderId, overdue, dates } = criteria;
  const filter: Filter = {
    accepts: (facets: Facets) =>
      facets.kind === 'assignment'
        ? withAssignments &&
          !purpose &&
          !status &&
          !folderId &&
          !(overdue && facets.finished)
        : isShown(facets) &&
          (!purpose || facets.purpose === purpose) &&
          (!status || facets.status === status) &&
          (!folderId || facets.folderId === folderId) &&
          !(overdue && facets.status === 'done'),
  };
  if (dates) {
    filter[dates.field] = boundsOf(dates, now);
  }
  if (overdue) {
    const { from = -Infinity, to = Infinity } = filter.due ?? {};
    filter.due = { from, to: Math.min(to, now.getTime()) };
  }
  return filter;
}

export const narrowed = (
  filter: Filter,
  test: (facets: Facets) => boolean,
): Filter => ({
  ...filter,
  accepts: facets => test(facets) && filter.accepts(facets),
});
