import type { FolderChanges } from '../../domain/folders/draft';
import type { Workspace } from '../Workspace';

export async function changeFolder(
  workspace: Workspace,
  id: string,
  changes: FolderChanges,
): Promise<void> {
  if (Object.keys(changes).length > 0) {
    await workspace.outbox.submit([
      { entity: 'folder', op: 'update', payload: { id, ...changes } },
    ]);
  }
}
