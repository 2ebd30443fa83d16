import { PNG } from 'pngjs';
import {
  ACCOUNTS,
  button,
  expect,
  expectAccessible,
  field,
  shown,
  test,
} from './support';

const picture = (name: string, buffer: Buffer) => ({
  name,
  mimeType: 'image/png',
  buffer,
});

test('acceptance 11: a new assignment reaches the assistant, who carries it out', async ({
  office,
  device,
}) => {
  const [manager, assistant] = await Promise.all([
    device('manager'),
    device('assistant'),
  ]);
  await button(manager, 'New assignment').click();
  await field(manager, 'Text').fill('Two rooms, near the venue.');
  await button(manager, 'Save').click();
  await expect(shown(manager, 'Give the assignment a title.')).toBeVisible();
  await expect(shown(manager, 'Choose at least one executor.')).toBeVisible();

  const choosing = manager.waitForEvent('filechooser');
  await button(manager, 'Attach from the gallery').click();
  await (
    await choosing
  ).setFiles([
    picture('map.png', PNG.sync.write(new PNG({ width: 40, height: 20 }))),
    picture('poster.png', Buffer.alloc(11 * 1024 * 1024)),
  ]);
  await expect(
    shown(manager, 'poster.png is larger than 10 MB.'),
  ).toBeVisible();
  await expect(field(manager, 'Text')).toHaveValue(
    'Two rooms, near the venue.',
  );
  await expectAccessible(manager);

  await field(manager, 'Title').fill('Book the hotel');
  await button(manager, ACCOUNTS.assistant.name).click();
  await field(manager, 'Choose a date').fill('2099-03-16');
  await button(manager, 'Save').click();
  await button(manager, 'Undo').click();
  await expect(field(manager, 'Title')).toHaveValue('Book the hotel');
  await button(manager, 'Save').click();

  await button(assistant, 'Assignments').click();
  await expect(assistant.getByRole('tab', { name: 'To me' })).toHaveAttribute(
    'aria-selected',
    'true',
  );
  await expect(button(assistant, /Book the hotel/)).toContainText('Issued');
  await expectAccessible(assistant);
  await button(assistant, /Book the hotel/).click();
  await expect(assistant.getByRole('img', { name: 'map.png' })).toBeVisible();
  await expectAccessible(assistant);
  await field(assistant, 'Comment').fill('Booked for both nights');
  await button(assistant, 'Done').click();

  await button(manager, 'Assignments').click();
  await expect(button(manager, /Book the hotel/)).toContainText(
    /Done.*Booked for both nights/,
  );
  expect((await office.records()).assignments).toMatchObject([
    { status: 'done', dueAt: '2099-03-16', text: 'Two rooms, near the venue.' },
  ]);
});

test('overdue assignments come first, and a cancelled one stays cancelled', async ({
  office,
  device,
}) => {
  const { id: legal } = await office.addContact('Head of Legal');
  const assistantId = (await office.records()).users.find(
    user => user.role === 'assistant',
  )?.id;
  await office.push('manager', 'assignment', 'create', {
    title: 'Undated',
    executorIds: [assistantId],
  });
  await office.push('manager', 'assignment', 'create', {
    title: 'Late',
    executorIds: [legal],
    dueAt: '2020-01-10',
  });
  const [manager, assistant] = await Promise.all([
    device('manager'),
    device('assistant'),
  ]);
  await button(assistant, 'Assignments').click();
  await button(assistant, /Undated/).click();
  await assistant.context().setOffline(true);

  await button(manager, 'Assignments').click();
  await expect(button(manager, /Late|Undated/)).toHaveText([
    /Overdue.*Late/,
    /Undated/,
  ]);
  await button(manager, /Late/).click();
  const due = field(manager, 'Choose a date');
  await due.fill('2099-03-16');
  await expect(shown(manager, /^Overdue/)).toHaveCount(0);
  await button(manager, 'Undo').click();
  await expect(due).toHaveValue('2020-01-10');
  await button(manager, 'Close as done').click();
  await button(manager, 'Back').click();
  await button(manager, /Undated/).click();
  await button(manager, 'Cancel assignment').click();
  const statuses = async () =>
    (await office.records()).assignments
      .map(each => `${each.title} ${each.status} ${each.comment}`)
      .sort();
  await expect
    .poll(statuses)
    .toEqual(['Late done null', 'Undated cancelled null']);

  expect((await office.records()).assignments).toContainEqual(
    expect.objectContaining({ title: 'Late', dueAt: '2020-01-10' }),
  );

  await field(assistant, 'Comment').fill('Started');
  await button(assistant, 'In progress').click();
  await assistant.context().setOffline(false);
  await expect(shown(assistant, /^Cancelled$/)).toBeVisible();
  await expect
    .poll(statuses)
    .toEqual(['Late done null', 'Undated cancelled Started']);
});

test('acceptance 7: the manager sees a document only once the assistant forwards it', async ({
  office,
  device,
}) => {
  await office.load({ title: 'Supply contract' });
  const [manager, assistant] = await Promise.all([
    device('manager'),
    device('assistant'),
  ]);
  await button(manager, 'Settings').click();
  await manager
    .getByRole('switch', { name: 'Only documents my assistant forwards' })
    .click();
  await button(manager, 'Back').click();
  await button(manager, /Inbox/).click();
  await expect(shown(manager, 'No documents here')).toBeVisible();

  await button(assistant, /Inbox/).click();
  await button(assistant, /^Forward/).click();
  await button(manager, /Supply contract/).click();
  await expect
    .poll(async () => (await office.records()).documents[0]?.status)
    .toBe('opened');
  await button(manager, 'Back').click();
  await expect(button(manager, /Supply contract|Inbox/).first()).toBeVisible();
});
