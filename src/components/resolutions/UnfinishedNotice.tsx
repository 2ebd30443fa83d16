import { useTranslation } from 'react-i18next';
import { wordsOf } from '../../domain/resolutions/form';
import { useChildren } from '../../hooks/useRecords';
import { useSignal } from '../../hooks/useSignal';
import { useWorkspace } from '../../hooks/useWorkspace';
import {
  autosavesOf,
  unfinishedOn,
} from '../../usecases/resolutions/autosaves';
import { Digest } from './Digest';
import { useGist } from './useGist';

interface Props {
  documentId: string;
  onEdit(draftId?: string): void;
}

/** Reminds of each resolution, or change to a draft, that was begun on this device and not saved. */
export function UnfinishedNotice({ documentId, onEdit }: Props) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const gist = useGist();
  useSignal(autosavesOf(workspace));
  // Save spends an autosave, and Undo gives it back.
  useChildren('resolution', documentId);

  return unfinishedOn(workspace, documentId).map(saved => {
    const { what, who } = gist({
      ...wordsOf(saved),
      inkKey: saved.hasInk,
      audioKey: saved.clip,
    });
    return what ? (
      <Digest
        key={saved.id}
        chevron
        icon="progress-pencil"
        tone="warning"
        heading={t('resolutions.editor.unfinished')}
        kind={t('resolutions.editor.unfinishedShort')}
        what={what}
        who={who}
        onPress={() => onEdit(saved.draftId)}
      />
    ) : null;
  });
}
