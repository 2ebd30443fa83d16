import { v4 as uuid } from 'uuid';
import { DECISION_OF, type DecidingAction } from '../../domain/actions';
import type { Doc } from '../../domain/records/document';
import type { Intent, Workspace } from '../Workspace';

/** The decisions that need no key, and so can be undone. */
export type PlainAction = Exclude<DecidingAction, 'sign'>;

export const decisionIntent = (
  document: Doc,
  action: DecidingAction,
  fields: Record<string, unknown> = {},
): Intent => ({
  entity: 'decision',
  op: 'create',
  payload: {
    id: uuid(),
    documentId: document.id,
    kind: DECISION_OF[action],
    ...fields,
  },
});

/** Archives the document at once. The decision is held for a moment, so that it can be undone. */
export const decideDocument = (
  workspace: Workspace,
  document: Doc,
  action: PlainAction,
  comment = '',
): Promise<string[]> =>
  workspace.outbox.submit(
    [decisionIntent(document, action, { comment: comment.trim() || null })],
    { hold: true },
  );
