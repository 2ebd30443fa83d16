import { v4 as uuid } from 'uuid';
import { storedFields, type FolderDraft } from '../../domain/folders/draft';
import { POSITION_GAP, positionAfter } from '../../domain/folders/positions';
import { movableFolders } from '../../projections/folders/folderOverview';
import type { Intent, Workspace } from '../Workspace';

/** The items that add the folders after all others but Archive. */
export function folderIntents(
  workspace: Workspace,
  drafts: readonly FolderDraft[],
): Intent[] {
  const first = positionAfter(
    movableFolders(workspace.records, workspace.me()),
  );
  return drafts.map((draft, index) => ({
    entity: 'folder',
    op: 'create',
    payload: {
      id: uuid(),
      ...storedFields(draft),
      position: first + index * POSITION_GAP,
    },
  }));
}

/** With `hold`, it can be undone for a moment. */
export const createFolders = (
  workspace: Workspace,
  drafts: readonly FolderDraft[],
  options?: { hold: boolean },
): Promise<string[]> =>
  workspace.outbox.submit(folderIntents(workspace, drafts), options);
