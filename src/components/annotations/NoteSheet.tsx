import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { countCharacters } from '../../domain/characters';
import { LIMITS } from '../../domain/limits';
import { Button, Field, Notice, Sheet } from '../ui';
import { useSheetWork } from './useSheetWork';

interface Props {
  note: string | null;
  onSave(note: string | null): Promise<unknown>;
  onClose(): void;
}

export function NoteSheet({ note, onSave, onClose }: Props) {
  const { t } = useTranslation();
  const [text, setText] = useState(note ?? '');
  const [asking, setAsking] = useState(false);
  const { busy, failure, run } = useSheetWork();
  const typed = text.trim() || null;
  const isTooLong = countCharacters(typed ?? '') > LIMITS.text;
  const save = () =>
    typed === note ? onClose() : run(() => onSave(typed).then(onClose));

  return (
    <Sheet
      title={t(note ? 'viewer.marks.editNote' : 'viewer.marks.addNote')}
      onClose={() => (typed === note ? onClose() : setAsking(true))}
      footer={
        <Button
          label={t('common.save')}
          busy={busy}
          disabled={isTooLong}
          onPress={save}
        />
      }
    >
      {asking && (
        <Notice
          tone="warning"
          message={t('common.discardTitle')}
          action={{ label: t('common.discard'), onPress: onClose }}
        />
      )}
      <Field
        label={t('viewer.marks.note')}
        value={text}
        onChangeText={setText}
        limit={LIMITS.text}
        error={
          isTooLong
            ? t('viewer.marks.noteTooLong', { limit: LIMITS.text })
            : failure
        }
        multiline
        autoFocus
      />
    </Sheet>
  );
}
