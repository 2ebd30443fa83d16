import type { Page } from '@playwright/test';
import { sharedFile } from '../test/support/shared';
import {
  button,
  expect,
  expectAccessible,
  field,
  shown,
  test,
  unlock,
} from './support';

async function type(page: Page, text: string) {
  await field(page, 'Search').fill(text);
}

const marks = (page: Page) =>
  page.getByTestId('search-mark').filter({ visible: true });
const marksOnPage = (page: Page, number: number) =>
  page
    .frameLocator('iframe:visible')
    .locator(`.sheet[data-page="${number}"] rect.match`);
const picker = (page: Page, name: string) =>
  page.getByRole('combobox', { name });

test('acceptance 10: part of a document number finds it offline', async ({
  office,
  device,
}) => {
  await office.loadAll([
    { number: '01-15/2347', title: 'Supply contract' },
    { number: '01-16/9000', title: 'Leave schedule' },
  ]);
  const page = await device('manager');
  await expect(shown(page, 'Ready offline: 2 of 2')).toBeVisible();
  await page.context().setOffline(true);

  await button(page, 'Search').click();
  await expect(field(page, 'Search')).toBeFocused();
  await page.keyboard.type('15/234');
  await expect(shown(page, '1 document')).toBeVisible();
  await expect(button(page, 'Supply contract')).toBeVisible();
  await expect(button(page, 'Leave schedule')).toBeHidden();
  await expect(marks(page)).toHaveText(['15/234']);

  await button(page, 'Supply contract').click();
  await expect(button(page, 'Approve')).toBeVisible();
});

test('a search is corrected, filtered, acted on, saved and repeated', async ({
  office,
  device,
}) => {
  await office.loadAll([
    {
      number: 'MEM-77',
      title: 'Budget note',
      pages: ['Summary', 'Figures', 'The warehouse lease ends in March'],
    },
    {
      number: 'IN-41',
      title: 'On the warehouse lease',
      purpose: 'review',
      due: '2020-01-15',
    },
    { number: 'АВ-310', title: 'Договор поставки', purpose: 'sign' },
  ]);
  const page = await device('manager');
  await button(page, 'Search').click();
  await expect(shown(page, 'Find any document, even offline')).toBeVisible();

  await type(page, 'ljujdjh');
  await expect(shown(page, 'Showing results for “договор”')).toBeVisible();
  await expect(button(page, 'Договор поставки')).toBeVisible();

  await type(page, 'x'.repeat(100_000));
  await expect(
    shown(page, 'Only the first 500 characters are searched'),
  ).toBeVisible();
  await expect(field(page, 'Search')).toHaveValue('x'.repeat(500));
  await expect(shown(page, 'Nothing found')).toBeVisible();

  await type(page, 'Kindly see MEM-77 before lunch');
  await button(page, 'Search for “MEM-77”: 1 found').click();
  await expect(button(page, 'Budget note')).toBeVisible();

  await type(page, 'leases warehuose');
  await expect(
    shown(page, 'Page 3 · The warehouse lease ends in March'),
  ).toBeVisible();
  await expect(
    button(page, /^(Budget note|On the warehouse lease)$/),
  ).toHaveText([/IN-41/, /MEM-77/]);
  await expectAccessible(page);

  await button(page, 'Date').click();
  await page.getByRole('radio', { name: 'Due' }).click();
  await field(page, 'From').fill('2020-01-15');
  await field(page, 'To').fill('2020-01-15');
  await expectAccessible(page);
  await button(page, 'Done').click();
  await expect(shown(page, '1 document')).toBeVisible();
  await picker(page, 'Purpose').selectOption('approve');
  await expect(button(page, 'Drop “Approve”: 1 found')).toBeVisible();
  await button(page, 'Drop “Due: 15 Jan 2020”: 1 found').click();

  await button(page, 'Save this search').click();
  await button(page, 'Approve MEM-77').click();
  await expect(button(page, 'Undo')).toBeVisible();
  await type(page, '');
  await picker(page, 'Purpose').selectOption('');
  await button(page, 'Folder').click();
  await button(page, 'Archive').click();
  await expect(shown(page, '1 document')).toBeVisible();
  await expect(button(page, 'Budget note')).toBeVisible();

  await page.reload();
  await unlock(page);
  await button(page, 'Search').click();
  await button(page, 'Saved: leases warehuose, Approve').click();
  await button(page, 'Budget note').click();
  await expect(button(page, 'Page 3 of 3')).toBeVisible();
  await expect(marksOnPage(page, 3)).toHaveCount(2);
  await button(page, 'Back').click();
  await type(page, '');
  await picker(page, 'Purpose').selectOption('');
  await expect(button(page, 'Recent: leases warehuose, Approve')).toBeVisible();
  await expectAccessible(page);
});

test('words in scans, drawings and long files are found offline', async ({
  office,
  device,
}) => {
  const corpus = sharedFile('corpus/pdf');
  test.skip(!corpus, 'Needs the public samples in ../shared/corpus');
  await office.loadAll(
    ['scan-ccitt', 'cyrillic-drawing', 'many-pages-latex'].map(title => ({
      title,
      file: `${corpus}/${title}.pdf`,
    })),
  );
  const page = await device('manager');
  await button(page, 'Search').click();
  await type(page, 'IN-');
  await expect(shown(page, /^3 documents$/)).toBeVisible();
  await expect(shown(page, 'cannot be searched yet')).toBeHidden({
    timeout: 120_000,
  });
  await button(page, 'Back').click();
  await expect(shown(page, 'Ready offline: 3 of 3')).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Search').click();

  for (const [text, title, number] of [
    ['LinnSequencer', 'scan-ccitt', 1],
    ['Масштаб', 'cyrillic-drawing', 1],
    ['Formoperator', 'many-pages-latex', 100],
  ] as const) {
    await type(page, text);
    await expect(marks(page).first()).toHaveText(text);
    await expect(shown(page, '1 document')).toBeVisible();
    await button(page, title).click();
    await expect(marksOnPage(page, number).first()).toBeInViewport();
    await button(page, 'Back').click();
  }
});
