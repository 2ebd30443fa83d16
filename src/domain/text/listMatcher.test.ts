import { createListMatcher } from './listMatcher';

const people = [
  { name: 'Anna Weiß', position: 'Head of Legal' },
  { name: 'Пётр Иванов', position: 'Отдел закупок' },
  { name: 'Legal department', position: null },
  { name: 'José Álvarez', position: 'Warehouse 12' },
];
const match = createListMatcher(people, ({ name, position }) => [
  name,
  position,
]);

test.each([
  ['', people.map(({ name }) => name)],
  ['legal', ['Legal department', 'Anna Weiß']],
  ['weiss an', ['Anna Weiß']],
  ['ив пет', ['Пётр Иванов']],
  ['иванову', ['Пётр Иванов']],
  ['закупки', ['Пётр Иванов']],
  ['Ивaнoв', ['Пётр Иванов']],
  ['bdfyjd', ['Пётр Иванов']],
  ['дупфд', ['Legal department', 'Anna Weiß']],
  ['jose alvarez', ['José Álvarez']],
  ['warehuose', ['José Álvarez']],
  ['warehouse 13', []],
  ['anna warehouse', []],
])('"%s" finds %j', (text, names) => {
  expect(match(text).map(({ name }) => name)).toEqual(names);
});
