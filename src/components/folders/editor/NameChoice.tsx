import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../domain/limits';
import type { Folder } from '../../../domain/records/folder';
import { useSystemNames } from '../../../hooks/useFolders';
import { Field, IconButton } from '../../ui';

interface Props {
  system: Folder['system'];
  value: string;
  error?: string;
  autoFocus: boolean;
  onChange(name: string): void;
}

export function NameChoice({ system, onChange, ...field }: Props) {
  const { t } = useTranslation();
  const { inbox } = useSystemNames();
  const fixed = system === 'archive';
  return (
    <Field
      {...field}
      label={t('folders.editor.name')}
      placeholder={t('folders.editor.namePlaceholder')}
      limit={fixed ? undefined : LIMITS.folderName}
      hint={fixed ? t('folders.editor.fixedName') : undefined}
      readOnly={fixed}
      enterKeyHint="done"
      onChangeText={onChange}
      trailing={
        system === 'inbox' &&
        field.value !== inbox && (
          <IconButton
            icon="restore"
            tone="brand"
            label={t('folders.editor.resetName')}
            onPress={() => onChange(inbox)}
          />
        )
      }
    />
  );
}
