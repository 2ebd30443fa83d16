import { useTranslation } from 'react-i18next';
import { inboxIdOf } from '../../../domain/desk';
import { useFolderName, type FolderSummary } from '../../../hooks/useFolders';
import { ConfirmDialog } from '../../ui';

interface Props {
  summary: FolderSummary;
  onConfirm(): void;
  onCancel(): void;
}

export function DeleteFolderDialog({ summary, ...answers }: Props) {
  const { t } = useTranslation();
  const { folder, name, counts } = summary;
  const inbox = useFolderName()(inboxIdOf(folder.ownerManagerId));
  return (
    <ConfirmDialog
      danger
      title={t('folders.remove.title', { name })}
      message={
        counts.total
          ? t('folders.remove.moves', { count: counts.total, inbox })
          : t('folders.remove.empty')
      }
      confirmLabel={t('folders.remove.confirm')}
      {...answers}
    />
  );
}
