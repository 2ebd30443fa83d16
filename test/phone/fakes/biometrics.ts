import { handset, passesSensor } from './handset';

export const BiometryTypes = {
  TouchID: 'TouchID',
  FaceID: 'FaceID',
  Biometrics: 'Biometrics',
};

export default class Sensor {
  isSensorAvailable = async () => ({
    available: handset.sensor !== undefined,
    biometryType: handset.sensor,
  });

  simplePrompt = async () => ({ success: passesSensor() });

  createKeys = async () => {
    handset.beforeChange();
    handset.sensorKey = 'valid';
    return { publicKey: '' };
  };

  deleteKeys = async () => {
    handset.beforeChange();
    const keysDeleted = handset.sensorKey !== undefined;
    handset.sensorKey = undefined;
    return { keysDeleted };
  };

  biometricKeysExist = async () => ({
    keysExist: handset.sensorKey !== undefined,
  });

  createSignature = async () => {
    if (handset.sensorKey !== 'valid') {
      const cause = handset.sensorKey
        ? 'Key permanently invalidated'
        : 'Key must not be null';
      throw new Error(`Error generating signature: ${cause}`);
    }
    return { success: passesSensor() };
  };
}
