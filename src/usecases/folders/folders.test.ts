import {
  openDesk,
  type Desk,
  type DeskDevice,
} from '../../../test/support/desk';
import { starterDrafts } from '../../components/folders/manage/starterDrafts';
import {
  NO_INTAKE,
  changesBetween,
  draftOf,
  withDefaultName,
  type FolderDraft,
} from '../../domain/folders/draft';
import { distinctNames } from '../../domain/folders/names';
import { createI18n } from '../../i18n/createI18n';
import {
  countsOf,
  orderedFolders,
} from '../../projections/folders/folderOverview';
import { HOLD_MS } from '../../sync/timing';
import { moveDocuments } from '../documents/moveDocuments';
import { changeFolder } from './changeFolder';
import { createFolders } from './createFolders';
import { deleteFolder } from './deleteFolder';
import { moveToNewFolder } from './moveToNewFolder';
import { reorderFolder } from './reorderFolder';

const ENGLISH = { inbox: 'Inbox', archive: 'Archive' };

let desk: Desk;
let manager: DeskDevice;
let assistant: DeskDevice;

beforeEach(async () => {
  desk = await openDesk();
  ({ manager, assistant } = desk);
});

const draft = (name: string, fields?: Partial<FolderDraft>): FolderDraft => ({
  name,
  icon: 'folder',
  colour: '#C20A0A',
  sortField: 'receivedAt',
  sortDir: 'desc',
  intake: NO_INTAKE,
  ...fields,
});

const foldersOn = ({ workspace }: DeskDevice) =>
  orderedFolders(workspace.records, workspace.me());
const namesOn = (device: DeskDevice) => {
  const shown = distinctNames(foldersOn(device), ENGLISH);
  return foldersOn(device).map(({ id }) => shown.get(id));
};
const named = (name: string) =>
  foldersOn(manager).find(folder => folder.name === name)!;
const placeOf = (id: string, { workspace: { records } } = manager) =>
  records.get('folder', records.get('document', id)!.folderId)?.name;

async function settle() {
  await desk.clock.advance(HOLD_MS);
  await desk.settle();
}

async function add(...drafts: FolderDraft[]) {
  await createFolders(manager.workspace, drafts);
  await settle();
}

async function apart(work: () => Promise<unknown>) {
  manager.goOffline();
  assistant.goOffline();
  await work();
  await desk.clock.advance(HOLD_MS);
  await manager.goOnline();
  await assistant.goOnline();
  await settle();
}

test('a new account has only Inbox and Archive, and new folders go between them', async () => {
  expect(namesOn(manager)).toEqual(['Inbox', 'Archive']);
  await add(draft('  Board  papers '), draft('Legal'));
  expect(namesOn(assistant)).toEqual([
    'Inbox',
    'Board papers',
    'Legal',
    'Archive',
  ]);
});

test('two devices that make the same name offline both keep their folder', async () => {
  await apart(async () => {
    await createFolders(manager.workspace, [draft('Urgent')]);
    await createFolders(assistant.workspace, [draft('Urgent')]);
  });
  expect(namesOn(manager)).toEqual([
    'Inbox',
    'Urgent',
    'Urgent (2)',
    'Archive',
  ]);
  expect(foldersOn(assistant)).toEqual(foldersOn(manager));
});

test('two devices that reorder at once end in one order, with both moves', async () => {
  await add(...['A', 'B', 'C', 'D'].map(name => draft(name)));
  await apart(async () => {
    await reorderFolder(manager.workspace, named('D').id, 0);
    await reorderFolder(assistant.workspace, named('A').id, 3);
    expect(manager.workspace.sync.summary.current().pending).toBe(1);
  });
  expect(namesOn(manager)).toEqual(['D', 'Inbox', 'B', 'C', 'A', 'Archive']);
  expect(namesOn(assistant)).toEqual(namesOn(manager));
});

test('a rename on one device and a new colour on another both stand', async () => {
  await add(draft('Old'));
  const { id } = named('Old');
  const before = draftOf(named('Old'), ENGLISH);
  const edit = (device: DeskDevice, fields: Partial<FolderDraft>) =>
    changeFolder(
      device.workspace,
      id,
      changesBetween(before, { ...before, ...fields }),
    );
  await apart(async () => {
    await edit(manager, { name: 'New' });
    await desk.clock.advance(1000);
    await edit(assistant, { colour: '#000000' });
  });
  expect(named('New')).toMatchObject({ id, colour: '#000000' });
});

test('Inbox reset in Russian follows the language again', async () => {
  const inbox = named('Inbox');
  const russian = { inbox: 'Входящие', archive: 'Архив' };
  await changeFolder(manager.workspace, inbox.id, { name: 'Post' });
  await changeFolder(
    manager.workspace,
    inbox.id,
    withDefaultName({ name: 'Входящие' }, inbox, russian),
  );
  await settle();
  expect(namesOn(assistant)[0]).toBe('Inbox');
});

test('deleting moves the documents to Inbox, and Undo brings all of it back', async () => {
  await add(draft('Signing', { intake: { purposes: ['sign'], senders: [] } }));
  const { id } = await desk.load({ purpose: 'sign' });
  const items = await deleteFolder(manager.workspace, named('Signing').id);
  expect(placeOf(id)).toBe('Inbox');
  expect(await manager.workspace.outbox.undo(items)).toBe(true);
  await settle();
  expect([placeOf(id), placeOf(id, assistant)]).toEqual(['Signing', 'Signing']);
});

test('a document moved offline into a folder that another device deleted ends in Inbox', async () => {
  await add(
    draft('First', { intake: { purposes: ['sign'], senders: [] } }),
    draft('Doomed'),
  );
  const document = await desk.load({ purpose: 'sign' });
  const doomed = named('Doomed').id;
  await apart(async () => {
    await deleteFolder(manager.workspace, doomed);
    await moveDocuments(assistant.workspace, [document], doomed);
    expect(placeOf(document.id, assistant)).toBe('Doomed');
  });
  expect(placeOf(document.id)).toBe('Inbox');
  expect(placeOf(document.id, assistant)).toBe('Inbox');
  expect(assistant.workspace.sync.summary.current()).toMatchObject({
    pending: 0,
    failed: false,
  });
});

test('the first folder that takes a document gets it, and a move by hand stands', async () => {
  await add(
    draft('Signing', { intake: { purposes: ['sign'], senders: [] } }),
    draft('Legal', { intake: { purposes: [], senders: ['legal office'] } }),
  );
  const both = { purpose: 'sign', sender: 'Legal Office' } as const;
  const first = await desk.load(both);
  expect(placeOf(first.id)).toBe('Signing');

  await moveDocuments(manager.workspace, [first], named('Inbox').id);
  await reorderFolder(manager.workspace, named('Legal').id, 0);
  await settle();
  const second = await desk.load(both);
  expect([placeOf(first.id), placeOf(second.id)]).toEqual(['Inbox', 'Legal']);
});

test('a starter set is not offered twice, even in another language', async () => {
  const offered = (language: 'en' | 'ru') =>
    starterDrafts('purpose', foldersOn(manager), createI18n(language).t);
  await add(...offered('ru'));
  expect(placeOf((await desk.load({ purpose: 'sign' })).id)).toBe('На подпись');
  expect(offered('en')).toEqual([]);
});

test('counts follow what each user sees', async () => {
  const { workspace } = manager;
  const past = new Date(desk.clock.now() - 1000).toISOString();
  const [opened, forwarded] = [
    await desk.load(),
    await desk.load({ dueAt: past }),
  ];
  await desk.load({ dueAt: past });
  const update = (
    device: DeskDevice,
    entity: 'document' | 'user',
    payload: { id: string } & Record<string, unknown>,
  ) => device.workspace.outbox.submit([{ entity, op: 'update', payload }]);
  const inboxOn = ({ workspace: at }: DeskDevice) =>
    countsOf(at.records, at.me(), named('Inbox'), at.now());

  await update(manager, 'document', { id: opened.id, status: 'opened' });
  await update(assistant, 'document', {
    id: forwarded.id,
    forwardedByAssistant: true,
  });
  await update(manager, 'user', {
    id: workspace.me().id,
    receiveOnlyForwarded: true,
  });
  await settle();
  expect(inboxOn(assistant)).toEqual({
    total: 3,
    unread: 2,
    waiting: 3,
    overdue: 2,
  });
  expect(inboxOn(manager)).toEqual({
    total: 1,
    unread: 1,
    waiting: 1,
    overdue: 1,
  });
});

it('makes a folder for documents in one step, with one Undo', async () => {
  const { id, folderId: inbox } = await desk.load();
  const { workspace } = assistant;
  const move = () => moveToNewFolder(workspace, draft('Leases'), [id, 'gone']);
  await workspace.outbox.undo((await move()).itemIds);
  expect(foldersOn(assistant)).toHaveLength(2);
  expect(workspace.records.get('document', id)?.folderId).toBe(inbox);

  await move();
  await desk.clock.advance(HOLD_MS);
  await desk.settle();
  const leases = foldersOn(manager).find(({ name }) => name === 'Leases')!;
  expect(manager.workspace.records.get('document', id)?.folderId).toBe(
    leases.id,
  );
});
