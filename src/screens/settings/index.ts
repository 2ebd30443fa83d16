import type { ScreenSet } from '../screenSet';
import { ChangePinScreen } from './ChangePinScreen';
import { SettingsScreen } from './SettingsScreen';

export const settingsScreens: ScreenSet = {
  Settings: SettingsScreen,
  ChangePin: ChangePinScreen,
};
