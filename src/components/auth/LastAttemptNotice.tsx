import { useTranslation } from 'react-i18next';
import { useSessionState } from '../../hooks/useSession';
import { Notice } from '../ui';

export function LastAttemptNotice() {
  const { t } = useTranslation();
  const unsent = useSessionState('unsent');
  return (
    <Notice
      tone="danger"
      message={t('auth.lastAttempt')}
      detail={
        unsent ? t('auth.unsent', { count: unsent }) : t('auth.nothingUnsent')
      }
    />
  );
}
