import type { Doc } from '../../domain/records/document';
import type { Intent, Workspace } from '../Workspace';
import type { BatchReport } from './batch';
import { submitBatch } from './submitBatch';

export const moveIntent = ({ id }: Doc, folderId: string): Intent => ({
  entity: 'document',
  op: 'update',
  payload: { id, folderId },
});

export const moveDocuments = (
  workspace: Workspace,
  documents: readonly Doc[],
  folderId: string,
): Promise<BatchReport> =>
  submitBatch(
    workspace,
    documents,
    document => (document.folderId === folderId ? 'alreadyThere' : undefined),
    document => moveIntent(document, folderId),
  );
