import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRaise } from '../../hooks/useRaise';
import { useSlice } from '../../hooks/useRecords';
import { useWorkspace } from '../../hooks/useWorkspace';
import { Button } from '../ui';

/** Closed assignments on older archived documents are loaded only with those documents. */
export function ShowOlderButton() {
  const { t } = useTranslation();
  const { records } = useWorkspace();
  const raise = useRaise();
  const [busy, setBusy] = useState(false);
  const allLoaded = useSlice(view => view.isArchiveOpen());
  return allLoaded ? null : (
    <Button
      variant="text"
      label={t('assignments.showOlder')}
      busy={busy}
      onPress={() => {
        setBusy(true);
        records.openArchive().catch(raise);
      }}
    />
  );
}
