import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import type { Wait } from '../../components/sync/describeEntry';
import { KeptComment } from '../../components/sync/KeptComment';
import { SyncTrouble } from '../../components/sync/SyncTrouble';
import { useSyncStatus } from '../../components/sync/useSyncStatus';
import { WaitingCard } from '../../components/sync/WaitingCard';
import {
  Button,
  ConfirmDialog,
  EmptyState,
  Screen,
  useToast,
} from '../../components/ui';
import { useSignal } from '../../hooks/useSignal';
import { useWorkspace } from '../../hooks/useWorkspace';
import type { Entry } from '../../repositories/outboxFile';
import { heldBack, isStalled } from '../../sync/entries';
import { makeStyles } from '../../theme';
import type { ScreenProps } from '../screenSet';

export function WaitingScreen({ navigation }: ScreenProps<'Waiting'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const toast = useToast();
  const { outbox, sync } = useWorkspace();
  const entries = useSignal(outbox.waiting);
  const kept = useSignal(outbox.overtaken).filter(({ seen }) => seen);
  const { online, status } = useSyncStatus();
  const [doomed, setDoomed] = useState<Entry>();
  const [syncing, setSyncing] = useState(false);

  const waitOf = useMemo(() => {
    const blocked = heldBack(entries);
    const stalled = entries.some(isStalled);
    return (entry: Entry): Wait => {
      if (!online) {
        return 'offline';
      }
      return stalled || blocked.has(entry) ? 'inLine' : 'soon';
    };
  }, [entries, online]);

  const notSaved = useCallback(() => toast(t('common.saveFailed')), [t, toast]);
  const undo = useCallback(
    ({ id }: Entry) =>
      outbox
        .undo([id])
        .then(done => done || toast(t('documents.tooLate')), notSaved),
    [outbox, notSaved, t, toast],
  );
  const retry = useCallback(({ id }: Entry) => outbox.retry(id), [outbox]);

  async function syncNow() {
    setSyncing(true);
    await sync.flush();
    setSyncing(false);
  }

  return (
    <Screen
      title={t('sync.waiting.title')}
      subtitle={status}
      onBack={() => navigation.goBack()}
      scroll={false}
      footer={
        <Button
          icon="sync"
          label={t('sync.waiting.syncNow')}
          busy={syncing}
          onPress={syncNow}
        />
      }
    >
      <FlatList
        tabIndex={0}
        data={entries}
        extraData={waitOf}
        keyExtractor={({ id }) => id}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={kept.length > 0 && styles.notes}>
            <SyncTrouble />
            {kept.map(notice => (
              <KeptComment key={notice.documentId} notice={notice} />
            ))}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="cloud-check-outline"
            title={t('sync.waiting.empty')}
            hint={t('sync.waiting.emptyHint')}
          />
        }
        renderItem={({ item }) => (
          <WaitingCard
            entry={item}
            wait={waitOf(item)}
            onUndo={undo}
            onRetry={retry}
            onDiscard={setDoomed}
          />
        )}
      />
      {doomed && (
        <ConfirmDialog
          danger
          title={t('sync.waiting.discardTitle')}
          message={t('sync.waiting.discardHint')}
          confirmLabel={t('sync.waiting.discard')}
          onCancel={() => setDoomed(undefined)}
          onConfirm={() => {
            setDoomed(undefined);
            outbox.discard(doomed.id).catch(notSaved);
          }}
        />
      )}
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  list: {
    flexGrow: 1,
    padding: space.md,
    paddingTop: space.xs,
    gap: space.gap,
  },
  notes: { gap: space.gap, paddingTop: space.gap },
}));
