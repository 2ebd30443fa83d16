import type { BrowserContextOptions } from '@playwright/test';
import { createI18n, type Language } from '../src/i18n/createI18n';
import {
  draftAndForward,
  listsAndTranscripts,
} from './accessibility/assistantsDay';
import {
  assignments,
  listAndViewer,
  run,
  searchAndResolve,
  settings,
} from './accessibility/managersDay';
import { Walk } from './accessibility/Walk';
import { expect, PIN, TABLET, test } from './support';
import type { Who } from './support/Office';

const SETUPS: {
  name: string;
  language: Language;
  fontSize: number;
  options: BrowserContextOptions;
}[] = [
  {
    name: 'light English on a tablet',
    language: 'en',
    fontSize: 16,
    options: { viewport: TABLET },
  },
  {
    name: 'dark Russian, 320 pt wide, with 200% text and reduced motion',
    language: 'ru',
    fontSize: 32,
    options: {
      locale: 'ru-RU',
      colorScheme: 'dark',
      reducedMotion: 'reduce',
      viewport: { width: 320, height: 640 },
    },
  },
];

for (const { name, language, fontSize, options } of SETUPS) {
  test(`every screen is accessible, fits and is translated in ${name}`, async ({
    office,
    device,
  }) => {
    test.slow();
    const yesterday = new Date(Date.now() - 86_400_000).toISOString();
    await office.loadAll([
      { title: 'On the warehouse lease', purpose: 'review' },
      {
        title: 'Order on the stocktake',
        purpose: 'sign',
        due: yesterday,
        pages: ['Order', 'Annex'],
      },
    ]);
    const start = async (who: Who) => {
      const page = await device(null, {
        ...options,
        permissions: ['microphone', 'camera'],
      });
      const devtools = await page.context().newCDPSession(page);
      await devtools.send('Page.setFontSizes', {
        fontSizes: { standard: fontSize },
      });
      await page.reload();
      await expect(page.locator('html')).toHaveCSS(
        'font-size',
        `${fontSize}px`,
      );
      await expect(page.locator('html')).toHaveAttribute('lang', language);
      const walk = new Walk(page, createI18n(language).t, who);
      await walk.signIn();
      return walk;
    };

    const assistant = await start('assistant');
    await draftAndForward(assistant);

    const manager = await start('manager');
    await settings(manager);
    await listAndViewer(manager);
    await run(manager);
    await manager.page.context().setOffline(true);
    await searchAndResolve(manager);
    await assignments(manager);
    await manager.press(manager.starting('sync.badge.label'));
    await manager.check('common.undo');
    await manager.page.context().setOffline(false);
    await expect
      .poll(async () => (await office.records()).assignments)
      .toHaveLength(1);
    await manager.page.reload();
    await manager.fill('auth.pin', PIN);
    await manager.check('auth.unlock');

    await listsAndTranscripts(assistant);
  });
}
