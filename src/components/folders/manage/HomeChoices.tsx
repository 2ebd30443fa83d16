import { useTranslation } from 'react-i18next';
import type { Preferences } from '../../../domain/desk';
import { useUserSettings } from '../../../hooks/useRecords';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { savePreferences } from '../../../usecases/savePreferences';
import { Pill, PillRow, Section, useToast } from '../../ui';

const LAYOUT_ICONS = {
  tiles: 'view-grid-outline',
  rows: 'view-agenda-outline',
} as const;

export function HomeChoices() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const toast = useToast();
  const { folderLayout = 'tiles', emptyFolders = 'show' } = useUserSettings();
  const choose = (changed: Partial<Preferences>) =>
    savePreferences(workspace, changed).catch(() =>
      toast(t('common.saveFailed')),
    );
  return (
    <>
      <Section title={t('folders.manage.layout')}>
        <PillRow>
          {(['tiles', 'rows'] as const).map(layout => (
            <Pill
              key={layout}
              icon={LAYOUT_ICONS[layout]}
              label={t(`folders.manage.${layout}`)}
              selected={layout === folderLayout}
              onPress={() => choose({ folderLayout: layout })}
            />
          ))}
        </PillRow>
      </Section>
      <Section title={t('folders.manage.whenEmpty')}>
        <PillRow>
          {(['show', 'dim', 'hide'] as const).map(choice => (
            <Pill
              key={choice}
              label={t(`folders.manage.${choice}`)}
              selected={choice === emptyFolders}
              onPress={() => choose({ emptyFolders: choice })}
            />
          ))}
        </PillRow>
      </Section>
    </>
  );
}
