import { useTranslation } from 'react-i18next';
import { useFolderName, useFolders } from '../../hooks/useFolders';
import { FolderIcon } from '../folders/FolderIcon';
import { ListRow, Sheet } from '../ui';

interface Props {
  value: string | undefined;
  onChange(folderId: string | undefined): void;
  onClose(): void;
}

export function FolderFilterSheet({ value, onChange, onClose }: Props) {
  const { t } = useTranslation();
  const nameOf = useFolderName();
  const choose = (folderId: string | undefined) => () => {
    onChange(folderId);
    onClose();
  };
  return (
    <Sheet flush title={t('search.filter.folder')} onClose={onClose}>
      <ListRow
        icon="folder-multiple-outline"
        title={t('search.filter.anyFolder')}
        selected={value === undefined}
        onPress={choose(undefined)}
      />
      {useFolders().map(folder => (
        <ListRow
          key={folder.id}
          leading={<FolderIcon folder={folder} size={24} />}
          title={nameOf(folder.id)}
          selected={folder.id === value}
          onPress={choose(folder.id)}
        />
      ))}
    </Sheet>
  );
}
