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
import type { Biometrics, SensorPrompt } from './DeviceServices';

const ITEM = {
  service: 'execdocs.biometric',
  accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
};

/** A cancel resolves, and every other failure rejects. */
const askSensor = ({ title, cancel }: SensorPrompt) =>
  new Sensor()
    .simplePrompt({ promptMessage: title, cancelButtonText: cancel })
    .then(
      ({ success }) => success,
      () => false,
    );

export const biometrics: Biometrics = {
  async sensor() {
    const { available, biometryType } = await new Sensor().isSensorAvailable();
    if (!available || !(await isPinOrFingerprintSet())) {
      return undefined;
    }
    return biometryType === BiometryTypes.FaceID ? 'face' : 'biometric';
  },

  async keep(key, prompt) {
    if (!(await askSensor(prompt))) {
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
    if (Platform.OS === 'android' && !(await askSensor(prompt))) {
      return undefined;
    }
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
