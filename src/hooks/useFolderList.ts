import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { seesOnlyForwarded } from '../domain/desk';
import { groupByDate } from '../domain/folders/headings';
import type { Doc, Purpose } from '../domain/records/document';
import type { Folder } from '../domain/records/folder';
import { useDates } from '../i18n';
import { listedDocuments } from '../projections/folders/folderDocuments';
import { noneByPurpose, type ByPurpose } from '../repositories/tally';
import { useArchiveList } from './useArchiveList';
import { useNow } from './useNow';
import { useMe, useRecord, useSlice } from './useRecords';

export type FolderRow =
  | { type: 'heading'; key: string; label: string; overdue: boolean }
  | { type: 'document'; key: string; document: Doc };

export interface FolderList {
  /** Absent once the folder is deleted. */
  folder: Folder | undefined;
  /** How many documents of each purpose the user sees in the folder. */
  counts: ByPurpose;
  /** Those of the chosen purpose, in order. Of Archive, only as many as have been asked for. */
  documents: readonly Doc[];
  /** `documents` with date headings between them. */
  rows: FolderRow[];
  /** Older archived documents are still being read. */
  loading: boolean;
  /** For when the end of the list comes into view. */
  more(): void;
}

const NONE: readonly Doc[] = [];

export function useFolderList(
  folderId: string,
  purpose: Purpose | null,
): FolderList {
  const { t } = useTranslation();
  const dates = useDates();
  const now = useNow();
  const me = useMe();
  const folder = useRecord('folder', folderId);
  const onlyForwarded = useSlice(view => seesOnlyForwarded(view, me));
  const isArchive = folder?.system === 'archive';
  const archive = useArchiveList(
    isArchive ? folder : undefined,
    purpose,
    onlyForwarded,
  );
  const waiting = useSlice(view =>
    folder && !isArchive
      ? listedDocuments(
          view.children('document', folderId),
          folder,
          onlyForwarded,
        )
      : NONE,
  );
  const whole = useMemo(() => {
    const counts = noneByPurpose();
    waiting.forEach(each => counts[each.purpose]++);
    const documents = waiting.filter(
      each => !purpose || each.purpose === purpose,
    );
    return { documents, counts, loading: false, more() {} };
  }, [purpose, waiting]);
  const list = isArchive ? archive : whole;
  const { documents } = list;

  const rows = useMemo(() => {
    const made: FolderRow[] = [];
    for (const group of folder ? groupByDate(documents, folder, now) : []) {
      const { heading } = group;
      if (heading) {
        const label =
          heading.period === 'month'
            ? dates.month(heading.month)
            : t(`folders.period.${heading.period}`);
        const overdue = heading.period === 'overdue';
        made.push({ type: 'heading', key: `#${label}`, label, overdue });
      }
      for (const document of group.documents) {
        made.push({ type: 'document', key: document.id, document });
      }
    }
    return made;
  }, [dates, documents, folder, now, t]);

  return { ...list, folder, rows };
}
