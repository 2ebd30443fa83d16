import { useTranslation } from 'react-i18next';
import { Pill } from '../ui';

/** Opens the `DictatePanel`, which says so if the microphone is denied. */
export function DictateChip({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  return (
    <Pill
      icon="microphone"
      label={t('resolutions.voice.dictate')}
      onPress={() => onPress()}
    />
  );
}
