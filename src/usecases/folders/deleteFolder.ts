import type { Workspace } from '../Workspace';

/** The item is held, so it can be undone. The rules move the folder's documents to Inbox. */
export const deleteFolder = (workspace: Workspace, id: string) =>
  workspace.outbox.submit(
    [{ entity: 'folder', op: 'delete', payload: { id } }],
    { hold: true },
  );
