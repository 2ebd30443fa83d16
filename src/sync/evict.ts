import { allWants, hashesOf, isHeld } from './fileUse';
import type { SyncParts } from './SyncParts';

export interface Budget {
  bytes: number;
  files: number;
}

/** How much is kept of the files that no waiting work needs. */
export const ARCHIVE_BUDGET: Budget = { bytes: 500 * 1024 * 1024, files: 1000 };

/**
 * Removes spare files past the budget, least recently needed first. `lastUse` has the files
 * read since unlock, by the server's clock.
 */
export async function evict(
  parts: SyncParts,
  budget: Budget,
  lastUse: ReadonlyMap<string, string>,
) {
  const { files, server } = parts;
  const all = files.all();
  const total = all.reduce((sum, { size }) => sum + size, 0);
  if (all.length <= budget.files && total <= budget.bytes) {
    return;
  }
  const wanted = new Set(allWants(parts).map(({ hash }) => hash));
  const held = isHeld(parts);
  const times = new Map([
    ...server
      .hotRows()
      .flatMap(({ record }) =>
        hashesOf(record).map(
          hash =>
            [hash, 'updatedAt' in record ? record.updatedAt : ''] as const,
        ),
      ),
    ...lastUse,
  ]);
  const spare = all
    .filter(({ hash }) => !wanted.has(hash) && !held(hash))
    .map(file => ({ ...file, time: times.get(file.hash) ?? '' }))
    .sort((a, b) => (a.time < b.time ? 1 : -1));
  let bytes = 0;
  for (const [index, { hash, size }] of spare.entries()) {
    bytes += size;
    const over = index >= budget.files || bytes > budget.bytes;
    if (over && !files.isUnsent(hash)) {
      await files.remove(hash);
    }
  }
}
