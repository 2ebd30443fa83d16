import type { Page } from '@playwright/test';
import {
  button,
  expect,
  expectAccessible,
  field,
  shown,
  test,
} from './support';
import type { Office } from './support/Office';

const addTemplate = (office: Office, fields: object) =>
  office.push('manager', 'template', 'create', {
    kind: 'resolution',
    ...fields,
  });

const select = (page: Page, start: number, end: number) =>
  field(page, 'Text').evaluate(
    (input: HTMLTextAreaElement, range) => {
      input.focus();
      input.setSelectionRange(range[0]!, range[1]!);
    },
    [start, end],
  );

async function openTemplates(page: Page) {
  await button(page, 'Settings').click();
  await button(page, 'Templates').click();
}

test('a template is made offline, kept up, and reaches the second device', async ({
  office,
  device,
}) => {
  await office.addContact('Head of Legal');
  const [manager, assistant] = await Promise.all([
    device('manager'),
    device('assistant'),
  ]);
  await manager.context().setOffline(true);
  await openTemplates(manager);
  await button(manager, 'Add 10 starter templates').click();
  await expect(button(manager, 'For action')).toBeVisible();
  await expectAccessible(manager);

  await button(manager, 'New template').click();
  await button(manager, 'Save').click();
  await expect(shown(manager, 'Give the template a name.')).toBeVisible();
  await expect(shown(manager, 'Write the template’s text.')).toBeVisible();
  await field(manager, 'Name').fill('Ask Legal');
  await field(manager, 'Text').fill('Check  {today}');
  await select(manager, 6, 6);
  await button(manager, 'Insert Number').click();
  await expect(shown(manager, 'Check IN-2027/0041 {today}')).toBeVisible();
  await button(manager, 'Head of Legal').click();
  await manager.getByRole('radio', { name: 'Working days' }).click();
  await expectAccessible(manager);
  await button(manager, 'Save').click();

  await button(manager, 'More for Ask Legal').click();
  await button(manager, 'Move up').click();
  await button(manager, 'Duplicate').click();
  await button(manager, 'More for Urgent').click();
  await button(manager, 'Delete').click();
  await expect(button(manager, 'Urgent')).toBeHidden();
  await button(manager, 'Undo').click();
  await manager.context().setOffline(false);

  await openTemplates(assistant);
  await expect(
    button(assistant, /^(Ask Legal|Discuss with me|Urgent)/),
  ).toHaveText([
    /^Urgent/,
    /^Ask LegalCheck ‹number› \{today\}\sHead of Legal · 3 working days/,
    /^Discuss with me/,
    /^Ask Legal \(copy\)/,
  ]);
});

test('a template goes in at the cursor, and a blank stops Save', async ({
  office,
  device,
}) => {
  await addTemplate(office, {
    kind: 'assignment',
    name: 'Срочно',
    body: 'срочно',
  });
  await addTemplate(office, {
    kind: 'assignment',
    name: 'Meeting',
    body: 'Arrange a meeting with {blank} today',
  });
  const page = await device('manager');
  const text = field(page, 'Text');
  await button(page, 'New assignment').click();
  // Two in a row are set apart, and a second press takes the last one out.
  await button(page, 'Срочно').click();
  await button(page, 'Meeting').click();
  await expect(text).toHaveValue('срочно Arrange a meeting with ‹…› today');
  await button(page, 'Meeting').click();
  await expect(text).toHaveValue('срочно');

  await text.fill('Да 👍🏽 потом ответить');
  await select(page, 7, 13);
  await button(page, 'Templates').click();
  await field(page, 'Find a template').fill('chjxyj');
  await expect(button(page.getByRole('dialog'), 'Meeting')).toBeHidden();
  await button(page.getByRole('dialog'), 'Срочно').click();
  await expect(text).toHaveValue('Да 👍🏽срочно ответить');
  await text.focus();
  await page.keyboard.type('!');
  await expect(text).toHaveValue('Да 👍🏽срочно! ответить');

  await text.fill('');
  await text.pressSequentially('arrange a');
  await button(page, 'Use “Meeting”').click();
  await button(page, 'Alex Assistant').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Fill in the blank before saving.')).toBeVisible();
  await page.keyboard.type('the bank');
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await office.records()).assignments)
    .toMatchObject([{ text: 'Arrange a meeting with the bank today' }]);
});

test('a pinned template closes a document in one tap, and any other in four', async ({
  office,
  device,
}) => {
  const { id: legal } = await office.addContact('Head of Legal');
  const { id: leaver } = await office.addContact('Retiring clerk');
  const deadline = { unit: 'workingDays', days: 3 };
  await addTemplate(office, {
    name: 'For action',
    pinned: true,
    body: 'Answer {number} by {due}',
    executorIds: [legal],
    deadline,
  });
  await addTemplate(office, {
    name: 'To the clerk',
    pinned: true,
    body: 'File it',
    executorIds: [leaver],
  });
  await addTemplate(office, {
    name: 'Opinion',
    body: 'Advise on {title}',
    executorIds: [legal],
    morePoints: [{ body: 'Tell {sender}', executorIds: [legal], deadline }],
  });
  await office.command(['contact', 'remove', leaver]);
  await office.loadAll(
    ['A', 'B', 'C', 'D'].map(letter => ({
      title: `Lease ${letter} {due}`,
      number: `IN-${letter}`,
      purpose: 'review',
    })),
  );
  const page = await device('manager');
  const assignments = async () =>
    (await office.records()).assignments
      .map(({ text, dueAt }) => `${text} | ${dueAt}`)
      .sort();
  const answer = (letter: string) =>
    `Answer IN-${letter} by 12 January 2027 | 2027-01-12`;

  await button(page, /Inbox/).click();
  await button(page, /Lease A/).click();
  // Online, the app would correct its clock by the server's.
  await page.context().setOffline(true);
  await page.clock.setSystemTime(new Date('2027-01-07T10:00:00Z'));
  await button(page, 'For action').click();
  await expect(shown(page, 'To Head of Legal by Tue 12 Jan')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(shown(page, /IN-A/)).toBeVisible();
  await button(page, 'For action').click();

  await button(page, 'Back').click();
  await button(page, /Lease B/).click();
  await button(page, 'To the clerk').click();
  await expect(shown(page, /no longer a contact/)).toBeVisible();
  await field(page, 'Text').fill('');
  await button(page, 'Close').click();

  // The date in a template's text follows its field, also after the editor was closed.
  for (const tap of [
    'Resolution',
    'For action',
    'Close',
    'Resolution',
    'Tomorrow',
  ]) {
    await button(page, tap).click();
  }
  await expect(field(page, 'Text')).toHaveValue(
    'Answer IN-B by 8 January 2027',
  );
  for (const tap of ['Start over', 'Discard', 'Close']) {
    await button(page, tap).click();
  }

  for (const tap of ['Resolution', 'Templates']) {
    await button(page, tap).click();
  }
  await button(page.getByRole('dialog'), 'Opinion').click();
  await button(page, 'Save').click();

  await button(page, 'Back').click();
  await button(page, 'Select').click();
  await button(page, 'Select all').click();
  await button(page, 'For action').click();
  await page.context().setOffline(false);
  await expect
    .poll(assignments)
    .toEqual([
      'Advise on Lease B {due} | null',
      ...['A', 'C', 'D'].map(answer),
      'Tell Finance department | 2027-01-12',
    ]);

  await button(page, 'Back').click();
  await button(page, 'Assignments').click();
  await button(page, /Answer IN-A/).click();
  await button(page, 'Save as template').click();
  await expect(field(page, 'Text')).toHaveValue('Answer {number} by {due}');
});
