import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { assignmentsIn, type AssignmentTab } from '../../domain/assignments';
import { useAll, useMe } from '../../hooks/useRecords';
import { useSignal } from '../../hooks/useSignal';
import { useWorkspace } from '../../hooks/useWorkspace';
import { makeStyles } from '../../theme';
import { OfflineNotice } from '../sync/OfflineNotice';
import { EmptyState, Skeleton } from '../ui';
import { AssignmentCard } from './AssignmentCard';
import { ShowOlderButton } from './ShowOlderButton';

export function AssignmentList({ tab }: { tab: AssignmentTab }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sync } = useWorkspace();
  const { loaded, online } = useSignal(sync.summary);
  const me = useMe();
  const all = useAll('assignment');
  const assignments = useMemo(
    () => assignmentsIn(tab, me, all),
    [tab, me, all],
  );
  const [refreshing, setRefreshing] = useState(false);

  async function refresh() {
    setRefreshing(true);
    await sync.run();
    setRefreshing(false);
  }

  return (
    <FlashList
      data={assignments}
      keyExtractor={assignment => assignment.id}
      renderItem={({ item }) => <AssignmentCard assignment={item} />}
      contentContainerStyle={styles.list}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={refreshing}
      onRefresh={refresh}
      ListHeaderComponent={OfflineNotice}
      ListHeaderComponentStyle={!online && styles.notice}
      ListFooterComponent={ShowOlderButton}
      ListEmptyComponent={
        !loaded && online ? (
          <Skeleton />
        ) : (
          <EmptyState
            icon="clipboard-check-outline"
            title={t('assignments.empty')}
            hint={t(`assignments.emptyHint.${tab}`)}
          />
        )
      }
    />
  );
}

const useStyles = makeStyles(({ space }) => ({
  list: { padding: space.md },
  notice: { marginBottom: space.gap },
}));
