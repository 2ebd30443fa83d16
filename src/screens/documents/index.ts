import type { ScreenSet } from '../screenSet';

export const documentsScreens: ScreenSet = {};
