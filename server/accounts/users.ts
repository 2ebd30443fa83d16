import { z } from 'zod';
import { deskOf } from '../../src/domain/desk';
import { roleSchema, type User } from '../../src/domain/records/people';
import { derive } from '../../src/domain/rules/edits';
import { put } from '../../src/domain/rules/rule';
import { systemFolders } from '../../src/domain/systemFolders';
import { checked } from '../input';
import { deskAudience, userAudience } from '../ledger/audiences';
import { listRecords } from '../ledger/listRecords';
import type { Writing } from '../ledger/Writing';
import type { Organisation } from '../organisation';
import {
  activeManager,
  findAccount,
  normaliseEmail,
  userByEmail,
} from './accounts';
import { newContactSchema } from './contacts';
import { endSessions } from './sessions';

const passwordSchema = z.object({
  password: z
    .string()
    .min(8, 'Must have at least 8 characters')
    .max(1024)
    // Nobody could type it at sign-in.
    .regex(/^[^\p{Cc}\ufffd]*$/u, 'Must be one line of UTF-8 text'),
});

/** Any alphabet will do, but not the brackets and commas that come along when one is pasted. */
const EMAIL = /^[^\s@<>()[\],;:"]+@[^\s@<>()[\],;:"]*[\p{L}\d]$/u;

const newUserSchema = z.object({
  ...newContactSchema.shape,
  ...passwordSchema.shape,
  email: z
    .string()
    .max(320)
    .transform(normaliseEmail)
    .pipe(
      z
        .string()
        .regex(EMAIL, 'Must be an address alone, such as maria@example.com'),
    ),
  role: roleSchema,
  /** The e-mail of an assistant's manager. */
  manager: z.string().optional(),
});

export async function addUser(
  org: Organisation,
  input: z.input<typeof newUserSchema>,
): Promise<User> {
  const { email, name, position, role, manager, password } = checked(
    newUserSchema,
    input,
  );
  if ((role === 'assistant') !== Boolean(manager)) {
    throw new Error(
      manager
        ? 'Only an assistant has a --manager'
        : 'An assistant needs a --manager',
    );
  }
  const passwordHash = await org.passwords.hash(password);
  return org.ledger.write(async writing => {
    const { db, now } = writing;
    if (await findAccount(db, email)) {
      throw new Error(`A user with the e-mail ${email} already exists`);
    }
    const id = org.newId();
    const user: User = {
      id,
      email,
      name,
      role,
      managerId: manager ? (await activeManager(db, manager)).id : null,
      receiveOnlyForwarded: false,
      updatedAt: now,
    };
    await db
      .insertInto('accounts')
      .values({ id, email, passwordHash, disabledAt: null })
      .execute();
    await writing.apply([
      put('user', user),
      put('contact', {
        id,
        name,
        position,
        hasAccount: true,
      }),
      ...(role === 'manager' ? systemFolders(id, now) : []).map(folder =>
        put('folder', folder),
      ),
    ]);
    return user;
  });
}

export async function listUsers({ db }: Organisation) {
  const users = await listRecords(db, 'user');
  const accounts = await db.selectFrom('accounts').selectAll().execute();
  const byId = new Map(accounts.map(account => [account.id, account]));
  return users
    .map(user => ({
      ...user,
      manager: byId.get(user.managerId ?? '')?.email ?? null,
      disabled: Boolean(byId.get(user.id)?.disabledAt),
    }))
    .sort((a, b) => a.email.localeCompare(b.email));
}

/** Signs the user's devices out. They keep their documents and unsent work. */
export async function changePassword(
  org: Organisation,
  email: string,
  password: string,
): Promise<User> {
  checked(passwordSchema, { password });
  const passwordHash = await org.passwords.hash(password);
  return org.ledger.write(async writing => {
    const user = await userByEmail(writing.db, email);
    await writing.db
      .updateTable('accounts')
      .set({ passwordHash })
      .where('id', '=', user.id)
      .execute();
    await endSessions(writing, { userId: user.id }, 'signedOut');
    return user;
  });
}

/** The assistant's next pull then drops the old desk's records and brings the new one's. */
async function moveToDesk(
  writing: Writing,
  assistant: User,
  managerId: string | null,
): Promise<User> {
  if (assistant.managerId === managerId) {
    return assistant;
  }
  const moved = derive(assistant, { managerId }, writing.now);
  await writing.apply([put('user', moved)]);
  writing.retell(
    [assistant, moved].map(deskOf).map(deskAudience),
    userAudience(assistant.id),
  );
  return moved;
}

export const linkAssistant = (
  org: Organisation,
  email: string,
  managerEmail: string,
): Promise<User> =>
  org.ledger.write(async writing => {
    const { db } = writing;
    const { disabled, ...assistant } = await userByEmail(
      db,
      email,
      'assistant',
    );
    if (disabled) {
      throw new Error(`${assistant.email} is disabled`);
    }
    const manager = await activeManager(db, managerEmail);
    return moveToDesk(writing, assistant, manager.id);
  });

async function setDisabled(writing: Writing, user: User, disabled: boolean) {
  const { id, name } = user;
  await writing.db
    .updateTable('accounts')
    .set({ disabledAt: disabled ? Date.parse(writing.now) : null })
    .where('id', '=', id)
    .execute();
  const contact = await writing.read(records => records.get('contact', id));
  if (contact || !disabled) {
    await writing.apply([
      put('contact', {
        ...(contact ?? { id, name, position: null }),
        hasAccount: !disabled,
      }),
    ]);
  }
}

/**
 * Revokes all of the user's devices. An assistant is unlinked too, so that a manager who receives
 * only forwarded documents is not left waiting for them.
 */
export const disableUser = (org: Organisation, email: string) =>
  org.ledger.write(async writing => {
    const { disabled, ...user } = await userByEmail(writing.db, email);
    if (!disabled) {
      await setDisabled(writing, user, true);
      await endSessions(writing, { userId: user.id }, 'revoked');
    }
    return { ...(await moveToDesk(writing, user, null)), disabled: true };
  });

export const enableUser = (org: Organisation, email: string) =>
  org.ledger.write(async writing => {
    const user = await userByEmail(writing.db, email);
    await setDisabled(writing, user, false);
    return { ...user, disabled: false };
  });
