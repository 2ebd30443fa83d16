import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { createSound } from 'react-native-nitro-sound';
import { audioExtensionOf } from '../../domain/voice/clip';
import { removeTempFile, writeTempFile } from '../tempFiles';
import { TICK_MS, type Playback, type PlaySound } from './audioPorts';

export const playSound: PlaySound = async (
  bytes,
  { fromMs, speed, onPosition, onEnd },
) => {
  const path = await writeTempFile(bytes, audioExtensionOf(bytes));
  const sound = createSound();
  let placed = false;
  const playback: Playback = {
    async seek(ms) {
      await sound.seekToPlayer(ms);
    },
    async setSpeed(rate) {
      await sound.setPlaybackSpeed(rate);
    },
    async stop() {
      deactivateKeepAwake();
      sound.removePlayBackListener();
      sound.removePlaybackEndListener();
      await sound.stopPlayer().finally(() => removeTempFile(path));
    },
  };

  // iOS ends its progress timer for good if it ticks with no listener.
  sound.setSubscriptionDuration(TICK_MS / 1000);
  sound.addPlayBackListener(({ currentPosition, duration }) => {
    // iOS reports playback that a call has stopped as having reached its end.
    if (placed && currentPosition < duration) {
      onPosition(currentPosition, duration);
    }
  });
  sound.addPlaybackEndListener(() => onEnd());
  try {
    // A player takes a position or a speed only once it has started.
    await sound.startPlayer(path);
    await playback.seek(fromMs);
    await playback.setSpeed(speed);
    placed = true;
    activateKeepAwake();
  } catch (error) {
    await playback.stop();
    throw error;
  }
  return playback;
};
