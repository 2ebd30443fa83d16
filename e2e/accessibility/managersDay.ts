import { handOn } from '../resolutions/hand';
import { recordFor } from '../resolutions/steps';
import type { Walk } from './Walk';

export async function settings(walk: Walk) {
  await walk.press('folders.settings');
  await walk.check('settings.changePin');
  await walk.peek(walk.starting('settings.theme'));
  await walk.peek('auth.signOut');
  await walk.press(walk.starting('settings.templates'));
  await walk.check('templates.new');
  await walk.press(walk.starting('templates.addStarters_other'));
  await walk.check(walk.starting('templates.moreFor'));
  await walk.peek(walk.starting('templates.moreFor'));
  await walk.press('templates.new');
  await walk.check('resolutions.editor.addPoint');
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

export async function listAndViewer(walk: Walk) {
  await walk.press(walk.starting('folders.inbox'));
  await walk.check(/^Order on the stocktake/);
  await walk.peek('documents.list.sort');
  await walk.press('documents.selection.start', 'documents.selection.all');
  await walk.check('documents.selection.move');
  await walk.peek('documents.selection.move');
  await walk.press('common.close', /^Order on the stocktake/);
  await walk.check('documents.action.sign');
  await walk.peek('documents.action.sign');
  await walk.peek('documents.action.reject');
  await walk.peek('viewer.tools.stamp');
  await walk.peek('viewer.tools.signatureImage');
  await walk.peek('viewer.tools.photo');
  await walk.peek(walk.starting('viewer.pageOf'));
  await walk.press('documents.viewer.find');
  await walk.check('viewer.find.close');
  await walk.press('viewer.find.close');
  await walk.peek('common.more');
  await walk.peek('common.more', 'documents.menu.details');
  await walk.peek('common.more', 'common.share');
  await walk.home();
}

/** The second document has the assistant's note and draft. */
export async function run(walk: Walk) {
  await walk.press('folders.startRun');
  await walk.check('documents.action.sign');
  await walk.press('documents.viewer.skip');
  await walk.check('resolutions.draft.issue');
  await walk.peek(walk.starting('resolutions.draft.fromAssistant'));
  await walk.press('documents.viewer.skip');
  await walk.check('documents.run.resume');
  await walk.home();
}

export async function searchAndResolve(walk: Walk) {
  const { page, t } = walk;
  await walk.press('common.search');
  await walk.check('search.filter.dates');
  await walk.fill('common.search', 'warehouse');
  await walk.check(/^On the warehouse lease/);
  await walk.peek('search.filter.dates');
  await walk.peek('search.filter.folder');
  await walk.press(/^On the warehouse lease/, 'documents.action.resolution');
  await walk.check('resolutions.editor.addPoint');
  await walk.peek('templates.title');
  await walk.peek('pickers.addExecutor');
  const hand = await handOn(page, page.getByLabel(t('resolutions.ink.area')));
  await hand.write({ x: 20, y: 30 }, { x: 90, y: 60 }, { x: 160, y: 30 });
  await walk.peek('resolutions.ink.fullScreen');
  await walk.press('resolutions.voice.record');
  await walk.check('resolutions.voice.stop');
  await recordFor(page, 1);
  await walk.press('resolutions.voice.stop');
  await walk.check('resolutions.voice.play');
  await walk.press('common.save');
  await walk.check('common.undo');
  await walk.home();
}

export async function assignments(walk: Walk) {
  await walk.press('folders.newAssignment', 'common.save');
  await walk.check('assignments.attach');
  await walk.fill('assignments.titleField', 'Collect the papers');
  await walk.press(/^Alex Assistant/, 'common.save', 'folders.assignments');
  await walk.check(/Collect the papers/);
  await walk.press(/Collect the papers/);
  await walk.check('assignments.one');
  await walk.home();
}
