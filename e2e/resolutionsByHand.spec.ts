import { wacomSamples } from '../test/support/handwriting';
import { handOn, inkIn, likeness } from './resolutions/hand';
import {
  media,
  LETTER,
  TITLE,
  openArchived,
  openIn,
  sendNow,
  storedResolution,
  storedStrokes,
} from './resolutions/steps';
import {
  button,
  expect,
  expectAccessible,
  shown,
  TABLET,
  test,
  unlock,
} from './support';

const AREA = { name: 'Handwriting area' };
const WRITTEN = { name: 'Handwriting', exact: true };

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
