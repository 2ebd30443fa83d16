import type { Buffer } from 'node:buffer';
import { Platform } from 'react-native';

export interface KeychainItem {
  username: string;
  password: string;
  accessible?: string;
  accessControl?: string;
  storage?: string;
  /** Android's item outlives its Keystore key for a moment. */
  keyDeleted?: boolean;
}

const factoryNew = () => ({
  files: new Map<string, Buffer>(),
  folders: new Set<string>(),
  keychain: new Map<string, KeychainItem>(),
  diskFull: false,
  /** What react-native-biometrics would report, or `undefined` with no sensor. */
  sensor: undefined as 'FaceID' | 'TouchID' | 'Biometrics' | undefined,
  ownerPresent: true,
  /** react-native-biometrics' own key, on Android. */
  sensorKey: undefined as 'valid' | 'invalidated' | undefined,
  /** Whether the device's passcode or sensor was passed in the last five seconds. */
  justUnlocked: false,
  /** How many times the sensor has been asked. */
  prompts: 0,
  /** What each share sheet was given. */
  shared: [] as { path: string; type?: string; bytes: Buffer }[],
  shareCancelled: false,
  /** Runs before each change to a file or keychain item. Throwing stands for a kill. */
  beforeChange: () => {},
});

/** The phone under the fake libraries. It outlives the app, as storage does. */
export const handset = factoryNew();

export const resetHandset = () => Object.assign(handset, factoryNew());

/** Shows the system's prompt, and answers whether the sensor matched. */
export function passesSensor() {
  handset.prompts++;
  handset.justUnlocked ||= Boolean(handset.sensor) && handset.ownerPresent;
  return Boolean(handset.sensor) && handset.ownerPresent;
}

/** Somebody adds a finger or a face. Android's keychain items stay as they are. */
export function enrolAnother() {
  handset.sensorKey &&= 'invalidated';
  for (const [service, { accessControl }] of handset.keychain) {
    if (Platform.OS === 'ios' && accessControl === 'BiometryCurrentSet') {
      handset.keychain.delete(service);
    }
  }
}

/** Every byte that the phone holds, in files and in the keychain, as Latin-1 text. */
export const everythingStored = () =>
  [
    ...[...handset.files].map(([path, data]) => path + data.toString('latin1')),
    ...[...handset.keychain].map(item => JSON.stringify(item)),
  ].join('\n');

/** Lets `count` more changes land, and fails every one after them. */
export function killAtChange(count: number) {
  handset.beforeChange = () => {
    if (count-- <= 0) {
      throw new Error('The app was killed');
    }
  };
}
