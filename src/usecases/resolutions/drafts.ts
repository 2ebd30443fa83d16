import type { RecordReader } from '../../domain/entities';
import type { Role } from '../../domain/records/people';
import type { ResolutionDraft } from '../../domain/records/resolution';
import type { Workspace } from '../Workspace';

/** The draft that stands for an open document. One that was returned is the assistant's alone. */
export function draftFor(
  records: RecordReader,
  documentId: string,
  role: Role,
): ResolutionDraft | undefined {
  if (records.get('document', documentId)?.status === 'done') {
    return undefined;
  }
  return records
    .children('resolutionDraft', documentId)
    .filter(draft => role === 'assistant' || draft.status === 'submitted')
    .sort((a, b) => (a.createdAt + a.id < b.createdAt + b.id ? 1 : -1))[0];
}

export const returnDraft = (workspace: Workspace, id: string, remark: string) =>
  workspace.outbox.submit(
    [
      {
        entity: 'resolutionDraft',
        op: 'update',
        payload: { id, status: 'returned', remark },
      },
    ],
    { hold: true },
  );

export const withdrawDraft = (workspace: Workspace, id: string) =>
  workspace.outbox.submit(
    [{ entity: 'resolutionDraft', op: 'delete', payload: { id } }],
    { hold: true },
  );
