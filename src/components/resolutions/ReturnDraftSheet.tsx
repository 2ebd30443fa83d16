import { useTranslation } from 'react-i18next';
import type { ResolutionDraft } from '../../domain/records/resolution';
import { useWorkspace } from '../../hooks/useWorkspace';
import { returnDraft } from '../../usecases/resolutions/drafts';
import { useActionsHost } from '../documents/actionsHost';
import { RemarkSheet } from '../documents/RemarkSheet';
import { useUndoable, type Outcomes } from '../documents/useUndoable';
import { useGist } from './useGist';

export function ReturnDraftSheet({ draft }: { draft: ResolutionDraft }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const undoable = useUndoable();
  const { dismiss } = useActionsHost();
  const gist = useGist();

  async function save(remark: string, outcomes: Outcomes) {
    const work = () => returnDraft(workspace, draft.id, remark);
    if (await undoable(work, t('resolutions.draft.givenBack'), outcomes)) {
      dismiss();
    }
  }

  return (
    <RemarkSheet
      title={t('resolutions.draft.giveBackTitle')}
      subject={gist(draft).what}
      label={t('resolutions.draft.remark')}
      needed={t('resolutions.draft.remarkNeeded')}
      choices={[{ label: t('resolutions.draft.giveBackConfirm'), save }]}
    />
  );
}
