import { fewerWords } from './fewerWords';
import type { Query } from './query';
import { hitsIn } from './spans';

const PAPERS = [
  'IN-0044 Complaint from Imaginary Retail',
  'IN-0045 Letter from the bank',
  'IN-0046 Letter from the landlord',
];
const countOf = ({ terms }: Query) =>
  PAPERS.filter(paper => terms.every(term => hitsIn(paper, [term]).length > 0))
    .length;

test('keeps the rarest words that are found together, in their order', () => {
  expect(
    fewerWords('Please see letter IN-0044 — from Retail, thanks', countOf),
  ).toEqual({ text: 'IN-0044 from Retail,', count: 1 });
});

test.each(['zebra', 'zebra crossing', '— …'])('has nothing for %j', text =>
  expect(fewerWords(text, countOf)).toBeUndefined(),
);
