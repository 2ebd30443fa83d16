import { archiveIdOf, inboxIdOf } from './desk';
import type { Folder } from './records/folder';

/** A system folder that still has this name shows it in the user's language. */
export const DEFAULT_FOLDER_NAME = {
  inbox: 'Inbox',
  archive: 'Archive',
} as const;

/** The Inbox and Archive that every manager starts with. */
export function systemFolders(managerId: string, now: string): Folder[] {
  const shared = {
    ownerManagerId: managerId,
    sortField: 'receivedAt',
    sortDir: 'desc',
    updatedAt: now,
  } as const;
  return [
    {
      ...shared,
      id: inboxIdOf(managerId),
      system: 'inbox',
      name: DEFAULT_FOLDER_NAME.inbox,
      icon: 'inbox',
      colour: '#2563EB',
      position: 0,
    },
    {
      ...shared,
      id: archiveIdOf(managerId),
      system: 'archive',
      name: DEFAULT_FOLDER_NAME.archive,
      icon: 'archive',
      colour: '#6B7280',
      position: 1_000_000,
    },
  ];
}

const archiveLast = (folder: Folder) => Number(folder.system === 'archive');

/** Folder order. The id breaks ties, so that every device agrees. */
export const byFolderOrder = (a: Folder, b: Folder): number =>
  archiveLast(a) - archiveLast(b) ||
  a.position - b.position ||
  (a.id < b.id ? -1 : 1);
