import { useTranslation } from 'react-i18next';
import { FolderOrder } from '../../components/folders/manage/FolderOrder';
import { HomeChoices } from '../../components/folders/manage/HomeChoices';
import { StarterSets } from '../../components/folders/manage/StarterSets';
import { useScrollControl } from '../../components/folders/manage/useScrollControl';
import { Button, Screen } from '../../components/ui';
import type { ScreenProps } from '../screenSet';

export function FolderSettingsScreen({
  navigation,
}: ScreenProps<'FolderSettings'>) {
  const { t } = useTranslation();
  const scroll = useScrollControl();
  return (
    <Screen
      title={t('folders.manage.title')}
      onBack={navigation.goBack}
      scrollProps={scroll.props}
      footer={
        <Button
          icon="folder-plus-outline"
          label={t('folders.newFolder')}
          onPress={() => navigation.navigate('FolderEditor', {})}
        />
      }
    >
      <HomeChoices />
      <FolderOrder scroll={scroll} />
      <StarterSets />
    </Screen>
  );
}
