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
}
