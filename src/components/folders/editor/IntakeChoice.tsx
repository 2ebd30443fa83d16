import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { frequentSenders, takenEarlier } from '../../../domain/folders/intake';
import { purposeSchema, type Purpose } from '../../../domain/records/document';
import type { Folder, Intake } from '../../../domain/records/folder';
import { shownTo } from '../../../domain/desk';
import { createListMatcher } from '../../../domain/text/listMatcher';
import { useFolderName } from '../../../hooks/useFolders';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { Field, IconButton, Notice, Pill, PillRow, Section } from '../../ui';
import { useIntakeText } from '../useIntakeText';

interface Props {
  intake: Intake;
  /** The folders that come before this one. */
  earlier: readonly Folder[];
  typed: string;
  error?: string;
  onChange(intake: Intake): void;
  onType(text: string): void;
  onAddSender(sender: string): void;
}

const OFFERED_SENDERS = 6;

function useSenderMatcher() {
  const workspace = useWorkspace();
  return useMemo(() => {
    const { records } = workspace;
    const seen = records
      .all('document')
      .filter(shownTo(records, workspace.me()));
    return createListMatcher(frequentSenders(seen), sender => [sender]);
  }, [workspace]);
}

export function IntakeChoice({
  intake,
  earlier,
  typed,
  error,
  onChange,
  onType,
  onAddSender,
}: Props) {
  const { t } = useTranslation();
  const nameOf = useFolderName();
  const textOf = useIntakeText();
  const { purposes, senders } = intake;
  const offered = useSenderMatcher()(typed)
    .filter(sender => !senders.includes(sender))
    .slice(0, OFFERED_SENDERS);
  const toggle = (purpose: Purpose) =>
    onChange({
      senders,
      purposes: purposeSchema.options.filter(
        each => purposes.includes(each) !== (each === purpose),
      ),
    });

  return (
    <Section title={t('folders.intake.title')} hint={t('folders.intake.hint')}>
      <PillRow>
        {purposeSchema.options.map(purpose => (
          <Pill
            key={purpose}
            role="checkbox"
            label={t(`common.purpose.${purpose}`)}
            selected={purposes.includes(purpose)}
            onPress={() => toggle(purpose)}
          />
        ))}
      </PillRow>
      <Field
        label={t('folders.intake.sender')}
        value={typed}
        error={error}
        enterKeyHint="done"
        onChangeText={onType}
        onSubmitEditing={() => onAddSender(typed)}
        trailing={
          typed.trim() ? (
            <IconButton
              icon="plus"
              tone="brand"
              label={t('folders.intake.addSender')}
              onPress={() => onAddSender(typed)}
            />
          ) : null
        }
      />
      {senders.length > 0 && (
        <PillRow>
          {senders.map(sender => (
            <Pill
              key={sender}
              selected
              label={sender}
              aria-label={t('folders.intake.removeNamed', { name: sender })}
              trailingIcon="close"
              onPress={() =>
                onChange({
                  purposes,
                  senders: senders.filter(each => each !== sender),
                })
              }
            />
          ))}
        </PillRow>
      )}
      {offered.length > 0 && (
        <PillRow scroll bleed>
          {offered.map(sender => (
            <Pill
              key={sender}
              icon="plus"
              label={sender}
              aria-label={t('folders.intake.addNamed', { name: sender })}
              onPress={() => onAddSender(sender)}
            />
          ))}
        </PillRow>
      )}
      {takenEarlier(intake, earlier).map(part => (
        <Notice
          key={part.folderId}
          tone="warning"
          message={t('folders.intake.shadowed', {
            folder: nameOf(part.folderId),
            what: textOf(part),
          })}
        />
      ))}
    </Section>
  );
}
