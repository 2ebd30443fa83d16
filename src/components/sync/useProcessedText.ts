import { useTranslation } from 'react-i18next';
import type { Processed } from '../../domain/refusal';
import { useNames } from '../../hooks/useContacts';
import { useDates } from '../../i18n';

/** Says how a document was closed, by whom and when. */
export function useProcessedText(processed: Processed | undefined) {
  const { t } = useTranslation();
  const names = useNames();
  const dates = useDates();
  return (
    processed &&
    t('sync.processed.by', {
      outcome: t(`documents.result.${processed.outcome}`),
      name: names([processed.by]),
      when: dates.dayAndTime(processed.at),
    })
  );
}
