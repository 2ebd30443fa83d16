import { useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '../../hooks/useGo';
import { useAll, useMe, useRecord } from '../../hooks/useRecords';
import { useWorkspace } from '../../hooks/useWorkspace';
import { noteRivalSeen, unseenRival } from '../../usecases/resolutions/rivals';
import { Notice } from '../ui';

/** Tells the manager that one draft was issued twice, in different words. */
export function RivalNotice() {
  const { t } = useTranslation();
  const go = useGo();
  const workspace = useWorkspace();
  const [, refresh] = useReducer(count => count + 1, 0);
  useAll('resolution');
  const rival = useMe().role === 'manager' ? unseenRival(workspace) : undefined;
  const document = useRecord('document', rival?.documentId);
  if (!rival) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="alert-outline"
      message={document?.title ?? t('resolutions.title')}
      detail={t('resolutions.detail.differs')}
      action={{
        label: t('resolutions.detail.compare'),
        onPress() {
          void noteRivalSeen(workspace, rival.id).then(refresh);
          go.navigate('ResolutionDetail', { resolutionId: rival.id });
        },
      }}
    />
  );
}
