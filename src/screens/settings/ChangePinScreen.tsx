import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NewPinForm } from '../../components/auth/NewPinForm';
import { PinConfirm } from '../../components/auth/PinConfirm';
import { Screen, useToast } from '../../components/ui';
import { useSession } from '../../hooks/useSession';
import type { Proof } from '../../usecases/session/Session';
import { changePin } from '../../usecases/session/setPin';
import type { ScreenProps } from '../screenSet';

export function ChangePinScreen({ navigation }: ScreenProps<'ChangePin'>) {
  const { t } = useTranslation();
  const toast = useToast();
  const session = useSession();
  const [proof, setProof] = useState<Proof>();
  return (
    <Screen
      maxWidth={440}
      title={t('settings.changePin')}
      onBack={navigation.goBack}
    >
      {proof ? (
        <NewPinForm
          caption={t('settings.newPin')}
          confirmLabel={t('common.save')}
          onChosen={async pin => {
            await changePin(session, proof, pin);
            toast(t('settings.pinChanged'));
            navigation.goBack();
          }}
        />
      ) : (
        <PinConfirm
          face="none"
          caption={t('settings.currentPin')}
          confirmLabel={t('common.continue')}
          onConfirmed={setProof}
        />
      )}
    </Screen>
  );
}
