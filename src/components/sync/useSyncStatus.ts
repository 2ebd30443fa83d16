import { useTranslation } from 'react-i18next';
import { useSignal } from '../../hooks/useSignal';
import { useWorkspace } from '../../hooks/useWorkspace';
import type { SyncSummary } from '../../usecases/Workspace';

function stateOf({ online, pending, failed }: SyncSummary) {
  if (failed) {
    return 'failed';
  }
  if (pending > 0) {
    return online ? 'pending' : 'offlinePending';
  }
  return online ? 'online' : 'offline';
}

/** The sync summary, with the badge's state and words. */
export function useSyncStatus() {
  const { t } = useTranslation();
  const summary = useSignal(useWorkspace().sync.summary);
  const state = stateOf(summary);
  const status = t(`sync.badge.${state}`, { n: summary.pending });
  return { ...summary, state, status } as const;
}
