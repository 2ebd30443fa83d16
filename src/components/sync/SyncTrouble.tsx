import { useTranslation } from 'react-i18next';
import { useSignal } from '../../hooks/useSignal';
import { useWorkspace } from '../../hooks/useWorkspace';
import { Notice } from '../ui';

/** Says why nothing new is arriving, when the network is not the reason. */
export function SyncTrouble() {
  const { t } = useTranslation();
  const { sync, files } = useWorkspace();
  const { pullProblem } = useSignal(sync.summary);
  const { diskFull } = useSignal(files.readiness);
  if (diskFull || pullProblem === 'diskFull') {
    return (
      <Notice
        tone="danger"
        message={t('sync.diskFull')}
        detail={t('sync.diskFullHint')}
      />
    );
  }
  return pullProblem ? (
    <Notice
      tone="warning"
      message={t('sync.pullFailing')}
      detail={t('sync.pullFailingHint')}
    />
  ) : null;
}
