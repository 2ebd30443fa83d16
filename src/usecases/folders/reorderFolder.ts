import { positionsForMove } from '../../domain/folders/positions';
import { movableFolders } from '../../projections/folders/folderOverview';
import type { Workspace } from '../Workspace';

export async function reorderFolder(
  workspace: Workspace,
  id: string,
  index: number,
): Promise<void> {
  const folders = movableFolders(workspace.records, workspace.me());
  const moves = positionsForMove(folders, id, index);
  if (moves.length > 0) {
    await workspace.outbox.submit(
      moves.map(payload => ({ entity: 'folder', op: 'update', payload })),
    );
  }
}
