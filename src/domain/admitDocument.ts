import { inboxIdOf } from './desk';
import type { Doc } from './records/document';
import type { Folder } from './records/folder';
import { byFolderOrder } from './systemFolders';

export type Arrival = Pick<
  Doc,
  | 'id'
  | 'managerId'
  | 'number'
  | 'title'
  | 'sender'
  | 'purpose'
  | 'fileKey'
  | 'sha256'
  | 'dueAt'
  | 'size'
  | 'pages'
>;

const plain = (name: string) =>
  name
    .normalize('NFC')
    .trim()
    .toLowerCase()
    .replace(/ё/g, 'е')
    .replace(/\s+/g, ' ');

const takes = ({ intake, system }: Folder, arrival: Arrival): boolean =>
  system !== 'archive' &&
  !!intake &&
  (intake.purposes.includes(arrival.purpose) ||
    intake.senders.some(sender => plain(sender) === plain(arrival.sender)));

/** A newly loaded document, in the first of its manager's folders that takes it, or else Inbox. */
export function admitDocument(
  folders: readonly Folder[],
  arrival: Arrival,
  now: string,
): Doc {
  const [taker] = folders
    .filter(folder => takes(folder, arrival))
    .sort(byFolderOrder);
  return {
    ...arrival,
    status: 'new',
    folderId: taker?.id ?? inboxIdOf(arrival.managerId),
    forwardedByAssistant: false,
    receivedAt: now,
    updatedAt: now,
  };
}
