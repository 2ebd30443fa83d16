import { useTranslation } from 'react-i18next';
import type { Doc } from '../../domain/records/document';
import { useMe, useSlice } from '../../hooks/useRecords';
import { useWorkspace } from '../../hooks/useWorkspace';
import { draftFor } from '../../usecases/resolutions/drafts';
import { issueDraft } from '../../usecases/resolutions/issueResolution';
import { useIssuing } from './useIssuing';

/** The assistant's draft that stands for a document, and for the manager the action that issues it. */
export function useDraft(document: Doc) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { role } = useMe();
  const issuing = useIssuing(document);
  const draft = useSlice(records => draftFor(records, document.id, role));
  const issue =
    draft && role === 'manager'
      ? {
          label: t('resolutions.draft.issue'),
          icon: 'file-check-outline' as const,
          run: () =>
            issuing(draft, untitled => issueDraft(workspace, draft, untitled)),
        }
      : undefined;
  return { draft, issue };
}
