import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { deskOf } from '../domain/desk';
import type { FolderCounts } from '../domain/folders/counts';
import { distinctNames, type SystemNames } from '../domain/folders/names';
import type { Folder } from '../domain/records/folder';
import type { User } from '../domain/records/people';
import { byFolderOrder } from '../domain/systemFolders';
import { countsOf } from '../projections/folders/folderOverview';
import { useNow } from './useNow';
import { useChildren, useMe, useSlice } from './useRecords';
import { useWorkspace } from './useWorkspace';

const useDeskFolders = () => useChildren('folder', deskOf(useMe()));

/** The desk's folders, in order. */
export function useFolders(): readonly Folder[] {
  const folders = useDeskFolders();
  return useMemo(() => [...folders].sort(byFolderOrder), [folders]);
}

export function useSystemNames(): SystemNames {
  const { t } = useTranslation();
  return useMemo(
    () => ({ inbox: t('folders.inbox'), archive: t('folders.archive') }),
    [t],
  );
}

const worked = new WeakMap<object, Map<string, Map<string, string>>>();

/** Gives a folder's name as it is shown: in the user's language, and told apart from any namesake. */
export function useFolderName(): (folderId: string) => string {
  const folders = useDeskFolders();
  const names = useSystemNames();
  return useCallback(
    folderId => {
      // Every card of a list asks, so the answer is shared between them.
      const byLanguage = worked.get(folders) ?? new Map();
      const shown =
        byLanguage.get(names.inbox) ?? distinctNames(folders, names);
      worked.set(folders, byLanguage.set(names.inbox, shown));
      return shown.get(folderId) ?? '';
    },
    [folders, names],
  );
}

export interface FolderSummary {
  folder: Folder;
  name: string;
  counts: FolderCounts;
}

/** Every folder with its name and counts, as `viewer` sees them: by default, this user. */
export function useFolderSummaries(viewer?: User): FolderSummary[] {
  const { records } = useWorkspace();
  const me = useMe();
  const now = useNow();
  const nameOf = useFolderName();
  useSlice(
    view =>
      `${view.revision('document')} ${view.revision('user')} ${view.archiveCount().all}`,
  );
  return useFolders().map(folder => ({
    folder,
    name: nameOf(folder.id),
    counts: countsOf(records, viewer ?? me, folder, now),
  }));
}
