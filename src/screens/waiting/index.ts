import type { ScreenSet } from '../screenSet';

export const waitingScreens: ScreenSet = {};
