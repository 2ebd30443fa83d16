import type { Page, Route } from '@playwright/test';
import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { SETTLE_MS } from '../src/store/tapGuard';
import {
  ACCOUNTS,
  button,
  expect,
  expectAccessible,
  field,
  PIN,
  shown,
  TABLET,
  test,
  unlock,
} from './support';
import {
  countTaps,
  decisionsAt,
  doubleTap,
  openFolder,
  papers,
  swipe,
  topmost,
} from './support/pile';

const sheet = (page: Page) => page.getByRole('dialog').last();
const heading = (page: Page, name: string) =>
  page.getByRole('heading', { name, exact: true });

async function goHome(page: Page) {
  while (!(await button(page, 'Settings').isVisible())) {
    await button(page, 'Back').click();
  }
}

test('a loaded document is read and approved, and is in Archive for manager and assistant', async ({
  office,
  device,
}) => {
  const desk = await Promise.all([device('manager'), device('assistant')]);
  const [manager] = desk;
  await Promise.all(desk.map(page => button(page, /Inbox/).click()));
  await expect(shown(manager, 'No documents here')).toBeVisible();
  await office.load({ title: 'Supply contract', pages: ['One', 'Two'] });
  for (const page of desk) {
    await expect(button(page, /Supply contract/)).toBeVisible();
  }

  await button(manager, /Supply contract/).click();
  await expect(button(manager, 'Page 1 of 2')).toBeVisible();
  await expectAccessible(manager);
  await button(manager, 'Approve').click();

  for (const page of desk) {
    await expect(shown(page, 'No documents here')).toBeVisible();
    await goHome(page);
    await openFolder(page, 'Archive', 1);
    await expect(button(page, /Supply contract/)).toBeVisible();
    await expect(shown(page, /^Approved$/)).toBeVisible();
  }
});

test('acceptance 4: a document is signed with the PIN, and its export verifies', async ({
  office,
  device,
}) => {
  const order = await office.load({ title: 'Stocktake', purpose: 'sign' });
  const page = await device('manager');
  await openFolder(page, 'Inbox', 1);
  await button(page, /Stocktake/).click();
  await button(page, 'Sign').click();
  await expect(sheet(page)).toContainText(order.sha256);
  await expect(sheet(page)).toContainText(ACCOUNTS.manager.name);

  await field(page, 'PIN').fill('0000');
  await button(sheet(page), 'Sign').click();
  await expect(sheet(page)).toContainText('2 attempts left');
  await expectAccessible(page);
  await field(page, 'PIN').fill(PIN);
  await button(sheet(page), 'Sign').click();
  await expect(shown(page, `Signed · ${order.number}`)).toBeVisible();
  await expect(button(page, 'Undo')).toBeHidden();

  await expect.poll(() => decisionsAt(office)).toEqual(['signed']);
  await goHome(page);
  await openFolder(page, 'Archive', 1);

  const cwd = join(office.scratch, 'export');
  await office.command(['document', 'export', order.id, '--out', cwd]);
  const verify =
    'cms -verify -binary -inform DER -in signature.p7s -content document.pdf -CAfile ca.pem';
  expect(spawnSync('openssl', verify.split(' '), { cwd }).status).toBe(0);
});

test('acceptance 9: a hidden Endorse leaves the viewer', async ({
  office,
  device,
}) => {
  await office.load({ title: 'Budget note' });
  const page = await device('manager');
  const toggle = (name: string) =>
    page.getByRole('switch', { name, exact: true }).click();
  await button(page, 'Settings').click();
  await button(page, 'Buttons').click();
  await toggle('Endorse');
  await expectAccessible(page);
  await goHome(page);
  await openFolder(page, 'Inbox', 1);
  await button(page, /Budget note/).click();
  await expect(button(page, 'Reject')).toBeVisible();
  await expect(button(page, 'Endorse')).toBeHidden();

  const [{ id } = { id: '' }] = (await office.records()).settings;
  const hiddenButtons = ['endorse', 'approve', 'reject'];
  await office.push('manager', 'settings', 'update', { id, hiddenButtons });
  await button(page, 'Open Settings').click();
  await toggle('Approve');
  await button(page, 'Back').click();
  await expect(button(page, 'Approve')).toBeVisible();
});

test('40 documents take 3 taps as a selection, and 41 one by one', async ({
  office,
  device,
}) => {
  await office.loadAll(papers(40, 'familiarise', 'approve'));
  const page = await device('manager');
  await openFolder(page, 'Inbox', 40);
  await expectAccessible(page);
  await page.context().setOffline(true);
  await page.clock.install();

  let taps = await countTaps(page);
  await button(page, 'Select').click();
  await button(page, 'Select all').click();
  await button(page, 'Acknowledge and approve · 40').click();
  await expect(shown(page, 'No documents here')).toBeVisible();
  expect(await taps()).toBe(3);
  await expect(shown(page, /and approved · 40 documents/)).toBeVisible();
  await button(page, 'Undo').click();
  await expect(page.getByRole('radio', { name: 'All 40' })).toBeVisible();

  taps = await countTaps(page);
  await expect(button(page, /^Paper /).first()).toBeVisible();
  await (await topmost(button(page, /^Paper /))).click();
  for (let at = 1; at <= 40; at++) {
    await expect(shown(page, new RegExp(`^${at} of 40$`))).toBeVisible();
    await page.clock.fastForward(SETTLE_MS);
    await button(page, /^(Acknowledge|Approve)$/).click();
  }
  await expect(heading(page, 'All done')).toBeVisible();
  expect(await taps()).toBe(41);

  await page.context().setOffline(false);
  await expect
    .poll(() => decisionsAt(office))
    .toEqual([
      ...Array(20).fill('acknowledged'),
      ...Array(20).fill('approved'),
    ]);
});

test('10 documents are signed offline in 4 taps and one PIN', async ({
  office,
  device,
}) => {
  await office.loadAll(papers(10, 'sign'));
  const page = await device('manager');
  await expect(shown(page, 'Ready offline: 10 of 10')).toBeVisible();
  await openFolder(page, 'Inbox', 10);
  await page.context().setOffline(true);

  const taps = await countTaps(page);
  await button(page, /^Paper /)
    .first()
    .click({ delay: 800 });
  await button(page, 'Select all').click();
  await button(page, 'Sign · 10').click();
  await expect(sheet(page).getByText(/^[0-9a-f]{64}$/)).toHaveCount(10);
  await expect(field(page, 'PIN')).toBeFocused();
  await page.keyboard.type(PIN);
  await button(sheet(page), 'Sign').click();
  await expect(shown(page, 'Signed · 10 documents')).toBeVisible();
  expect(await taps()).toBe(4);

  await page.context().setOffline(false);
  await expect
    .poll(() => decisionsAt(office))
    .toEqual(Array(10).fill('signed'));
});

test('Undo after 4 seconds reaches no server, a double tap acts once, and a kill loses nothing', async ({
  office,
  device,
}) => {
  await office.loadAll(papers(5, 'approve'));
  const page = await device('manager');
  await page.clock.install();
  await page.reload();
  await unlock(page);
  const sent: string[] = [];
  page.on('request', request => sent.push(request.postData() ?? ''));

  await openFolder(page, 'Inbox', 5);
  await button(page, 'Approve P-1').click({ trial: true });
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
  await button(page, 'Approve P-1').click();
  await expect(button(page, 'Undo')).toBeVisible();
  await page.clock.runFor(4000);
  await button(page, 'Undo').click();
  await page.clock.runFor(6000);
  await page.clock.resume();
  await expect(button(page, 'Paper 1.')).toBeVisible();
  expect(sent.join()).not.toContain('approved');

  const four = page.getByRole('radio', { name: 'All 4' });
  await doubleTap(await topmost(button(page, /^Approve P-/)), four);
  await button(page, /^Approve P-/)
    .first()
    .click({ trial: true });
  await expect(four).toBeVisible();
  await goHome(page);
  await button(page, 'Start with the most urgent').click();
  await doubleTap(button(page, 'Approve'), shown(page, '2 of 4'));
  await button(page, 'Approve').click({ trial: true });
  await expect(shown(page, '2 of 4')).toBeVisible();

  const number = await page.getByRole('heading').innerText();
  await button(page, 'Endorse').click();
  await expect(shown(page, `Endorsed · ${number}`)).toBeVisible();
  await page.reload();
  await unlock(page);
  await expect
    .poll(() => decisionsAt(office))
    .toEqual(['approved', 'approved', 'endorsed']);
});

test('a run on a tablet: reasons, comments, keys, the page and a summary', async ({
  office,
  device,
}) => {
  const [first, ...others] = papers(4, 'approve');
  await office.loadAll([{ ...first!, pages: ['a', 'b', 'c'] }, ...others]);
  const page = await device('manager', { viewport: TABLET });
  await button(page, 'Start with the most urgent').click();
  await expect(heading(page, '4 documents')).toBeVisible();
  await button(page, 'Page 1 of 3').click();
  await sheet(page).getByRole('textbox').fill('2');
  await button(page, 'Go').click();
  await expect(button(page, 'Page 2 of 3')).toBeVisible();
  await button(page, 'Skip').click();

  await button(page, 'Reject').click();
  await button(sheet(page), 'Reject').click();
  await expect(sheet(page).getByRole('alert')).toContainText('Say why');
  await field(page, 'Reason').fill('Over budget');
  await button(sheet(page), 'Reject').click();
  await expect(heading(page, 'P-3')).toBeVisible();
  await button(page, 'Reject').click();
  await button(page, 'Over budget').click();
  await button(sheet(page), 'Reject').click();
  await button(page, 'Add a comment').click();
  await field(page, 'Comment').fill('From April');
  await button(sheet(page), 'Approve').click();
  await expect(heading(page, '3 of 4 done')).toBeVisible();
  await expect(shown(page, 'Approved · P-4')).toBeVisible();
  await page.keyboard.press('u');
  await expect(heading(page, 'P-4')).toBeVisible();
  await page.keyboard.press('ArrowRight');
  await expect(heading(page, '2 of 4 done')).toBeVisible();
  await expectAccessible(page);

  await goHome(page);
  await openFolder(page, 'Inbox', 2);
  await button(page, 'Paper 1.').click();
  await expect(button(page, 'Page 2 of 3')).toBeVisible();
  await expect(button(page, 'Paper 4.')).toBeVisible();
  await button(page, 'Approve').click({ trial: true });
  await page.keyboard.press('a');
  await expect(button(page, 'Paper 1.')).toBeHidden();

  await goHome(page);
  await openFolder(page, 'Archive', 3);
  await button(page, 'Paper 3.').click();
  await page.keyboard.press('i');
  await expect(sheet(page).getByRole('listitem').last()).toHaveText(
    /Rejected.*Maria Director.*Over budget/,
  );
});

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
