import { parseDue } from './parseDue';

const endOf = (month: number, day: number) =>
  new Date(2027, month - 1, day, 23, 59, 59, 999).toISOString();

test.each([
  '2027-04-03',
  '2027/4/3',
  '2027.04.03',
  '20270403',
  '03.04.2027',
  '3.4.27',
  '03.04.2027 г.',
  '3 April 2027',
  '3rd of April, 2027',
  'April 3, 2027',
  'Apr. 3rd 2027',
  '03-APR-27',
  'Saturday, 3 April 2027',
  'Sat, Apr 3, 2027',
  '3 апреля 2027',
  '«3» апреля 2027 года',
  '3\u00a0апр. 2027 г.',
  '2027-04-03 00:00:00',
  '03.04.2027 0:00',
])('%s is the end of 3 April', text => {
  expect(parseDue(text)).toBe(endOf(4, 3));
});

test.each([
  ['2027-04-03T12:30:00.000Z', '2027-04-03T12:30:00.000Z'],
  ['2027-04-03T00:00:00Z', '2027-04-03T00:00:00.000Z'],
  ['2027-04-03T12:30+03:00', '2027-04-03T09:30:00.000Z'],
  ['03.04.2027 9:05', new Date(2027, 3, 3, 9, 5).toISOString()],
  ['April 3, 2027 at 5:30 PM', new Date(2027, 3, 3, 17, 30).toISOString()],
  ['3 Sept 2027', endOf(9, 3)],
  ['1 August 2027', endOf(8, 1)],
  ['1 мая 2027', endOf(5, 1)],
  ['25/04/2027', endOf(4, 25)],
  ['04/25/2027', endOf(4, 25)],
  ['04/04/2027', endOf(4, 4)],
])('%s is %s', (text, due) => {
  expect(parseDue(text)).toBe(due);
});

test.each(['03/04/2027', '3-4-27'])('%s needs --date-order', text => {
  expect(() => parseDue(text)).toThrow(/ambiguous.*--date-order/);
  expect(parseDue(text, 'dmy')).toBe(endOf(4, 3));
  expect(parseDue(text, 'mdy')).toBe(endOf(3, 4));
});

test.each([
  '31.02.2027',
  '2027-13-01',
  '2027-04',
  '2027',
  '46450',
  'April 2027',
  '3 April',
  '3.4.202',
  '3 J 2027',
  '3 M 2027',
  '2027 J 3',
  '2027-04-03 25:00',
  'soon',
])('%s is no date', text => {
  expect(() => parseDue(text)).toThrow('is not a date');
});
