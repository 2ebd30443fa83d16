import { openDesk, type Desk } from '../../../test/support/desk';
import { offerFor } from '../../domain/buttons';
import { archiveIdOf, inboxIdOf } from '../../domain/desk';
import type { Doc, Purpose } from '../../domain/records/document';
import { DiskFullError } from '../../services/ports';
import { HOLD_MS } from '../../sync/timing';
import type { BatchReport } from './batch';
import { changeNote } from './changeNote';
import { clearDocuments } from './clearDocuments';
import { decideDocument } from './decideDocument';
import { forwardDocuments } from './forwardDocuments';
import { historyOf } from './historyOf';
import { markOpened } from './markOpened';
import { moveDocuments } from './moveDocuments';
import { rememberedPage, rememberPage } from './readingPlaces';
import { reasonsToOffer, rememberReason } from './recentReasons';
import { setButtonShown } from './setButtonShown';

let desk: Desk;
beforeEach(async () => {
  desk = await openDesk();
});

const manager = () => desk.manager.workspace;
const assistant = () => desk.assistant.workspace;
const seen = ({ id }: Doc) => manager().records.get('document', id);
const decisions = () => desk.server.records.all('decision');
const reasons = ({ leftOut }: BatchReport) =>
  leftOut.map(({ reason }) => reason);

async function send() {
  await desk.clock.advance(HOLD_MS);
  await desk.settle();
}

async function pile(...purposes: Purpose[]) {
  const documents = purposes.map(purpose => desk.admit({ purpose }));
  await desk.settle();
  return documents as [Doc, Doc, Doc, ...Doc[]];
}

async function addFolder(id: string) {
  const inbox = manager().records.get('folder', inboxIdOf(manager().me().id));
  const payload = { ...inbox, id, name: id, system: 'none' };
  await manager().outbox.submit([{ entity: 'folder', op: 'create', payload }]);
  await desk.settle();
}

describe('one decision', () => {
  it('archives at once, and Undo after 4 seconds leaves no trace', async () => {
    await addFolder('board');
    const document = await desk.load();
    await moveDocuments(manager(), [document], 'board');
    await send();

    const items = await decideDocument(manager(), document, 'approve');
    expect(seen(document)?.folderId).toBe(archiveIdOf(document.managerId));
    await desk.clock.advance(4000);
    await desk.settle();
    expect(await manager().outbox.undo(items)).toBe(true);
    await send();

    expect(seen(document)).toMatchObject({ folderId: 'board', status: 'new' });
    expect(decisions()).toEqual([]);
  });

  it('is still sent when the app is killed during the hold', async () => {
    await decideDocument(manager(), await desk.load(), 'reject', ' Too dear ');
    await desk.manager.restart();
    await send();
    expect(decisions()).toMatchObject([
      { kind: 'rejected', comment: 'Too dear' },
    ]);
  });

  it('is sent on going to the background, and then cannot be undone', async () => {
    const items = await decideDocument(manager(), await desk.load(), 'endorse');
    desk.manager.foreground.set(false);
    await desk.settle();
    expect(decisions()).toMatchObject([{ kind: 'endorsed', comment: null }]);
    expect(await manager().outbox.undo(items)).toBe(false);
  });

  it('can be undone an hour later if it never left the device', async () => {
    const document = await desk.load();
    desk.manager.goOffline();
    const items = await decideDocument(manager(), document, 'approve');
    await desk.clock.advance(3_600_000);
    expect(await manager().outbox.undo(items)).toBe(true);
    await desk.manager.goOnline();
    expect(decisions()).toEqual([]);
  });

  it('leaves the document where it was when the disk is full', async () => {
    const document = await desk.load();
    desk.manager.disk.capacity = 0;
    await expect(
      decideDocument(manager(), document, 'approve'),
    ).rejects.toThrow(DiskFullError);
    expect(seen(document)?.status).toBe('new');
  });
});

describe('a selection', () => {
  it('gives each its main action, reports the rest, and has one undo', async () => {
    const documents = await pile('familiarise', 'approve', 'review', 'sign');
    const report = await clearDocuments(manager(), documents);
    expect(documents.map(each => seen(each)?.outcome)).toEqual([
      'acknowledged',
      'approved',
      undefined,
      undefined,
    ]);
    expect(reasons(report)).toEqual(['needsResolution', 'needsSignature']);

    await manager().outbox.undo(report.itemIds);
    expect(documents.filter(each => seen(each)?.status !== 'new')).toEqual([]);
  });

  it('leaves out what was closed or withdrawn since it was picked', async () => {
    const picked = await pile('familiarise', 'approve', 'approve');
    await decideDocument(assistant(), picked[0], 'acknowledge');
    desk.server.withdraw(picked[1].id);
    await send();
    const report = await clearDocuments(manager(), picked);
    expect(reasons(report)).toEqual(['processed', 'withdrawn']);
    expect(report.done.map(({ id }) => id)).toEqual([picked[2].id]);
  });

  it('never takes an action that the user has hidden', async () => {
    await setButtonShown(manager(), 'approve', false);
    const report = await clearDocuments(manager(), await pile('approve'));
    expect([report.itemIds, reasons(report)]).toEqual([[], ['hidden']]);
  });

  it('lets an assistant only acknowledge', async () => {
    const documents = await pile('familiarise', 'review', 'approve', 'sign');
    const report = await clearDocuments(assistant(), documents);
    await send();
    expect(decisions().map(({ kind }) => kind)).toEqual([
      'acknowledged',
      'acknowledged',
    ]);
    expect(reasons(report)).toEqual(['needsManager', 'needsManager']);
  });

  it('is forwarded once, and takes a note afterwards', async () => {
    const documents = await pile('approve', 'sign');
    await forwardDocuments(assistant(), [documents[0]]);
    expect(reasons(await forwardDocuments(assistant(), documents))).toEqual([
      'alreadyForwarded',
    ]);
    await forwardDocuments(assistant(), documents, ' By noon ');
    await send();
    expect(documents.map(seen)).toMatchObject([
      { status: 'forwarded', note: 'By noon' },
      { status: 'forwarded', note: 'By noon' },
    ]);
  });

  it('moves only what is open and elsewhere', async () => {
    await addFolder('board');
    const documents = await pile('approve', 'approve', 'approve');
    await moveDocuments(assistant(), [documents[0]], 'board');
    await decideDocument(manager(), documents[1], 'approve');
    await send();
    const report = await moveDocuments(assistant(), documents, 'board');
    await send();
    expect(reasons(report)).toEqual(['alreadyThere', 'processed']);
    expect(seen(documents[2])?.folderId).toBe('board');
  });
});

it.each([
  ['familiarise', 'manager', [], 'acknowledge', []],
  ['review', 'manager', [], 'resolution', ['acknowledge', 'endorse']],
  ['approve', 'manager', [], 'approve', ['reject', 'endorse']],
  ['sign', 'manager', [], 'sign', ['reject']],
  ['approve', 'manager', ['approve'], 'endorse', ['reject']],
  ['sign', 'manager', ['sign'], undefined, ['reject']],
  ['review', 'assistant', [], 'forward', ['acknowledge']],
  ['sign', 'assistant', [], 'forward', []],
] as const)('offers on %s to the %s hiding %j', (purpose, role, ...rest) => {
  const [hidden, main, others] = rest;
  expect(
    offerFor(
      { purpose, status: 'new', forwardedByAssistant: false },
      role,
      hidden,
    ),
  ).toEqual({ main, others });
});

it('tells who did what, and counts only the manager’s opening', async () => {
  const document = await desk.load();
  await markOpened(assistant(), document.id);
  await forwardDocuments(assistant(), [document]);
  await send();
  expect(seen(document)?.status).toBe('forwarded');
  await markOpened(manager(), document.id);
  await send();
  await decideDocument(manager(), document, 'approve', 'Within budget');

  expect(historyOf(manager().records, seen(document)!)).toMatchObject([
    { what: 'received' },
    { what: 'forwarded', by: assistant().me().id },
    { what: 'opened', by: manager().me().id },
    { what: 'approved', by: manager().me().id, words: 'Within budget' },
  ]);
});

it('keeps five distinct reasons and the page across a restart', async () => {
  for (const reason of ['a', 'b', 'c', 'd', 'e', 'f', 'C']) {
    await rememberReason(manager(), reason);
  }
  await rememberPage(manager(), 'one', 7);
  await desk.manager.restart();
  expect(reasonsToOffer(manager(), ['z'])).toEqual(['C', 'f', 'e', 'd', 'b']);
  expect(rememberedPage(manager(), 'one')).toBe(7);
  expect(rememberedPage(manager(), 'two')).toBe(1);
});

it('offers common reasons after the recent ones, each once', async () => {
  await rememberReason(manager(), 'LATE');
  expect(reasonsToOffer(manager(), ['Dear', 'Late'])).toEqual(['LATE', 'Dear']);
});

it('lets the assistant rewrite and remove a forwarded note', async () => {
  const [document] = await pile('approve');
  await forwardDocuments(assistant(), [document], 'Urgent');
  await changeNote(assistant(), document, ' Can wait ');
  await send();
  expect(seen(document)?.note).toBe('Can wait');
  await changeNote(assistant(), document, ' ');
  await send();
  expect(seen(document)).toMatchObject({ note: null, status: 'forwarded' });
});
