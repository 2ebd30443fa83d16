import { useTranslation } from 'react-i18next';
import { Columns } from '../../components/folders/Columns';
import { FolderFace } from '../../components/folders/FolderFace';
import { OverdueList } from '../../components/folders/OverdueList';
import { useFolderColumns } from '../../components/folders/useFolderColumns';
import { EmptyState, Notice, Screen, Section } from '../../components/ui';
import { useFolderSummaries } from '../../hooks/useFolders';
import { useManager } from '../../hooks/useManager';
import { useLook } from '../../theme';
import type { ScreenProps } from '../screenSet';

/** The desk as the manager sees it, for the assistant to keep track of. */
export function ManagerListsScreen({
  navigation,
}: ScreenProps<'ManagerLists'>) {
  const { t } = useTranslation();
  const { space } = useLook();
  const manager = useManager();
  const summaries = useFolderSummaries(manager);
  const columns = Math.min(2, useFolderColumns('rows'));
  return (
    <Screen
      title={t('folders.lists.title')}
      subtitle={manager?.name}
      onBack={navigation.goBack}
    >
      {manager ? (
        <>
          {manager.receiveOnlyForwarded && (
            <Notice
              message={t('folders.lists.onlyForwarded', { name: manager.name })}
            />
          )}
          <OverdueList manager={manager} summaries={summaries} />
          <Section title={t('folders.manage.title')}>
            <Columns count={columns} gap={space.sm}>
              {summaries.map(summary => (
                <FolderFace
                  key={summary.folder.id}
                  {...summary}
                  layout="rows"
                />
              ))}
            </Columns>
          </Section>
        </>
      ) : (
        <EmptyState
          icon="account-off-outline"
          title={t('folders.lists.noManager')}
          hint={t('folders.lists.noManagerHint')}
        />
      )}
    </Screen>
  );
}
