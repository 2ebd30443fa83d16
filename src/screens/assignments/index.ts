import type { ScreenSet } from '../screenSet';

export const assignmentsScreens: ScreenSet = {};
