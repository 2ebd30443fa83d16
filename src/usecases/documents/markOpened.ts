import type { Workspace } from '../Workspace';

/** Only the manager's opening makes a document read. */
export async function markOpened(
  workspace: Workspace,
  documentId: string,
): Promise<void> {
  const status = workspace.records.get('document', documentId)?.status;
  if (
    workspace.me().role === 'manager' &&
    (status === 'new' || status === 'forwarded')
  ) {
    await workspace.outbox.submit([
      {
        entity: 'document',
        op: 'update',
        payload: { id: documentId, status: 'opened' },
      },
    ]);
  }
}
