import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { extractText } from 'unpdf';
import {
  LETTER,
  openArchived,
  openIn,
  sendNow,
  storedResolution,
} from './resolutions/steps';
import {
  button,
  expect,
  expectAccessible,
  field,
  shown,
  TABLET,
  test,
} from './support';

test("an assistant's draft is returned, mended and issued in one tap, and its slip keeps the date and the Cyrillic", async ({
  office,
  device,
}) => {
  await office.addContact('Щукин Эдуард');
  const { id } = await office.load({
    ...LETTER,
    title: 'Об аренде склада',
    pages: ['Lease'],
  });
  const assistant = await device('assistant', { timezoneId: 'Europe/Moscow' });
  const page = await device('manager', {
    timezoneId: 'America/New_York',
    viewport: TABLET,
  });
  const year = new Date().getFullYear() + 1;

  await openIn(assistant, 'Inbox', 'Об аренде склада');
  await button(assistant, 'Prepare a draft').click();
  // No permission was given, so the browser refuses when it is asked.
  await button(assistant, 'Record voice').click();
  await expect(button(assistant, 'Record voice')).toBeDisabled();
  await expect(shown(assistant, /The microphone is blocked/)).toBeVisible();
  await field(assistant, 'Text').fill('Подготовить ответ');
  await button(assistant, 'Щукин Эдуард').click();
  await button(assistant, 'Alex Assistant').click();
  await button(assistant, 'Save').click();

  await button(page, /^Inbox/).click();
  await expect(
    shown(page, /Assistant’s draft: Подготовить ответ/),
  ).toBeVisible();
  await button(page, 'Об аренде склада').click();
  await expect(button(page, 'Endorse')).toBeInViewport({ ratio: 1 });
  await button(page, 'Edit draft').click();
  await field(page, 'Text').fill('Отказать');
  await button(page, 'Close').click();
  await expect(button(page, 'Unfinished resolution: Отказать')).toBeVisible();
  await button(page, 'Return').click();
  await field(page, 'Remark').fill('Add a date and a report');
  await button(page, 'Return to the assistant').click();
  await sendNow(page);

  await button(
    assistant,
    'Returned by the manager: Add a date and a report',
  ).click();
  await button(assistant.getByRole('dialog'), 'Edit draft').click();
  await field(assistant, 'Choose a date').fill(`${year}-03-15`);
  await button(assistant, 'Add point').click();
  await field(assistant, 'Text of point 2').fill('Доложить\n契約 عقد 👍');
  await button(
    assistant.getByRole('group', { name: 'Point 2' }),
    'Alex Assistant',
  ).click();
  await expectAccessible(assistant);
  await button(assistant, 'Save').click();

  await expect(button(page, /^Assistant’s draft: 1\. /)).toBeVisible();
  await button(page, 'Unfinished resolution: Отказать').click();
  await button(page, 'Take the new one').click();
  await button(page, 'Discard').click();
  await expect(field(page, 'Text')).toHaveValue('Подготовить ответ');
  await button(page, 'Close').click();
  await expect(button(page, /^Unfinished/)).toBeHidden();
  await button(page, 'Issue draft').click();
  await sendNow(page);
  await storedResolution(office);
  const { assignments, resolutionDrafts } = await office.records();
  expect(resolutionDrafts).toEqual([]);
  expect(assignments.map(({ title, dueAt }) => [title, dueAt]).sort()).toEqual([
    ['Доложить', null],
    ['Подготовить ответ', `${year}-03-15`],
    ['Подготовить ответ', `${year}-03-15`],
  ]);

  await button(page, 'Back').click();
  await openArchived(page, 'Об аренде склада');
  await expect(shown(page, `Due 15 March ${year}`)).toBeVisible();
  await expect(button(page, 'Щукин Эдуард: Issued')).toBeVisible();
  const download = page.waitForEvent('download');
  await button(page, 'Share as PDF').click();
  const out = join(office.scratch, 'export');
  await office.command(['document', 'export', id, '--out', out]);

  const textOf = async (path: string) =>
    (await extractText(Uint8Array.from(await readFile(path)))).text.join();
  const slip = await (await download).path();
  const shared = await textOf(slip);
  const exported = await textOf(join(out, 'resolution.pdf'));
  for (const words of [
    'Об аренде склада',
    '2. Доложить',
    'Щукин Эдуард (',
    'Maria Director',
  ]) {
    expect(shared).toContain(words);
    expect(exported).toContain(words);
  }
  // The line that the slip's font lacks is a picture, in the browser's own fonts.
  expect(shared).not.toContain('\ufffd');
  expect(await readFile(slip, 'latin1')).toContain('/Subtype /Image');
  expect(exported).toContain('resolution.txt');
  expect(shared).toContain(`15 March ${year}`);
  expect(exported).toContain(`15 марта ${year}`);
});
