import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../domain/limits';
import type { AttachedFile } from '../../domain/records/assignment';
import { useWorkspace } from '../../hooks/useWorkspace';
import { pickImages } from '../../services/gallery';
import { attachImages } from '../../usecases/assignments/attachImages';
import { holdAttachments } from '../../usecases/assignments/holdAttachments';
import { Button, IconButton, ListRow, Section, Txt } from '../ui';
import { MediaPicture } from './MediaPicture';

interface Props {
  value: readonly AttachedFile[];
  onChange(value: AttachedFile[]): void;
}

export function AttachmentField({ value, onChange }: Props) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const [problems, setProblems] = useState<string[]>([]);

  // Once the form has gone, whatever its item does not name need not be kept.
  const [given] = useState(value);
  const [saved] = useState(() => new Set(given.map(file => file.mediaKey)));
  useEffect(() => {
    // A form that Undo brought back starts with pictures that were let go.
    const held = holdAttachments(workspace, given).catch(() => {});
    return () => {
      void held.then(() =>
        saved.forEach(key => workspace.files.releaseMedia(key)),
      );
    };
  }, [given, saved, workspace]);

  async function attach() {
    try {
      const { attachments, refused } = await attachImages(
        workspace,
        value,
        await pickImages(LIMITS.attachments),
      );
      attachments.forEach(file => saved.add(file.mediaKey));
      onChange(attachments);
      setProblems(
        refused.map(({ name, reason }) =>
          t(`assignments.problem.${reason}`, { name }),
        ),
      );
    } catch {
      setProblems([t('assignments.problem.attach')]);
    }
  }

  return (
    <Section title={t('assignments.attachments')}>
      {value.map(file => (
        <ListRow
          key={file.mediaKey}
          title={file.name}
          leading={<MediaPicture file={file} thumbnail />}
          actions={
            <IconButton
              icon="close"
              label={t('assignments.removeAttachment', { name: file.name })}
              onPress={() => onChange(value.filter(other => other !== file))}
            />
          }
        />
      ))}
      <Button
        variant="outline"
        icon="image-plus-outline"
        label={t('assignments.attach')}
        onPress={attach}
      />
      {problems.length > 0 && (
        <Txt role="alert" size="small" tone="danger">
          {problems.join('\n')}
        </Txt>
      )}
    </Section>
  );
}
