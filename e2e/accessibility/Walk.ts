import type { Page } from '@playwright/test';
import type { ParseKeys, TFunction } from 'i18next';
import { en } from '../../src/i18n/en';
import {
  ACCOUNTS,
  button,
  expect,
  expectAccessible,
  field,
  PASSWORD,
  PIN,
} from '../support';
import type { Who } from '../support/Office';

/** A translation's key, or a value that was never put into one. */
const UNTRANSLATED = new RegExp(
  `\\b(${Object.keys(en).join('|')})\\.[a-z]\\w+|\\{\\{\\w+|\\bundefined\\b`,
);

/** Words and controls that pass the window's side, other than in a strip that scrolls sideways. */
const overflowing = (page: Page) =>
  page.evaluate(() => {
    const scrolls = (node: Element | null): boolean =>
      !!node &&
      (/auto|scroll/.test(getComputedStyle(node).overflowX) ||
        scrolls(node.parentElement));
    return [...document.querySelectorAll('[dir=auto], button, input, textarea')]
      .filter(node => {
        const { left, right } = node.getBoundingClientRect();
        return (
          (left < -1 || right > innerWidth + 1) &&
          node.checkVisibility({ opacityProperty: true }) &&
          !scrolls(node.parentElement)
        );
      })
      .map(node => node.ariaLabel ?? node.textContent);
  });

/** Goes through the app in any language, by the keys of its labels. */
export class Walk {
  constructor(
    readonly page: Page,
    readonly t: TFunction,
  ) {}

  /** Presses the topmost button with this label, or with a name that fits the pattern. */
  async press(...labels: (ParseKeys | RegExp)[]) {
    for (const label of labels) {
      const name = label instanceof RegExp ? label : this.t(label);
      await button(this.page, name).last().click();
    }
  }

  /** The pattern for a name that starts with a label, up to the label's first value. */
  starting = (key: ParseKeys) => new RegExp(`^${this.t(key).split('{{')[0]}`);

  fill = (key: ParseKeys, text: string) =>
    field(this.page, this.t(key)).fill(text);

  /** Checks the screen once it shows a control or heading by this name. Every fault is reported. */
  async check(sign: ParseKeys | RegExp) {
    const { page } = this;
    const name = sign instanceof RegExp ? sign : this.t(sign);
    await expect(
      button(page, name)
        .or(page.getByRole('heading', { name, exact: true }))
        .last(),
    ).toBeVisible();
    const soft = expect.configure({ soft: true, message: `At ${sign}` });
    await soft(expectAccessible(page)).resolves.toBeUndefined();
    soft(await overflowing(page)).toEqual([]);
    soft(await page.locator('body').ariaSnapshot()).not.toMatch(UNTRANSLATED);
  }

  /** Opens a sheet, checks it and closes it. */
  async peek(opener: ParseKeys | RegExp) {
    const sheets = this.page.getByRole('dialog');
    await this.press(opener);
    await expect(sheets).not.toHaveCount(0);
    await this.check('common.close');
    await this.press('common.close');
    await expect(sheets).toHaveCount(0);
  }

  async signIn(who: Who) {
    await this.fill('auth.email', ACCOUNTS[who].email);
    await this.fill('auth.password', PASSWORD);
    await this.check('auth.signIn');
    await this.press('auth.signIn');
    await this.fill('auth.pin', PIN);
    await this.fill('auth.repeatPin', PIN);
    await this.check('common.continue');
    await this.press('common.continue');
    await this.check(this.starting('folders.inbox'));
  }
}
