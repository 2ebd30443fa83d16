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
  test,
} from '../support';
import type { Who } from '../support/Office';
import { layoutFaults } from './faults';

/** A translation's key, or a value that was never put into one. */
const UNTRANSLATED = new RegExp(
  `\\b(${Object.keys(en).join('|')})\\.[a-z]\\w+|\\{\\{\\w+|\\bundefined\\b`,
);

/** A screen may still be sliding in or loading when it is first judged. */
const SETTLED = { timeout: 10_000 };

/** Goes through the app in any language, by the keys of its labels. */
export class Walk {
  private stops = 0;

  constructor(
    readonly page: Page,
    readonly t: TFunction,
    readonly who: Who,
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
    await this.judge(sign);
  }

  private async judge(where: ParseKeys | RegExp) {
    const { page } = this;
    const soft = expect.configure({ soft: true, message: `At ${where}` });
    await soft.poll(() => layoutFaults(page), SETTLED).toEqual([]);
    await soft(() => expectAccessible(page)).toPass(SETTLED);
    soft(await page.locator('body').ariaSnapshot()).not.toMatch(UNTRANSLATED);
    if (process.env.PICTURES) {
      const stop = String(++this.stops).padStart(2, '0');
      await page.screenshot({
        path: test.info().outputPath(`${this.who}${stop}.png`),
      });
    }
  }

  /** Opens a sheet or dialog, checks it and closes it. Several labels lead through a menu. */
  async peek(...openers: (ParseKeys | RegExp)[]) {
    const sheets = this.page.getByRole('dialog');
    await this.press(...openers);
    await expect(sheets).not.toHaveCount(0);
    await this.judge(openers.at(-1)!);
    await this.page.keyboard.press('Escape');
    await expect(sheets).toHaveCount(0);
  }

  /** Goes back until the home screen shows. */
  async home() {
    const there = button(this.page, this.t('folders.settings'));
    const back = button(this.page, this.t('common.back'));
    await expect(async () => {
      if (!(await there.isVisible())) {
        await back.first().click({ timeout: 2_000 });
      }
      expect(await there.isVisible()).toBe(true);
    }).toPass({ intervals: [100], timeout: 30_000 });
  }

  async signIn() {
    await this.fill('auth.email', ACCOUNTS[this.who].email);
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
