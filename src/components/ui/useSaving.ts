import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from './toasts';

export function useSaving() {
  const { t } = useTranslation();
  const toast = useToast();
  const busy = useRef(false);
  const [saving, setSaving] = useState(false);
  /** Runs one save at a time, shows a failure, and resolves to whether it was saved. */
  const attempt = useCallback(
    async (save: () => Promise<unknown>) => {
      if (busy.current) {
        return false;
      }
      busy.current = true;
      setSaving(true);
      try {
        await save();
        return true;
      } catch {
        toast(t('common.saveFailed'));
        return false;
      } finally {
        busy.current = false;
        setSaving(false);
      }
    },
    [t, toast],
  );
  return { saving, attempt };
}
