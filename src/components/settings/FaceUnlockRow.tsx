import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSensor } from '../../hooks/useSensor';
import { useSession, useSessionState } from '../../hooks/useSession';
import {
  turnFaceUnlockOff,
  turnFaceUnlockOn,
} from '../../usecases/session/faceUnlock';
import { PinConfirm } from '../auth/PinConfirm';
import { Sheet, ToggleRow, useToast } from '../ui';

export function FaceUnlockRow() {
  const { t } = useTranslation();
  const toast = useToast();
  const session = useSession();
  const sensor = useSensor();
  const on = useSessionState('faceUnlock');
  const [asking, setAsking] = useState(false);
  if (!sensor) {
    return null;
  }

  const turnOff = () =>
    turnFaceUnlockOff(session).catch(() => toast(t('common.saveFailed')));

  return (
    <>
      <ToggleRow
        icon={sensor.icon}
        title={sensor.name}
        subtitle={t('settings.faceHint')}
        value={on}
        onChange={wanted => (wanted ? setAsking(true) : turnOff())}
      />
      <Sheet
        visible={asking}
        title={t('settings.turnOnTitle')}
        onClose={() => setAsking(false)}
      >
        <PinConfirm
          face="none"
          confirmLabel={t('settings.turnOn')}
          onConfirmed={async proof => {
            if (!(await turnFaceUnlockOn(session, proof, sensor.prompt))) {
              toast(t('settings.faceNotOn'));
            }
            setAsking(false);
          }}
        />
      </Sheet>
    </>
  );
}
