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
import type { Biometrics } from './DeviceServices';

const ITEM = {
  service: 'execdocs.biometric',
  accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
};

export const biometrics: Biometrics = {
  async sensor() {
    const { available, biometryType } = await new Sensor().isSensorAvailable();
    if (!available || !(await isPinOrFingerprintSet())) {
      return undefined;
    }
    return biometryType === BiometryTypes.FaceID ? 'face' : 'biometric';
  },

  async keep(key, prompt) {
    try {
      // Android prompts to write the item. iOS does not, so the sensor is tried first.
      if (Platform.OS === 'ios') {
        const { success } = await new Sensor().simplePrompt({
          promptMessage: prompt.title,
          cancelButtonText: prompt.cancel,
        });
        if (!success) {
          return false;
        }
      }
      const saved = await setGenericPassword('1', toBase64(key), {
        ...ITEM,
        accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
        // Unless it is named, Android may choose a storage that asks for nothing.
        storage: STORAGE_TYPE.AES_GCM,
        authenticationPrompt: prompt,
      });
      return saved !== false;
    } catch {
      return false;
    }
  },

  async release(prompt) {
    const item = await getGenericPassword({
      ...ITEM,
      authenticationPrompt: prompt,
    }).catch(() => false as const);
    return item ? fromBase64(item.password) : undefined;
  },

  async forget() {
    await resetGenericPassword({ service: ITEM.service });
  },
};
