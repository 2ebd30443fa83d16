import { useTranslation } from 'react-i18next';
import { holdTaps } from '../../store/tapGuard';
import { Pill } from '../ui';

/** Opens the `DictatePanel`, which says so if the microphone is denied. */
export function DictateChip({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  return (
    <Pill
      icon="microphone"
      label={t('resolutions.voice.dictate')}
      onPress={() => {
        // The panel's Discard comes up right under the finger.
        holdTaps();
        onPress();
      }}
    />
  );
}
