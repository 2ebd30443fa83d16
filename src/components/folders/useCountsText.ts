import { useTranslation } from 'react-i18next';
import type { FolderCounts } from '../../domain/folders/counts';
import type { Folder } from '../../domain/records/folder';

/** A folder's counts in words, and all of them as one sentence for a screen reader. */
export function useCountsText(
  { system }: Pick<Folder, 'system'>,
  counts: FolderCounts,
) {
  const { t } = useTranslation();
  const archive = system === 'archive';
  const figure = archive ? counts.total : counts.unread;
  const unit = t(archive ? 'folders.archived' : 'folders.unread', {
    count: figure,
  });
  const waiting = archive
    ? null
    : counts.waiting
      ? t('folders.waiting', { count: counts.waiting })
      : t('folders.empty');
  const overdue = counts.overdue
    ? t('folders.overdue', { count: counts.overdue })
    : null;
  const spoken = [`${figure} ${unit}`, waiting, overdue]
    .filter(Boolean)
    .join(', ');
  return { figure, unit, waiting, overdue, spoken };
}
