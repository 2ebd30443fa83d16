import { dueChoices } from './dueChoices';

const january = (day: number) => new Date(2027, 0, day, 23, 30);
const days = (choices: string[]) => choices.map(day => Number(day.slice(-2)));

test.each([
  ['Monday', 4, [5, 8, 14]],
  ['Tuesday', 5, [6, 8, 15]],
  ['Wednesday', 6, [7, 8, 20]],
  ['Thursday', 7, [8, 15, 21]],
  ['Friday', 8, [11, 15, 18]],
  ['Saturday', 9, [11, 15, 19]],
  ['Sunday', 10, [11, 15, 20]],
])('a %s offers three different working days', (_, today, offered) => {
  expect(days(dueChoices(january(today), null, 3))).toEqual(offered);
});

test('the chosen day shows however little room there is', () => {
  const within = (room: number, chosen: string) =>
    days(dueChoices(january(4), chosen, room));
  expect(within(3, '2027-01-27')).toEqual([5, 27, 14]);
  expect(within(3, '2027-01-14')).toEqual([5, 8, 14]);
  expect(within(2, '2027-01-14')).toEqual([5, 14]);
  expect(within(1, '2027-01-08')).toEqual([8]);
});
