import { isForwarded } from '../domain/desk';
import type { Doc, Purpose } from '../domain/records/document';

export type ByPurpose = Record<Purpose, number>;

/** How many documents there are of each purpose: in all, and of those that were forwarded. */
export type Tally = Record<'all' | 'forwarded', ByPurpose>;

export const noneByPurpose = (): ByPurpose => ({
  familiarise: 0,
  review: 0,
  approve: 0,
  sign: 0,
});

export const emptyTally = (): Tally => ({
  all: noneByPurpose(),
  forwarded: noneByPurpose(),
});

export function countIn(tally: Tally, document: Doc, step: 1 | -1) {
  tally.all[document.purpose] += step;
  if (isForwarded(document)) {
    tally.forwarded[document.purpose] += step;
  }
}

export function sumOf(...tallies: Tally[]): Tally {
  const sum = emptyTally();
  for (const { all, forwarded } of tallies) {
    for (const purpose of Object.keys(all) as Purpose[]) {
      sum.all[purpose] += all[purpose];
      sum.forwarded[purpose] += forwarded[purpose];
    }
  }
  return sum;
}

export const totalOf = (counts: ByPurpose) =>
  Object.values(counts).reduce((sum, count) => sum + count, 0);
