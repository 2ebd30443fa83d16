import type { BrowserContextOptions } from '@playwright/test';
import { createI18n, type Language } from '../src/i18n/createI18n';
import { Walk } from './accessibility/Walk';
import { handOn } from './resolutions/hand';
import { expect, PIN, test } from './support';

const SETUPS: {
  name: string;
  language: Language;
  fontSize: number;
  options: BrowserContextOptions;
}[] = [
  { name: 'light English', language: 'en', fontSize: 16, options: {} },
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

async function settings(walk: Walk) {
  await walk.press('folders.settings');
  await walk.check('settings.changePin');
  await walk.press(walk.starting('settings.templates'));
  await walk.check('templates.new');
  await walk.press(walk.starting('templates.addStarters_other'));
  await walk.check(walk.starting('templates.moreFor'));
  await walk.press('templates.new');
  await walk.check('templates.addPoint');
  await walk.press('common.close', 'common.back');
  await walk.press(walk.starting('settings.buttons'));
  await walk.check('documents.settings.title');
  await walk.press('common.back', walk.starting('settings.folders'));
  await walk.check('folders.manage.list');
  await walk.press('folders.newFolder');
  await walk.check('folders.icon.searchAll');
  await walk.peek('folders.icon.searchAll');
  await walk.press('common.close', 'common.back', 'settings.changePin');
  await walk.check('settings.changePin');
  await walk.press('common.back', 'common.back');
}

async function documents(walk: Walk) {
  await walk.press(walk.starting('folders.inbox'));
  await walk.check(/^Order on the stocktake/);
  await walk.peek('documents.list.sort');
  await walk.press('documents.selection.start', 'documents.selection.all');
  await walk.check('documents.selection.move');
  await walk.press('common.close', /^Order on the stocktake/);
  await walk.check('documents.action.sign');
  await walk.peek('documents.action.sign');
  await walk.peek('documents.action.reject');
  await walk.peek('viewer.tools.stamp');
  await walk.press('common.more');
  await walk.check('documents.menu.details');
  await walk.peek('documents.menu.details');
  await walk.press('common.back', 'common.back');
}

async function searchAndResolve(walk: Walk) {
  const { page, t } = walk;
  await walk.press('common.search');
  await walk.fill('common.search', 'warehouse');
  await walk.check(/^On the warehouse lease/);
  await walk.peek('search.filter.dates');
  await walk.press(/^On the warehouse lease/, 'documents.action.resolution');
  await walk.check('resolutions.editor.addPoint');
  await walk.peek('templates.title');
  await walk.peek('pickers.addExecutor');
  const hand = await handOn(page, page.getByLabel(t('resolutions.ink.area')));
  await hand.write({ x: 20, y: 30 }, { x: 90, y: 60 }, { x: 160, y: 30 });
  await walk.press('resolutions.voice.record');
  await walk.check('resolutions.voice.stop');
  await walk.press('resolutions.voice.stop');
  await walk.check('resolutions.voice.play');
  await walk.press('common.save');
  await walk.check('common.undo');
  await walk.press('common.back');
}

async function assignments(walk: Walk) {
  await walk.press('folders.newAssignment', 'common.save');
  await walk.check('assignments.attach');
  await walk.fill('assignments.titleField', 'Collect the papers');
  await walk.press(/^Alex Assistant/, 'common.save', 'folders.assignments');
  await walk.check(/Collect the papers/);
  await walk.press(/Collect the papers/);
  await walk.check('assignments.one');
  await walk.press('common.back', 'common.back');
}

async function assistantsOwn(walk: Walk) {
  await walk.press('folders.lists.title');
  await walk.check('folders.lists.title');
  await walk.press(
    'common.back',
    walk.starting('resolutions.transcript.title'),
  );
  await walk.check(/On the warehouse lease/);
  await walk.press(/On the warehouse lease/);
  await walk.check('resolutions.voice.play');
  await walk.press('common.back', 'common.back', 'folders.startRun');
  await walk.check('documents.action.forward');
  await walk.press('common.back', 'folders.settings');
  await walk.check('settings.changePin');
  await expect(
    walk.page.getByText(walk.t('assignments.forwardedOnly')),
  ).toHaveCount(0);
}

for (const { name, language, fontSize, options } of SETUPS) {
  test(`every screen is accessible, fits and is translated in ${name}`, async ({
    office,
    device,
  }) => {
    test.slow();
    const yesterday = new Date(Date.now() - 86_400_000).toISOString();
    await office.loadAll([
      { title: 'On the warehouse lease', purpose: 'review' },
      { title: 'Order on the stocktake', purpose: 'sign', due: yesterday },
    ]);
    const start = async () => {
      const page = await device(null, {
        ...options,
        permissions: ['microphone'],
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
      return new Walk(page, createI18n(language).t);
    };

    const manager = await start();
    await manager.signIn('manager');
    await settings(manager);
    await documents(manager);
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

    const assistant = await start();
    await assistant.signIn('assistant');
    await assistantsOwn(assistant);
  });
}
