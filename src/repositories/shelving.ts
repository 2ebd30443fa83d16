import { hasAssistant } from '../domain/desk';
import type { Entity, RecordReader } from '../domain/entities';
import { naturalSort, sortDocuments } from '../domain/folders/sorting';
import type { Doc } from '../domain/records/document';
import { needsTranscript } from '../domain/resolutions/transcript';
import { documentIdOf, type Row } from './change';

/** A document, and what leaves the loaded records with it. */
export const SHELVED: readonly Entity[] = [
  'document',
  'annotation',
  'resolution',
  'decision',
  'assignment',
];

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

/** The rows that need not stay loaded, by document: finished ones, but for the top of Archive's list. */
export function rowsToShelve(
  records: RecordReader,
  rows: Row[],
): Map<string, Row[]> {
  const busy = new Set(
    rows.filter(row => isUnfinished(records, row)).map(documentIdOf),
  );
  const finished = rows.flatMap((row): Doc[] =>
    row.entity === 'document' && !busy.has(row.id) ? [row.record] : [],
  );
  const older = new Map<string, Row[]>();
  if (finished.length > 2 * RECENT_DOCUMENTS) {
    sortDocuments(finished, naturalSort('receivedAt'))
      .slice(RECENT_DOCUMENTS)
      .forEach(({ id }) => older.set(id, []));
    rows.forEach(row => older.get(documentIdOf(row) ?? '')?.push(row));
  }
  return older;
}
