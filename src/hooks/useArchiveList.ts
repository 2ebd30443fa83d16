import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';
import { isForwarded } from '../domain/desk';
import type { Doc, Purpose } from '../domain/records/document';
import type { Folder } from '../domain/records/folder';
import { ArchiveOrder } from '../projections/folders/ArchiveOrder';
import { totalOf } from '../repositories/tally';
import { useRaise } from './useRaise';
import { useSlice } from './useRecords';
import { useWorkspace } from './useWorkspace';

/** Fewer than this would not fill a screen. */
const SCREENFUL = 15;
const STEP = 200;

const NONE: readonly Doc[] = [];
const never = () => () => {};

function firstOf(
  all: readonly Doc[],
  isWanted: (each: Doc) => boolean,
  count: number,
) {
  const first: Doc[] = [];
  for (let at = 0; at < all.length && first.length < count; at++) {
    if (isWanted(all[at]!)) {
      first.push(all[at]!);
    }
  }
  return first;
}

/** The top of Archive, which grows with each call of `more`. Without a folder it does nothing. */
export function useArchiveList(
  folder: Folder | undefined,
  purpose: Purpose | null,
  onlyForwarded: boolean,
) {
  const { records, local, ports } = useWorkspace();
  const raise = useRaise();
  const { id, sortField, sortDir } = folder ?? {};
  const order = useMemo(
    () =>
      id && sortField && sortDir
        ? new ArchiveOrder({ records, local, clock: ports.clock }, id, {
            sortField,
            sortDir,
          })
        : undefined,
    [id, local, ports, records, sortDir, sortField],
  );
  useEffect(() => order?.watch(raise), [order, raise]);
  const all = useSyncExternalStore(
    order?.documents.subscribe ?? never,
    () => order?.documents.current() ?? NONE,
  );

  const { byPurpose } = useSlice(view => view.archiveCount());
  const counts = byPurpose[onlyForwarded ? 'forwarded' : 'all'];
  const isWanted = useCallback(
    (document: Doc) =>
      (!purpose || document.purpose === purpose) &&
      (!onlyForwarded || isForwarded(document)),
    [onlyForwarded, purpose],
  );

  const [asked, setAsked] = useState({ order, isWanted, count: SCREENFUL });
  const count = Math.min(
    asked.order === order && asked.isWanted === isWanted
      ? asked.count
      : SCREENFUL,
    purpose ? counts[purpose] : totalOf(counts),
  );
  const documents = useMemo(
    () => firstOf(all, isWanted, Math.max(count, STEP)),
    [all, count, isWanted],
  );
  const loading = documents.length < count;
  useEffect(() => {
    if (loading) {
      order?.reach(count, isWanted).catch(raise);
    }
  }, [count, isWanted, loading, order, raise]);

  const more = () =>
    setAsked({ order, isWanted, count: documents.length + STEP });
  return { documents, counts, loading, more };
}
