import { useTranslation } from 'react-i18next';
import { openSystemSettings } from '../../services/systemSettings';
import { Notice } from '../ui';

export function MicrophoneDenied() {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      icon="microphone-off"
      message={t(
        `resolutions.voice.${openSystemSettings ? 'denied' : 'deniedInBrowser'}`,
      )}
      action={
        openSystemSettings && {
          label: t('resolutions.voice.openSettings'),
          onPress: openSystemSettings,
        }
      }
    />
  );
}
