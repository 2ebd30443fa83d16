import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { seesOnlyForwarded } from '../domain/desk';
import { groupByDate } from '../domain/folders/headings';
import type { Doc, Purpose } from '../domain/records/document';
import type { Folder } from '../domain/records/folder';
import { useDates } from '../i18n';
import { listedDocuments } from '../projections/folders/folderDocuments';
import { useNow } from './useNow';
import { useChildren, useMe, useRecord, useSlice } from './useRecords';
import { useWorkspace } from './useWorkspace';

export type FolderRow =
  | { type: 'heading'; key: string; label: string; overdue: boolean }
  | { type: 'document'; key: string; document: Doc };

export interface FolderList {
  /** Absent once the folder is deleted. */
  folder: Folder | undefined;
  /** All that the user sees in the folder, in its order. */
  all: readonly Doc[];
  /** Those of the chosen purpose. */
  documents: readonly Doc[];
  /** `documents` with date headings between them. */
  rows: FolderRow[];
  /** Older archived documents are still being read. */
  loading: boolean;
}

const NONE: readonly Doc[] = [];

export function useFolderList(
  folderId: string,
  purpose?: Purpose | null,
): FolderList {
  const { t } = useTranslation();
  const dates = useDates();
  const now = useNow();
  const me = useMe();
  const { records } = useWorkspace();
  const folder = useRecord('folder', folderId);
  const contents = useChildren('document', folderId);
  const onlyForwarded = useSlice(view => seesOnlyForwarded(view, me));
  const loading = useSlice(
    view => folder?.system === 'archive' && !view.isArchiveOpen(),
  );

  const [, raise] = useState();
  useEffect(() => {
    if (loading) {
      // Thrown from a state update, a failure reaches the screen's error boundary and its Retry.
      records.openArchive().catch(error =>
        raise(() => {
          throw error;
        }),
      );
    }
  }, [loading, records]);

  // The newest archived documents are always at hand, and in this order they are the list's top.
  const newestFirst =
    folder?.sortField === 'receivedAt' && folder.sortDir === 'desc';
  const all =
    folder && (newestFirst || !loading)
      ? listedDocuments(contents, folder, onlyForwarded)
      : NONE;
  const documents = useMemo(
    () => (purpose ? all.filter(each => each.purpose === purpose) : all),
    [all, purpose],
  );

  const rows = useMemo(() => {
    const list: FolderRow[] = [];
    for (const group of folder ? groupByDate(documents, folder, now) : []) {
      const { heading } = group;
      if (heading) {
        const label =
          heading.period === 'month'
            ? dates.month(heading.month)
            : t(`folders.period.${heading.period}`);
        const overdue = heading.period === 'overdue';
        list.push({ type: 'heading', key: `#${label}`, label, overdue });
      }
      for (const document of group.documents) {
        list.push({ type: 'document', key: document.id, document });
      }
    }
    return list;
  }, [dates, documents, folder, now, t]);

  return { folder, all, documents, rows, loading };
}
