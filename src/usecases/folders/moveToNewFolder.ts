import type { FolderDraft } from '../../domain/folders/draft';
import { sortOut, type BatchReport } from '../documents/batch';
import { moveIntent } from '../documents/moveDocuments';
import type { Workspace } from '../Workspace';
import { folderIntents } from './createFolders';

/** Makes a folder and moves documents into it in one write, so that one Undo takes back both. */
export async function moveToNewFolder(
  workspace: Workspace,
  draft: FolderDraft,
  documentIds: readonly string[],
): Promise<BatchReport> {
  const { taken, leftOut } = sortOut(
    workspace,
    documentIds.flatMap(id => workspace.records.get('document', id) ?? []),
    () => undefined,
  );
  const intents = folderIntents(workspace, [draft]).flatMap(folder => [
    folder,
    ...taken.map(document => moveIntent(document, folder.payload.id)),
  ]);
  const itemIds = await workspace.outbox.submit(intents, { hold: true });
  return { itemIds, done: taken, leftOut };
}
