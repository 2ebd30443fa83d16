import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { isBlank, wordsOf } from '../../domain/resolutions/form';
import { useSignal } from '../../hooks/useSignal';
import { useWorkspace } from '../../hooks/useWorkspace';
import { openForm } from '../../usecases/resolutions/openForm';
import { Digest } from './Digest';
import { useGist } from './useGist';

interface Props {
  documentId: string;
  onEdit(): void;
}

/** Reminds of a resolution that was begun on this device and not saved. */
export function UnfinishedNotice({ documentId, onEdit }: Props) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const gist = useGist();
  const form = useSignal(
    useMemo(
      () => openForm(workspace, documentId).form,
      [workspace, documentId],
    ),
  );
  const { what, who } = gist({
    ...wordsOf(form),
    inkKey: form.strokes.length > 0,
    audioKey: form.clip,
  });
  return isBlank(form) || !what ? null : (
    <Digest
      icon="progress-pencil"
      tone="warning"
      heading={t('resolutions.editor.unfinished')}
      what={what}
      who={who}
      onPress={onEdit}
    />
  );
}
