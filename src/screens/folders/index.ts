import type { ScreenSet } from '../screenSet';
import { FoldersScreen } from './FoldersScreen';

export const foldersScreens: ScreenSet = { Folders: FoldersScreen };
