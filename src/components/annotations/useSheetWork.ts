import { useState } from 'react';
import { useTranslation } from 'react-i18next';

/** Work started from a sheet, which shows a failure itself, since it would cover a toast. */
export function useSheetWork() {
  const { t } = useTranslation();
  const [state, setState] = useState<{ busy?: true; failure?: string }>({});
  const run = (
    work: () => Promise<unknown>,
    failure: string = t('common.saveFailed'),
  ) => {
    setState({ busy: true });
    work().then(
      () => setState({}),
      () => setState({ failure }),
    );
  };
  return { ...state, run };
}
