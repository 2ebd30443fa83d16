import { actionsFor } from '../../domain/actions';
import { settingsOf } from '../../domain/desk';
import type { Doc } from '../../domain/records/document';
import type { Role } from '../../domain/records/people';
import type { Workspace } from '../Workspace';
import type { BatchReport, LeftOutReason } from './batch';
import { decisionIntent } from './decideDocument';
import { submitBatch } from './submitBatch';

export const clearingAction = ({ purpose }: Doc) =>
  purpose === 'approve' ? 'approve' : 'acknowledge';

/** Why one button cannot close this document along with others. */
export function clearingObjection(
  document: Doc,
  role: Role,
  hidden: readonly string[],
): LeftOutReason | undefined {
  const action = clearingAction(document);
  const [main] = actionsFor(document.purpose, role);
  if (main === action) {
    return hidden.includes(action) ? 'hidden' : undefined;
  }
  return main === 'resolution'
    ? 'needsResolution'
    : main === 'sign'
      ? 'needsSignature'
      : 'needsManager';
}

/** Gives each document its main action, where that is Acknowledge or Approve. */
export function clearDocuments(
  workspace: Workspace,
  documents: readonly Doc[],
): Promise<BatchReport> {
  const { id, role } = workspace.me();
  const { hiddenButtons } = settingsOf(workspace.records, id);
  return submitBatch(
    workspace,
    documents,
    document => clearingObjection(document, role, hiddenButtons),
    document => decisionIntent(document, clearingAction(document)),
  );
}
