import { hasFailed } from './entries';
import type { SyncParts } from './SyncParts';

export interface SyncSummary {
  /** Whether the device has a network and the server last answered. */
  online: boolean;
  /** Unsent actions. Marking a document opened is not counted. */
  pending: number;
  failed: boolean;
  /** Whether the first pull has finished. */
  loaded: boolean;
  /** Why the last pull brought nothing, though the server answered. */
  pullProblem?: 'diskFull' | 'failing';
}

export type PullOutcome = 'done' | 'unreachable' | 'diskFull' | 'failing';

export function summarise(
  { queue, ports, bookmark }: SyncParts,
  lastPull: PullOutcome,
): SyncSummary {
  const waiting = queue.waiting.current();
  return {
    online: ports.connected.current() && lastPull !== 'unreachable',
    pending: waiting.length,
    failed: waiting.some(hasFailed),
    loaded: bookmark.place.loaded,
    ...((lastPull === 'diskFull' || lastPull === 'failing') && {
      pullProblem: lastPull,
    }),
  };
}
