import { openDesk } from '../../../test/support/desk';
import { isBehind } from '../../domain/resolutions/form';
import { HOLD_MS } from '../../sync/timing';
import type { Workspace } from '../Workspace';
import { unfinishedOn } from './autosaves';
import { draftFor, withdrawDraft } from './drafts';
import { openForm, resumeForm, type OpenForm } from './openForm';
import { submitForm } from './saveForm';

const noPicture = () => Promise.reject(new Error('There is no ink'));
const type = (open: OpenForm, text: string) =>
  open.change({ points: [{ text, executorIds: [], dueAt: null }] });
const textIn = (open: OpenForm) => open.form.current().points[0]!.text;

async function withDraft() {
  const desk = await openDesk();
  const { id } = await desk.load({ purpose: 'review' });
  async function submit(text: string) {
    const open = resumeForm(desk.assistant.workspace, id);
    await type(open, text);
    await submitForm(desk.assistant.workspace, open, noPicture);
    await desk.settle();
    return draftFor(desk.manager.workspace.records, id, 'manager')!;
  }
  const unfinished = (workspace: Workspace) =>
    unfinishedOn(workspace, id).map(({ draftId }) =>
      textIn(openForm(workspace, id, draftId)),
    );
  return { ...desk, id, submit, unfinished, draft: await submit('Reply') };
}

test("the manager's changes to a draft can be reached after the assistant withdraws it", async () => {
  const { manager, assistant, clock, settle, id, draft, unfinished } =
    await withDraft();
  await type(openForm(manager.workspace, id, draft.id), 'Reply by post');
  await withdrawDraft(assistant.workspace, draft.id);
  await clock.advance(HOLD_MS);
  await settle();
  await manager.restart();
  expect(manager.workspace.records.all('resolutionDraft')).toEqual([]);
  expect(unfinished(manager.workspace)).toEqual(['Reply by post']);

  const open = openForm(manager.workspace, id, draft.id);
  await open.startOver();
  await type(open, 'Refuse');
  expect(unfinished(manager.workspace)).toEqual(['Refuse']);
});

test('a form knows that its draft has been rewritten, until it starts over', async () => {
  const { manager, id, draft, submit } = await withDraft();
  const open = openForm(manager.workspace, id, draft.id);
  await type(open, 'Reply by post');
  expect(isBehind(open.form.current(), draft)).toBe(false);

  const rewritten = await submit('Do not reply');
  expect(isBehind(open.form.current(), rewritten)).toBe(true);
  await open.startOver();
  expect(isBehind(open.form.current(), rewritten)).toBe(false);
  expect(textIn(open)).toBe('Do not reply');
});

test("an assistant's form that is older than their draft is resumed, and replaces the draft", async () => {
  const { assistant, server, settle, id, draft } = await withDraft();
  const { workspace } = assistant;
  await type(openForm(workspace, id), 'Begun elsewhere');
  const open = resumeForm(workspace, id);
  expect(textIn(open)).toBe('Begun elsewhere');
  await submitForm(workspace, open, noPicture);
  await settle();
  expect(server.records.all('resolutionDraft')).toMatchObject([
    { id: draft.id, text: 'Begun elsewhere' },
  ]);
});

test('two forms that are saved at once both survive a kill', async () => {
  const { manager, id, draft, unfinished } = await withDraft();
  await Promise.all([
    type(openForm(manager.workspace, id), 'Mine'),
    type(openForm(manager.workspace, id, draft.id), 'Theirs, changed'),
  ]);
  await manager.restart();
  expect(unfinished(manager.workspace).sort()).toEqual([
    'Mine',
    'Theirs, changed',
  ]);
});
