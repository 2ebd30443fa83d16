import { button, expect, field, shown, signIn, test } from './support';

test('a failed load offers a retry, and the browser’s Back goes back one screen but asks before losing text', async ({
  office,
  device,
}) => {
  await office.load({ title: 'Warehouse lease' });
  const page = await device(null);
  await page.route('**/*.ttf', route => route.abort(), { times: 1 });
  await page.reload();
  await page.getByRole('link', { name: 'Try again' }).click();
  await signIn(page, 'manager');

  await button(page, /Inbox/).click();
  await button(page, 'Warehouse lease').click();
  await expect(button(page, 'Find in document')).toBeVisible();
  expect(page.url()).toBe(`${office.url}/`);
  await page.goBack();
  await expect(button(page, 'Sort')).toBeVisible();
  await page.goBack();

  await button(page, 'New folder').click();
  await field(page, 'Name').fill('Contracts');
  await page.evaluate(() => history.back());
  await expect(shown(page, 'Discard your changes?')).toBeVisible();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(button(page, /^Contracts/)).toBeVisible();
});
