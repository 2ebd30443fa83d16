import type { Doc } from '../../domain/records/document';
import type { Intent, Workspace } from '../Workspace';
import { sortOut, type BatchReport, type LeftOutReason } from './batch';

/** Saves one held item for each document that can take it, all in one write. */
export async function submitBatch(
  workspace: Workspace,
  picked: readonly Doc[],
  objection: (document: Doc) => LeftOutReason | undefined,
  intentFor: (document: Doc) => Intent,
): Promise<BatchReport> {
  const { taken, leftOut } = sortOut(workspace, picked, objection);
  const itemIds = taken.length
    ? await workspace.outbox.submit(taken.map(intentFor), { hold: true })
    : [];
  return { itemIds, done: taken, leftOut };
}
