import fc from 'fast-check';
import {
  openDesk,
  type Desk,
  type DeskDevice,
} from '../../../test/support/desk';
import { create, update } from '../../../test/support/intents';
import { plainScan } from '../../../test/support/plainScan';
import {
  act,
  annotate,
  found,
  searchIn,
} from '../../../test/support/searching';
import type { Doc } from '../../domain/records/document';
import { MAX_TEXT_KEYS } from '../../domain/wire';
import { entryIdOfAssignment, entryOf } from '../../projections/search/entries';
import { RECENT_DOCUMENTS } from '../../repositories/shelving';
import { searchOf } from './searchOf';

let desk: Desk;
let manager: DeskDevice;

beforeEach(async () => {
  desk = await openDesk();
  manager = desk.manager;
});

test('page text is asked for until the server has read it, and leaves with its document', async () => {
  const fileTexts = jest
    .spyOn(manager.api, 'fileTexts')
    .mockImplementation(async keys => ({ texts: [], pending: [...keys] }));
  const document = await desk.load({
    number: 'S',
    pageTexts: ['A scanned sequencer'],
  });
  expect(await searchIn(manager, 'sequencer')).toMatchObject({
    ids: [],
    withoutText: 1,
  });
  await desk.clock.advance(10 * 60_000);
  expect(fileTexts.mock.calls.length).toBeLessThan(25);
  fileTexts.mockRestore();
  await desk.clock.advance(60_000);
  manager.goOffline();
  await manager.restart();
  expect(await searchIn(manager, 'sequencer')).toMatchObject({
    names: ['S'],
    withoutText: 0,
  });

  desk.server.withdraw(document.id);
  await manager.goOnline();
  expect([await found(manager, 'sequencer'), manager.disk.texts.size]).toEqual([
    [],
    0,
  ]);
});

test('texts come many to a request, and one that was still being read goes ahead of a backlog', async () => {
  const requests: (readonly string[])[] = [];
  const start = desk.clock.now();
  jest
    .spyOn(desk.clock, 'now')
    .mockImplementation(() => start + requests.length * 1000);
  jest.spyOn(manager.api, 'fileTexts').mockImplementation(async keys => {
    const pending = requests.push(keys) === 1 ? keys.slice(0, 1) : [];
    // The reply has room for only half of what is asked.
    const sent = keys.slice(pending.length, MAX_TEXT_KEYS / 2);
    return { texts: sent.map(fileKey => ({ fileKey, pages: [] })), pending };
  });
  Array.from({ length: 350 }, () => desk.admit());
  await desk.settle();
  expect((await searchIn(manager, 'document')).withoutText).toBe(0);
  expect(requests.map(keys => keys.length)).toEqual([200, 200, 151, 51]);
  expect(requests[2]![0]).toBe(requests[0]![0]);
});

test('a full disk is reported, and the index catches up once there is room', async () => {
  await desk.load({ number: 'old', title: 'Lease' });
  await found(manager, '');
  const { state } = searchOf(manager.workspace);
  await annotate(
    manager,
    manager.workspace.records.all('document')[0]!.id,
    'Penalty',
  );
  manager.goOffline();
  manager.disk.capacity = 0;
  expect([
    await found(manager, 'penalty'),
    await found(manager, 'lease'),
    state.current().failed,
  ]).toEqual([[], ['old'], true]);
  manager.disk.capacity = Infinity;
  await desk.clock.advance(30_000);
  expect([state.current().failed, await found(manager, 'penalty')]).toEqual([
    false,
    ['old'],
  ]);
});

test('old archived documents are found after a restart without the archive or any page text being read', async () => {
  const documents: Doc[] = [];
  for (let at = 0; at < 2 * RECENT_DOCUMENTS + 20; at++) {
    const document = desk.admit({
      pageTexts: [at === 0 ? 'Ancient charter' : 'Routine'],
    });
    const receivedAt = new Date(Date.UTC(2020, 0, 1 + at)).toISOString();
    documents.push({
      ...document,
      receivedAt,
      status: 'done',
      folderId: `${document.managerId}-archive`,
    });
  }
  desk.server.write(
    documents.map(record => ({ entity: 'document', id: record.id, record })),
  );
  for (const intent of [
    create('assignment', {
      id: 'closed',
      documentId: documents[1]!.id,
      title: 'Bind it',
      executorIds: [desk.assistant.user.id],
    }),
    update('assignment', 'closed', { status: 'done' }),
  ]) {
    desk.server.push(manager.user, { ...intent, id: intent.op });
  }
  await desk.settle();
  await found(manager, '');
  await desk.clock.advance(10_000);

  await manager.restart();
  const read = jest.spyOn(manager.workspace.ports.storage.texts, 'read');
  expect((await searchIn(manager, 'charter')).ids).toEqual([documents[0]!.id]);
  expect((await searchIn(manager, 'bind')).ids).toContain('assignment:closed');
  expect(manager.workspace.records.get('assignment', 'closed')).toBeUndefined();
  expect([manager.workspace.records.isArchiveOpen(), read.mock.calls]).toEqual([
    false,
    [],
  ]);

  // Killed after sync has stored the change, and before search has seen it.
  await manager.restart();
  desk.server.withdraw(documents[0]!.id);
  await desk.settle();
  await manager.restart();
  expect((await searchIn(manager, 'charter')).ids).toEqual([]);
});

const WORDS = ['lease', 'rent', 'смета', 'hall'];
const word = fc.constantFrom(...WORDS);
const events = fc.record({
  kind: fc.constantFrom(
    'load',
    'load',
    'annotate',
    'edit',
    'erase',
    'close',
    'assign',
    'withdraw',
    'sync',
    'restart',
  ),
  text: word,
  page: word,
  pick: fc.nat(),
  /** How many turns the indexer gets before the next event. */
  turns: fc.nat(4),
});

test('agrees with a plain scan of the records, wherever a kill cuts the indexing short', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(events, { minLength: 5, maxLength: 25 }),
      async run => {
        desk = await openDesk();
        manager = desk.manager;
        const pagesOf = new Map<string, string[]>();
        for (const { kind, text, page, pick, turns } of run) {
          const { records } = manager.workspace;
          searchOf(manager.workspace);
          const any = <T>(list: readonly T[]) => list[pick % list.length];
          const document = any(records.all('document'));
          const annotation = any(records.all('annotation'));
          if (kind === 'load') {
            pagesOf.set(
              (await desk.load({ title: text, pageTexts: [page] })).id,
              [page],
            );
          } else if (kind === 'annotate' && document) {
            await annotate(manager, document.id, text);
          } else if ((kind === 'edit' || kind === 'erase') && annotation) {
            await act(
              manager,
              'annotation',
              kind === 'edit' ? 'update' : 'delete',
              { id: annotation.id, text },
            );
          } else if (
            kind === 'close' &&
            document &&
            document.status !== 'done'
          ) {
            await act(manager, 'decision', 'create', {
              documentId: document.id,
              kind: 'approved',
              comment: text,
            });
          } else if (kind === 'assign') {
            await act(manager, 'assignment', 'create', {
              documentId: turns % 2 ? document?.id : null,
              title: text,
              executorIds: [desk.assistant.user.id],
            });
          } else if (kind === 'withdraw' && document) {
            desk.server.withdraw(document.id);
            await manager.workspace.sync.run();
          } else {
            await (kind === 'restart' ? manager.restart() : desk.settle());
          }
          for (let turn = 0; turn < turns; turn++) {
            await new Promise(setImmediate);
          }
        }

        await desk.settle();
        await desk.clock.advance(60_000);
        const { records } = manager.workspace;
        const entries = [
          ...records.all('document').map(({ id }) => id),
          ...records.all('assignment').map(({ id }) => entryIdOfAssignment(id)),
        ]
          .flatMap(id => entryOf(records, id, true) ?? [])
          .map(({ fields: [title, sender, own], ...entry }) => ({
            ...entry,
            fields: [title, sender, own, pagesOf.get(entry.id) ?? []] as const,
          }));
        for (const text of WORDS) {
          const { ids, query } = await searchIn(manager, text);
          expect(ids).toEqual(
            plainScan(entries, query, { accepts: () => true }),
          );
        }
        expect(await found(manager, '', { status: 'done' })).toHaveLength(
          records.archiveCount().all,
        );
      },
    ),
    { seed: 6, numRuns: 40 },
  ));
