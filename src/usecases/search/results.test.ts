import {
  openDesk,
  type Desk,
  type DeskDevice,
} from '../../../test/support/desk';
import {
  act,
  annotate,
  found,
  searchIn,
} from '../../../test/support/searching';
import type { Doc } from '../../domain/records/document';
import { explain } from '../../projections/search/explain';
import { documentPassages } from '../../projections/search/passages';
import { findPageSnippet } from './findPageSnippet';

let desk: Desk;
let manager: DeskDevice;

beforeEach(async () => {
  desk = await openDesk();
  manager = desk.manager;
});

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
  await annotate(manager, (await load({ number: 'A' })).id, 'Ask about oak');
  await load({ number: 'P', pageTexts: ['Made of oak'] });
  expect(await found(manager, 'oak')).toEqual([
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
  await annotate(manager, reviewed.id, 'Check clause four');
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
  ] as const) {
    expect([
      await found(manager, text),
      await snippetOf(document, text),
    ]).toEqual([[document.number], snippet]);
  }
  expect([
    await found(manager, 'supplier'),
    await snippetOf(rejected, 'supplier'),
  ]).toEqual([
    ['Find another supplier', rejected.number],
    ['assignment', undefined, 'Find another [supplier]'],
  ]);
  expect(await searchIn(manager, 'quentin')).toMatchObject({
    documents: 2,
    assignments: 2,
  });
  expect(await found(manager, 'projector')).toEqual(['Book the hall']);

  desk.server.write([
    {
      entity: 'contact',
      id: lawyer.id,
      record: { ...lawyer, name: 'Quentin Yates' },
    },
  ]);
  await manager.goOnline();
  expect([
    (await found(manager, 'yates')).length,
    await found(manager, 'zorn'),
  ]).toEqual([4, []]);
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
  expect(await found(manager, 'merger')).toEqual(['H']);
});
