import { parseQuery } from './query';
import {
  createSieve,
  findPhrases,
  hitsIn,
  joinSpans,
  spansInNumber,
} from './spans';
import type { Span } from './tokens';

const cut = (text: string, spans: Span[]) =>
  spans.map(({ start, end }) => text.slice(start, end));

test.each([
  ['Café, CAFE and cafe\u0301', 'cafe', ['Café', 'CAFE', 'cafe\u0301']],
  ['об учёте, об УЧЕТЕ', 'учете', ['учёте', 'УЧЕТЕ']],
  ['новои\u0306 схеме', 'новой', ['новои\u0306']],
  ['the ware-\nhouse\nlease', 'warehouse lease', ['ware-\nhouse\nlease']],
  ['😀 ﬁnal (c++)', 'final (c++', ['ﬁnal (c++']],
  ['АВ-310', 'ab-310', ['АВ-310']],
  ['anything', ' ', []],
])('in %j the phrase %j is found', (text, phrase, found) => {
  expect(cut(text, findPhrases(text, [phrase]))).toEqual(found);
});

test.each([
  ['Leasing the leased lease', 'leases x', ['Leasing', 'leased', 'lease']],
  ['Our policy', 'policies', ['policy']],
  ['График поставок', 'поставка', ['поставок']],
  ['as letter IN-2027/0041 says', '0041', ['0041']],
  ['as letter IN-2027/0041 says', '20270041', ['2027/0041']],
  ['the ware-\nhouse', 'warehouse', ['ware-\nhouse']],
  ['the manager’s desk', "manager's", ['manager']],
])('in %j the query %j marks its words', (text, typed, marked) => {
  const { terms } = parseQuery(typed);
  const hits = hitsIn(text, terms);
  expect(cut(text, joinSpans(hits))).toEqual(marked);
  expect(createSieve(terms)(text)).toBeGreaterThanOrEqual(
    new Set(hits.map(({ term }) => term)).size,
  );
});

test.each([
  ['01-15/2347-к', '15 234', ['15/234']],
  ['IN-2027/0041', 'lease 0041', ['0041']],
  ['АВ-310', 'No. ab310', ['АВ-310']],
  ['MEM-177', 'MEM-77', []],
])('in the number %j the query %j marks its part', (number, typed, marked) => {
  expect(cut(number, spansInNumber(number, parseQuery(typed)))).toEqual(marked);
});
