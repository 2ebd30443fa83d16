import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Folder } from '../../../domain/records/folder';
import { useFolderName } from '../../../hooks/useFolders';
import { useGo } from '../../../hooks/useGo';
import { ListRow } from '../../ui';
import { FolderIcon } from '../FolderIcon';
import { useIntakeText } from '../useIntakeText';

interface Props {
  folder: Folder;
  actions?: ReactNode;
}

/** A folder with its order and intake in words. It opens the editor. */
export function FolderLine({ folder, actions }: Props) {
  const { t } = useTranslation();
  const go = useGo();
  const name = useFolderName()(folder.id);
  const textOf = useIntakeText();
  const { sortField, sortDir, intake } = folder;
  const order = [
    t(`folders.field.${sortField}`),
    t(`folders.direction.${sortField}.${sortDir}`),
  ].join(' · ');
  const what = intake && textOf(intake);
  return (
    <ListRow
      title={name}
      aria-label={t('folders.manage.edit', { name })}
      subtitle={
        what ? `${order}\n${t('folders.intake.summary', { what })}` : order
      }
      leading={<FolderIcon folder={folder} />}
      actions={actions}
      onPress={() => go.navigate('FolderEditor', { folderId: folder.id })}
    />
  );
}
