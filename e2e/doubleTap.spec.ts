import { button, expect, field, shown, test } from './support';
import { decisionsAt, doubleTap, openFolder } from './support/pile';

test('a double tap on a search result or a template chip acts once', async ({
  office,
  device,
}) => {
  const { id: legal } = await office.addContact('Head of Legal');
  const template = {
    kind: 'resolution',
    name: 'For action',
    body: 'Answer',
    executorIds: [legal],
    pinned: true,
  };
  await office.push('manager', 'template', 'create', template);
  await office.loadAll([
    ...['MEM-1', 'MEM-2'].map(number => ({ number, title: 'Budget' })),
    ...['IN-1', 'IN-2'].map(number => ({
      number,
      title: `Lease ${number}`,
      purpose: 'review' as const,
    })),
  ]);
  const page = await device('manager');
  await page.clock.install();

  await openFolder(page, 'Inbox', 4);
  await button(page, 'Lease IN-1').click();
  await doubleTap(
    button(page, 'For action'),
    page.getByRole('heading', { name: /IN-2/ }),
  );
  await button(page, 'Back').click();
  await button(page, 'Back').click();

  await button(page, 'Search').click();
  await field(page, 'Search').fill('budget');
  await button(page, 'Folder').click();
  await button(page, 'Inbox').click();
  await expect(shown(page, '2 documents')).toBeVisible();
  await doubleTap(
    button(page, /^Approve MEM/).first(),
    shown(page, '1 document'),
  );
  await button(page, 'Back').click();

  await expect(button(page, /pending 0/)).toBeVisible();
  expect(await decisionsAt(office)).toEqual(['approved']);
  expect((await office.records()).resolutions).toHaveLength(1);
});
