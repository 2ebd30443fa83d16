import { expect, type Locator, type Page } from '@playwright/test';
import type { Purpose } from '../../src/domain/records/document';
import type { Office } from './Office';
import { button } from './steps';

/** Documents whose purposes go round in turn, due a day apart so that a run takes them in order. */
export const papers = (count: number, ...purposes: Purpose[]) =>
  Array.from({ length: count }, (_, index) => ({
    title: `Paper ${index + 1}.`,
    number: `P-${index + 1}`,
    purpose: purposes[index % purposes.length],
    due: new Date(Date.now() + (index - 0.5) * 86_400_000).toISOString(),
  }));

/** The kinds of the decisions that the server holds, sorted. */
export const decisionsAt = async (office: Office) =>
  (await office.records()).decisions.map(({ kind }) => kind).sort();

export async function openFolder(page: Page, name: string, count: number) {
  await button(page, new RegExp(name)).click();
  await expect(page.getByRole('radio', { name: `All ${count}` })).toBeVisible();
}

/** Counts the presses that reach the page, whatever they land on. */
export async function countTaps(page: Page): Promise<() => Promise<number>> {
  const counter = await page.evaluateHandle(() => {
    const taps = { count: 0 };
    addEventListener('pointerdown', () => taps.count++, { capture: true });
    return taps;
  });
  return () => counter.evaluate(({ count }) => count);
}

/** The highest on the screen. A list reuses its rows, so their order in the page says nothing. */
export async function topmost(many: Locator): Promise<Locator> {
  const tops = await many.evaluateAll(all =>
    all.map(each => each.getBoundingClientRect().top),
  );
  return many.nth(tops.indexOf(Math.min(...tops)));
}

/** The middle of a control, once it takes taps. */
async function centreOf(target: Locator) {
  await target.click({ trial: true });
  const box = (await target.boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Two taps on one spot, the second only when `changed` shows, so that it meets what came next. */
export async function doubleTap(target: Locator, changed: Locator) {
  const page = target.page();
  const { x, y } = await centreOf(target);
  // With time stopped, a slow machine cannot stretch the gap into two separate taps.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
  await page.mouse.click(x, y);
  await page.clock.runFor(200);
  await expect(changed).toBeVisible();
  await page.mouse.click(x, y);
  await page.clock.resume();
}

export async function swipe(card: Locator, distance: number) {
  const { mouse } = card.page();
  const { x, y } = await centreOf(card);
  await mouse.move(x, y);
  await mouse.down();
  await mouse.move(x + distance, y, { steps: 8 });
  await mouse.up();
}

export const sheet = (page: Page) => page.getByRole('dialog').last();
export const heading = (page: Page, name: string) =>
  page.getByRole('heading', { name, exact: true });

export async function goHome(page: Page) {
  while (!(await button(page, 'Settings').isVisible())) {
    await button(page, 'Back').last().click();
  }
}
