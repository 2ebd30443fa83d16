import type { ScreenSet } from '../screenSet';

export const resolutionsScreens: ScreenSet = {};
