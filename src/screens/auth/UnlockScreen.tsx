import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthCard } from '../../components/auth/AuthCard';
import { PinConfirm } from '../../components/auth/PinConfirm';
import { SignOutDialog } from '../../components/auth/SignOutDialog';
import { Button } from '../../components/ui';
import { useSession } from '../../hooks/useSession';
import { unlock } from '../../usecases/session/unlock';

export function UnlockScreen() {
  const { t } = useTranslation();
  const session = useSession();
  const [forgot, setForgot] = useState(false);
  return (
    <AuthCard
      icon="lock-outline"
      title={t('auth.appName')}
      subtitle={t('auth.unlockHint')}
      after={
        <Button
          variant="text"
          label={t('auth.forgot')}
          onPress={() => setForgot(true)}
        />
      }
    >
      <PinConfirm
        face="ask"
        confirmLabel={t('auth.unlock')}
        onConfirmed={proof => unlock(session, proof)}
      />
      {forgot && <SignOutDialog onCancel={() => setForgot(false)} />}
    </AuthCard>
  );
}
