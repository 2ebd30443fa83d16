import type { Route } from '@playwright/test';
import { button, expect, field, shown, test } from './support';
import { goHome, openFolder, papers, sheet, swipe } from './support/pile';

test('swipes, and the assistant’s forwarding and sorting', async ({
  office,
  device,
}) => {
  await office.loadAll(papers(4, 'approve', 'approve', 'sign', 'review'));
  await office.push('manager', 'folder', 'create', {
    name: 'Board',
    icon: 'folder',
    colour: '#1D4ED8',
    position: 1,
    sortField: 'dueAt',
    sortDir: 'asc',
  });
  const [manager, assistant] = await Promise.all([
    device('manager'),
    device('assistant', { viewport: { width: 390, height: 1200 } }),
  ]);
  await openFolder(assistant, 'Inbox', 4);
  await swipe(button(assistant, 'Paper 1.'), 60);
  await swipe(button(assistant, 'Paper 2.'), 160);
  await expect(shown(assistant, 'Forwarded · P-2')).toBeVisible();
  await expect(button(assistant, 'Forward P-1')).toBeVisible();

  await button(assistant, 'Select').click();
  await button(assistant, 'Select all').click();
  await button(assistant, 'With a note').click();
  await field(assistant, 'Note').fill('For the board');
  await button(sheet(assistant), 'Forward').click();
  await swipe(button(assistant, 'Paper 1.'), -160);
  await button(sheet(assistant), 'Board').click();
  await expect(button(assistant, 'Paper 1.')).toBeHidden();

  await openFolder(manager, 'Board', 1);
  await expect(shown(manager, 'For the board')).toBeVisible();
  await swipe(button(manager, 'Paper 1.'), 160);
  await expect(shown(manager, 'Approved · P-1')).toBeVisible();

  await goHome(manager);
  await openFolder(manager, 'Inbox', 3);
  await button(manager, 'Select').click();
  await button(manager, 'Select all').click();
  await button(manager, 'Approve · 1').click();
  await expect(sheet(manager)).toContainText('P-3 · Needs a signature');
  await expect(sheet(manager)).toContainText('P-4 · Needs a resolution');
  await button(sheet(manager), 'Done').click();
  await manager.getByRole('radio', { name: 'Sign 1' }).click();
  await expect(button(manager, 'Paper 3.')).toBeVisible();
  await expect(button(manager, 'Paper 4.')).toBeHidden();

  await swipe(button(manager, 'Paper 3.'), -160);
  await button(sheet(manager), 'New folder').click();
  await field(manager, 'Name').fill('Orders');
  await button(manager, 'Save').click();
  await expect(shown(manager, 'Moved to Orders · P-3')).toBeVisible();
});

test('a small phone: a pull syncs, a swipe stays with its document, and the page keeps its room', async ({
  office,
  device,
}) => {
  const { id } = await office.load({ title: 'Withdrawn soon' });
  const page = await device('manager', {
    viewport: { width: 320, height: 568 },
    hasTouch: true,
  });
  await openFolder(page, 'Inbox', 1);
  const screen = await page.context().newCDPSession(page);
  const lift = () =>
    screen.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
  async function drag(right: number, down: number) {
    await button(page, 'Withdrawn soon').click({ trial: true });
    for (let step = 0; step <= 8; step++) {
      await screen.send('Input.dispatchTouchEvent', {
        type: step ? 'touchMove' : 'touchStart',
        touchPoints: [
          { x: 60 + (right * step) / 8, y: 220 + (down * step) / 8 },
        ],
      });
    }
  }

  const held: Route[] = [];
  await page.route('**/sync?*', route => held.push(route));
  await drag(0, 200);
  await lift();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await expect.poll(() => held.length).toBeGreaterThan(0);
  // One pull brings both changes, so that the list hands the row from one document to the other.
  await office.command(['document', 'withdraw', id]);
  const lease = await office.load({ title: 'Lease', purpose: 'review' });
  await drag(160, 0);
  await expect(shown(page, /^Approve$/)).toHaveCount(3);
  await page.unrouteAll();
  await expect(page.getByRole('progressbar')).toBeHidden();
  await expect(button(page, 'Lease')).toBeVisible();
  await lift();
  await office.push('assistant', 'document', 'update', {
    id: lease.id,
    note: 'They need an answer before the option lapses, which is on Friday.',
  });
  await office.push('assistant', 'resolutionDraft', 'create', {
    documentId: lease.id,
    text: 'Agree the terms, but for no more than three years.',
    executorIds: [],
  });
  await button(page, 'Lease').click();
  await expect(button(page, 'Issue draft')).toBeVisible();
  const pageHeight = async () =>
    (await page.locator('iframe:visible').boundingBox())!.height;
  await expect.poll(pageHeight).toBeGreaterThan(200);
  await page.setViewportSize({ width: 932, height: 430 });
  await expect.poll(pageHeight).toBeGreaterThan(300);
});
