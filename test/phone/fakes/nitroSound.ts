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
    this.write();
    return `file://${path}`;
  }

  async pauseRecorder() {
    if (!this.recorder?.running && !android) {
      throw new Error('Recorder is not recording');
    }
    this.interrupt();
  }

  async resumeRecorder() {
    this.recorder!.running = true;
  }

  async stopRecorder() {
    const { recorder } = this;
    this.recorder = undefined;
    if (!recorder || (android && recorder.ms === 0)) {
      throw new Error('stop failed.');
    }
    return `file://${recorder.path}`;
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
        currentMetering: -20,
      });
    }
    this.write();
  }

  /** A call takes the microphone, with no event to say so. */
  interrupt() {
    this.recorder!.running = false;
  }

  playFor(ms: number, duration: number) {
    const player = this.started();
    player.ms = Math.min(duration, player.ms + ms * player.speed);
    const progress = { duration, currentPosition: player.ms };
    this.onPlay?.(progress);
    if (player.ms === duration) {
      this.onEnd?.(progress);
    }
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
