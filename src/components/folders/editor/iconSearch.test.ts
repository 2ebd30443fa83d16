import { isIconName, knownIcon } from '../glyphs';
import { parseHex } from './hex';
import { ICON_THEMES, searchIcons, suggestIcons } from './iconSearch';

test('every chosen icon is in the font', () => {
  const icons = ICON_THEMES.flatMap(theme => theme.icons);
  expect(icons.filter(icon => !isIconName(icon))).toEqual([]);
});

test.each(['no-such-icon', 'constructor', ''])(
  '%j is drawn as a folder',
  name => expect(knownIcon(name)).toBe('folder'),
);

test.each([
  ['Contracts', 'file-sign'],
  ['Срочно', 'fire'],
  ['СРОЧНЫЕ письма', 'fire'],
  ['Договор аренды', 'file-sign'],
  ['На подпись', 'draw-pen'],
  ['For signature', 'draw-pen'],
  ['Отчеты 2027', 'chart-box'],
  ['HR', 'badge-account-horizontal'],
  ['Суд', 'gavel'],
  ['Financial matters', 'cash'],
  ['Procur', 'cart'],
  ['Bridges', 'bridge'],
  ['For Carol', undefined],
  ['🔥', undefined],
])('%j suggests %s', (name, icon) => expect(suggestIcons(name)[0]).toBe(icon));

test('search reaches the whole set, and the chosen icons in Russian too', () => {
  expect(searchIcons('anchor')[0]).toBe('anchor');
  expect(searchIcons('rocket lau')).toContain('rocket-launch-outline');
  expect(searchIcons('командировка')).toEqual(['airplane']);
  expect(searchIcons('qqqqqq')).toEqual([]);
});

test.each([
  ['#1d4ed8', '#1D4ED8'],
  [' fff ', '#FFFFFF'],
  ['red', undefined],
  ['#12345', undefined],
  ['#1d4ed880', undefined],
])('the hex code %j reads as %s', (typed, colour) =>
  expect(parseHex(typed)).toBe(colour),
);
