import { adtsFrames } from '../../../test/support/adtsFrames';
import { openDesk } from '../../../test/support/desk';
import { cursive, strokeOf } from '../../../test/support/handwriting';
import { sheetFromBytes } from '../../domain/ink/sheet';
import type { Point } from '../../domain/records/resolution';
import { faultOf, startForm, wordsOf } from '../../domain/resolutions/form';
import { needsTranscript } from '../../domain/resolutions/transcript';
import { HOLD_MS } from '../../sync/timing';
import type { Workspace } from '../Workspace';
import { draftFor, returnDraft } from './drafts';
import { issueDraft } from './issueResolution';
import { openForm } from './openForm';
import { issueForm, submitForm } from './saveForm';
import { slipOf } from './slipOf';
import { transcribe } from './transcribe';

const UNTITLED = 'Resolution 10 March 2027';
const strokes = [strokeOf(cursive(300))];
const picture = async () => Uint8Array.of(0x89, 0x50, 0x4e, 0x47);

const point = (text: string, ...executorIds: string[]): Point => ({
  text,
  executorIds,
  dueAt: null,
});

async function record({ files }: Workspace, ms = 2000) {
  const type = 'audio/aac';
  const audioKey = await files.saveMedia(adtsFrames(ms), type);
  return { audioKey, audioInfo: { ms, type, peaks: [10, 90] } };
}

async function atDesk() {
  const desk = await openDesk();
  const legal = desk.server.addContact('Head of Legal').id;
  const document = await desk.load({ purpose: 'review', title: 'Secret' });
  return {
    ...desk,
    document,
    legal,
    aide: desk.assistant.workspace.me().id,
    async send() {
      await desk.clock.advance(HOLD_MS);
      await desk.settle();
    },
  };
}

test('text, ink and audio survive a kill, go as one item, and reach each executor of each point', async () => {
  const { manager, assistant, server, document, legal, aide, send } =
    await atDesk();
  manager.goOffline();
  const clip = await record(manager.workspace);
  await openForm(manager.workspace, document.id).change({
    points: [
      { ...point(' Reply \nby post', legal, aide), dueAt: '2027-03-15' },
      point(''),
      point('', aide),
    ],
    strokes,
    clip,
  });
  expect(manager.workspace.sync.summary.current().pending).toBe(0);

  await manager.restart();
  const { workspace } = manager;
  await issueForm(
    workspace,
    openForm(workspace, document.id),
    picture,
    UNTITLED,
  );
  expect(workspace.sync.summary.current().pending).toBe(1);
  expect(workspace.records.get('document', document.id)?.status).toBe('done');
  await manager.goOnline();
  await send();

  const tasks = server.records.all('assignment');
  expect(
    tasks.map(task => [task.title, task.executorIds[0], task.dueAt]).sort(),
  ).toEqual(
    [
      ['Reply', legal, '2027-03-15'],
      ['Reply', aide, '2027-03-15'],
      [UNTITLED, aide, null],
    ].sort(),
  );
  const { readMedia } = assistant.workspace.files;
  for (const { inkKey, inkImageKey, audioKey } of tasks) {
    expect(sheetFromBytes((await readMedia(inkKey!))!)).toEqual(strokes);
    expect([...(await readMedia(inkImageKey!))!]).toEqual([
      ...(await picture()),
    ]);
    expect(audioKey).toBe(clip.audioKey);
  }
  expect(openForm(workspace, document.id).form.current().strokes).toEqual([]);
});

test('Undo brings back the document and everything in the editor, even after a kill', async () => {
  const { manager, server, document, send } = await atDesk();
  const open = openForm(manager.workspace, document.id);
  await open.change({ strokes, clip: await record(manager.workspace) });
  const items = await issueForm(manager.workspace, open, picture, UNTITLED);
  await openForm(manager.workspace, 'another').change({ strokes });
  expect(await manager.workspace.outbox.undo(items)).toBe(true);

  await manager.restart();
  await send();
  const form = openForm(manager.workspace, document.id).form.current();
  expect(form.strokes).toEqual(strokes);
  expect(
    await manager.workspace.files.readMedia(form.clip!.audioKey),
  ).toBeDefined();
  expect(server.records.all('resolution')).toEqual([]);
});

test('a second recording is the one saved, and the first stays until then', async () => {
  const { manager, server, document, send } = await atDesk();
  const { workspace } = manager;
  const open = openForm(workspace, document.id);
  const [clip, retake] = [
    await record(workspace),
    await record(workspace, 900),
  ];
  await open.change({ clip, retake });
  expect(await workspace.files.readMedia(clip.audioKey)).toBeDefined();
  await issueForm(workspace, open, picture, UNTITLED);
  await send();
  expect(server.records.all('resolution')[0]?.audioKey).toBe(retake.audioKey);

  // The spent autosave goes with the next one written, and the unused recording with it.
  await openForm(workspace, 'another').change({ strokes });
  expect(await workspace.files.readMedia(clip.audioKey)).toBeUndefined();
  expect(await workspace.files.readMedia(retake.audioKey)).toBeDefined();
});

test('a full disk is reported, and the form is kept and saved once there is room', async () => {
  const { manager, document } = await atDesk();
  const open = openForm(manager.workspace, document.id);
  manager.disk.capacity = 0;
  await open.change({ points: [point('Kept')] });
  expect(open.status.current()).toBe('failed');
  await expect(
    issueForm(manager.workspace, open, picture, UNTITLED),
  ).rejects.toThrow();
  manager.disk.capacity = Infinity;
  await open.change({ strokes });
  expect(open.status.current()).toBe('saved');
  await manager.restart();
  expect(openForm(manager.workspace, document.id).form.current()).toMatchObject(
    {
      points: [point('Kept')],
      strokes,
    },
  );
});

test('a draft is returned with a remark, mended, and issued once from two devices', async () => {
  const desk = await atDesk();
  const { manager, assistant, server, document, legal, send } = desk;
  const tablet = await desk.addDevice(manager.workspace.me());
  const draftOn = ({ records, me }: Workspace) =>
    draftFor(records, document.id, me().role);

  const first = openForm(assistant.workspace, document.id);
  const clip = await record(assistant.workspace);
  await first.change({ points: [point('Reply', legal)], strokes, clip });
  await send();
  expect(draftOn(manager.workspace)).toBeUndefined();
  assistant.goOffline();
  await submitForm(assistant.workspace, first, picture);
  await assistant.restart();
  await assistant.goOnline();
  await send();
  expect(await manager.workspace.files.readMedia(clip.audioKey)).toBeDefined();
  const { id } = draftOn(manager.workspace)!;
  await expect(
    issueDraft(assistant.workspace, draftOn(assistant.workspace)!, UNTITLED),
  ).rejects.toMatchObject({ code: 'forbidden' });

  await returnDraft(manager.workspace, id, 'Add a date');
  await send();
  expect(draftOn(manager.workspace)).toBeUndefined();
  expect(draftOn(assistant.workspace)).toMatchObject({ remark: 'Add a date' });

  const second = openForm(assistant.workspace, document.id, id);
  await second.change({
    points: [{ ...point('Reply', legal), dueAt: '2027-03-15' }],
  });
  await submitForm(assistant.workspace, second, picture);
  await send();

  // One device issues it in a tap, and the other through the editor with no change.
  await issueDraft(manager.workspace, draftOn(manager.workspace)!, UNTITLED);
  const editor = openForm(tablet.workspace, document.id, id);
  await issueForm(tablet.workspace, editor, picture, UNTITLED);
  await send();
  expect(server.records.all('resolution')).toMatchObject([
    {
      dueAt: '2027-03-15',
      inkKey: expect.any(String),
      authorId: document.managerId,
    },
  ]);
  expect(server.records.all('assignment')).toHaveLength(1);
  expect(server.records.all('resolutionDraft')).toEqual([]);
});

test('a voice resolution waits for its transcript, which reaches the executors', async () => {
  const { manager, assistant, server, document, legal, aide, send } =
    await atDesk();
  const open = openForm(manager.workspace, document.id);
  await open.change({
    points: [point('', legal)],
    clip: await record(manager.workspace),
  });
  await issueForm(manager.workspace, open, picture, UNTITLED);
  await send();

  const waiting = () =>
    assistant.workspace.records.all('resolution').filter(needsTranscript);
  expect(needsTranscript({ ...waiting()[0]!, text: 'Typed too' })).toBe(false);
  await transcribe(assistant.workspace, waiting()[0]!.id, ' Reply by Friday ');
  await send();
  expect(waiting()).toEqual([]);
  expect(server.records.all('assignment')).toMatchObject([
    {
      text: '',
      transcript: 'Reply by Friday',
      transcriptBy: aide,
      audioKey: expect.any(String),
    },
  ]);
});

test('ink is issued when its picture fails, and no slip is made without the ink', async () => {
  const { manager, server, document, send } = await atDesk();
  const { workspace } = manager;
  const open = openForm(workspace, document.id);
  await open.change({ strokes });
  await issueForm(workspace, open, () => Promise.reject(new Error()), UNTITLED);
  await send();
  const [resolution] = server.records.all('resolution');
  expect(resolution).toMatchObject({
    inkKey: expect.any(String),
    inkImageKey: null,
  });

  manager.goOffline();
  const elsewhere = { ...resolution!, inkKey: 'f'.repeat(64) };
  expect(
    await slipOf(workspace, elsewhere, document, { language: 'en' }),
  ).toBeUndefined();
  expect(
    await slipOf(workspace, resolution!, document, { language: 'en' }),
  ).toBeDefined();
});

test('any one of text, ink and audio is enough, within 4,000 characters over all points', () => {
  const blank = startForm('id', 'document');
  const fault = (...points: Point[]) => faultOf({ ...blank, points });
  expect(fault(point(' \n', 'legal'))).toEqual({ kind: 'empty', index: 0 });
  expect(faultOf({ ...blank, strokes })).toBeUndefined();
  expect(faultOf({ ...blank, clip: { audioKey: 'key' } })).toBeUndefined();
  expect(fault(point('👍🏽'.repeat(4000)))).toBeUndefined();
  expect(fault(point('a'.repeat(4001)))).toEqual({ kind: 'tooLong', index: 0 });
  expect(fault(point('a'.repeat(1000)), point('b'.repeat(3000)))).toEqual({
    kind: 'tooLong',
    index: 1,
  });
  expect(fault(point('Reply'), point('', 'legal'))).toEqual({
    kind: 'pointEmpty',
    index: 1,
  });
  expect(
    wordsOf({ ...blank, points: [point(''), point('Reply')] }),
  ).toMatchObject({ text: 'Reply', points: null });
});
