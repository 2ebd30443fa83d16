import { Platform } from 'react-native';
import { display } from '../../../test/phone/fakes/keepAwake';
import { sounds } from '../../../test/phone/fakes/nitroSound';
import { adtsFrames } from '../../../test/support/adtsFrames';
import { openDesk } from '../../../test/support/desk';
import { Listening } from '../../usecases/voice/Listening';
import { microphone } from './microphone';
import { playSound } from './playSound';

const sound = () => sounds[sounds.length - 1]!;

test('the screen stays on while sound is taken, and only then', async () => {
  const capture = await microphone.record(() => {});
  const seen = [display.keptAwake];
  sound().hear(1000);
  for (const step of [capture.pause, capture.resume, capture.stop]) {
    await step();
    seen.push(display.keptAwake);
  }
  expect(seen).toEqual([true, false, true, false]);
});

test('a recorder that refuses to stop leaves no timer running', async () => {
  const capture = await microphone.record(() => {});
  expect(await capture.stop()).toMatchObject({ ms: 0 });
  expect(sound().ticking).toBe(false);
});

test('playback keeps its place through a call, and rewinds at its end', async () => {
  const LENGTH = 60_000;
  const { clock, manager } = await openDesk();
  const { workspace } = manager;
  const bytes = adtsFrames(LENGTH);
  const audioKey = await workspace.files.saveMedia(bytes, 'audio/aac');
  const listening = new Listening(workspace, playSound, { audioKey });

  await listening.play();
  expect(display.keptAwake).toBe(true);
  sound().playFor(20_000, LENGTH);
  sound().interrupt(LENGTH);
  await clock.advance(0);
  expect(listening.state.current()).toMatchObject({
    ms: 20_000,
    phase: Platform.OS === 'ios' ? 'stopped' : 'playing',
  });

  await listening.play();
  sound().playFor(40_000, LENGTH);
  await clock.advance(0);
  expect(listening.state.current()).toMatchObject({ ms: 0, phase: 'stopped' });
  expect(display.keptAwake).toBe(false);
});
