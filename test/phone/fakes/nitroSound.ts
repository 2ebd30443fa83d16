import { Platform } from 'react-native';
import type {
  AudioSet,
  PlayBackListener,
  PlaybackEndListener,
  RecordBackListener,
} from 'react-native-nitro-sound';
import { adtsFrames } from '../../support/adtsFrames';
import { handset } from './handset';
import { microphoneAccess } from './microphoneAccess';

export const AudioEncoderAndroidType = { AAC: 3 };
export const OutputFormatAndroidType = { MPEG_4: 2, AAC_ADTS: 6 };

const android = Platform.OS === 'android';

/** nitro-sound's object, with the refusals of its Swift and Kotlin. Time moves only when a test says. */
class FakeSound {
  recorder?: { path: string; set: AudioSet; ms: number; running: boolean };
  player?: { path: string; ms: number; speed: number };
  /** Android's timer, which a refused stop leaves running. */
  ticking = false;
  private decibels = -20;
  private tickMs = 60;
  private onRecord?: RecordBackListener;
  private onPlay?: PlayBackListener;
  private onEnd?: PlaybackEndListener;

  setSubscriptionDuration = (seconds: number) => (this.tickMs = seconds * 1000);
  addRecordBackListener = (call: RecordBackListener) => (this.onRecord = call);
  removeRecordBackListener = () => (this.onRecord = undefined);
  addPlayBackListener = (call: PlayBackListener) => (this.onPlay = call);
  removePlayBackListener = () => (this.onPlay = undefined);
  addPlaybackEndListener = (call: PlaybackEndListener) => (this.onEnd = call);
  removePlaybackEndListener = () => (this.onEnd = undefined);

  async startRecorder(path: string, set: AudioSet) {
    if (microphoneAccess.status !== 'authorized') {
      throw new Error('Recording permission denied.');
    }
    if (!handset.folders.has(path.replace(/\/[^/]*$/, ''))) {
      throw new Error("Directory doesn't exist");
    }
    this.recorder = { path, set, ms: 0, running: true };
    this.ticking = true;
    this.write();
    return `file://${path}`;
  }

  async pauseRecorder() {
    if (!this.recorder?.running && !android) {
      throw new Error('Recorder is not recording');
    }
    this.recorder!.running = false;
  }

  async resumeRecorder() {
    this.recorder!.running = true;
  }

  async stopRecorder() {
    const { recorder } = this;
    this.recorder = undefined;
    if (android ? recorder?.ms === 0 : !recorder) {
      throw new Error('stop failed.');
    }
    this.ticking = false;
  }

  async startPlayer(path: string) {
    if (!handset.files.has(path)) {
      throw new Error(`Audio file does not exist at path: ${path}`);
    }
    this.player = { path, ms: 0, speed: 1 };
  }

  async seekToPlayer(ms: number) {
    this.started().ms = ms;
  }

  async setPlaybackSpeed(speed: number) {
    this.started().speed = speed;
  }

  async stopPlayer() {
    this.player = undefined;
  }

  /** Someone speaks for this long. */
  hear(ms: number) {
    for (
      let left = ms;
      left > 0 && this.recorder?.running;
      left -= this.tickMs
    ) {
      this.recorder.ms += this.tickMs;
      this.onRecord?.({
        currentPosition: this.recorder.ms,
        currentMetering: this.decibels,
      });
    }
    this.write();
  }

  /** A call comes. Android's recorder and player go on, the recorder hearing nothing. */
  interrupt(duration = 0) {
    if (android) {
      this.decibels = -160;
    } else if (this.recorder) {
      this.recorder.running = false;
    } else {
      this.reportEnd(duration);
    }
  }

  playFor(ms: number, duration: number) {
    const player = this.started();
    player.ms = Math.min(duration, player.ms + ms * player.speed);
    const currentPosition = Math.min(player.ms, duration - this.tickMs);
    this.onPlay?.({ duration, currentPosition });
    if (player.ms === duration) {
      this.reportEnd(duration);
    }
  }

  private reportEnd(duration: number) {
    const progress = { duration, currentPosition: duration };
    this.onPlay?.(progress);
    this.onEnd?.(progress);
  }

  private started() {
    if (!this.player) {
      throw new Error('No player instance');
    }
    return this.player;
  }

  /** Only ADTS can be read while it is being written: an MP4 is nothing until it is closed. */
  private write() {
    const { path, set, ms } = this.recorder!;
    const adts = android
      ? set.OutputFormatAndroid === OutputFormatAndroidType.AAC_ADTS
      : path.endsWith('.aac');
    handset.files.set(path, adtsFrames(adts ? ms : 0));
  }
}

/** Every object made, the latest last. */
export const sounds: FakeSound[] = [];

export function createSound() {
  sounds.push(new FakeSound());
  return sounds[sounds.length - 1];
}
