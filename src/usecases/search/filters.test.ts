import {
  openDesk,
  type Desk,
  type DeskDevice,
} from '../../../test/support/desk';
import { act, found, searchIn } from '../../../test/support/searching';
import { recentSearches, rememberSearch } from './recentSearches';
import { requestOf, saveSearch, unsaveSearch } from './savedSearches';

let desk: Desk;
let manager: DeskDevice;

beforeEach(async () => {
  desk = await openDesk();
  manager = desk.manager;
});

test('filters work alone and together, and an empty result says which to drop', async () => {
  const late = await desk.load({
    number: 'late',
    title: 'Lease',
    purpose: 'sign',
    dueAt: '2027-03-12T12:00:00.000Z',
  });
  const done = await desk.load({
    number: 'done',
    title: 'Lease',
    dueAt: '2027-03-12T12:00:00.000Z',
  });
  await act(manager, 'decision', 'create', {
    documentId: done.id,
    kind: 'approved',
  });
  manager.goOffline();
  desk.assistant.goOffline();
  await desk.clock.advance(30 * 86_400_000);
  await manager.goOnline();
  await desk.load({
    number: 'new',
    title: 'Least',
    dueAt: '2027-04-12T12:00:00.000Z',
  });

  expect(await found(manager, '', { purpose: 'sign' })).toEqual(['late']);
  expect(await found(manager, '', { overdue: true })).toEqual(['late']);
  expect(await found(manager, '', { status: 'done' })).toEqual(['done']);
  expect(await found(manager, '', { folderId: late.folderId })).toEqual([
    'new',
    'late',
  ]);
  expect(
    await found(manager, '', {
      dates: { field: 'received', preset: 'thisMonth' },
    }),
  ).toEqual(['new']);
  expect(
    await found(manager, '', { dates: { field: 'due', preset: 'next7Days' } }),
  ).toEqual(['new']);
  expect(
    await found(manager, 'lease', {
      purpose: 'approve',
      dates: { field: 'due', to: '2027-03-20' },
    }),
  ).toEqual(['done']);

  const thisMonth = { field: 'received', preset: 'thisMonth' } as const;
  expect(
    await searchIn(manager, 'lease', { purpose: 'approve', dates: thisMonth }),
  ).toMatchObject({
    ids: [],
    respelled: false,
    waysOut: [{ drop: ['dates'], count: 1 }],
  });
  expect(
    (await searchIn(manager, 'lease', { purpose: 'review', dates: thisMonth }))
      .waysOut,
  ).toEqual([{ drop: ['purpose', 'dates'], count: 2 }]);
});

test('recent searches stay on the device, and saved ones follow the user', async () => {
  const { workspace } = manager;
  const search = {
    text: 'lease',
    filters: { purpose: 'sign', status: undefined },
  } as const;
  for (const each of [
    search,
    { text: '№', filters: {} },
    { text: 'rent', filters: {} },
    { ...search, text: ' Lease ' },
  ]) {
    await rememberSearch(workspace, each);
  }
  expect(recentSearches(workspace).map(({ text }) => text)).toEqual([
    'Lease',
    'rent',
  ]);

  await saveSearch(workspace, search);
  const other = (await desk.addDevice(manager.user)).workspace;
  const saved = () =>
    other.records
      .get('settings', manager.user.id)
      ?.savedSearches?.map(requestOf);
  expect([saved(), recentSearches(other)]).toEqual([[search], []]);
  await unsaveSearch(other, search);
  expect(saved()).toEqual([]);
});
