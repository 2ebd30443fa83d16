import type { Page } from '@playwright/test';
import {
  ACCOUNTS,
  button,
  expect,
  expectAccessible,
  field,
  shown,
  test,
  unlock,
} from './support';
import { decisionsAt, goHome, openFolder, papers } from './support/pile';

const PROCESSED = 'Already processed on another device';

const pages = ['One', 'Two'];

const badge = (page: Page) => button(page, /^Sync status/);

test('acceptance 6: a loaded document appears for manager and assistant', async ({
  office,
  device,
}) => {
  const desk = await Promise.all([device('manager'), device('assistant')]);
  for (const page of desk) {
    await expect(badge(page)).toContainText('Online');
    await button(page, /Inbox/).click();
    await expect(shown(page, 'No documents here')).toBeVisible();
  }
  await office.load({ title: 'Warehouse lease' });
  for (const page of desk) {
    await expect(button(page, /Warehouse lease/)).toBeVisible();
  }
});

test('acceptance 12: a second approval is told it is already processed, online and offline', async ({
  office,
  device,
}) => {
  await office.loadAll([
    { title: 'Budget', pages },
    { title: 'Lease', pages },
  ]);
  const both = await Promise.all([device('manager'), device('manager')]);
  const [a, b] = both;
  async function openOnBoth(title: RegExp) {
    for (const page of both) {
      await goHome(page);
      await button(page, /Inbox/).click();
      await button(page, title).click();
      await expect(button(page, 'Page 1 of 2')).toBeVisible();
    }
  }
  const byWhom = new RegExp(`Approved · ${ACCOUNTS.manager.name} · .*\\d\\d:`);

  await test.step('B is online', async () => {
    await openOnBoth(/Budget/);
    await button(a, 'Approve').click();
    await expect(shown(b, PROCESSED)).toBeVisible();
    await button(b, 'Approve').click();
    await expect(button(b, 'Got it')).toBeVisible();
    await expect(shown(b, PROCESSED)).toBeVisible();
    await expect(b.getByRole('alert')).toContainText(byWhom);
    await expectAccessible(b);
    await button(b, 'Got it').click();
  });

  await test.step('B is offline, and has a comment to lose', async () => {
    await openOnBoth(/Lease/);
    await b.context().setOffline(true);
    await button(a, 'Approve').click();
    await button(b, 'Reject').click();
    await field(b, 'Reason').fill('The term is too long');
    await button(b.getByRole('dialog').last(), 'Reject').click();
    await expect.poll(() => decisionsAt(office)).toHaveLength(2);
    await b.context().setOffline(false);
    await expect(shown(b, PROCESSED)).toBeVisible();
    await expect(b.getByRole('alert')).toContainText(byWhom);
    await button(b, 'Got it').click();
    await goHome(b);
    await badge(b).click();
    await expect(shown(b, 'Your comment: The term is too long')).toBeVisible();
  });

  const { decisions } = await office.records();
  expect(decisions.map(({ kind }) => kind)).toEqual(['approved', 'approved']);
});

test('40 unopened documents all open after an offline restart, and what waits can be undone', async ({
  office,
  device,
}) => {
  await office.loadAll(
    papers(40, 'approve').map(paper => ({ ...paper, pages })),
  );
  const page = await device('manager', { serviceWorkers: 'allow' });
  await expect(shown(page, 'Ready offline: 40 of 40')).toBeVisible();
  await page.evaluate('navigator.serviceWorker.ready.then(() => {})');
  await page.context().setOffline(true);
  await page.reload();
  await unlock(page);
  await expect(badge(page)).toContainText('Offline');

  await button(page, 'Start with the most urgent').click();
  for (let at = 1; at <= 40; at += 1) {
    await expect(shown(page, `${at} of 40`)).toBeVisible();
    await expect(button(page, 'Page 1 of 2')).toBeVisible();
    await button(page, at <= 2 ? 'Approve' : 'Skip').click();
  }
  await page.reload();
  await unlock(page);
  await expect(badge(page)).toContainText('Offline · Pending 2');
  await badge(page).click();
  await expect(shown(page, 'Waits for a connection')).toHaveCount(2);
  await expectAccessible(page);
  await button(page, /^Undo: /)
    .first()
    .click();

  await page.context().setOffline(false);
  await expect(shown(page, 'Everything is sent')).toBeVisible();
  expect((await office.records()).decisions).toHaveLength(1);
});

test('a change that keeps failing waits under Sync failed, to be retried or discarded', async ({
  office,
  device,
}) => {
  const wrong = await office.load({ title: 'Wrong file', number: 'W-1' });
  await office.load({ title: 'Budget', number: 'B-1' });
  const page = await device('manager');
  await page.clock.install();
  await page.route('**/outbox', route => route.fulfill({ status: 503 }));
  let inFlight = 0;
  page.on('request', () => (inFlight += 1));
  page.on('requestfinished', () => (inFlight -= 1));
  page.on('requestfailed', () => (inFlight -= 1));
  /** Time jumps only between calls, and by less than their time limit. */
  const failFourTimes = (reason: string) =>
    expect(async () => {
      expect(inFlight).toBeLessThanOrEqual(0);
      await page.clock.fastForward(20_000);
      await expect(page.getByText(reason, { exact: true })).toBeVisible({
        timeout: 100,
      });
    }).toPass({ intervals: [50] });

  await openFolder(page, 'Inbox', 2);
  await button(page, 'Approve W-1').click();
  await button(page, 'Approve B-1').click();
  await goHome(page);
  await badge(page).click();
  await failFourTimes('The server has a fault');
  await expect(shown(page, 'Sync failed')).toBeVisible();
  await expect(shown(page, 'Waits for an earlier change')).toBeVisible();
  await expectAccessible(page);

  await office.command(['document', 'withdraw', wrong.id]);
  await page.unroute('**/outbox');
  await button(page, 'Retry: Approved, Wrong file').click();
  await expect.poll(() => decisionsAt(office)).toHaveLength(1);
  await failFourTimes('This was withdrawn or deleted, or is no longer yours');
  await button(page, 'Discard: Approved, Wrong file').click();
  await button(page, 'Discard').click();
  await expect(shown(page, 'Everything is sent')).toBeVisible();
});
