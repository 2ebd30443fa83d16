import fc from 'fast-check';
import { openDesk, type Desk } from '../../../test/support/desk';
import { approval } from '../../../test/support/intents';
import { archiveIdOf } from '../../domain/desk';
import {
  sortDocuments,
  type Keyed,
  type Sort,
} from '../../domain/folders/sorting';
import type { Doc } from '../../domain/records/document';
import { put } from '../../domain/rules/rule';
import { RECENT_DOCUMENTS } from '../../repositories/shelving';
import { ArchiveOrder } from './ArchiveOrder';
import { resort } from './resort';

const ARCHIVED = 1500;
const NEWEST: Sort = { sortField: 'receivedAt', sortDir: 'desc' };
const BY_TITLE: Sort = { sortField: 'title', sortDir: 'asc' };
const any = () => true;
const idsOf = (documents: readonly Doc[]) => documents.map(({ id }) => id);

let desk: Desk;
let archived: Doc[];

beforeEach(async () => {
  desk = await openDesk();
  desk.assistant.goOffline();
  const model = desk.admit();
  archived = Array.from({ length: ARCHIVED }, (_, n) => ({
    ...model,
    id: `old${n}`,
    number: `N-${(n * 31) % ARCHIVED}`,
    title: `Order ${(n * 7) % 900}`,
    // A register's documents share one moment.
    receivedAt: new Date(Date.UTC(2020, 0, 1 + (n % 5))).toISOString(),
    status: 'done',
    folderId: archiveIdOf(model.managerId),
  }));
  desk.server.write(archived.map(each => put('document', each)));
  await desk.settle();
});

async function opened(sort: Sort) {
  const { records, local, ports, me } = await desk.manager.restart();
  const parts = { records, local, clock: ports.clock };
  const order = new ArchiveOrder(parts, archiveIdOf(me().id), sort);
  order.watch(error => {
    throw error;
  });
  return { order, records, listed: () => idsOf(order.documents.current()) };
}

const expected = (sort: Sort, count?: number) =>
  idsOf(sortDocuments(archived, sort)).slice(0, count);

test('the newest come at once, and the older only when the list reaches them', async () => {
  const { order, records, listed } = await opened(NEWEST);
  expect(listed()).toEqual(expected(NEWEST, RECENT_DOCUMENTS));
  await order.reach(RECENT_DOCUMENTS, any);
  expect(records.isArchiveOpen()).toBe(false);
  await order.reach(RECENT_DOCUMENTS + 1, any);
  expect(listed()).toEqual(expected(NEWEST));
});

test('another order is read in full once, and then opens from its remembered top', async () => {
  const first = await opened(BY_TITLE);
  expect(first.listed()).toEqual([]);
  await first.order.reach(1, any);
  expect(first.listed()).toEqual(expected(BY_TITLE));

  const { order, records, listed } = await opened(BY_TITLE);
  await order.reach(15, any);
  expect(listed()).toEqual(expected(BY_TITLE, 30));
  expect(records.isArchiveOpen()).toBe(false);
  const { id } = await desk.load({ title: 'Agenda' });
  await desk.manager.workspace.outbox.submit([approval(id)]);
  expect(listed()).toEqual([id, ...expected(BY_TITLE, 30)]);
});

test('a remembered top is not trusted once older documents have changed', async () => {
  await (await opened(BY_TITLE)).order.reach(1, any);
  const early = { ...archived[0]!, title: 'Agenda' };
  const more = archived
    .slice(0, 500)
    .map(each => ({ ...early, id: `more-${each.id}` }));
  archived.push(...more);
  desk.server.write(more.map(each => put('document', each)));
  await desk.settle();
  const { order, listed } = await opened(BY_TITLE);
  await order.reach(1, any);
  expect(listed()).toEqual(expected(BY_TITLE));
});

test('a full list follows an action and its Undo', async () => {
  const { order, listed } = await opened(BY_TITLE);
  await order.reach(1, any);
  const { outbox } = desk.manager.workspace;
  const { id } = await desk.load({ title: 'Agenda' });
  const items = await outbox.submit([approval(id)], { hold: true });
  await desk.clock.advance(0);
  expect(listed()).toEqual([id, ...expected(BY_TITLE)]);
  await outbox.undo(items);
  await desk.clock.advance(0);
  expect(listed()).toEqual(expected(BY_TITLE));
});

test('a document whose decision was undone leaves the remembered top', async () => {
  const { id } = await desk.load({ title: 'Agenda' });
  desk.manager.goOffline();
  const items = await desk.manager.workspace.outbox.submit([approval(id)]);
  await (await opened(BY_TITLE)).order.reach(1, any);
  const { order, listed } = await opened(BY_TITLE);
  await order.reach(1, any);
  await desk.manager.workspace.outbox.undo(items);
  expect(listed()).toEqual(expected(BY_TITLE, 29));
});

test('sorting in slices agrees with sorting at once, whatever changed in between', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.nat(ARCHIVED), fc.nat(ARCHIVED)), { maxLength: 4 }),
      fc.record({
        sortField: fc.constantFrom('title', 'receivedAt', 'dueAt'),
        sortDir: fc.constantFrom('asc', 'desc'),
      }),
      async (ranges, sort) => {
        const pace = { isDue: () => true, rest: async () => {} };
        let sorted: Keyed[] = [];
        for (const range of ranges) {
          const some = archived.slice(...range);
          sorted = await resort(sorted, some, sort, pace);
          expect(idsOf(sorted.map(({ document }) => document))).toEqual(
            idsOf(sortDocuments(some, sort)),
          );
        }
      },
    ),
    { seed: 1, numRuns: 20 },
  ));
