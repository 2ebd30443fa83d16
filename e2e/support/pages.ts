import { expect, type Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { type Box, mapBox } from '../../src/domain/marks/plane';
import { boxOfColour, type Colour } from './pixels';
import { button, field } from './steps';

/** The document on show, inside the PDF frame. */
export const pagesOf = (page: Page) =>
  page.frameLocator('iframe:visible').locator('.document:not([inert])');

export const sheetOf = (page: Page, number = 1) =>
  pagesOf(page).locator(`.sheet[data-page="${number}"]`);

/** Waits until the page is drawn and nothing more is being drawn. */
export async function expectDrawn(page: Page, number = 1) {
  await expect(sheetOf(page, number).locator('canvas').first()).toBeVisible();
  await expect(pagesOf(page)).toHaveAttribute('aria-busy', 'false');
}

/** The PDF writer loads on demand, so offline it comes from the service worker's cache. */
export const expectInstalled = (page: Page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller !== null);

export async function openFromInbox(page: Page, title: string) {
  await button(page, /Inbox/).click();
  await button(page, new RegExp(title)).first().click();
}

export async function goToPage(page: Page, number: number) {
  await button(page, /^Page \d+ of/).click();
  await field(page, 'Page number').fill(String(number));
  await button(page, 'Go').click();
  await expect(button(page, new RegExp(`^Page ${number} of`))).toBeVisible();
  await expectDrawn(page, number);
}

/** A screenshot of as much of a page as is in view, and the map from its pixels to thousandths. */
export async function viewOf(page: Page, number = 1) {
  await expectDrawn(page, number);
  const sheet = (await sheetOf(page, number).boundingBox())!;
  const frame = (await page.locator('iframe:visible').boundingBox())!;
  const [x, y] = [Math.max(sheet.x, frame.x), Math.max(sheet.y, frame.y)];
  const clip = {
    x,
    y,
    width: Math.min(sheet.x + sheet.width, frame.x + frame.width) - x,
    height: Math.min(sheet.y + sheet.height, frame.y + frame.height) - y,
  };
  const style = '[aria-label^="Page "], .selection { visibility: hidden }';
  const picture = PNG.sync.read(await page.screenshot({ clip, style }));
  const unit = 1000 / sheet.width;
  const pixel = (unit * clip.width) / picture.width;
  const [left, top] = [(x - sheet.x) * unit, (y - sheet.y) * unit];
  return {
    picture,
    /** In thousandths of the page's width. */
    boxOf: (colour: Colour): Box =>
      mapBox([pixel, 0, 0, pixel, left, top], boxOfColour(picture, colour)),
  };
}

export function expectNear(
  seen: Box,
  wanted: Partial<Box>,
  within: number,
  what?: string,
) {
  const keys = Object.keys(wanted) as (keyof Box)[];
  const off = Math.max(...keys.map(key => Math.abs(seen[key] - wanted[key]!)));
  const shown = JSON.stringify({ seen, wanted });
  expect(off, `${what ?? 'Mark'}: ${shown}`).toBeLessThan(within);
}

/** A point of a page in the window, given in thousandths of the page's width. */
export async function pointOn(
  page: Page,
  number: number,
  x: number,
  y: number,
) {
  const box = (await sheetOf(page, number).boundingBox())!;
  return {
    x: box.x + (x * box.width) / 1000,
    y: box.y + (y * box.width) / 1000,
  };
}

export async function drag(page: Page, ...path: { x: number; y: number }[]) {
  await page.mouse.move(path[0]!.x, path[0]!.y);
  await page.mouse.down();
  for (const { x, y } of path.slice(1)) {
    await page.mouse.move(x, y, { steps: 4 });
  }
  await page.mouse.up();
}
