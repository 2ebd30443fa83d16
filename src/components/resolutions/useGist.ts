import { useTranslation } from 'react-i18next';
import { shorten } from '../../domain/characters';
import type { Point } from '../../domain/records/resolution';
import { useNames } from '../../hooks/useContacts';
import { useDates } from '../../i18n';

interface Gistable extends Point {
  inkKey: unknown;
  audioKey: unknown;
  transcript?: string | null;
}

/** Says who is to do something, and by when. */
export function useWhoAndWhen() {
  const { t } = useTranslation();
  const names = useNames();
  const dates = useDates();
  return ({ executorIds, dueAt }: Omit<Point, 'text'>) =>
    [
      names(executorIds),
      dueAt && t('resolutions.due', { date: dates.day(dueAt) }),
    ]
      .filter(Boolean)
      .join(' · ');
}

/** Puts a resolution or a draft in a line: `what` it says, and `who` is to do it by when. */
export function useGist() {
  const { t } = useTranslation();
  const whoAndWhen = useWhoAndWhen();
  return (record: Gistable) => ({
    what: [
      shorten(
        (record.text || record.transcript || '').replace(/\s+/g, ' '),
        120,
      ),
      record.inkKey && t('resolutions.ink.title'),
      record.audioKey && t('resolutions.voice.title'),
    ]
      .filter(Boolean)
      .join(' · '),
    who: whoAndWhen(record),
  });
}
