import type { ScreenSet } from '../screenSet';
import { SearchScreen } from './SearchScreen';

export const searchScreens: ScreenSet = { Search: SearchScreen };
