import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import {
  ACCOUNTS,
  button,
  expect,
  expectAccessible,
  field,
  PIN,
  shown,
  test,
} from './support';
import {
  countTaps,
  decisionsAt,
  goHome,
  openFolder,
  papers,
  sheet,
} from './support/pile';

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
