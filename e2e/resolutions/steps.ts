import type { Page } from '@playwright/test';
import { sheetFromBytes } from '../../src/domain/ink/sheet';
import { mediaReplySchema } from '../../src/domain/wire';
import { sharedFile } from '../../test/support/shared';
import { button, expect } from '../support';
import { launchedWith } from '../support/browser';
import type { Office } from '../support/Office';

/** Real speech for the microphone. Where it is absent, Chromium's own beeps stand in. */
const SPEECH = sharedFile('corpus/speech/ru-demo-congrats.wav');

export const withSpeech = launchedWith(
  ...(SPEECH ? [`--use-file-for-fake-audio-capture=${SPEECH}`] : []),
);

export const TITLE = 'On the warehouse lease';
export const LETTER = { title: TITLE, purpose: 'review' } as const;

export const MICROPHONE = { permissions: ['microphone'] };

export async function openIn(page: Page, folder: string, title: string) {
  await button(page, new RegExp(`^${folder}`)).click();
  await button(page, title).click();
}

export async function openArchived(page: Page, title: string) {
  await openIn(page, 'Archive', title);
  await button(page, /^Resolution · /).click();
}

/** Waits until the recorder's clock has reached this many seconds. */
export const recordFor = (page: Page, seconds: number) =>
  expect
    .poll(
      async () => Number((await page.getByRole('timer').innerText()).slice(2)),
      { intervals: [100], timeout: seconds * 1000 + 20_000 },
    )
    .toBeGreaterThanOrEqual(seconds);

export const position = (page: Page) =>
  page.getByRole('slider', { name: 'Position in the recording' });

export const secondsAt = async (page: Page, end: 'now' | 'max') =>
  Number(await position(page).getAttribute(`aria-value${end}`));

export async function expectToPlay(page: Page) {
  await button(page, 'Play').click();
  await expect
    .poll(() => secondsAt(page, 'now'), { intervals: [100] })
    .toBeGreaterThanOrEqual(1);
}

export const setInFront = (page: Page, inFront: boolean) =>
  page.evaluate(
    value => {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    inFront ? 'visible' : 'hidden',
  );

/** Ends the hold on what was just saved, as leaving the app does. */
export async function sendNow(page: Page) {
  await expect(button(page, 'Undo')).toBeVisible();
  await setInFront(page, false);
  await setInFront(page, true);
}

export async function storedResolution(office: Office) {
  const resolutions = async () => (await office.records()).resolutions;
  await expect.poll(resolutions).toHaveLength(1);
  return (await resolutions())[0]!;
}

export async function media(office: Office, key: string | null | undefined) {
  const reply = await fetch(`${office.url}/media/${key}`, {
    headers: { authorization: `Bearer ${await office.token()}` },
  });
  expect(reply.status).toBe(200);
  return Buffer.from(await reply.arrayBuffer());
}

export async function upload(office: Office, bytes: Buffer, type: string) {
  const reply = await fetch(`${office.url}/media`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${await office.token()}`,
      'content-type': type,
    },
    body: Uint8Array.from(bytes),
  });
  return mediaReplySchema.parse(await reply.json()).mediaKey;
}

export const storedStrokes = async (office: Office) =>
  sheetFromBytes(await media(office, (await storedResolution(office)).inkKey));
