import { useTranslation } from 'react-i18next';
import {
  activeCriteria,
  type Criteria,
  type Criterion,
  type DateRange,
  type SearchRequest,
} from '../../domain/search/criteria';
import { useFolderName } from '../../hooks/useFolders';
import { useDates } from '../../i18n';

/** Puts filters into words, as their pills show them. */
export function useFilterNames() {
  const { t } = useTranslation();
  const { day } = useDates();
  const folderName = useFolderName();

  function periodOf({ preset, from, to }: DateRange) {
    if (preset) {
      return t(`search.dates.${preset}`);
    }
    if (from && to) {
      return from === to ? day(from) : `${day(from)} – ${day(to)}`;
    }
    return from
      ? t('search.dates.since', { day: day(from) })
      : to
        ? t('search.dates.until', { day: day(to) })
        : t('search.filter.anyDate');
  }

  const namesOf = ({
    purpose,
    dates,
    folderId,
    status,
    overdue,
  }: Criteria): Record<Criterion, string | undefined> => ({
    purpose: purpose && t(`common.purpose.${purpose}`),
    dates:
      dates &&
      (dates.field === 'due'
        ? t('search.dates.dueIn', { period: periodOf(dates) })
        : periodOf(dates)),
    folderId:
      folderId && (folderName(folderId) || t('search.filter.goneFolder')),
    status: status && t(`documents.status.${status}`),
    overdue: overdue && t('common.overdue'),
  });

  /** A search's text, or failing that its filters, and then whatever is left to say. */
  function describe({ text, filters }: SearchRequest) {
    const names = namesOf(filters);
    const listed = activeCriteria(filters)
      .map(name => names[name])
      .join(' · ');
    return text
      ? { title: text, subtitle: listed }
      : { title: listed, subtitle: '' };
  }

  return { namesOf, describe };
}
