import type { ScreenSet } from '../screenSet';

export const settingsScreens: ScreenSet = {};
