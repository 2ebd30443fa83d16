import type { ScreenSet } from '../screenSet';

export const searchScreens: ScreenSet = {};
