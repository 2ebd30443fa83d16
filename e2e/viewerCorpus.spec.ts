import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { sharedFile } from '../test/support/shared';
import { button, expect, field, shown, test } from './support';
import { goToPage, pagesOf, viewOf } from './support/pages';
import { hasPoppler, popplerPage, unlikeness } from './support/pixels';

const corpus = sharedFile('corpus/pdf');
const LOCKED = { file: 'password-user.pdf', password: 'openpassword' };

/** Pages compared beside the first. */
const LATER_PAGES: Record<string, number[]> = {
  'rotated-arabic.pdf': [2, 3, 4],
  'scan-four-orientations.pdf': [2, 3, 4],
  'mixed-sizes.pdf': [2, 3],
  'many-pages-latex.pdf': [100],
};

test('every sample PDF shows, offline, as Poppler draws it', async ({
  office,
  device,
}) => {
  test.skip(!corpus || !hasPoppler(), 'Needs ../shared/corpus and pdftoppm');
  const names = readdirSync(corpus!).filter(name => name.endsWith('.pdf'));
  await office.loadAll(
    names.map(title => ({ title, file: join(corpus!, title) })),
  );
  const page = await device('manager', {
    viewport: { width: 640, height: 1300 },
  });
  await expect(shown(page, `${names.length} of ${names.length}`)).toBeVisible();
  await page.context().setOffline(true);
  await button(page, /most urgent/).click();

  const unseen = new Set(names);
  let name = '';
  while (unseen.size > 0) {
    await expect(pagesOf(page)).not.toHaveAttribute('aria-label', name);
    name = (await pagesOf(page).getAttribute('aria-label'))!;
    expect(unseen.delete(name)).toBe(true);
    const password = name === LOCKED.file ? LOCKED.password : '';
    if (password) {
      await field(page, 'File password').fill('a wrong one');
      await button(page, 'Open file').click();
      await expect(shown(page, 'does not open this file')).toBeVisible();
      await field(page, 'File password').fill(password);
      await button(page, 'Open file').click();
    }
    for (const number of [1, ...(LATER_PAGES[name] ?? [])]) {
      if (number > 1) {
        await goToPage(page, number);
      }
      const { picture: ours } = await viewOf(page, number);
      const theirs = popplerPage(join(corpus!, name), number, password);
      const where = `${name}, page ${number}`;
      expect
        .soft(ours.height / ours.width, where)
        .toBeCloseTo(theirs.height / theirs.width, 1);
      expect.soft(unlikeness(ours, theirs), where).toBeLessThan(0.12);
    }
    await page.keyboard.press('ArrowRight');
  }
});
