import type { Page } from '@playwright/test';
import { join } from 'node:path';
import { type Box, mapBox } from '../src/domain/marks/plane';
import { sharedFile } from '../test/support/shared';
import { button, expect, TABLET, test } from './support';
import {
  drag,
  expectDrawn,
  expectInstalled,
  expectNear,
  goToPage,
  openFromInbox,
  pagesOf,
  pointOn,
  sheetOf,
  viewOf,
} from './support/pages';
import {
  boxOfColour,
  crop,
  hasPoppler,
  isHighlight,
  isRed,
  type Picture,
  popplerPage,
  popplerWords,
  unlikeness,
} from './support/pixels';

const corpus = sharedFile('corpus/pdf');

/** A word on each page of each file. */
const WORDS: Record<string, string[]> = {
  'rotated-arabic.pdf': ['ح', 'ح', 'ح', 'ح'],
  'cropbox-offset-highlight.pdf': ['Hello'],
  'userunit.pdf': ['World'],
  'mixed-sizes.pdf': ['Normal', 'Envelope', 'Landscape'],
};

/** A highlight is on its word when each edge is within half the height of a line. */
const expectOnWord = (seen: Box, word: Box, what: string) =>
  expectNear(seen, word, Math.min(word.width, word.height) / 2, what);

const stampIn = (picture: Picture) =>
  crop(picture, boxOfColour(picture, isRed));

function upsideDown(picture: Picture): Picture {
  const pixels = new Uint32Array(picture.data.slice().buffer).reverse();
  return { ...picture, data: new Uint8Array(pixels.buffer) };
}

async function highlightAndStamp(page: Page, number: number, word: Box) {
  const within = (share: number) =>
    pointOn(
      page,
      number,
      word.x + word.width * share,
      word.y + word.height * share,
    );
  await button(page, 'Highlight').click();
  await drag(page, await within(0.08), await within(0.92));
  await expect(
    sheetOf(page, number).locator('.tint [data-mark]'),
  ).toBeAttached();
  await button(page, 'Stamp').click();
  await button(page, 'URGENT').click();
  await expect(page.getByText('Tap the page')).toBeVisible();
  const { x, y } = await pointOn(page, number, 550, 400);
  await page.mouse.click(x, y);
  await button(page, 'Close mark').click();
}

async function highlightSeen(page: Page, number: number) {
  const highlight = sheetOf(page, number).locator('.tint [data-mark]');
  await expectDrawn(page, number);
  await highlight.evaluate(mark =>
    mark.scrollIntoView({ block: 'center', inline: 'center' }),
  );
  return (await viewOf(page, number)).boxOf(isHighlight);
}

test('a mark stays on its word: zoomed, turned, on another device and in the copy', async ({
  office,
  device,
}) => {
  test.skip(!corpus || !hasPoppler(), 'Needs ../shared/corpus and pdftoppm');
  test.slow();
  const names = Object.keys(WORDS);
  await office.loadAll(
    names.map(title => ({ title, file: join(corpus!, title) })),
  );
  const [phone, tablet] = await Promise.all([
    device('manager', { serviceWorkers: 'allow' }),
    device('assistant', { viewport: TABLET }),
  ]);
  await expectInstalled(phone);
  const stamps: Picture[] = [];

  for (const name of names) {
    const words = WORDS[name]!.map((word, index) =>
      popplerWords(join(corpus!, name), index + 1, word),
    );
    await openFromInbox(phone, name);
    await expectDrawn(phone);
    for (const [index, word] of words.entries()) {
      const number = index + 1;
      if (number > 1) {
        await goToPage(phone, number);
      }
      await highlightAndStamp(phone, number, word);
      const view = await viewOf(phone, number);
      expectOnWord(view.boxOf(isHighlight), word, `${name} ${number}`);
      stamps.push(stampIn(view.picture));
    }

    const [last, lastWord] = [words.length, words.at(-1)!];
    const { width } = (await sheetOf(phone, last).boundingBox())!;
    const blank = await pointOn(phone, last, 900, 60 + lastWord.y + 100);
    await phone.mouse.dblclick(blank.x, blank.y);
    await expect
      .poll(async () => (await sheetOf(phone, last).boundingBox())!.width)
      .toBeGreaterThan(2 * width);
    expectOnWord(await highlightSeen(phone, last), lastWord, `${name} zoomed`);
    const upright = phone.viewportSize()!;
    await phone.setViewportSize({
      width: upright.height,
      height: upright.width + 150,
    });
    await expect
      .poll(() => pagesOf(phone).evaluate(e => e.clientWidth))
      .toBeGreaterThan(800);
    expectOnWord(await highlightSeen(phone, last), lastWord, `${name} turned`);
    await phone.setViewportSize(upright);

    await openFromInbox(tablet, name);
    expectOnWord(await highlightSeen(tablet, 1), words[0]!, `${name} synced`);

    await phone.context().setOffline(true);
    await button(phone, 'More').click();
    await button(phone, 'Share').click();
    const download = phone.waitForEvent('download');
    await button(phone, 'Share annotated copy').click();
    const copy = await (await download).path();
    await phone.context().setOffline(false);
    for (const [index, word] of words.entries()) {
      const picture = popplerPage(copy, index + 1);
      const unit = 1000 / picture.width;
      const seen = mapBox(
        [unit, 0, 0, unit, 0, 0],
        boxOfColour(picture, isHighlight),
      );
      expectOnWord(seen, word, `${name} ${index + 1} copied`);
      stamps.push(stampIn(picture));
    }

    for (const page of [phone, tablet]) {
      while (!(await button(page, /^Inbox/).isVisible())) {
        await button(page, 'Back').first().click();
      }
    }
  }

  // The last stamp is on a page with no rotation.
  const upright = stamps.at(-1)!;
  for (const stamp of stamps) {
    expect(stamp.width / stamp.height).toBeCloseTo(170 / 58, 0);
    expect(unlikeness(stamp, upright)).toBeLessThan(
      unlikeness(stamp, upsideDown(upright)),
    );
  }
});
