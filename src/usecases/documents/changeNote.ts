import type { Doc } from '../../domain/records/document';
import type { Workspace } from '../Workspace';
import type { BatchReport } from './batch';
import { submitBatch } from './submitBatch';

/** Rewrites the note on a document that is already with the manager. A blank one removes it. */
export const changeNote = (
  workspace: Workspace,
  document: Doc,
  note: string,
): Promise<BatchReport> =>
  submitBatch(
    workspace,
    [document],
    () => undefined,
    ({ id }) => ({
      entity: 'document',
      op: 'update',
      payload: { id, note: note.trim() || null },
    }),
  );
