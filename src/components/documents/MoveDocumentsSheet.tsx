import { useTranslation } from 'react-i18next';
import type { Doc } from '../../domain/records/document';
import { useFolderName } from '../../hooks/useFolders';
import { useWorkspace } from '../../hooks/useWorkspace';
import { moveDocuments } from '../../usecases/documents/moveDocuments';
import { MoveSheet } from '../folders/MoveSheet';
import { useActionsHost } from './actionsHost';
import { sayDone } from './sayDone';
import { useBatch } from './useBatch';

interface Props {
  documents: readonly Doc[];
  onDone?(): void;
}

export function MoveDocumentsSheet({ documents, onDone }: Props) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const nameOf = useFolderName();
  const batch = useBatch();
  const { dismiss } = useActionsHost();
  const move = (folderId: string) => {
    dismiss();
    void batch(
      () => moveDocuments(workspace, documents, folderId),
      done =>
        sayDone(t('documents.moved', { folder: nameOf(folderId) }), done, t),
    ).then(saved => saved && onDone?.());
  };
  return (
    <MoveSheet from={documents[0]?.folderId} onPick={move} onClose={dismiss} />
  );
}
