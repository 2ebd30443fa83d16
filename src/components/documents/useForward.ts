import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Doc } from '../../domain/records/document';
import { useWorkspace } from '../../hooks/useWorkspace';
import { forwardDocuments } from '../../usecases/documents/forwardDocuments';
import { sayDone } from './sayDone';
import { useBatch } from './useBatch';
import type { Outcomes } from './useUndoable';

export function useForward() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const batch = useBatch();
  return useCallback(
    (documents: readonly Doc[], note?: string, outcomes?: Outcomes) =>
      batch(
        () => forwardDocuments(workspace, documents, note),
        done => sayDone(t('documents.result.forwarded'), done, t),
        outcomes,
      ),
    [batch, t, workspace],
  );
}
