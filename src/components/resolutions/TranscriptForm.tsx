import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fitsIn } from '../../domain/characters';
import { LIMITS } from '../../domain/limits';
import type { Resolution } from '../../domain/records/resolution';
import { useWorkspace } from '../../hooks/useWorkspace';
import { transcribe } from '../../usecases/resolutions/transcribe';
import { Button, DiscardGuard, Field, useToast } from '../ui';
import { useSaving } from '../ui/useSaving';

interface Props {
  resolution: Resolution;
  onSaved(): void;
}

/** Where the assistant types out what the manager wrote or said. */
export function TranscriptForm({ resolution, onSaved }: Props) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const toast = useToast();
  const { saving, attempt } = useSaving();
  const stored = resolution.transcript ?? '';
  const [text, setText] = useState(stored);
  const [error, setError] = useState<string>();
  const leaving = useRef(false);

  async function save() {
    if (text.trim() === '') {
      setError(t('resolutions.transcript.needed'));
    } else if (!fitsIn(text.trim(), LIMITS.text)) {
      setError(t('resolutions.transcript.tooLong'));
    } else if (
      await attempt(() => transcribe(workspace, resolution.id, text))
    ) {
      leaving.current = true;
      toast(t('resolutions.transcript.saved'));
      onSaved();
    }
  }

  return (
    <>
      <Field
        multiline
        label={t('resolutions.transcript.label')}
        hint={t('resolutions.transcript.hint')}
        limit={LIMITS.text}
        value={text}
        error={error}
        onChangeText={typed => {
          setText(typed);
          setError(undefined);
        }}
      />
      <Button
        icon="check"
        label={t('common.save')}
        busy={saving}
        onPress={save}
      />
      <DiscardGuard dirty={text.trim() !== stored} leaving={leaving} />
    </>
  );
}
