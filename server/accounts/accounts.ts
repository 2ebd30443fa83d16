import type { Role, User } from '../../src/domain/records/people';
import type { Db } from '../database/tables';
import { RecordCache } from '../ledger/RecordCache';

export const normaliseEmail = (email: string) =>
  email
    .replace(/\p{Cc}/gu, '')
    .trim()
    .normalize('NFC')
    .toLowerCase();

export const findAccount = (db: Db, email: string) =>
  db
    .selectFrom('accounts')
    .selectAll()
    .where('email', '=', normaliseEmail(email))
    .executeTakeFirst();

/** For the back office: throws the cause if there is no such user, or one of another role. */
export async function userByEmail(
  db: Db,
  email: string,
  role?: Role,
): Promise<User & { disabled: boolean }> {
  const account = await findAccount(db, email);
  const user =
    account &&
    (await new RecordCache(db).read(records =>
      records.get('user', account.id),
    ));
  if (!user) {
    throw new Error(`No user has the e-mail ${email}`);
  }
  if (role && user.role !== role) {
    throw new Error(
      `${user.email} is not ${role === 'manager' ? 'a manager' : 'an assistant'}`,
    );
  }
  return { ...user, disabled: account.disabledAt !== null };
}

/** A manager who can be given documents or an assistant. */
export async function activeManager(db: Db, email: string): Promise<User> {
  const { disabled, ...manager } = await userByEmail(db, email, 'manager');
  if (disabled) {
    throw new Error(`${manager.email} is disabled`);
  }
  return manager;
}
