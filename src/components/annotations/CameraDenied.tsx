import { useTranslation } from 'react-i18next';
import { openSystemSettings } from '../../services/systemSettings';
import { Notice } from '../ui';

export function CameraDenied() {
  const { t } = useTranslation();
  const label = t('viewer.camera.settings');
  return (
    <Notice
      tone="warning"
      icon="camera-off-outline"
      message={t('viewer.camera.denied')}
      detail={openSystemSettings ? undefined : t('viewer.camera.inBrowser')}
      action={openSystemSettings && { label, onPress: openSystemSettings }}
    />
  );
}
