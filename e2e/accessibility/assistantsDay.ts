import { expect } from '../support';
import type { Walk } from './Walk';

export async function draftAndForward(walk: Walk) {
  await walk.press(walk.starting('folders.inbox'), /^On the warehouse lease/);
  await walk.check('documents.action.forward');
  await walk.press('resolutions.draft.prepare');
  await walk.fill('templates.text', 'Prepare a reply by Friday');
  await walk.check('resolutions.editor.addPoint');
  await walk.press('common.save');
  await walk.check(walk.starting('resolutions.draft.waiting'));
  await walk.press('documents.menu.forwardWithNote');
  await walk.fill('documents.remark.note', 'The landlord has called twice');
  await walk.check('documents.action.forward');
  await walk.press('documents.action.forward');
  await walk.home();
}

export async function listsAndTranscripts(walk: Walk) {
  await walk.press('folders.lists.title');
  await walk.check('folders.lists.title');
  await walk.press(
    'common.back',
    walk.starting('resolutions.transcript.title'),
  );
  await walk.check(/On the warehouse lease/);
  await walk.press(/On the warehouse lease/);
  await walk.check('resolutions.voice.play');
  await walk.home();
  await walk.press('folders.settings');
  await walk.check('settings.changePin');
  await expect(
    walk.page.getByText(walk.t('assignments.forwardedOnly')),
  ).toHaveCount(0);
}
