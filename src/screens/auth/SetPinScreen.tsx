import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthCard } from '../../components/auth/AuthCard';
import { NewPinForm } from '../../components/auth/NewPinForm';
import { Card, ToggleRow } from '../../components/ui';
import { useSensor } from '../../hooks/useSensor';
import { useSession } from '../../hooks/useSession';
import { setFirstPin } from '../../usecases/session/setPin';

export function SetPinScreen() {
  const { t } = useTranslation();
  const session = useSession();
  const sensor = useSensor();
  const [withFace, setWithFace] = useState(false);
  return (
    <AuthCard
      icon="dialpad"
      title={t('auth.setPinTitle')}
      subtitle={t('auth.setPinHint')}
    >
      <NewPinForm
        confirmLabel={t('common.continue')}
        onChosen={pin =>
          setFirstPin(session, pin, withFace ? sensor?.prompt : undefined)
        }
      >
        {sensor && (
          <Card flush>
            <ToggleRow
              icon={sensor.icon}
              title={sensor.name}
              value={withFace}
              onChange={setWithFace}
            />
          </Card>
        )}
      </NewPinForm>
    </AuthCard>
  );
}
