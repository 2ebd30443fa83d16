import type { Page } from '@playwright/test';
import { encodeStrokes } from '../src/domain/ink/codec';
import {
  button,
  expect,
  expectAccessible,
  field,
  shown,
  test,
} from './support';
import { inOneProcess } from './support/browser';
import {
  expectDrawn,
  expectNear,
  goToPage,
  openFromInbox,
  pagesOf,
  pointOn,
  sheetOf,
  viewOf,
} from './support/pages';
import { isBlue } from './support/pixels';

const TITLE = 'Annual report';

// There, a frame that another screen covers loses its size and its scroll.
test.use(inOneProcess);

async function pinch(
  page: Page,
  { x, y }: { x: number; y: number },
  from: number,
  to: number,
) {
  const input = await page.context().newCDPSession(page);
  const fingers = (reach: number) =>
    [-1, 1].map(side => ({ x: x + side * reach, y }));
  await input.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: fingers(from),
  });
  for (let step = 1; step <= 8; step++) {
    const touchPoints = fingers(from + ((to - from) * step) / 8);
    await input.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints,
    });
  }
  await input.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

const canvasSizes = (page: Page) =>
  pagesOf(page)
    .locator('canvas')
    .evaluateAll(all =>
      (all as HTMLCanvasElement[]).map(one => one.width * one.height),
    );

test('a 1,000-page file waits to be online, then scrolls, finds and keeps few pages', async ({
  office,
  device,
}) => {
  const pages = Array.from({ length: 1000 }, (_, index) =>
    index % 400 === 6 ? 'The Ware-\nhouse stays closed' : `Sheet ${index + 1}`,
  );
  const page = await device('manager');
  await page.route('**/files/*', route => route.abort());
  await office.load({ title: TITLE, purpose: 'review', pages });
  await openFromInbox(page, TITLE);
  await expect(shown(page, 'Available when online')).toBeVisible();
  await expect(button(page, 'Pen')).toBeDisabled();
  await page.context().setOffline(true);
  await page.unroute('**/files/*');
  await page.context().setOffline(false);
  await expectDrawn(page);
  await expect(sheetOf(page).getByText('Sheet 1')).toBeAttached();

  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 1100);
  await expect(button(page, 'Page 3 of 1000')).toBeVisible();
  for (const number of [500, 1000]) {
    await goToPage(page, number);
    expect((await canvasSizes(page)).length).toBeLessThanOrEqual(5);
    expect(await pagesOf(page).locator('.sheet').count()).toBeLessThanOrEqual(
      5,
    );
  }

  await button(page, 'Find in document').click();
  await field(page, 'Text to find').fill('warehouse');
  await expect(shown(page, /^1 of 3$/)).toBeVisible({ timeout: 60_000 });
  const current = (number: number) =>
    sheetOf(page, number).locator('.current').first();
  await expect(current(7)).toBeInViewport();
  await expectAccessible(page);
  await button(page, 'Next match').click();
  await expect(current(407)).toBeInViewport();
  await button(page, 'Previous match').click();
  await button(page, 'Previous match').click();
  await expect(current(807)).toBeInViewport();
  await button(page, 'Close find').click();
  await expect(pagesOf(page).locator('.match')).toHaveCount(0);

  // The place is kept while another screen covers the pages.
  const { y } = (await sheetOf(page, 807).boundingBox())!;
  await button(page, 'Resolution').click();
  await expect(field(page, 'Text')).toBeVisible();
  await button(page, 'Close').click();
  await expectDrawn(page, 807);
  expectNear((await sheetOf(page, 807).boundingBox())!, { y }, 2);
});

test('1,000 strokes are not redone by scrolling or pinching, and a zoomed page is sharp', async ({
  office,
  device,
}) => {
  const { id: documentId } = await office.load({
    title: TITLE,
    pages: ['One', 'Two'],
  });
  const strokes = Array.from({ length: 1000 }, (_, index) => ({
    colour: '#1d4ed8',
    width: 2,
    points: [0, 1, 2].map(step => ({
      x: 240 + (index % 40) * 2 + step,
      y: 400 + Math.floor(index / 40) * 2.4,
      force: 0.5,
    })),
  }));
  const figure = { kind: 'pen', ink: encodeStrokes(strokes) };
  const geometry = { v: 1, matrix: [1, 0, 0, 1, 0, 0], figure };
  await office.push('manager', 'annotation', 'create', {
    documentId,
    page: 1,
    type: 'ink',
    geometry,
  });
  const page = await device('manager', { hasTouch: true });
  await openFromInbox(page, TITLE);
  const layer = sheetOf(page).locator('.overprint');
  await expect(layer.locator('path')).toHaveCount(1000);
  const before = (await viewOf(page)).boxOf(isBlue);
  await layer.evaluate(element =>
    new MutationObserver(() =>
      element.parentElement!.setAttribute('data-redone', ''),
    ).observe(element, { subtree: true, childList: true, attributes: true }),
  );

  const width = async () => (await sheetOf(page).boundingBox())!.width;
  const fitted = await width();
  const middle = [
    before.x + before.width / 2,
    before.y + before.height / 2,
  ] as const;
  const between = await pointOn(page, 1, ...middle);
  await pinch(page, between, 25, 150);
  await expect.poll(width).toBeGreaterThan(5.5 * fitted);
  const { x, y } = await pointOn(page, 1, ...middle);
  expectNear(
    { x, y, width: 0, height: 0 },
    between,
    4,
    'The point between the fingers',
  );
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 40);
  await expect(sheetOf(page).locator('canvas')).toHaveCount(2);
  expectNear((await viewOf(page)).boxOf(isBlue), before, 4);
  expect(Math.max(...(await canvasSizes(page)))).toBeLessThan(5.1e6);

  // With the pen in hand, two fingers still zoom.
  await button(page, 'Pen').click();
  await pinch(page, between, 150, 20);
  await expect.poll(width).toBe(fitted);
  await expect(button(page, 'Marks: 1')).toBeVisible();
  await expect(sheetOf(page)).not.toHaveAttribute('data-redone');
});
