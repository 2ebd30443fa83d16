import { useTranslation } from 'react-i18next';
import { shorten } from '../../domain/characters';
import type { Doc } from '../../domain/records/document';
import type { Point } from '../../domain/records/resolution';
import { useNames } from '../../hooks/useContacts';
import { useWorkspace } from '../../hooks/useWorkspace';
import { useDates } from '../../i18n';
import { useUndoable } from '../documents/useUndoable';

/** Runs a use case that issues a resolution, with the toast and the Undo of any other action. */
export function useIssuing(document: Doc) {
  const { t } = useTranslation();
  const dates = useDates();
  const workspace = useWorkspace();
  const undoable = useUndoable();
  const names = useNames();
  return (
    { executorIds }: Pick<Point, 'executorIds'>,
    issue: (untitled: string) => Promise<string[]>,
  ) =>
    undoable(
      () =>
        issue(t('resolutions.untitled', { date: dates.full(workspace.now()) })),
      `${t('resolutions.issued', { number: document.number })} · ${
        shorten(names(executorIds), 60) || t('resolutions.toNobody')
      }`,
    );
}
