import { byNumber, compare } from './order';
import { isForwarded } from './desk';
import type { Doc, Outcome } from './records/document';
import type { Role } from './records/people';

/** Overdue first, then by due date; documents with no date last, the longest waiting first. */
export const byUrgency = (a: Doc, b: Doc): number =>
  Number(a.dueAt === null) - Number(b.dueAt === null) ||
  compare(a.dueAt ?? '', b.dueAt ?? '') ||
  compare(a.receivedAt, b.receivedAt) ||
  byNumber(a, b);

/** Whether a document still needs this user: the assistant's part ends with forwarding it. */
export const awaits = (document: Doc, role: Role): boolean =>
  document.status !== 'done' && (role === 'manager' || !isForwarded(document));

/** The nearest id after or before `from` that passes the test. */
export function neighbourIn(
  run: readonly string[],
  from: string,
  step: 1 | -1,
  passes: (id: string) => boolean,
): string | undefined {
  const at = run.indexOf(from);
  const ahead = step > 0 ? run.slice(at + 1) : run.slice(0, at).reverse();
  return at < 0 ? undefined : ahead.find(passes);
}

export type RunResult = Outcome | 'forwarded';

export interface RunTally {
  results: [RunResult, number][];
  /** Those that were skipped or never reached, in order. */
  left: Doc[];
}

export function tallyRun(documents: readonly Doc[], role: Role): RunTally {
  const counts = new Map<RunResult, number>();
  const left: Doc[] = [];
  for (const document of documents) {
    if (awaits(document, role)) {
      left.push(document);
    } else {
      const result = document.outcome ?? 'forwarded';
      counts.set(result, (counts.get(result) ?? 0) + 1);
    }
  }
  return { results: [...counts], left };
}
