import type { PermissionStatus } from 'react-native-vision-camera';

export const microphoneAccess = {
  status: 'not-determined' as PermissionStatus,
  /** What the user says when the system asks. */
  answer: 'authorized' as PermissionStatus,
};

/** The microphone's part of vision-camera's object. The system asks only once. */
export const VisionCamera = {
  get microphonePermissionStatus() {
    return microphoneAccess.status;
  },
  async requestMicrophonePermission() {
    if (microphoneAccess.status === 'not-determined') {
      microphoneAccess.status = microphoneAccess.answer;
    }
    return microphoneAccess.status === 'authorized';
  },
};
