import { boundsOf, criteriaSchema, type DateRange } from './criteria';

const local = (month: number, day: number, year = 2027) =>
  new Date(year, month - 1, day).getTime();
const lateOn31March = new Date(2027, 2, 31, 23, 30);

test.each<[Omit<DateRange, 'field'>, number, number]>([
  [{ preset: 'today' }, local(3, 31), local(4, 1)],
  [{ preset: 'last7Days' }, local(3, 25), local(4, 1)],
  [{ preset: 'next7Days' }, local(3, 31), local(4, 7)],
  [{ preset: 'thisMonth' }, local(3, 1), local(4, 1)],
  [{ preset: 'lastMonth' }, local(2, 1), local(3, 1)],
  [{ preset: 'thisYear' }, local(1, 1), local(1, 1, 2028)],
  [{ from: '2027-03-28', to: '2027-03-28' }, local(3, 28), local(3, 29)],
  [{ from: '2027-03-28' }, local(3, 28), Infinity],
  [{ to: '2027-03-28' }, -Infinity, local(3, 29)],
])('%j covers whole local days', (range, from, to) => {
  expect(boundsOf({ field: 'received', ...range }, lateOn31March)).toEqual({
    from,
    to,
  });
});

test('a saved filter that cannot be read is left out, and the others hold', () => {
  expect(
    criteriaSchema.parse({ purpose: 'ratify', overdue: true, colour: 'red' }),
  ).toEqual({ overdue: true });
});
