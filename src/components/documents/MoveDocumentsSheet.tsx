import { useTranslation } from 'react-i18next';
import type { Doc } from '../../domain/records/document';
import { useFolderName, useFolders } from '../../hooks/useFolders';
import { useGo } from '../../hooks/useGo';
import { useWorkspace } from '../../hooks/useWorkspace';
import { moveDocuments } from '../../usecases/documents/moveDocuments';
import { FolderIcon } from '../folders/FolderIcon';
import { ListRow, Sheet } from '../ui';
import { useActionsHost } from './actionsHost';
import { Guarded } from './Guarded';
import { sayMoved } from './sayDone';
import { useBatch } from './useBatch';

interface Props {
  documents: readonly Doc[];
  onDone?(): void;
}

export function MoveDocumentsSheet({ documents, onDone }: Props) {
  const { t } = useTranslation();
  const go = useGo();
  const workspace = useWorkspace();
  const nameOf = useFolderName();
  const batch = useBatch();
  const { dismiss } = useActionsHost();
  const targets = useFolders().filter(
    ({ id, system }) => system !== 'archive' && id !== documents[0]?.folderId,
  );

  const move = (folderId: string) => {
    dismiss();
    void batch(
      () => moveDocuments(workspace, documents, folderId),
      done => sayMoved(nameOf(folderId), done, t),
    ).then(saved => saved && onDone?.());
  };
  const create = () => {
    dismiss();
    go.navigate('FolderEditor', { moving: documents.map(({ id }) => id) });
  };

  return (
    <Sheet flush title={t('documents.menu.move')} onClose={dismiss}>
      <Guarded>
        {targets.map(folder => (
          <ListRow
            key={folder.id}
            title={nameOf(folder.id)}
            leading={<FolderIcon folder={folder} />}
            onPress={() => move(folder.id)}
          />
        ))}
        <ListRow
          icon="folder-plus-outline"
          tone="brand"
          title={t('folders.newFolder')}
          onPress={create}
        />
      </Guarded>
    </Sheet>
  );
}
