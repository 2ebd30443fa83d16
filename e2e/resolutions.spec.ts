import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { extractText } from 'unpdf';
import { WAV_RATE } from '../src/domain/voice/wav';
import { adtsFrames } from '../test/support/adtsFrames';
import { wacomSamples } from '../test/support/handwriting';
import { handOn, inkIn, likeness } from './resolutions/hand';
import {
  expectToPlay,
  media,
  MICROPHONE,
  openArchived,
  openIn,
  position,
  recordFor,
  secondsAt,
  sendNow,
  setInFront,
  storedResolution,
  storedStrokes,
  upload,
  withSpeech,
} from './resolutions/steps';
import {
  button,
  expect,
  expectAccessible,
  field,
  shown,
  TABLET,
  test,
  unlock,
} from './support';

test.use(withSpeech);

const TITLE = 'On the warehouse lease';
const LETTER = { title: TITLE, purpose: 'review' } as const;
const AREA = { name: 'Handwriting area' };
const WRITTEN = { name: 'Handwriting', exact: true };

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

test('177 real strokes at four times their speed are all stored, and look the same on a tablet', async ({
  office,
  device,
}) => {
  test.skip(!wacomSamples(1), 'Needs ../shared/corpus/ink');
  await office.load(LETTER);
  const page = await device('manager');
  await openIn(page, 'Inbox', TITLE);
  await button(page, 'Resolution').click();
  const area = page.getByRole('img', AREA);
  const hand = await handOn(page, area);
  await hand.replay(wacomSamples(hand.box.width)!, 4);
  await expect(shown(page, 'Draft saved')).toBeVisible();
  expect((await area.boundingBox())!.height).toBeGreaterThan(hand.box.height);
  const drawn = await area.screenshot();
  await button(page, 'Save').click();
  await sendNow(page);

  const strokes = await storedStrokes(office);
  expect(strokes).toHaveLength(177);
  const forces = strokes.flatMap(({ points }) => points.map(at => at.force));
  expect(new Set(forces).size).toBeGreaterThan(8);
  const { inkImageKey } = await storedResolution(office);
  expect(likeness(drawn, await media(office, inkImageKey))).toBeGreaterThan(
    0.97,
  );

  const tablet = await device('manager', { viewport: TABLET });
  await openArchived(tablet, TITLE);
  const seen = await tablet.getByRole('img', WRITTEN).screenshot();
  expect(likeness(drawn, seen)).toBeGreaterThan(0.97);
});

test('taps, a stray finger, the eraser and the strip each leave just what was meant, through a kill', async ({
  office,
  device,
}) => {
  await office.load(LETTER);
  const page = await device('manager', { hasTouch: true });
  await openIn(page, 'Inbox', TITLE);
  await button(page, 'Resolution').click();
  await button(page, 'Save').click();
  await expect(
    shown(page, 'Type, write or say something first.'),
  ).toBeVisible();
  const area = page.getByRole('img', AREA);
  const { pen, fingers, write, swipe } = await handOn(page, area);
  const across = (y: number) => [20, 80, 140, 200].map(x => ({ x, y }));

  await swipe(...across(12));
  for (let tap = 0; tap < 20; tap++) {
    await write({ x: 15 + 16 * tap, y: 30 });
  }
  await pen.down({ x: 20, y: 50 });
  await pen.move({ x: 100, y: 50 });
  await fingers.down({ x: 300, y: 120 });
  await pen.move({ x: 150, y: 50 });
  await fingers.move({ x: 250, y: 70 });
  await pen.move({ x: 200, y: 50 });
  // The line shows while the pen is still down.
  await expect
    .poll(async () =>
      inkIn(await area.screenshot()).spots.some(
        ([x, y]) => x > 180 && Math.abs(y - 50) < 3,
      ),
    )
    .toBe(true);
  await pen.up({ x: 200, y: 50 });
  await fingers.up();
  await swipe(...across(65));

  await button(page, 'Colour and width').click();
  await page.getByRole('radio', { name: 'Red' }).click();
  await page.getByRole('radio', { name: 'Bold' }).click();
  await page.getByRole('switch', { name: 'Draw with a finger' }).click();
  await expectAccessible(page);
  const hand = await handOn(page, area);
  await hand.swipe(...across(80));
  await hand.write(...across(100));
  await hand.write(...across(115));
  await button(page, 'Eraser').click();
  await hand.write({ x: 50, y: 95 }, { x: 50, y: 125 });
  await button(page, 'Take back the stroke').click();
  await button(page, 'Take back the stroke').click();
  await button(page, 'Redo the stroke').click();
  await button(page, 'Redo the stroke').click();
  await button(page, 'Write').click();

  await button(page, 'Magnified strip').click();
  await button(page, 'New line').click();
  await expectAccessible(page);
  const strip = page.getByRole('img', { name: 'Magnified writing area' });
  await (await handOn(page, strip)).write({ x: 39, y: 60 }, { x: 195, y: 60 });
  await button(page, 'Done').click();
  await button(page, 'Show the document').click();
  await button(page, 'Back to the resolution').click();
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(shown(page, 'Draft saved')).toBeVisible();

  await page.reload();
  await unlock(page);
  await openIn(page, 'Inbox', TITLE);
  await button(page, 'Unfinished resolution: Handwriting').click();
  await button(page, 'Save').click();
  await sendNow(page);

  const [first, ...rest] = await storedStrokes(office);
  const [crossed, byFinger, magnified, ...stray] = rest.slice(20);
  expect(first!.points).toHaveLength(4);
  expect(rest.slice(0, 20).map(dot => dot.points.length)).toEqual(
    Array(20).fill(1),
  );
  expect(crossed!.points.map(({ y }) => y)).toEqual(
    Array(4).fill(crossed!.points[0]!.y),
  );
  expect(byFinger).toMatchObject({ colour: '#b91c1c', width: 4.5 });
  expect(magnified!.points.map(({ x }) => x)).toEqual([20, 100]);
  expect(magnified!.points[0]!.y).toBeGreaterThan(3 * 64);
  expect(stray).toEqual([]);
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

test("an assistant's draft is returned, mended and issued in one tap, and its slip keeps the date and the Cyrillic", async ({
  office,
  device,
}) => {
  await office.addContact('Щукин Эдуард');
  const { id } = await office.load({
    ...LETTER,
    title: 'Об аренде склада',
    pages: ['Lease'],
  });
  const assistant = await device('assistant', { timezoneId: 'Europe/Moscow' });
  const page = await device('manager', {
    timezoneId: 'America/New_York',
    viewport: TABLET,
  });
  const year = new Date().getFullYear() + 1;

  await openIn(assistant, 'Inbox', 'Об аренде склада');
  await button(assistant, 'Prepare a draft').click();
  // No permission was given, so the browser refuses when it is asked.
  await button(assistant, 'Record voice').click();
  await expect(button(assistant, 'Record voice')).toBeDisabled();
  await expect(shown(assistant, /The microphone is blocked/)).toBeVisible();
  await field(assistant, 'Text').fill('Подготовить ответ');
  await button(assistant, 'Щукин Эдуард').click();
  await button(assistant, 'Alex Assistant').click();
  await button(assistant, 'Save').click();

  await button(page, /^Inbox/).click();
  await expect(
    shown(page, /Assistant’s draft: Подготовить ответ/),
  ).toBeVisible();
  await button(page, 'Об аренде склада').click();
  await button(page, 'Return').click();
  await field(page, 'Remark').fill('Add a date and a report');
  await button(page, 'Return to the assistant').click();
  await sendNow(page);

  await button(
    assistant,
    'Returned by the manager: Add a date and a report',
  ).click();
  await button(assistant.getByRole('dialog'), 'Edit draft').click();
  await field(assistant, 'Choose a date').fill(`${year}-03-15`);
  await button(assistant, 'Add point').click();
  await field(assistant, 'Text of point 2').fill('Доложить');
  await button(
    assistant.getByRole('group', { name: 'Point 2' }),
    'Alex Assistant',
  ).click();
  await expectAccessible(assistant);
  await button(assistant, 'Save').click();

  await expect(button(page, /^Assistant’s draft: 1\. /)).toBeVisible();
  await button(page, 'Issue draft').click();
  await sendNow(page);
  await storedResolution(office);
  const { assignments, resolutionDrafts } = await office.records();
  expect(resolutionDrafts).toEqual([]);
  expect(assignments.map(({ title, dueAt }) => [title, dueAt]).sort()).toEqual([
    ['Доложить', null],
    ['Подготовить ответ', `${year}-03-15`],
    ['Подготовить ответ', `${year}-03-15`],
  ]);

  await button(page, 'Back').click();
  await openArchived(page, 'Об аренде склада');
  await expect(shown(page, `Due 15 March ${year}`)).toBeVisible();
  const download = page.waitForEvent('download');
  await button(page, 'Share as PDF').click();
  const out = join(office.scratch, 'export');
  await office.command(['document', 'export', id, '--out', out]);

  const textOf = async (path: string) =>
    (await extractText(Uint8Array.from(await readFile(path)))).text.join();
  const shared = await textOf(await (await download).path());
  const exported = await textOf(join(out, 'resolution.pdf'));
  for (const words of [
    'Об аренде склада',
    '2. Доложить',
    'Щукин Эдуард (',
    'Maria Director',
  ]) {
    expect(shared).toContain(words);
    expect(exported).toContain(words);
  }
  expect(shared).toContain(`15 March ${year}`);
  expect(exported).toContain(`15 марта ${year}`);
});
