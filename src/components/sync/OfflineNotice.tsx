import { useTranslation } from 'react-i18next';
import { useSignal } from '../../hooks/useSignal';
import { useWorkspace } from '../../hooks/useWorkspace';
import { Notice } from '../ui';

/** A line that shows only while the server is out of reach. */
export function OfflineNotice() {
  const { t } = useTranslation();
  const { online } = useSignal(useWorkspace().sync.summary);
  return online ? null : (
    <Notice icon="cloud-off-outline" message={t('sync.offline')} />
  );
}
