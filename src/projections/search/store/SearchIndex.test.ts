import fc from 'fast-check';
import {
  generatePapers,
  generateQueries,
} from '../../../../bench/search/office';
import { plainScan } from '../../../../test/support/plainScan';
import { parseQuery } from '../../../domain/text/query';
import type { TextStore } from '../../../services/ports';
import type { Pace } from '../../../repositories/pace';
import type { Entry, Facets, Filter } from './entry';
import { SearchIndex } from './SearchIndex';

const pace: Pace = { isDue: () => false, rest: async () => {} };
const everything: Filter = { accepts: () => true };

/** Keeps text as UTF-8 does, and can be told to refuse everything after so many more writes. */
function createStore() {
  const values = new Map<string, string>();
  const store = {
    values,
    writesLeft: Infinity,
    reads: 0,
    get(key: string) {
      store.reads++;
      return values.get(key);
    },
    async set(key: string, value: string) {
      if (store.writesLeft-- <= 0) {
        throw new Error('Cut off');
      }
      values.set(key, Buffer.from(value).toString());
    },
    remove: async (key: string) => {
      values.delete(key);
    },
  };
  return store satisfies TextStore;
}

const facetsOf = (finished: boolean): Facets => ({
  kind: 'assignment',
  finished,
});

const WORDS =
  'lease leases leasing least le a an warehouse policy policies café cafe tax тах поставка поставки поставок по пост смета cmeta учёт учет новой и 合 𐐀𐐁 15 0041 2027/0041 15/2347 ab-15'.split(
    ' ',
  );
const words = (maxLength: number) =>
  fc
    .array(fc.constantFrom(...WORDS), { maxLength })
    .map(list => list.join(' '));
const numbers = fc.string({
  unit: fc.constantFrom(...'0115-/aАВb𐐀'),
  maxLength: 7,
});
const ids = fc.nat(120).map(at => `e${at}`);

const entries = fc
  .record({
    id: ids,
    number: numbers,
    fields: fc.tuple(
      ...[3, 1, 2, 8].map(most => fc.array(words(most), { maxLength: 2 })),
    ),
    receivedAt: fc.nat(30),
    dueAt: fc.option(fc.nat(30)),
    facets: fc.boolean().map(facetsOf),
  })
  .map((entry): Entry => ({
    ...entry,
    fields: entry.fields as unknown as Entry['fields'],
    links: [],
    print: 1,
  }));

const steps = fc.record({
  put: fc.uniqueArray(entries, {
    selector: ({ id }) => id,
    maxLength: 40,
    size: 'max',
  }),
  retag: fc.array(
    fc.tuple(ids, fc.option(fc.boolean().map(facetsOf), { freq: 2 })),
    { maxLength: 30 },
  ),
  tidy: fc.constantFrom('busy' as const, 'idle' as const, null),
  cutAfter: fc.option(fc.nat(6), { freq: 2 }),
  restart: fc.boolean(),
});

const periods = fc.oneof(
  { weight: 3, arbitrary: fc.constant(undefined) },
  fc.record({ from: fc.nat(10), to: fc.integer({ min: 10, max: 30 }) }),
);
const searches = fc.record({
  text: fc.oneof(
    numbers,
    fc
      .tuple(words(2), words(1), fc.nat(5))
      .map(
        ([whole, last, cut]) =>
          `${whole} ${Array.from(last).slice(0, cut).join('')}`,
      ),
  ),
  limit: fc.constantFrom(3, 1000),
  finished: fc.option(fc.boolean(), { freq: 2 }),
  received: periods,
  due: periods,
});

test('agrees with a plain scan after any run of adds, edits, deletes, failed writes and restarts', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(steps, { minLength: 1, maxLength: 8 }),
      fc.array(searches, { minLength: 8, maxLength: 8 }),
      async (run, tried) => {
        const store = createStore();
        const model = new Map<string, Entry>();
        let index = new SearchIndex(store);
        for (const [
          at,
          { put, retag: pairs, tidy, cutAfter, restart },
        ] of run.entries()) {
          const retag = new Map(pairs);
          store.writesLeft = cutAfter ?? Infinity;
          try {
            await index.update({ put, retag, checkpoint: `${at}` }, pace);
            while (tidy && (await index.tidy(tidy, pace))) {}
          } catch (error) {
            expect(error).toEqual(new Error('Cut off'));
          }
          index = restart ? new SearchIndex(store) : index;
          if (index.checkpoint() === `${at}`) {
            retag.forEach((facets, id) =>
              facets && model.has(id)
                ? model.set(id, { ...model.get(id)!, facets })
                : model.delete(id),
            );
            put.forEach(entry => model.set(entry.id, entry));
          }
          for (const { text, limit, finished, received, due } of tried) {
            const filter: Filter = {
              accepts: facets =>
                finished === null ||
                (facets.kind === 'assignment' && facets.finished === finished),
              received,
              due,
            };
            const found = index.search({
              text,
              visible: everything,
              filter,
              limit,
            });
            const expected = plainScan(model.values(), found.query, filter);
            expect(found.ids).toEqual(expected.slice(0, limit));
            expect(found.total()).toBe(expected.length);
            if (found.respelled) {
              expect(
                plainScan(model.values(), parseQuery(text), everything),
              ).toEqual([]);
            }
          }
        }
      },
    ),
    { seed: 6, numRuns: 60 },
  ));

describe('with a thousand office documents', () => {
  const papers = generatePapers(1000, 200);
  const all = papers.map(
    ({ id, number, title, sender, text, receivedAt }): Entry => ({
      id,
      number,
      fields: [[title], [sender], [], [text]],
      links: [],
      receivedAt,
      dueAt: null,
      print: 1,
      facets: facetsOf(false),
    }),
  );
  const store = createStore();
  const search = (index: SearchIndex, text: string) =>
    index.search({ text, visible: everything, filter: everything, limit: 50 });

  beforeAll(async () => {
    const index = new SearchIndex(store);
    for (let at = 0; at < all.length; at += 90) {
      await index.update({ put: all.slice(at, at + 90) }, pace);
      while (await index.tidy('busy', pace)) {}
    }
  });

  test('agrees with a plain scan keystroke by keystroke', () => {
    const index = new SearchIndex(store);
    for (const query of generateQueries(papers, 12)) {
      for (let typed = 1; typed <= query.length; typed += typed < 5 ? 1 : 4) {
        const text = query.slice(0, typed);
        const expected = plainScan(all, parseQuery(text), everything);
        const found = search(index, text);
        expect([text, found.ids, found.total()]).toEqual([
          text,
          expected.slice(0, 50),
          expected.length,
        ]);
      }
    }
  });

  test('reads only a few of its pages for the first result', async () => {
    const writer = new SearchIndex(store);
    while (await writer.tidy('idle', pace)) {}
    store.reads = 0;
    expect(search(new SearchIndex(store), papers[500]!.number).ids[0]).toBe(
      papers[500]!.id,
    );
    expect(store.reads).toBeLessThan(store.values.size / 5);
  });

  test('uses its keys again, and keeps no word of what was removed', async () => {
    const index = new SearchIndex(store);
    const keys = store.values.size;
    for (const entry of all.slice(0, 30)) {
      await index.update({ put: [entry] }, pace);
      while (await index.tidy('idle', pace)) {}
    }
    expect(store.values.size).toBe(keys);
    await index.update(
      { retag: new Map(all.map(({ id }) => [id, null])) },
      pace,
    );
    expect([...store.values.values()].join('')).not.toContain('budget');
  });
});
