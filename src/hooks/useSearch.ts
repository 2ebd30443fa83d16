import { useEffect, useMemo } from 'react';
import { shownTo, seesOnlyForwarded } from '../domain/desk';
import type { SearchRequest } from '../domain/search/criteria';
import { createPace } from '../repositories/pace';
import { createFinder } from '../usecases/search/createFinder';
import { searchOf } from '../usecases/search/searchOf';
import { useNow } from './useNow';
import { useMe, useSlice } from './useRecords';
import { useSignal } from './useSignal';
import { useWorkspace } from './useWorkspace';

/** Keeps the search index up to date from unlock on, so that it is ready when the user searches. */
export function useSearchIndexing(): void {
  const workspace = useWorkspace();
  useEffect(() => {
    searchOf(workspace);
  }, [workspace]);
}

/** Reads the index into memory while the user is reaching for the keyboard. */
export function useWarmIndex(): void {
  const workspace = useWorkspace();
  const { index } = useSignal(searchOf(workspace).state);
  useEffect(() => {
    let isOpen = true;
    // A page that cannot be read ahead fails again, and is shown, when a search needs it.
    index
      ?.warm(createPace(workspace.ports.clock, () => isOpen))
      .catch(() => {});
    return () => {
      isOpen = false;
    };
  }, [index, workspace]);
}

/** The best `limit` results, renewed as the index changes. There are none until it has opened. */
export function useSearch({ text, filters }: SearchRequest, limit: number) {
  const workspace = useWorkspace();
  const search = searchOf(workspace);
  const state = useSignal(search.state);
  const me = useMe();
  const now = useNow();
  const onlyForwarded = useSlice(records => seesOnlyForwarded(records, me));

  const find = useMemo(
    () =>
      createFinder(filters, { isShown: shownTo(workspace.records, me), now }),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `shownTo` changes with `onlyForwarded`.
    [filters, me, now, onlyForwarded, workspace],
  );
  const results = useMemo(
    () => state.index && find(state.index, text, limit),
    [find, limit, state, text],
  );
  return {
    results,
    behind: state.behind,
    failed: state.failed,
    retry: search.catchUp,
  };
}
