import type { RecordReader } from './entities';
import type { Doc } from './records/document';
import type { User } from './records/people';
import type { Settings } from './records/settings';

/** Who is acting. A manager and their assistant make one desk, named by the manager's id. */
export type Actor = Pick<User, 'id' | 'role' | 'managerId'>;

export const deskOf = (actor: Actor): string =>
  (actor.role === 'assistant' && actor.managerId) || actor.id;

export const inboxIdOf = (managerId: string) => `${managerId}-inbox`;
export const archiveIdOf = (managerId: string) => `${managerId}-archive`;

export const hasAssistant = (
  records: RecordReader,
  managerId: string,
): boolean => records.children('user', managerId).length > 0;

/** Whether the user sees only what the assistant forwards. With no assistant, nothing is hidden. */
export const seesOnlyForwarded = (records: RecordReader, user: User): boolean =>
  user.role === 'manager' &&
  user.receiveOnlyForwarded &&
  hasAssistant(records, user.id);

export const isForwarded = (
  document: Pick<Doc, 'forwardedByAssistant' | 'status'>,
): boolean => document.forwardedByAssistant || document.status === 'forwarded';

/** The one test of whether a document shows, for lists, counts, search and "next". */
export const shownTo = (
  records: RecordReader,
  user: User,
): ((document: Pick<Doc, 'forwardedByAssistant' | 'status'>) => boolean) =>
  seesOnlyForwarded(records, user) ? isForwarded : () => true;

export type Preferences = Omit<
  Settings,
  'id' | 'userId' | 'updatedAt' | 'stamps'
>;

export const DEFAULT_PREFERENCES: Preferences = { hiddenButtons: [] };

export const settingsOf = (
  records: RecordReader,
  userId: string,
): Preferences => records.get('settings', userId) ?? DEFAULT_PREFERENCES;
