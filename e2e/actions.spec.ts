import { SETTLE_MS } from '../src/store/tapGuard';
import {
  button,
  expect,
  expectAccessible,
  field,
  shown,
  TABLET,
  test,
  unlock,
} from './support';
import {
  countTaps,
  decisionsAt,
  doubleTap,
  goHome,
  heading,
  openFolder,
  papers,
  sheet,
  topmost,
} from './support/pile';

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
