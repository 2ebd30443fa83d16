import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fitsIn } from '../../domain/characters';
import { LIMITS } from '../../domain/limits';
import {
  Button,
  ConfirmDialog,
  Field,
  Pill,
  PillRow,
  Row,
  Section,
  Sheet,
  Txt,
} from '../ui';
import type { ButtonProps } from '../ui/Button';
import { useActionsHost } from './actionsHost';
import type { Outcomes } from './useUndoable';

export interface RemarkChoice extends Pick<
  ButtonProps,
  'label' | 'icon' | 'variant'
> {
  save(text: string, outcomes: Outcomes): void;
}

interface Props {
  title: string;
  /** Which document or documents it is for. */
  subject: string;
  label: string;
  initial?: string;
  /** What to say when it is left blank. Without this, blank is allowed. */
  needed?: string;
  /** Ready-made texts, in place of opening the keyboard at once. */
  suggestions?: { title: string; texts: readonly string[] };
  choices: RemarkChoice[];
}

/** An action that carries a few words: a reason, a comment or a note. */
export function RemarkSheet({
  title,
  subject,
  label,
  initial = '',
  needed,
  suggestions,
  choices,
}: Props) {
  const { t } = useTranslation();
  const { dismiss, undoneRemarks } = useActionsHost();
  const key = [title, subject, label].join('\n');
  const [text, setText] = useState(undoneRemarks.get(key) ?? initial);
  const [error, setError] = useState<string>();
  const [typed, setTyped] = useState(false);
  const [leaving, setLeaving] = useState(false);

  const change = (next: string, byHand = false) => {
    setText(next);
    setTyped(byHand && next.trim() !== '');
    setError(undefined);
  };
  // What was typed by hand stays, and the ready-made words follow it.
  const suggest = (words: string) =>
    !typed
      ? change(words)
      : !text.includes(words) && change(`${text.trimEnd()}\n${words}`, true);
  const submit = (choice: RemarkChoice) => {
    const words = text.trim();
    if (needed && !words) {
      setError(needed);
    } else if (!fitsIn(words, LIMITS.comment)) {
      setError(t('documents.remark.tooLong', { max: LIMITS.comment }));
    } else {
      undoneRemarks.delete(key);
      choice.save(words, {
        onFailure: setError,
        onUndone: () => undoneRemarks.set(key, words),
      });
    }
  };

  return (
    <Sheet
      title={title}
      onClose={typed ? () => setLeaving(true) : dismiss}
      footer={
        <Row wrap>
          {choices.map(choice => (
            <Button
              key={choice.label}
              grow
              label={choice.label}
              icon={choice.icon}
              variant={choice.variant}
              onPress={() => submit(choice)}
            />
          ))}
        </Row>
      }
    >
      <Txt size="small" tone="secondary" numberOfLines={2}>
        {subject}
      </Txt>
      {suggestions && (
        <Section title={suggestions.title}>
          <PillRow>
            {suggestions.texts.map(each => (
              <Pill
                key={each}
                label={each}
                selected={text.includes(each)}
                onPress={() => suggest(each)}
              />
            ))}
          </PillRow>
        </Section>
      )}
      <Field
        multiline
        autoFocus={!suggestions}
        label={label}
        hint={needed ? undefined : t('documents.remark.optional')}
        limit={text.length > LIMITS.comment / 2 ? LIMITS.comment : undefined}
        value={text}
        error={error}
        onChangeText={next => change(next, true)}
      />
      <ConfirmDialog
        danger
        visible={leaving}
        title={t('common.discardTitle')}
        confirmLabel={t('common.discard')}
        cancelLabel={t('common.keepEditing')}
        onConfirm={dismiss}
        onCancel={() => setLeaving(false)}
      />
    </Sheet>
  );
}
