import { readFile } from '@dr.pogodin/react-native-fs';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {
  AudioEncoderAndroidType,
  createSound,
  OutputFormatAndroidType,
  type AudioSet,
} from 'react-native-nitro-sound';
import { VisionCamera } from 'react-native-vision-camera';
import { takeOfAdts } from '../../domain/voice/adts';
import { fromBase64 } from '../base64';
import { removeTempFile, takeTempFile, tempPath } from '../tempFiles';
import { MicrophoneDeniedError, TICK_MS, type Microphone } from './audioPorts';

/** Mono AAC in ADTS. Android is told the container, and iOS goes by the file's extension. */
const SPEECH: AudioSet = {
  AudioChannels: 1,
  AudioSamplingRate: 44100,
  AudioEncodingBitRate: 64000,
  AVFormatIDKeyIOS: 'aac',
  AudioEncoderAndroid: AudioEncoderAndroidType.AAC,
  OutputFormatAndroid: OutputFormatAndroidType.AAC_ADTS,
};

// nitro-sound cannot read the permission, and on Android does not ask for it.
const permission = () => VisionCamera.microphonePermissionStatus;

export const microphone: Microphone = {
  isDenied: async () => ['denied', 'restricted'].includes(permission()),

  async record(onTick) {
    if (permission() === 'not-determined') {
      await VisionCamera.requestMicrophonePermission();
    }
    if (permission() !== 'authorized') {
      throw new MicrophoneDeniedError();
    }

    const path = await tempPath('aac');
    const sound = createSound();
    sound.setSubscriptionDuration(TICK_MS / 1000);
    sound.addRecordBackListener(({ currentPosition, currentMetering }) =>
      onTick({ ms: currentPosition, decibels: currentMetering ?? -Infinity }),
    );
    try {
      await sound.startRecorder(path, SPEECH, true);
    } catch (error) {
      sound.removeRecordBackListener();
      await removeTempFile(path);
      throw error;
    }
    // A screen that went to sleep would end the recording.
    activateKeepAwake();

    return {
      async pause() {
        await sound.pauseRecorder();
        deactivateKeepAwake();
      },
      async resume() {
        await sound.resumeRecorder();
        activateKeepAwake();
      },
      soFar: async () => takeOfAdts(fromBase64(await readFile(path, 'base64'))),
      async stop() {
        sound.removeRecordBackListener();
        deactivateKeepAwake();
        // Android refuses to stop a recorder that has lost its source. Its frames are still good,
        // but its timer runs on until a second call.
        await sound
          .stopRecorder()
          .catch(() => sound.stopRecorder())
          .catch(() => {});
        return takeOfAdts(await takeTempFile(path));
      },
    };
  },
};
