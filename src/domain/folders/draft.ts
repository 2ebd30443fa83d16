import { changedFields } from '../changedFields';
import type { Folder, Intake } from '../records/folder';
import { DEFAULT_FOLDER_NAME } from '../systemFolders';
import { spokenName, tidyName, type SystemNames } from './names';

/** What the editor changes. The name is as the user sees and types it. */
export type FolderDraft = Pick<
  Folder,
  'name' | 'icon' | 'colour' | 'sortField' | 'sortDir'
> & { intake: Intake };

export const NO_INTAKE: Intake = { purposes: [], senders: [] };

export const draftOf = (folder: Folder, names: SystemNames): FolderDraft => ({
  name: spokenName(folder, names),
  icon: folder.icon,
  colour: folder.colour.toUpperCase(),
  sortField: folder.sortField,
  sortDir: folder.sortDir,
  intake: folder.intake ?? NO_INTAKE,
});

export const storedFields = ({ name, intake, ...rest }: FolderDraft) => ({
  ...rest,
  name: tidyName(name),
  intake: intake.purposes.length + intake.senders.length ? intake : null,
});

export type FolderChanges = Partial<ReturnType<typeof storedFields>>;

/** Only what the user changed, so that another device's edit of any other field stands. */
export function changesBetween(
  before: FolderDraft,
  after: FolderDraft,
): FolderChanges {
  const changes = changedFields(storedFields(before), storedFields(after));
  const { sortField, sortDir } = after;
  // A field and a direction make sense only together.
  return changes.sortField || changes.sortDir
    ? { ...changes, sortField, sortDir }
    : changes;
}

/** Inbox given back its usual name follows the language again. */
export const withDefaultName = (
  changes: FolderChanges,
  { system }: Pick<Folder, 'system'>,
  names: SystemNames,
): FolderChanges =>
  system !== 'none' && changes.name === names[system]
    ? { ...changes, name: DEFAULT_FOLDER_NAME[system] }
    : changes;
