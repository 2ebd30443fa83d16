import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PullToSync } from '../../components/documents/PullToSync';
import { FolderGrid } from '../../components/folders/FolderGrid';
import { HomeHeader } from '../../components/folders/HomeHeader';
import { StartRunButton } from '../../components/folders/StartRunButton';
import { UpNext } from '../../components/folders/UpNext';
import { HOME_WIDTH } from '../../components/folders/useFolderColumns';
import { RivalNotice } from '../../components/resolutions/RivalNotice';
import { ToTranscribeTile } from '../../components/resolutions/ToTranscribeTile';
import { SyncPanel } from '../../components/sync/SyncPanel';
import {
  Card,
  IconButton,
  ListRow,
  Screen,
  Skeleton,
  useTablet,
  useToastClearance,
} from '../../components/ui';
import { useFolderSummaries } from '../../hooks/useFolders';
import { useMe } from '../../hooks/useRecords';
import { makeStyles, useLook } from '../../theme';
import type { ScreenProps } from '../screenSet';

const BUTTON_ROOM = 96;

export function FoldersScreen({ navigation }: ScreenProps<'Folders'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { space } = useLook();
  const insets = useSafeAreaInsets();
  const onButtonLayout = useToastClearance();
  const tablet = useTablet();
  const { role } = useMe();
  const summaries = useFolderSummaries();
  const sum = (count: 'waiting' | 'overdue') =>
    summaries.reduce((total, { counts }) => total + counts[count], 0);

  return (
    <View style={styles.fill}>
      <Screen
        maxWidth={HOME_WIDTH}
        scrollProps={{
          refreshControl: <PullToSync />,
          contentContainerStyle: { paddingBottom: BUTTON_ROOM + insets.bottom },
        }}
      >
        <HomeHeader waiting={sum('waiting')} overdue={sum('overdue')} />
        <SyncPanel>
          <StartRunButton />
        </SyncPanel>
        {role === 'assistant' && (
          <Card flush>
            <ListRow
              chevron
              icon="account-tie-outline"
              title={t('folders.lists.title')}
              onPress={() => navigation.navigate('ManagerLists')}
            />
          </Card>
        )}
        <RivalNotice />
        <ToTranscribeTile />
        {summaries.length ? <FolderGrid summaries={summaries} /> : <Skeleton />}
        {tablet && <UpNext />}
      </Screen>
      <View
        pointerEvents="box-none"
        onLayout={onButtonLayout}
        style={[
          styles.corner,
          {
            right: insets.right + space.md,
            paddingBottom: insets.bottom + space.md,
          },
        ]}
      >
        <IconButton
          variant="floating"
          icon="plus"
          label={t('folders.newAssignment')}
          onPress={() => navigation.navigate('NewAssignment', {})}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles(() => ({
  fill: { flex: 1 },
  corner: { position: 'absolute', bottom: 0 },
}));
