import type { Locator, Page } from '@playwright/test';
import { addDays, format } from 'date-fns';
import {
  button,
  expect,
  expectAccessible,
  field,
  shown,
  test,
} from './support';

const inDays = (days: number) =>
  format(addDays(new Date(), days), 'yyyy-MM-dd');
const tile = (page: Page, name: string) =>
  button(page, new RegExp(`^${name}, `));
const radio = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true });
const labels = (controls: Locator) => () =>
  controls.evaluateAll(all => all.map(each => each.getAttribute('aria-label')));
const homeOrder = (page: Page) => async () =>
  (await labels(button(page, /, \d+ (unread|documents?)/))()).map(
    label => label?.split(',')[0],
  );
const FOLDER = { icon: 'folder', colour: '#C20A0A' };

async function openFolderSettings(page: Page) {
  await button(page, 'Settings').click();
  await button(page, 'Folders').click();
}

async function backToHome(page: Page) {
  await button(page, 'Back').click();
  await expect(button(page, 'Folders')).toBeVisible();
  await button(page, 'Back').click();
}

test('acceptance 8: a folder renamed Urgent and sorted by due date lists by due date', async ({
  office,
  device,
}) => {
  await office.push('manager', 'folder', 'create', {
    ...FOLDER,
    name: 'Misc',
    position: 1,
    intake: { purposes: ['approve'], senders: [] },
  });
  await office.loadAll([
    { title: 'Paper later', due: inDays(40) },
    { title: 'Paper undated' },
    { title: 'Paper late', due: inDays(-3) },
    { title: 'Paper sooner', due: inDays(30) },
  ]);
  const page = await device('manager');
  await openFolderSettings(page);
  await button(page, 'Edit Misc').click();
  await field(page, 'Name').fill('Urgent');
  await button(page, 'Due date').click();
  await expect(button(page, 'Earliest first')).toHaveAttribute(
    'aria-pressed',
    'true',
  );
  await button(page, 'Save').click();
  await expect(button(page, 'Edit Urgent')).toBeVisible();
  await backToHome(page);

  await expect(tile(page, 'Urgent')).toHaveAccessibleName(
    'Urgent, 4 unread, 4 waiting, 1 overdue',
  );
  await tile(page, 'Urgent').click();
  // The list recycles its rows, so their order in the page is not their order on screen.
  const fromTop = () =>
    shown(page, /^(Paper \w+|Overdue|Later|No due date)$/).evaluateAll(all =>
      all
        .sort(
          (a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y,
        )
        .map(each => each.textContent),
    );
  await expect
    .poll(fromTop)
    .toEqual([
      'Overdue',
      'Paper late',
      'Later',
      'Paper sooner',
      'Paper later',
      'No due date',
      'Paper undated',
    ]);

  await button(page, /^Sort/).click();
  await button(page, 'Latest first').click();
  await expect
    .poll(fromTop)
    .toEqual([
      'Later',
      'Paper later',
      'Paper sooner',
      'Overdue',
      'Paper late',
      'No due date',
      'Paper undated',
    ]);
});

test('a folder made offline reaches the assistant, takes documents, and is deleted with a way back', async ({
  office,
  device,
}) => {
  const page = await device('manager');
  const assistant = await device('assistant');
  await page.context().setOffline(true);

  await button(page, 'New folder').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Give the folder a name')).toBeVisible();
  await field(page, 'Name').fill('ARCHIVE');
  await expect(shown(page, 'already a folder named “Archive”')).toBeVisible();
  await field(page, 'Name').fill('👍🏽'.repeat(41));
  await expect(shown(page, '41 / 40')).toBeVisible();
  await expect(shown(page, 'at most 40 characters')).toBeVisible();
  await field(page, 'Name').fill('  Договоры ');
  await expect(radio(page, 'Icon: contract')).toBeChecked();

  await button(page, 'Custom colour').click();
  await page.getByRole('slider', { name: 'Hue' }).click();
  await expect(field(page, 'Hex code')).toHaveValue(/^#0A(C.){2}$/);
  await field(page, 'Hex code').fill('#12');
  await button(page, 'Save').click();
  await expect(shown(page, 'Type 3 or 6 hex digits')).toBeVisible();
  await field(page, 'Hex code').fill('fff');
  await button(page, 'Search all icons').click();
  await field(page, 'Find an icon').fill('anchor');
  await radio(page, 'Icon: anchor').click();
  await page.getByRole('checkbox', { name: 'Sign' }).press('Space');
  await field(page, 'From sender').fill('Port authority');
  await expectAccessible(page);
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(tile(page, 'Договоры')).toBeVisible();

  await page.context().setOffline(false);
  await expect(tile(assistant, 'Договоры')).toBeVisible();
  expect((await office.records()).folders).toContainEqual(
    expect.objectContaining({
      name: 'Договоры',
      icon: 'anchor',
      colour: '#FFFFFF',
      intake: { purposes: ['sign'], senders: ['Port authority'] },
    }),
  );
  await office.loadAll([
    { title: 'Berth fees', sender: 'Port Authority', due: inDays(-2) },
    { title: 'Charter', purpose: 'sign' },
    { title: 'Unrelated' },
  ]);
  await expect(tile(page, 'Договоры')).toHaveAccessibleName(/2 unread/);
  await expectAccessible(page);

  await button(assistant, /Manager.s lists/).click();
  await expect(button(assistant, 'Berth fees')).toContainText('Договоры');
  await expect(shown(assistant, '1 overdue')).toBeVisible();
  await expectAccessible(assistant);

  await tile(page, 'Договоры').click({ delay: 900 });
  await button(page, 'Delete').click();
  await expect(shown(page, '2 documents will move to Inbox.')).toBeVisible();
  await button(page, 'Delete folder').click();
  await expect(tile(page, 'Inbox')).toHaveAccessibleName(/3 unread/);
  await button(page, 'Undo').click();
  await expect(tile(page, 'Договоры')).toHaveAccessibleName(/2 unread/);
});

test('home is arranged from Settings: a starter set, dragging, buttons, rows and hiding', async ({
  office,
  device,
}) => {
  const page = await device('manager');
  await openFolderSettings(page);
  await button(page, 'By urgency').click();
  await expect(button(page, 'Edit Can wait')).toBeVisible();
  await expectAccessible(page);

  const handles = page.getByTestId('drag-handle');
  await handles.last().hover();
  const top = (await handles.first().boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(top.x + 20, top.y, { steps: 12 });
  await page.mouse.up();
  await expect(button(page, /^Edit /).first()).toHaveAccessibleName(
    'Edit Can wait',
  );
  await button(page, 'Reorder').click();
  await expect(button(page, 'Move Can wait up')).toBeDisabled();
  await button(page, 'Move Inbox down').click();

  await button(page, 'Edit Archive').click();
  await expect(field(page, 'Name')).not.toBeEditable();
  await expect(button(page, 'Delete')).toHaveCount(0);
  await radio(page, 'Gold').click();
  await button(page, 'Save').click();
  await button(page, 'Edit Inbox').click();
  await field(page, 'Name').fill('Post');
  await button(page, 'Save').click();
  await button(page, 'Rows').click();
  await button(page, 'Hide').click();
  await backToHome(page);

  await expect.poll(homeOrder(page)).toEqual(['Post', 'Archive']);
  await button(page, 'Show 3 empty folders').click();
  await expect
    .poll(homeOrder(page))
    .toEqual(['Can wait', 'Urgent', 'Post', 'This week', 'Archive']);
  await expectAccessible(page);

  await tile(page, 'Post').click({ delay: 900 });
  await button(page, 'Reset the name').click();
  await button(page, 'Save').click();
  await expect(tile(page, 'Inbox')).toBeVisible();
  await expect
    .poll(async () => (await office.records()).folders)
    .toContainEqual(
      expect.objectContaining({ system: 'archive', colour: '#BA882D' }),
    );
});

test('the server enforces the folder rules', async ({ office }) => {
  const { folders } = await office.records();
  const idOf = (system: string) =>
    folders.find(each => each.system === system)!.id;
  const create = (fields: object) =>
    office.push('manager', 'folder', 'create', {
      ...FOLDER,
      name: 'Same',
      position: 1,
      ...fields,
    });

  await expect(create({ name: 'x'.repeat(41) })).rejects.toThrow('422');
  await expect(create({ colour: 'red' })).rejects.toThrow('422');
  await expect(
    office.push('manager', 'folder', 'update', {
      id: idOf('archive'),
      name: 'Old',
    }),
  ).rejects.toThrow('403');
  for (const system of ['inbox', 'archive']) {
    await expect(
      office.push('assistant', 'folder', 'delete', { id: idOf(system) }),
    ).rejects.toThrow('403');
  }
  await create({ name: '👨‍👩‍👧‍👦'.repeat(40) });
  await create({});
  await create({});
  expect((await office.records()).folders).toHaveLength(5);
});

test('a finger drags a folder down a long list, which scrolls under it', async ({
  office,
  device,
}) => {
  for (let position = 1; position <= 24; position++) {
    await office.push('manager', 'folder', 'create', {
      ...FOLDER,
      name: `Project ${position}`,
      position,
    });
  }
  const page = await device('manager', { hasTouch: true });
  await openFolderSettings(page);
  const handle = page.getByTestId('drag-handle').first();
  await handle.hover();
  const { x, y } = (await handle.boundingBox())!;
  const screen = await page.context().newCDPSession(page);
  const touch = (type: 'touchStart' | 'touchMove', at: number) =>
    screen.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [{ x: x + 20, y: at }],
    });

  await touch('touchStart', y + 20);
  for (let at = y + 30; at < page.viewportSize()!.height - 10; at += 20) {
    await touch('touchMove', at);
  }
  await expect(button(page, 'Edit Archive')).toBeInViewport();
  await screen.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await expect(button(page, /^Edit /).nth(24)).toHaveAccessibleName(
    'Edit Inbox',
  );
});
