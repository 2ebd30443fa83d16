import type { Page } from '@playwright/test';
import {
  ACCOUNTS,
  PASSWORD,
  PIN,
  button,
  expect,
  expectAccessible,
  field,
  shown,
  test,
  unlock,
} from './support';

const TITLE = 'Warehouse lease';

/** The browser's storage as Latin-1 text, and how many entries IndexedDB has. */
const stored = (page: Page) =>
  page.evaluate(async () => {
    const done = <T>(request: IDBRequest<T>) =>
      new Promise<T>(resolve => {
        request.onsuccess = () => resolve(request.result);
      });
    const db = await done(indexedDB.open('execdocs'));
    const entries = [];
    for (const name of db.objectStoreNames) {
      const store = db.transaction(name).objectStore(name);
      entries.push(...(await done(store.getAll())));
      entries.push(...(await done(store.getAllKeys())));
    }
    const text = JSON.stringify([entries, localStorage], (_, value) =>
      value instanceof Uint8Array
        ? new TextDecoder('latin1').decode(value)
        : value,
    );
    return { text, count: entries.length };
  });

async function failUnlock(page: Page, message: string) {
  await unlock(page, '9999');
  await expect(shown(page, message)).toBeVisible();
}

async function enterPassword(page: Page, password = PASSWORD) {
  await field(page, 'E-mail').fill(ACCOUNTS.manager.email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

async function choosePin(page: Page, pin: string, repeated = pin) {
  await field(page, 'PIN').fill(pin);
  await field(page, 'Repeat PIN').fill(repeated);
  await field(page, 'Repeat PIN').press('Enter');
}

async function leaveForAMinute(page: Page) {
  const show = (state: string) =>
    page.evaluate(value => {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  await show('hidden');
  await page.evaluate(() => {
    const { now } = Date;
    Date.now = () => now() + 60_000;
  });
  await show('visible');
}

test('acceptance 1: a fresh install signs in, sets a PIN and shows empty Inbox and Archive', async ({
  device,
}) => {
  const page = await device(null);
  await enterPassword(page, 'not the password');
  await expect(shown(page, /Wrong credentials/)).toBeVisible();
  await expectAccessible(page);
  await page.context().setOffline(true);
  await enterPassword(page);
  await expect(shown(page, /No network/)).toBeVisible();
  await page.context().setOffline(false);
  await button(page, 'Sign in').click();

  await choosePin(page, PIN, '1243');
  await expect(shown(page, 'The two PINs differ.')).toBeVisible();
  await expectAccessible(page);
  await choosePin(page, PIN);
  for (const folder of [/Inbox/, /Archive/]) {
    await button(page, folder).click();
    await expect(shown(page, 'No documents here')).toBeVisible();
    await button(page, 'Back').click();
  }
});

test('acceptance 2: three wrong PINs, across a restart, erase the documents and show Sign-in', async ({
  device,
  office,
}) => {
  await office.load({ title: TITLE, pages: ['Clause four'] });
  const page = await device('manager');
  await expect(shown(page, /Ready offline: 1 of 1/)).toBeVisible();
  await page.reload();
  await failUnlock(page, '2 attempts left');

  const locked = await stored(page);
  expect(locked.count).toBeGreaterThan(6);
  expect(locked.text).not.toMatch(/Warehouse|Clause|%PDF|example\.test|eyJh/);

  await failUnlock(page, '1 attempt left');
  await page.reload();
  await expect(shown(page, /The next mistake erases/)).toBeVisible();
  await expectAccessible(page);
  await page.context().setOffline(true);
  await unlock(page, '9999');
  await expect(button(page, 'Sign in')).toBeVisible();
  expect((await stored(page)).count).toBe(0);
});

test('acceptance 3: the right PIN after two wrong ones opens the app and resets the count', async ({
  device,
}) => {
  const page = await device('manager');
  await leaveForAMinute(page);
  await failUnlock(page, '2 attempts left');
  await failUnlock(page, '1 attempt left');
  await unlock(page);
  await expect(button(page, /Inbox/)).toBeVisible();
  await page.reload();
  await expect(shown(page, '3 attempts left')).toBeVisible();
});

test('a face unlocks and signs, and five failed ones leave three attempts', async ({
  office,
  device,
}) => {
  const { number } = await office.load({ title: 'Order', purpose: 'sign' });
  const page = await device(null);
  const cdp = await page.context().newCDPSession(page);
  await cdp.send('WebAuthn.enable');
  const { authenticatorId } = await cdp.send(
    'WebAuthn.addVirtualAuthenticator',
    {
      options: {
        protocol: 'ctap2',
        transport: 'internal',
        hasUserVerification: true,
        isUserVerified: true,
        hasPrf: true,
      },
    },
  );
  const recognise = (isUserVerified: boolean) =>
    cdp.send('WebAuthn.setUserVerified', { authenticatorId, isUserVerified });
  await page.reload();
  await enterPassword(page);
  const toggle = page.getByRole('switch', { name: 'Face unlock' });
  await toggle.click();
  await choosePin(page, PIN);
  await expect(button(page, /Inbox/)).toBeVisible();
  await page.reload();
  await button(page, 'Settings').click();
  await toggle.click();
  await expect(toggle).not.toBeChecked();
  await toggle.click();
  await field(page, 'PIN').fill(PIN);
  await button(page, 'Turn on').click();
  await expect(toggle).toBeChecked();

  await button(page, 'Back').click();
  await button(page, /Inbox/).click();
  await button(page, `Sign ${number}`).click();
  await button(page, 'Use face').click();
  await expect
    .poll(async () => (await office.records()).decisions)
    .toMatchObject([{ kind: 'signed' }]);

  await recognise(false);
  await page.reload();
  const failed = shown(page, /Not recognised/);
  for (let failures = 1; failures < 5; failures++) {
    await expect(failed).toBeVisible();
    await button(page, 'Use face').click();
  }
  await expect(failed).toBeVisible();
  await expect(shown(page, '3 attempts left')).toBeVisible();
  await unlock(page);
  await expect(button(page, /Inbox/)).toBeVisible();
});

test('Settings changes the PIN, theme and language, keeps typing through a lock, and signs out', async ({
  device,
  office,
}) => {
  const { number } = await office.load({ title: TITLE });
  const page = await device('manager');
  await button(page, 'New assignment').click();
  await field(page, 'Text').fill('Half a thought');
  await leaveForAMinute(page);
  await expect(field(page, 'PIN')).toBeFocused();
  await expect(field(page, 'Text')).toHaveCount(0);
  await unlock(page);
  await expect(field(page, 'Text')).toHaveValue('Half a thought');

  const second = await page.context().newPage();
  await second.goto(office.url);
  await expect(shown(second, /open in another tab/)).toBeVisible();
  await page.close();
  await unlock(second);

  await button(second, 'Settings').click();
  await expectAccessible(second);
  await button(second, 'Change PIN').click();
  await field(second, 'PIN').fill(PIN);
  await button(second, 'Continue').click();
  await expect(field(second, 'Repeat PIN')).toBeVisible();
  await choosePin(second, '24680');
  await button(second, 'Theme').click();
  await second.getByRole('radio', { name: 'Dark' }).click();
  await button(second, 'Language').click();
  await second.getByRole('radio', { name: 'Русский' }).click();
  await second.reload();
  await expect(shown(second, 'Осталось 3 попытки')).toHaveCSS(
    'color',
    'rgb(209, 213, 219)',
  );
  await field(second, 'ПИН-код').fill('24680');
  await button(second, 'Разблокировать').click();
  await button(second, 'Настройки').click();
  await button(second, 'Язык').click();
  await second.getByRole('radio', { name: 'English' }).click();
  await button(second, 'Back').click();

  await second.context().setOffline(true);
  await button(second, /Inbox/).click();
  await button(second, `Approve ${number}`).click();
  await button(second, 'Back').click();
  await button(second, 'Settings').click();
  await button(second, 'Sign out').click();
  await expect(shown(second, '1 unsent action would be lost.')).toBeVisible();
  await button(second, 'Erase and sign out').click();
  await expect(button(second, 'Sign in')).toBeVisible();
  expect((await stored(second)).count).toBe(0);
});

test('a new password keeps unsent work for its user, and a revoked device wipes itself', async ({
  device,
  office,
}) => {
  const { number } = await office.load({ title: TITLE });
  const page = await device('manager');
  await button(page, /Inbox/).click();
  await expect(shown(page, TITLE)).toBeVisible();
  await page.context().setOffline(true);
  await office.command(
    ['user', 'passwd', '--email', ACCOUNTS.manager.email, '--password-stdin'],
    PASSWORD,
  );
  await button(page, `Approve ${number}`).click();
  await expect(shown(page, 'No documents here')).toBeVisible();
  await page.context().setOffline(false);
  await expect(shown(page, '1 unsent action is kept for you.')).toBeVisible();
  await enterPassword(page);
  await expect
    .poll(async () => (await office.records()).decisions)
    .toMatchObject([{ kind: 'approved' }]);

  const devices = await office.command<{ id: string; name: string }[]>([
    'device',
    'list',
  ]);
  const { id } = devices.find(({ name }) => name?.startsWith('Browser'))!;
  // Closed first, so that it starts locked and hears of it with no PIN.
  await page.goto('about:blank');
  await office.command(['device', 'revoke', id]);
  await page.goto(office.url);
  await expect(shown(page, /ended this device’s access/)).toBeVisible();
  expect((await stored(page)).count).toBe(0);
});
