import type { ScreenSet } from '../screenSet';
import { FolderEditorScreen } from './FolderEditorScreen';
import { FolderSettingsScreen } from './FolderSettingsScreen';
import { FoldersScreen } from './FoldersScreen';
import { ManagerListsScreen } from './ManagerListsScreen';

export const foldersScreens: ScreenSet = {
  Folders: FoldersScreen,
  FolderEditor: FolderEditorScreen,
  FolderSettings: FolderSettingsScreen,
  ManagerLists: ManagerListsScreen,
};
