import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { WAV_RATE } from '../src/domain/voice/wav';
import { adtsFrames } from '../test/support/adtsFrames';
import {
  expectToPlay,
  media,
  LETTER,
  MICROPHONE,
  TITLE,
  openArchived,
  openIn,
  position,
  recordFor,
  secondsAt,
  sendNow,
  setInFront,
  storedResolution,
  upload,
  withSpeech,
} from './resolutions/steps';
import {
  button,
  expect,
  expectAccessible,
  field,
  shown,
  test,
  unlock,
} from './support';

test.use(withSpeech);

test('acceptance 5: a resolution with audio waits offline as one item, then plays on a second device', async ({
  office,
  device,
}) => {
  const { id } = await office.load(LETTER);
  const page = await device('manager', MICROPHONE);
  const second = await device('manager');
  await expect(shown(page, 'Ready offline: 1 of 1')).toBeVisible();
  await page.context().setOffline(true);

  await openIn(page, 'Inbox', TITLE);
  await button(page, 'Resolution').click();
  await field(page, 'Text').fill('Prepare a reply');
  await button(page, 'Alex Assistant').click();
  await button(page, 'Record voice').click();
  await recordFor(page, 3);
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(shown(page, 'No documents here')).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, 'Offline · Pending 1')).toBeVisible();
  expect((await office.records()).resolutions).toEqual([]);

  await page.context().setOffline(false);
  await expect(button(page, /pending 0/)).toBeVisible();
  const wav = await media(office, (await storedResolution(office)).audioKey);
  const samples = new Int16Array(Uint8Array.from(wav.subarray(44)).buffer);
  expect(samples.length / WAV_RATE).toBeGreaterThan(2.5);
  expect(samples.some(sample => sample > 2000)).toBe(true);

  await openArchived(second, TITLE);
  await expect(shown(second, 'Prepare a reply')).toBeVisible();
  await expectToPlay(second);
  await expectAccessible(second);

  const out = join(office.scratch, 'export');
  await office.command(['document', 'export', id, '--out', out]);
  expect((await readFile(join(out, 'resolution.wav'))).equals(wav)).toBe(true);
});

test('dictation takes three taps, survives the background and a kill, and is typed out by the assistant', async ({
  office,
  device,
}) => {
  const letter = await office.load(LETTER);
  await office.load({ ...LETTER, title: 'On the budget' });
  const page = await device('manager', MICROPHONE);
  await openIn(page, 'Inbox', TITLE);
  await button(page, 'Dictate').click();
  // The assistant signs in meanwhile, since the twenty seconds are real.
  const [assistant] = await Promise.all([
    device('assistant'),
    recordFor(page, 20).then(() => setInFront(page, false)),
  ]);
  await expect(shown(page, /Recording was interrupted/)).toBeVisible();

  await page.reload();
  await unlock(page);
  await openIn(page, 'Inbox', TITLE);
  await button(page, 'Unfinished resolution: Voice message').click();
  const length = await secondsAt(page, 'max');
  expect(length).toBeGreaterThanOrEqual(19);
  await button(page, 'Speed 1×').click();
  await expectToPlay(page);
  await button(page, 'Pause').click();
  await position(page).click();
  expect(await secondsAt(page, 'now')).toBeCloseTo(length / 2, -0.5);

  await button(page, 'Record again').click();
  await recordFor(page, 1);
  await button(page, 'Pause recording').click();
  await button(page, 'Resume recording').click();
  await button(page, 'Stop recording').click();
  await expect(position(page)).toHaveCount(2);
  await button(page, 'Keep earlier').click();
  expect(await secondsAt(page, 'max')).toBe(length);
  await button(page, 'Close').click();
  await button(page, 'Back').click();

  await button(page, 'On the budget').click();
  await button(page, 'Dictate').click();
  await button(page, 'Alex Assistant').click();
  await recordFor(page, 2);
  await expectAccessible(page);
  await button(page, 'Save').click();
  await sendNow(page);

  await button(assistant, 'To transcribe').click();
  await button(assistant, 'On the budget').click();
  await expectToPlay(assistant);
  await field(assistant, 'Transcript').fill('Cut it by a tenth');
  await button(assistant, 'Save').click();
  await expect(shown(assistant, 'Nothing to transcribe')).toBeVisible();
  await expect
    .poll(async () => (await office.records()).assignments)
    .toMatchObject([
      {
        title: expect.stringMatching(/^Resolution \d+ \w+ \d{4}$/),
        transcript: 'Cut it by a tenth',
        audioKey: (await storedResolution(office)).audioKey,
      },
    ]);

  // A clip in the phones' format, with no length or waveform beside it.
  await office.push('manager', 'resolution', 'create', {
    documentId: letter.id,
    audioKey: await upload(office, adtsFrames(4000), 'audio/aac'),
  });
  await button(assistant, TITLE).click();
  await expectToPlay(assistant);
});
