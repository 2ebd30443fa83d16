import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SignOutDialog } from '../../components/auth/SignOutDialog';
import { Button, EmptyState, Screen } from '../../components/ui';
import { useSession } from '../../hooks/useSession';
import { startSession } from '../../usecases/session/startSession';

export function UnreadableScreen() {
  const { t } = useTranslation();
  const session = useSession();
  const [erasing, setErasing] = useState(false);
  return (
    <Screen>
      <EmptyState
        error
        icon="database-alert-outline"
        title={t('auth.unreadableTitle')}
        hint={t('auth.unreadableHint')}
        action={{
          label: t('common.retry'),
          onPress: () => startSession(session),
        }}
      >
        <Button
          variant="text"
          tone="danger"
          label={t('auth.signOut')}
          onPress={() => setErasing(true)}
        />
      </EmptyState>
      {erasing && <SignOutDialog onCancel={() => setErasing(false)} />}
    </Screen>
  );
}
