import Sensor from 'react-native-biometrics';
import { SensorChanged, type SensorPrompt } from './DeviceServices';
import { keychain } from './keychain';

/** Tells a key that the system deleted from one that was never made. */
const PINNED = 'enrolment';

/**
 * Android's keychain item accepts a finger that was added later, and whoever knows the device's
 * passcode can add one. The sensor library's own key does not: the system voids it at any enrolment.
 */
export const enrolment = {
  /** Trusts the fingers and faces that the device knows now. */
  async pin() {
    await new Sensor().createKeys();
    await keychain.write(PINNED, '1');
  },

  /** Resolves to whether a trusted finger or face was shown. */
  async ask({ title, cancel }: SensorPrompt): Promise<boolean> {
    const sensor = new Sensor();
    // Biometric unlock that was turned on in 0.1.0 has no key yet.
    if (!(await keychain.read(PINNED))) {
      await enrolment.pin();
    }
    try {
      const { success } = await sensor.createSignature({
        promptMessage: title,
        cancelButtonText: cancel,
        payload: PINNED,
      });
      return success;
    } catch (error) {
      const { keysExist } = await sensor.biometricKeysExist();
      if (!keysExist || /permanently invalidated/i.test(String(error))) {
        throw new SensorChanged();
      }
      return false;
    }
  },

  async forget() {
    await new Sensor().deleteKeys();
  },
};
