import { useTranslation } from 'react-i18next';
import { useFolderName, useFolders } from '../../hooks/useFolders';
import { useGo } from '../../hooks/useGo';
import { Guarded } from '../documents/Guarded';
import { EmptyState, ListRow, Sheet } from '../ui';
import { FolderIcon } from './FolderIcon';

interface Props {
  /** The folder that the documents are in, which is not offered. */
  from?: string;
  onPick(folderId: string): void;
  onClose(): void;
}

export function MoveSheet({ from, onPick, onClose }: Props) {
  const { t } = useTranslation();
  const go = useGo();
  const nameOf = useFolderName();
  const targets = useFolders().filter(
    ({ id, system }) => system !== 'archive' && id !== from,
  );
  const createFolder = () => {
    onClose();
    go.navigate('FolderEditor', {});
  };
  return (
    <Sheet flush title={t('folders.moveTo')} onClose={onClose}>
      <Guarded>
        {targets.map(folder => (
          <ListRow
            key={folder.id}
            title={nameOf(folder.id)}
            leading={<FolderIcon folder={folder} />}
            onPress={() => onPick(folder.id)}
          />
        ))}
      </Guarded>
      {targets.length === 0 && (
        <EmptyState
          icon="folder-plus-outline"
          title={t('folders.nowhereToMove')}
          action={{ label: t('folders.newFolder'), onPress: createFolder }}
        />
      )}
    </Sheet>
  );
}
