import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Office, type Who } from './Office';
import { signIn } from './steps';

export { expect };
export { PHONE, TABLET } from './browser';
export { ACCOUNTS, PASSWORD } from './Office';
export * from './steps';

interface Fixtures {
  /** A server of the test's own, with a manager and an assistant. */
  office: Office;
  /** Opens the app on a new device: signed in and at home, or with `null` at Sign-in. */
  device(who: Who | null, options?: BrowserContextOptions): Promise<Page>;
}

async function inScratch(work: (folder: string) => Promise<void>) {
  const folder = await mkdtemp(join(tmpdir(), 'execdocs-'));
  await work(folder);
  await rm(folder, { recursive: true, force: true });
}

export const test = base.extend<Fixtures, { blankData: string }>({
  blankData: [
    ({}, provide) =>
      inScratch(async folder => {
        const office = new Office(join(folder, 'data'), folder);
        await office.addAccounts();
        await provide(office.data);
      }),
    { scope: 'worker' },
  ],

  office: ({ blankData }, provide) =>
    inScratch(async folder => {
      const office = new Office(join(folder, 'data'), folder);
      await cp(blankData, office.data, { recursive: true });
      await office.start();
      await provide(office);
      await office.stop();
    }),

  device: async ({ browser, office }, provide) => {
    const contexts: BrowserContext[] = [];
    const faults: string[] = [];
    await provide(async (who, options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      context.on('weberror', fault => {
        const { message, stack = message } = fault.error();
        // This is how pdf.js abandons a file that is closed while it is still being opened.
        if (message !== 'Worker was terminated') {
          faults.push(stack);
        }
      });
      context.on('request', request => {
        if (
          request.url().startsWith('http') &&
          !request.url().startsWith(office.url)
        ) {
          faults.push(`A request left for ${request.url()}`);
        }
      });
      const page = await context.newPage();
      await page.goto(office.url);
      if (who) {
        await signIn(page, who);
      }
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(faults).toEqual([]);
  },
});
