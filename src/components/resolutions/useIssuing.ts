import { useTranslation } from 'react-i18next';
import type { Doc } from '../../domain/records/document';
import { useWorkspace } from '../../hooks/useWorkspace';
import { useDates } from '../../i18n';
import { useUndoable } from '../documents/useUndoable';

/** Runs a use case that issues a resolution, with the toast and the Undo of any other action. */
export function useIssuing(document: Doc) {
  const { t } = useTranslation();
  const dates = useDates();
  const workspace = useWorkspace();
  const undoable = useUndoable();
  return (issue: (untitled: string) => Promise<string[]>) =>
    undoable(
      () =>
        issue(t('resolutions.untitled', { date: dates.full(workspace.now()) })),
      t('resolutions.issued', { number: document.number }),
    );
}
