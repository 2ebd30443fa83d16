import type { ScreenSet } from '../screenSet';
import { WaitingScreen } from './WaitingScreen';

export const waitingScreens: ScreenSet = { Waiting: WaitingScreen };
