import fc from 'fast-check';
import {
  openDesk,
  type Desk,
  type DeskDevice,
} from '../../../test/support/desk';
import { plainScan } from '../../../test/support/plainScan';
import { searchIn } from '../../../test/support/searching';
import type { Entity } from '../../domain/entities';
import type { Op } from '../../domain/outboxItem';
import type { Doc } from '../../domain/records/document';
import { entryIdOfAssignment, entryOf } from '../../projections/search/entries';
import { explain } from '../../projections/search/explain';
import { documentPassages } from '../../projections/search/passages';
import { RECENT_DOCUMENTS } from '../../repositories/shelving';
import { findPageSnippet } from './findPageSnippet';
import { recentSearches, rememberSearch } from './recentSearches';
import { requestOf, saveSearch, unsaveSearch } from './savedSearches';
import { searchOf } from './searchOf';

let desk: Desk;
let manager: DeskDevice;
let serial = 0;

beforeEach(async () => {
  desk = await openDesk();
  manager = desk.manager;
});

async function act(device: DeskDevice, entity: Entity, op: Op, fields: object) {
  const payload = { id: `r${++serial}`, ...fields };
  await device.workspace.outbox.submit([{ entity, op, payload }]);
  return payload.id;
}

const annotate = (documentId: string, text: string) =>
  act(manager, 'annotation', 'create', {
    documentId,
    page: 2,
    type: 'stamp',
    geometry: {},
    text,
  });

const found = async (text: string, filters = {}) =>
  (await searchIn(manager, text, filters)).names;

/** The snippet that a document's card shows, with its marks in brackets. */
async function snippetOf(document: Doc, text: string) {
  const { workspace } = manager;
  const { query } = await searchIn(manager, text);
  const now = workspace.records.get('document', document.id)!;
  const why = explain(
    now,
    () => documentPassages(workspace.records, now),
    query,
  );
  const snippet =
    why.inPages.length > 0
      ? await findPageSnippet(workspace, now.id, query, why.inPages)
      : why.snippet;
  const marked = snippet?.spans.reduceRight(
    (words, { start, end }) =>
      `${words.slice(0, start)}[${words.slice(start, end)}]${words.slice(end)}`,
    snippet.text,
  );
  return snippet && [snippet.source, snippet.page, marked];
}

test('orders by number, title, sender, own words and page text, the newest first within each', async () => {
  const load = async (options: Parameters<Desk['load']>[0]) => {
    await desk.clock.advance(1000);
    return desk.load(options);
  };
  await load({ number: 'OAK-1' });
  await load({ number: 'T-old', title: 'Oak desks' });
  await load({ number: 'T-new', title: 'Oak chairs' });
  await load({ number: 'S', sender: 'Oak Ltd' });
  await annotate((await load({ number: 'A' })).id, 'Ask about oak');
  await load({ number: 'P', pageTexts: ['Made of oak'] });
  expect(await found('oak')).toEqual([
    'OAK-1',
    'T-new',
    'T-old',
    'S',
    'A',
    'P',
  ]);
});

test('finds every kind of own words, offline, and says where they are from', async () => {
  const lawyer = desk.server.addContact('Quentin Zorn');
  const reviewed = await desk.load({ number: 'R', purpose: 'review' });
  const rejected = await desk.load({ number: 'J' });
  await act(desk.assistant, 'document', 'update', {
    id: rejected.id,
    note: 'Cheaper elsewhere',
  });
  const resolution = await act(manager, 'resolution', 'create', {
    documentId: reviewed.id,
    text: 'Renegotiate the rent',
    executorIds: [lawyer.id],
  });
  await desk.settle();
  await act(desk.assistant, 'resolution', 'update', {
    id: resolution,
    transcript: 'Three years at most',
  });
  await desk.settle();
  manager.goOffline();
  await annotate(reviewed.id, 'Check clause four');
  await act(manager, 'decision', 'create', {
    documentId: rejected.id,
    kind: 'rejected',
    comment: 'Unjustified',
  });
  await act(manager, 'assignment', 'create', {
    documentId: rejected.id,
    title: 'Find another supplier',
    executorIds: [lawyer.id],
  });
  await act(manager, 'assignment', 'create', {
    title: 'Book the hall',
    text: 'With a projector',
    executorIds: [lawyer.id],
  });

  for (const [text, document, snippet] of [
    ['rent', reviewed, ['resolution', undefined, 'Renegotiate the [rent]']],
    ['year', reviewed, ['transcript', undefined, 'Three [years] at most']],
    [
      'zorn rent',
      reviewed,
      ['resolution', undefined, 'Renegotiate the [rent]'],
    ],
    ['clause', reviewed, ['annotation', 2, 'Check [clause] four']],
    ['unjust', rejected, ['comment', undefined, '[Unjustified]']],
    ['cheaper', rejected, ['note', undefined, '[Cheaper] elsewhere']],
    [
      'supplier',
      rejected,
      ['assignment', undefined, 'Find another [supplier]'],
    ],
  ] as const) {
    expect([await found(text), await snippetOf(document, text)]).toEqual([
      [document.number],
      snippet,
    ]);
  }
  expect(await searchIn(manager, 'quentin')).toMatchObject({
    documents: 2,
    assignments: 1,
  });
  expect(await found('projector')).toEqual(['Book the hall']);

  desk.server.write([
    {
      entity: 'contact',
      id: lawyer.id,
      record: { ...lawyer, name: 'Quentin Yates' },
    },
  ]);
  await manager.goOnline();
  expect([(await found('yates')).length, await found('zorn')]).toEqual([3, []]);
});

test('a hit in the text names the page that has the most of the words, as typed', async () => {
  const filler = 'Nothing of interest is said here at all. '.repeat(60);
  const pages = Array.from({ length: 120 }, () => filler);
  pages[4] = 'The leases of others';
  pages[99] = `${filler}As letter 0041 says, the lease ends in March. ${filler}`;
  const document = await desk.load({ title: 'Budget note', pageTexts: pages });
  expect(await snippetOf(document, 'budget')).toBeUndefined();
  expect((await snippetOf(document, 'leases'))?.[1]).toBe(5);
  expect((await snippetOf(document, 'lease'))?.[1]).toBe(100);
  expect(await snippetOf(document, 'budget leasing 0041')).toEqual([
    'page',
    100,
    '…here at all. As letter [0041] says, the [lease] ends in March. Nothing of interest is said…',
  ]);
});

test('a document hidden from the manager is in no result, count, suggestion or respelling', async () => {
  const hidden = await desk.load({
    number: 'H',
    title: 'Confidential merger',
    purpose: 'sign',
  });
  await act(manager, 'user', 'update', {
    id: manager.user.id,
    receiveOnlyForwarded: true,
  });
  for (const [text, filters] of [
    ['merger', {}],
    ['mreger', {}],
    ['merger', { purpose: 'review' }],
    ['', { purpose: 'sign' }],
  ] as const) {
    expect(await searchIn(manager, text, filters)).toMatchObject({
      ids: [],
      documents: 0,
      respelled: false,
      waysOut: [],
      withoutText: 0,
    });
  }
  expect((await searchIn(desk.assistant, 'merger')).names).toEqual(['H']);
  await act(desk.assistant, 'document', 'update', {
    id: hidden.id,
    forwardedByAssistant: true,
  });
  await desk.settle();
  expect(await found('merger')).toEqual(['H']);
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

  expect(await found('', { purpose: 'sign' })).toEqual(['late']);
  expect(await found('', { overdue: true })).toEqual(['late']);
  expect(await found('', { status: 'done' })).toEqual(['done']);
  expect(await found('', { folderId: late.folderId })).toEqual(['new', 'late']);
  expect(
    await found('', { dates: { field: 'received', preset: 'thisMonth' } }),
  ).toEqual(['new']);
  expect(
    await found('', { dates: { field: 'due', preset: 'next7Days' } }),
  ).toEqual(['new']);
  expect(
    await found('lease', {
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

test('page text is asked for until the server has read it, and leaves with its document', async () => {
  const fileText = jest.spyOn(manager.api, 'fileText').mockResolvedValue(null);
  const document = await desk.load({
    number: 'S',
    pageTexts: ['A scanned sequencer'],
  });
  expect(await searchIn(manager, 'sequencer')).toMatchObject({
    ids: [],
    withoutText: 1,
  });
  await desk.clock.advance(10 * 60_000);
  expect(fileText.mock.calls.length).toBeLessThan(25);
  fileText.mockRestore();
  await desk.clock.advance(60_000);
  manager.goOffline();
  await manager.restart();
  expect(await searchIn(manager, 'sequencer')).toMatchObject({
    names: ['S'],
    withoutText: 0,
  });

  desk.server.withdraw(document.id);
  await manager.goOnline();
  expect([await found('sequencer'), manager.disk.texts.size]).toEqual([[], 0]);
});

test('a full disk is reported, and the index catches up once there is room', async () => {
  await desk.load({ number: 'old', title: 'Lease' });
  await found('');
  const { state } = searchOf(manager.workspace);
  await annotate(manager.workspace.records.all('document')[0]!.id, 'Penalty');
  manager.goOffline();
  manager.disk.capacity = 0;
  expect([
    await found('penalty'),
    await found('lease'),
    state.current().failed,
  ]).toEqual([[], ['old'], true]);
  manager.disk.capacity = Infinity;
  await desk.clock.advance(30_000);
  expect([state.current().failed, await found('penalty')]).toEqual([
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
  await desk.settle();
  await found('');
  await desk.clock.advance(10_000);

  await manager.restart();
  const read = jest.spyOn(manager.workspace.ports.storage.texts, 'read');
  expect((await searchIn(manager, 'charter')).ids).toEqual([documents[0]!.id]);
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
            await annotate(document.id, text);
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
        expect(await found('', { status: 'done' })).toHaveLength(
          records.archiveCount().all,
        );
      },
    ),
    { seed: 6, numRuns: 40 },
  ));
