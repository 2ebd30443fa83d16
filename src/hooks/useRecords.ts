import { useSyncExternalStore } from 'react';
import { settingsOf } from '../domain/desk';
import type { Entity } from '../domain/entities';
import type { RecordView } from '../repositories/RecordView';
import { useWorkspace } from './useWorkspace';

/** Subscribes to a slice of the records. `select` must return the same value until the slice changes. */
export function useSlice<T>(select: (records: RecordView) => T): T {
  const { records } = useWorkspace();
  return useSyncExternalStore(records.subscribe, () => select(records));
}

export const useRecord = <E extends Entity>(
  entity: E,
  id: string | null | undefined,
) => useSlice(records => (id ? records.get(entity, id) : undefined));

export const useChildren = <E extends Entity>(entity: E, parentId: string) =>
  useSlice(records => records.children(entity, parentId));

export const useAll = <E extends Entity>(entity: E) =>
  useSlice(records => records.all(entity));

export function useMe() {
  const workspace = useWorkspace();
  return useSlice(() => workspace.me());
}

export function useUserSettings() {
  const { id } = useMe();
  return useSlice(records => settingsOf(records, id));
}
