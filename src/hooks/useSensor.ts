import { useTranslation } from 'react-i18next';
import type { SensorPrompt } from '../services/DeviceServices';
import { useSessionState } from './useSession';

/** The device's biometric sensor and the words for it, if it has one. */
export function useSensor() {
  const { t } = useTranslation();
  const kind = useSessionState('sensor');
  const prompt: SensorPrompt = {
    title: t('auth.sensorPrompt'),
    cancel: t('common.cancel'),
  };
  return (
    kind && {
      prompt,
      icon:
        kind === 'face'
          ? ('face-recognition' as const)
          : ('fingerprint' as const),
      name: t(`auth.${kind}.name`),
      use: t(`auth.${kind}.use`),
    }
  );
}
