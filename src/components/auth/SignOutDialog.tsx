import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession, useSessionState } from '../../hooks/useSession';
import { signOut } from '../../usecases/session/wipe';
import { ConfirmDialog, Notice } from '../ui';

/** Warns of what would be lost, and sends what it can while the user reads. */
export function SignOutDialog({ onCancel }: { onCancel(): void }) {
  const { t } = useTranslation();
  const session = useSession();
  const unsent = useSessionState('unsent');
  const workspace = useSessionState('workspace');

  useEffect(() => {
    void workspace?.sync.flush();
  }, [workspace]);

  return (
    <ConfirmDialog
      danger
      title={t('auth.signOutTitle')}
      message={t('auth.signOutMessage')}
      confirmLabel={t('auth.eraseAndSignOut')}
      onConfirm={() => signOut(session)}
      onCancel={onCancel}
    >
      {unsent > 0 && (
        <Notice tone="danger" message={t('auth.unsent', { count: unsent })} />
      )}
    </ConfirmDialog>
  );
}
