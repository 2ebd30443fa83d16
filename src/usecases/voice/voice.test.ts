import { ADTS_FRAME_BYTES, adtsFrames } from '../../../test/support/adtsFrames';
import { openDesk } from '../../../test/support/desk';
import { LIMITS } from '../../domain/limits';
import { takeOfAdts } from '../../domain/voice/adts';
import { audioExtensionOf, type Clip } from '../../domain/voice/clip';
import { takeOfSamples, WAV_RATE } from '../../domain/voice/wav';
import {
  MicrophoneDeniedError,
  TICK_MS,
  type Microphone,
  type PlaySound,
  type Tick,
} from '../../services/audio/audioPorts';
import { Dictation } from './Dictation';
import { Listening } from './Listening';

async function studio() {
  const desk = await openDesk();
  const device = desk.manager;
  const input = { ms: 0, live: false, open: false, denied: false };
  let tick: (tick: Tick) => void;
  const take = async () => takeOfAdts(adtsFrames(input.ms));
  const microphone: Microphone = {
    isDenied: async () => input.denied,
    async record(onTick) {
      if (input.denied) {
        throw new MicrophoneDeniedError();
      }
      tick = onTick;
      Object.assign(input, { ms: 0, live: true, open: true });
      return {
        pause: async () => {
          input.live = false;
        },
        resume: async () => {
          input.live = true;
        },
        soFar: take,
        stop() {
          input.live = input.open = false;
          return take();
        },
      };
    },
  };
  const heard = { copy: null as Clip | null, clips: [] as Clip[] };
  const dictation = new Dictation(device.workspace, microphone, {
    onProgress: copy => (heard.copy = copy),
    onClip: clip => heard.clips.push(clip),
  });
  async function speak(seconds: number) {
    for (let second = 0; second < seconds; second++) {
      for (let ms = 0; ms < 1000 && input.live; ms += TICK_MS) {
        tick({ ms: (input.ms += TICK_MS), decibels: second % 2 ? -10 : -40 });
      }
      await desk.clock.advance(1000);
    }
  }
  const secondsOf = async (clip: Clip | null | undefined) => {
    const bytes = await device.workspace.files.readMedia(clip!.audioKey);
    return bytes && Math.round(takeOfAdts(bytes).ms / 1000);
  };
  return { desk, device, input, heard, dictation, speak, secondsOf };
}

test('a pause takes no time, and the clip carries its waveform', async () => {
  const { dictation, heard, speak, secondsOf } = await studio();
  await dictation.start();
  await speak(4);
  await dictation.pause();
  await speak(30);
  expect(dictation.state.current()).toMatchObject({
    phase: 'paused',
    ms: 4000,
  });
  await dictation.resume();
  await speak(2);
  await Promise.all([dictation.stop(), dictation.stop()]);

  expect(heard.clips).toHaveLength(1);
  expect(await secondsOf(heard.clips[0])).toBe(6);
  const { peaks } = heard.clips[0]!.audioInfo;
  expect([peaks[0], peaks[peaks.length - 1]]).toEqual([20, 80]);
  expect(await secondsOf(heard.copy)).toBeUndefined();
});

test('it stops at five minutes and keeps the clip', async () => {
  const { dictation, heard, input, speak, secondsOf } = await studio();
  await dictation.start();
  await speak(310);
  expect(dictation.state.current()).toMatchObject({ note: 'capped' });
  expect(input.open).toBe(false);
  expect(await secondsOf(heard.clips[0])).toBe(300);
});

test('going to the background at 20 seconds keeps 20 seconds', async () => {
  const { desk, device, dictation, heard, speak, secondsOf } = await studio();
  await dictation.start();
  await speak(20);
  device.foreground.set(false);
  await desk.clock.advance(0);
  expect(dictation.state.current()).toMatchObject({ note: 'interrupted' });
  expect(await secondsOf(heard.clips[0])).toBe(20);
});

test('a call, which only ends the ticks, keeps what was said', async () => {
  const { dictation, heard, input, speak, secondsOf } = await studio();
  await dictation.start();
  await speak(7);
  input.live = false;
  await speak(3);
  expect(dictation.state.current()).toMatchObject({ note: 'interrupted' });
  expect(await secondsOf(heard.clips[0])).toBe(7);
});

test('a kill loses only the last seconds', async () => {
  const { device, dictation, heard, speak, secondsOf } = await studio();
  await dictation.start();
  await speak(20);
  await device.restart();
  expect(await secondsOf(heard.copy)).toBeGreaterThanOrEqual(15);
});

test('with the disk full the recording waits in memory until it can be saved', async () => {
  const { device, dictation, heard, speak, secondsOf } = await studio();
  await dictation.start();
  device.disk.capacity = 0;
  await speak(8);
  expect(await dictation.stop()).toBe(false);
  expect(dictation.state.current().note).toBe('notSaved');
  device.disk.capacity = Infinity;
  expect(await dictation.stop()).toBe(true);
  expect(await secondsOf(heard.clips[0])).toBe(8);
});

test('a discarded, an empty and a refused recording leave nothing', async () => {
  const { dictation, heard, input, speak, secondsOf } = await studio();
  await dictation.start();
  await speak(5);
  const { copy } = heard;
  await dictation.discard();
  expect(await secondsOf(copy)).toBeUndefined();

  await dictation.start();
  await dictation.stop();
  expect(dictation.state.current().note).toBe('empty');

  input.denied = true;
  await dictation.start();
  expect(dictation.state.current()).toMatchObject({ note: 'denied' });
  expect(heard).toEqual({ copy: null, clips: [] });
});

test('one sound runs at a time, and a clip out of reach says so', async () => {
  const { device, dictation, heard, speak } = await studio();
  const playing = new Set<object>();
  const playSound: PlaySound = async () => {
    const playback = {
      seek: async () => {},
      setSpeed: async () => {},
      stop: async () => {
        playing.delete(playback);
      },
    };
    playing.add(playback);
    return playback;
  };
  await dictation.start();
  await speak(2);
  await dictation.stop();
  const [first, second, away] = [
    heard.clips[0]!,
    heard.clips[0]!,
    { audioKey: 'f'.repeat(64) },
  ].map(clip => new Listening(device.workspace, playSound, clip));

  await first!.play();
  await second!.play();
  expect([first!.state.current().phase, playing.size]).toEqual(['stopped', 1]);
  await dictation.start();
  expect(playing.size).toBe(0);

  device.goOffline();
  await away!.play();
  expect(away!.state.current().problem).toBe('away');
});

test('five minutes in either format fit the upload limit, and a cut frame is left off', () => {
  const aac = takeOfAdts(adtsFrames(310_000));
  const wav = takeOfSamples(new Float32Array(310 * WAV_RATE));
  for (const take of [aac, wav]) {
    expect(Math.round(take.ms / 100) * 100).toBe(LIMITS.audioMs);
    expect(take.ms).toBeLessThanOrEqual(LIMITS.audioMs);
    expect(take.bytes.length).toBeLessThan(LIMITS.mediaBytes);
    expect(`audio/${audioExtensionOf(take.bytes)}`).toBe(take.type);
  }
  const cut = adtsFrames(1000).subarray(0, 3.5 * ADTS_FRAME_BYTES);
  expect(takeOfAdts(cut).bytes).toHaveLength(3 * ADTS_FRAME_BYTES);
});
