import type { RecordReader } from '../../domain/entities';
import type { Doc, Outcome } from '../../domain/records/document';

export interface HistoryEntry {
  what: Outcome | 'received' | 'forwarded' | 'opened' | 'drafted' | 'marked';
  at: string;
  /** A user's id. */
  by?: string;
  /** A comment, a reason, a note or a resolution's text. */
  words?: string | null;
  count?: number;
}

/** Each author's annotations make one entry, dated by the latest. */
function marksOn(records: RecordReader, document: Doc): HistoryEntry[] {
  const byAuthor = new Map<string, HistoryEntry & { count: number }>();
  for (const mark of records.children('annotation', document.id)) {
    const known = byAuthor.get(mark.authorId);
    byAuthor.set(mark.authorId, {
      what: 'marked',
      by: mark.authorId,
      at: known && known.at > mark.createdAt ? known.at : mark.createdAt,
      count: (known?.count ?? 0) + 1,
    });
  }
  return [...byAuthor.values()];
}

/** Who did what to a document and when, the earliest first. */
export function historyOf(records: RecordReader, document: Doc) {
  const { id, managerId, receivedAt, forwardedAt, openedAt } = document;
  const entries: HistoryEntry[] = marksOn(records, document);
  if (forwardedAt) {
    // The record does not name who forwarded it, so only a sole assistant can be named.
    const assistants = records.children('user', managerId);
    const by = assistants.length === 1 ? assistants[0]?.id : undefined;
    entries.push({ what: 'forwarded', at: forwardedAt, by });
  }
  if (openedAt) {
    entries.push({ what: 'opened', at: openedAt, by: managerId });
  }
  for (const [entity, what] of [
    ['resolutionDraft', 'drafted'],
    ['resolution', 'resolved'],
  ] as const) {
    for (const { createdAt, authorId, text } of records.children(entity, id)) {
      entries.push({ what, at: createdAt, by: authorId, words: text });
    }
  }
  for (const decision of records.children('decision', id)) {
    const { kind, createdAt, userId, comment } = decision;
    entries.push({ what: kind, at: createdAt, by: userId, words: comment });
  }
  entries.sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
  return [{ what: 'received', at: receivedAt }, ...entries] as HistoryEntry[];
}
