import { NativeModules } from 'react-native';

/** On Android the library asks for these as soon as it is imported. Its own JavaScript runs on top. */
export function installDateTimePicker() {
  for (const name of [
    'RNCDatePicker',
    'RNCTimePicker',
    'RNCMaterialDatePicker',
    'RNCMaterialTimePicker',
  ]) {
    NativeModules[name] = { open: jest.fn(), dismiss: jest.fn() };
  }
}
