import { Buffer } from 'node:buffer';
import { useEffect } from 'react';
import type { PermissionStatus } from 'react-native-vision-camera';
import { handset } from './handset';
import { VisionCamera as microphone } from './microphoneAccess';

export const camera = {
  status: 'not-determined' as PermissionStatus,
  /** What the user says when the system asks. */
  answer: 'authorized' as PermissionStatus,
};

/** A fake photo is JSON. The sensor lies on its side, and the file says how to turn it. */
export const SENSOR = {
  width: 4032,
  height: 3024,
  turned: true,
  gps: '51N 0E',
};

export const VisionCamera = Object.create(microphone, {
  cameraPermissionStatus: { get: () => camera.status },
  requestCameraPermission: {
    async value() {
      if (camera.status !== 'not-determined') {
        throw new Error('The camera permission has already been decided');
      }
      camera.status = camera.answer;
      return camera.status === 'authorized';
    },
  },
});

const output = {
  async capturePhotoToFile() {
    const filePath = '/tmp/capture.jpg';
    handset.files.set(filePath, Buffer.from(JSON.stringify(SENSOR)));
    return { filePath };
  },
};
const back = { id: 'back' };

export const usePhotoOutput = () => output;

export const useCameraDevice = (position: string) =>
  position === back.id ? back : undefined;

export function Camera(props: { isActive: boolean; onStarted?(): void }) {
  const { isActive, onStarted } = props;
  useEffect(() => {
    if (isActive) {
      onStarted?.();
    }
  }, [isActive, onStarted]);
  return null;
}
