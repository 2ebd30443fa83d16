import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';
import { ACCOUNTS, PASSWORD, type Who } from './Office';

export const PIN = '1234';

/** A button by its exact name, or by a pattern. */
export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });

export const field = (within: Page | Locator, label: string) =>
  within
    .getByLabel(label, { exact: true })
    .and(within.locator('input:visible, textarea:visible'));

/** Text that shows now. Screens lower in the stack stay in the page, hidden. */
export const shown = (within: Page | Locator, text: string | RegExp) =>
  within.getByText(text).filter({ visible: true });

export async function signIn(page: Page, who: Who): Promise<void> {
  await field(page, 'E-mail').fill(ACCOUNTS[who].email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
  await field(page, 'PIN').fill(PIN);
  await field(page, 'Repeat PIN').fill(PIN);
  await button(page, 'Continue').click();
  await expect(button(page, /Inbox/)).toBeVisible();
}

export async function unlock(page: Page, pin = PIN): Promise<void> {
  await field(page, 'PIN').fill(pin);
  await button(page, 'Unlock').click();
}

export async function expectAccessible(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    // The PDF frame is sandboxed, and takes no injected script.
    .options({ iframes: false })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .setLegacyMode()
    .analyze();
  expect(
    violations.flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html.slice(0, 200)}`),
    ),
  ).toEqual([]);
}
