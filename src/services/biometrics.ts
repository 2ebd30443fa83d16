import { Platform } from 'react-native';
import Sensor, { BiometryTypes } from 'react-native-biometrics';
import { isPinOrFingerprintSet } from 'react-native-device-info';
import {
  ACCESSIBLE,
  ACCESS_CONTROL,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { fromBase64, toBase64 } from './base64';
import {
  type Biometrics,
  SensorChanged,
  type SensorPrompt,
} from './DeviceServices';
import { enrolment } from './enrolment';

const ANDROID = Platform.OS === 'android';

const ITEM = {
  service: 'execdocs.biometric',
  accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
};

/** Asks the sensor as the toggle goes on. A failure may resolve to false, or reject. */
async function askToTurnOn(prompt: SensorPrompt) {
  if (ANDROID) {
    await enrolment.pin();
    return enrolment.ask(prompt);
  }
  const { success } = await new Sensor().simplePrompt({
    promptMessage: prompt.title,
  });
  return success;
}

export const biometrics: Biometrics = {
  async sensor() {
    const { available, biometryType } = await new Sensor().isSensorAvailable();
    if (!available || !(await isPinOrFingerprintSet())) {
      return undefined;
    }
    return biometryType === BiometryTypes.FaceID ? 'face' : 'biometric';
  },

  async keep(key, prompt) {
    if (!(await askToTurnOn(prompt).catch(() => false))) {
      return false;
    }
    const saved = await setGenericPassword('1', toBase64(key), {
      ...ITEM,
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      // Unless it is named, Android may choose a storage that asks for nothing.
      storage: STORAGE_TYPE.AES_GCM,
      authenticationPrompt: prompt,
    }).catch(() => false);
    return saved !== false;
  },

  async release(prompt) {
    // Android opens the item unasked for five seconds after any unlock, even by the device's
    // passcode. So the sensor is asked first, and its match is what opens the item.
    if (ANDROID && !(await enrolment.ask(prompt))) {
      return undefined;
    }
    const item = await getGenericPassword({
      ...ITEM,
      authenticationPrompt: prompt,
    }).catch(() => undefined);
    // iOS finds no item once Face ID or Touch ID has changed.
    if (item === false) {
      throw new SensorChanged();
    }
    return item && fromBase64(item.password);
  },

  async forget() {
    await resetGenericPassword({ service: ITEM.service });
    if (ANDROID) {
      await enrolment.forget();
    }
  },
};
