import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignal } from '../../hooks/useSignal';
import { useWorkspace } from '../../hooks/useWorkspace';
import { Txt } from '../ui';
import { FloatingAlert } from './FloatingAlert';

/** Says why a save failed when the disk is full, whichever screen it came from. */
export function NoRoomBanner() {
  const { t } = useTranslation();
  const count = useSignal(useWorkspace().files.savesWithoutRoom);
  const [dismissed, setDismissed] = useState(0);
  return count > dismissed ? (
    <FloatingAlert
      title={t('sync.diskFull')}
      onDismiss={() => setDismissed(count)}
    >
      <Txt size="small" tone="secondary">
        {t('sync.noRoomToSave')}
      </Txt>
    </FloatingAlert>
  ) : null;
}
