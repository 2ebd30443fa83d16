import { hasAssistant } from '../domain/desk';
import type { RecordReader } from '../domain/entities';
import type { Doc } from '../domain/records/document';
import { needsTranscript } from '../domain/resolutions/transcript';
import { documentIdOf, type Row } from './change';

/** How many archived documents stay loaded at least. Twice as many set off a move to the archive store. */
export const RECENT_DOCUMENTS = 200;

/** Whether the record is part of someone's unfinished work. */
export function isUnfinished(records: RecordReader, row: Row): boolean {
  switch (row.entity) {
    case 'document':
      return row.record.status !== 'done';
    case 'assignment':
      return ['issued', 'inProgress'].includes(row.record.status);
    case 'resolution':
      return (
        needsTranscript(row.record) &&
        hasAssistant(records, row.record.authorId)
      );
    default:
      return row.entity === 'resolutionDraft';
  }
}

/** The rows that need not stay loaded: finished documents, but for the newest, and all that hangs from them. */
export function rowsToShelve(records: RecordReader, rows: Row[]): Row[] {
  const busy = new Set(
    rows.filter(row => isUnfinished(records, row)).map(documentIdOf),
  );
  const finished = rows.flatMap((row): Doc[] =>
    row.entity === 'document' && !busy.has(row.id) ? [row.record] : [],
  );
  if (finished.length <= 2 * RECENT_DOCUMENTS) {
    return [];
  }
  const older = new Set<string | undefined>(
    finished
      .sort((a, b) => (a.receivedAt < b.receivedAt ? 1 : -1))
      .slice(RECENT_DOCUMENTS)
      .map(({ id }) => id),
  );
  return rows.filter(row => older.has(documentIdOf(row)));
}
