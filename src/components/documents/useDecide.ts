import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { DECISION_OF } from '../../domain/actions';
import type { Doc } from '../../domain/records/document';
import { useWorkspace } from '../../hooks/useWorkspace';
import {
  decideDocument,
  type PlainAction,
} from '../../usecases/documents/decideDocument';
import { useActionsHost } from './actionsHost';
import { sayDone } from './sayDone';
import { useUndoable, type Outcomes } from './useUndoable';

/** Decides one document, with Undo. A sheet that called it closes once it is saved. */
export function useDecide() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const undoable = useUndoable();
  const { dismiss } = useActionsHost();
  return useCallback(
    (
      document: Doc,
      action: PlainAction,
      comment?: string,
      outcomes?: Outcomes,
    ) =>
      undoable(
        () =>
          decideDocument(workspace, document, action, comment).then(ids => {
            dismiss();
            return ids;
          }),
        sayDone(t(`documents.result.${DECISION_OF[action]}`), [document], t),
        outcomes,
      ),
    [dismiss, t, undoable, workspace],
  );
}
