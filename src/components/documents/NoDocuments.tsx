import { useTranslation } from 'react-i18next';
import { seesOnlyForwarded } from '../../domain/desk';
import type { Folder } from '../../domain/records/folder';
import { useMe, useSlice } from '../../hooks/useRecords';
import { useSignal } from '../../hooks/useSignal';
import { useWorkspace } from '../../hooks/useWorkspace';
import { EmptyState, Skeleton } from '../ui';

const HINTS = {
  inbox: 'emptyHint',
  archive: 'emptyArchiveHint',
  none: 'emptyFolderHint',
} as const;

interface Props {
  folder: Folder;
  loading: boolean;
  /** Present while a filter hides the folder's other documents. */
  onShowAll?(): void;
}

/** Stands in for an empty list, and says why it is empty. */
export function NoDocuments({ folder, loading, onShowAll }: Props) {
  const { t } = useTranslation();
  const me = useMe();
  const onlyForwarded = useSlice(view => seesOnlyForwarded(view, me));
  const { loaded, online } = useSignal(useWorkspace().sync.summary);
  if (loading || (!loaded && online)) {
    return <Skeleton />;
  }
  const hint = !loaded
    ? 'notLoaded'
    : onlyForwarded
      ? 'onlyForwarded'
      : HINTS[folder.system];
  return (
    <EmptyState
      icon={folder.system === 'archive' ? 'archive-outline' : 'check-all'}
      title={t('documents.list.empty')}
      hint={onShowAll ? undefined : t(`documents.list.${hint}`)}
      action={
        onShowAll && { label: t('documents.list.showAll'), onPress: onShowAll }
      }
    />
  );
}
