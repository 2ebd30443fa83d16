import { v4 as uuid } from 'uuid';
import { storedFields, type FolderDraft } from '../../domain/folders/draft';
import { POSITION_GAP, positionAfter } from '../../domain/folders/positions';
import { movableFolders } from '../../projections/folders/folderOverview';
import type { Workspace } from '../Workspace';

/** Adds the folders after all others but Archive. With `hold`, it can be undone for a moment. */
export function createFolders(
  workspace: Workspace,
  drafts: readonly FolderDraft[],
  options?: { hold: boolean },
): Promise<string[]> {
  const first = positionAfter(
    movableFolders(workspace.records, workspace.me()),
  );
  return workspace.outbox.submit(
    drafts.map((draft, index) => ({
      entity: 'folder',
      op: 'create',
      payload: {
        id: uuid(),
        ...storedFields(draft),
        position: first + index * POSITION_GAP,
      },
    })),
    options,
  );
}
