import type { Doc } from '../records/document';

export interface FolderCounts {
  total: number;
  /** Not yet opened by the manager. */
  unread: number;
  waiting: number;
  overdue: number;
}

export const NO_COUNTS: FolderCounts = {
  total: 0,
  unread: 0,
  waiting: 0,
  overdue: 0,
};

export const isUnread = ({ status }: Doc): boolean =>
  status === 'new' || status === 'forwarded';

/** `now` is an ISO instant. */
export const isPastDue = ({ status, dueAt }: Doc, now: string): boolean =>
  status !== 'done' && dueAt !== null && dueAt < now;

export function countDocuments(
  documents: readonly Doc[],
  now: string,
): FolderCounts {
  const counts = { ...NO_COUNTS, total: documents.length };
  for (const document of documents) {
    counts.unread += Number(isUnread(document));
    counts.waiting += Number(document.status !== 'done');
    counts.overdue += Number(isPastDue(document, now));
  }
  return counts;
}
