import { createListMatcher } from './listMatcher';
import { parseQuery } from './query';
import { respell } from './respell';
import { findWords } from './spans';
import { wordOf } from './tokens';

const PAPERS = {
  lease: 'IN-0041 Warehouse lease, for 18,400 a month from 01.02.2027',
  rent: 'IN-0412 Notice: the rent is 18 a day and 4005 a year',
  roof: 'СЗ-88 Смета на ремонт кровли: 1\u00a0250\u00a0000,50 руб.',
  drill: 'Fire drill during the stocktake, 7300 in all, form F2.05',
  letter: 'О письме по поводу аренды',
};
const match = createListMatcher(Object.entries(PAPERS), ([, text]) => [text]);

test.each([
  ['18400', 'lease'],
  ['1250000', 'roof'],
  ['1250000,50', 'roof'],
  ['7,300', 'drill'],
  ['7 300', 'drill'],
  ['IN-41', 'lease'],
  ['in41', 'lease'],
  ['СЗ-088', 'roof'],
  ['1.2.2027', 'lease'],
  ['Re: FW: Warehouse lease', 'lease'],
  ['IN-0041.pdf', 'lease'],
  ['Fwd: IN-41', 'lease'],
  ['about the warehouse', 'lease'],
  ['о ремонте кровли', 'roof'],
  ['firedrill', 'drill'],
  ['stock take', 'drill'],
  ['warehuose leese', 'lease'],
  ['warhouse 18,400 monht', 'lease'],
  ['смтеа кровил', 'roof'],
])('%j finds only the %s', (text, name) => {
  expect(match(text).map(([found]) => found)).toEqual([name]);
});

test.each([
  '18401',
  'IN-42',
  'IN-410',
  'F2.5',
  '2.1.2027',
  'about',
  'warehouse drill',
  'warehuose drlil',
  'warehuose leese monht',
  'warehuose 18401',
])('%j finds nothing', text => expect(match(text)).toEqual([]));

test('the text that is searched instead has both words mended in place', () => {
  const keys = ['warehouse', 'for', 'lease'].map(word => wordOf(word).key);
  const mended = respell(parseQuery('warhouse for leasse '), {
    begins: start => keys.some(key => key.startsWith(start)),
    has: key => keys.includes(key),
    count: ({ terms }) => +terms.every(({ word }) => keys.includes(word.key)),
  });
  expect(mended?.text.trim()).toBe('warehouse for lease');
});

test('an amount is marked whole', () => {
  const text = 'Row 7 18,400.50 2,150';
  expect(
    findWords(text, ['18400']).map(({ start, end }) => text.slice(start, end)),
  ).toEqual(['18,400.50']);
});
