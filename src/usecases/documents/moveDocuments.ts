import type { Doc } from '../../domain/records/document';
import type { Workspace } from '../Workspace';
import type { BatchReport } from './batch';
import { submitBatch } from './submitBatch';

export const moveDocuments = (
  workspace: Workspace,
  documents: readonly Doc[],
  folderId: string,
): Promise<BatchReport> =>
  submitBatch(
    workspace,
    documents,
    document => (document.folderId === folderId ? 'alreadyThere' : undefined),
    ({ id }) => ({
      entity: 'document',
      op: 'update',
      payload: { id, folderId },
    }),
  );
