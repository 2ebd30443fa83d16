import { Linking, Platform } from 'react-native';

/** Opens this app's permissions. Absent in a browser, where a page has no way to. */
export const openSystemSettings: (() => Promise<void>) | undefined =
  Platform.OS === 'web' ? undefined : () => Linking.openSettings();
