import { isForwarded } from '../../domain/desk';
import type { Doc } from '../../domain/records/document';
import type { Workspace } from '../Workspace';
import type { BatchReport } from './batch';
import { submitBatch } from './submitBatch';

/** Passes documents to the manager. With a note, one already forwarded takes the new note. */
export function forwardDocuments(
  workspace: Workspace,
  documents: readonly Doc[],
  typedNote = '',
): Promise<BatchReport> {
  const note = typedNote.trim();
  return submitBatch(
    workspace,
    documents,
    document =>
      isForwarded(document) && !note ? 'alreadyForwarded' : undefined,
    ({ id }) => ({
      entity: 'document',
      op: 'update',
      payload: { id, forwardedByAssistant: true, ...(note && { note }) },
    }),
  );
}
