import {
  byKey,
  keyed,
  type Keyed,
  type Sort,
} from '../../domain/folders/sorting';
import type { Doc } from '../../domain/records/document';
import type { Pace } from '../../repositories/pace';

/** The most that is sorted, or looked through, without a chance to rest. */
const RUN = 256;

type Compare = ReturnType<typeof byKey>;

async function inRuns<T>(
  items: readonly T[],
  pace: Pace,
  step: (run: T[]) => void,
) {
  for (let at = 0; at < items.length; at += RUN) {
    step(items.slice(at, at + RUN));
    if (pace.isDue()) {
      await pace.rest();
    }
  }
}

async function merge(a: Keyed[], b: Keyed[], compare: Compare, pace: Pace) {
  const merged: Keyed[] = [];
  let i = 0;
  let j = 0;
  while (i < a.length && j < b.length) {
    merged.push(compare(a[i]!, b[j]!) <= 0 ? a[i++]! : b[j++]!);
    if (merged.length % RUN === 0 && pace.isDue()) {
      await pace.rest();
    }
  }
  return merged.concat(a.slice(i), b.slice(j));
}

/** Sorts as `sortDocuments` does, in slices. What is unchanged since `before` is not sorted again. */
export async function resort(
  before: readonly Keyed[],
  documents: readonly Doc[],
  sort: Sort,
  pace: Pace,
): Promise<Keyed[]> {
  const compare = byKey(sort);
  const fresh = new Set<Doc>();
  await inRuns(documents, pace, run => run.forEach(each => fresh.add(each)));
  const kept: Keyed[] = [];
  await inRuns(before, pace, run =>
    kept.push(...run.filter(({ document }) => fresh.delete(document))),
  );
  const runs: Keyed[][] = [];
  await inRuns([...fresh], pace, run =>
    runs.push(run.map(each => keyed(each, sort)).sort(compare)),
  );
  while (runs.length > 1) {
    runs.push(await merge(runs.shift()!, runs.shift()!, compare, pace));
  }
  return merge(kept, runs[0] ?? [], compare, pace);
}
