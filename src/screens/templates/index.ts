import type { ScreenSet } from '../screenSet';

export const templatesScreens: ScreenSet = {};
