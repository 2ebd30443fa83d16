import { seesOnlyForwarded, shownTo, deskOf } from '../../domain/desk';
import {
  NO_COUNTS,
  countDocuments,
  type FolderCounts,
} from '../../domain/folders/counts';
import type { Folder } from '../../domain/records/folder';
import type { User } from '../../domain/records/people';
import { byFolderOrder } from '../../domain/systemFolders';
import type { RecordView } from '../../repositories/RecordView';

export const orderedFolders = (records: RecordView, user: User): Folder[] =>
  [...records.children('folder', deskOf(user))].sort(byFolderOrder);

/** All but Archive, which is always last. */
export const movableFolders = (records: RecordView, user: User): Folder[] =>
  orderedFolders(records, user).filter(({ system }) => system !== 'archive');

/** What `user` sees in a folder. Archive is counted without being read, so its size costs nothing. */
export function countsOf(
  records: RecordView,
  user: User,
  folder: Folder,
  now: Date,
): FolderCounts {
  if (folder.system === 'archive') {
    const { all, forwarded } = records.archiveCount();
    return {
      ...NO_COUNTS,
      total: seesOnlyForwarded(records, user) ? forwarded : all,
    };
  }
  return countDocuments(
    records.children('document', folder.id).filter(shownTo(records, user)),
    now.toISOString(),
  );
}
