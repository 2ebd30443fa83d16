import type { ScreenSet } from '../screenSet';

export const foldersScreens: ScreenSet = {};
