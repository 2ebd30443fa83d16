import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import type { Doc } from '../../domain/records/document';
import { useSlice } from '../../hooks/useRecords';

/** Picks documents from a folder's list. Only those that its filter shows count as picked. */
export function useSelection(documents: readonly Doc[], folderId?: string) {
  const [ids, setIds] = useState<ReadonlySet<string>>();
  const active = ids !== undefined;
  const picked = useMemo(
    () => (ids ? documents.filter(({ id }) => ids.has(id)) : []),
    [documents, ids],
  );
  const anyLeft = useSlice(view =>
    [...(ids ?? [])].some(
      id => view.get('document', id)?.folderId === folderId,
    ),
  );
  if (ids?.size && !anyLeft) {
    // All that was picked has left the folder.
    setIds(undefined);
  }
  const end = useCallback(() => setIds(undefined), []);
  const toggle = useCallback(
    ({ id }: Doc) =>
      setIds(before => {
        const after = new Set(before);
        return after.delete(id) ? after : after.add(id);
      }),
    [],
  );

  useFocusEffect(
    useCallback(() => {
      if (active && Platform.OS === 'android') {
        return BackHandler.addEventListener('hardwareBackPress', () => {
          end();
          return true;
        }).remove;
      }
    }, [active, end]),
  );

  return {
    ids,
    picked,
    toggle,
    end,
    pick: (chosen: readonly Doc[]) =>
      setIds(new Set(chosen.map(({ id }) => id))),
  };
}
