import { useTranslation } from 'react-i18next';
import type { Doc } from '../../domain/records/document';
import { useWorkspace } from '../../hooks/useWorkspace';
import { changeNote } from '../../usecases/documents/changeNote';
import { RemarkSheet } from './RemarkSheet';
import { sayDone } from './sayDone';
import { useBatch } from './useBatch';
import type { Outcomes } from './useUndoable';

/** The assistant's note on a document that has been forwarded. */
export function NoteSheet({ document }: { document: Doc }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const batch = useBatch();
  const save = (note: string, outcomes: Outcomes) =>
    batch(
      () => changeNote(workspace, document, note),
      done =>
        sayDone(t(`documents.remark.${note ? 'saved' : 'removed'}`), done, t),
      outcomes,
    );
  return (
    <RemarkSheet
      title={t('documents.menu.note')}
      subject={`${document.number} · ${document.title}`}
      label={t('documents.remark.note')}
      initial={document.note ?? ''}
      choices={[{ label: t('common.save'), icon: 'check', save }]}
    />
  );
}
