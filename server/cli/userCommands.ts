import { Option, type Command } from 'commander';
import { text } from 'node:stream/consumers';
import { roleSchema, type Role } from '../../src/domain/records/people';
import {
  addUser,
  changePassword,
  disableUser,
  enableUser,
  linkAssistant,
  listUsers,
} from '../accounts/users';
import { perform } from './command';
import { table } from './output';

const PASSWORD_STDIN = [
  '--password-stdin',
  'read the password from standard input',
] as const;

async function readPassword() {
  if (process.stdin.isTTY) {
    console.error(
      'Type the password, which will show, then press Enter and Ctrl-D.',
    );
  }
  return (await text(process.stdin)).replace(/[\r\n]+$/, '');
}

interface Named {
  email?: string;
}

/** A command about one user, who is named by an argument or by `--email`. */
const about = (users: Command, name: string, description: string) =>
  users
    .command(name)
    .description(description)
    .argument('[email]', "the user's e-mail")
    .option('--email <email>', 'the same, as an option');

function emailOf({ email }: Named, argument: string): string {
  if (!email && !argument) {
    throw new Error('Name the user with --email');
  }
  if (email && argument) {
    throw new Error('Name the user once: as an argument, or with --email');
  }
  return email ?? argument;
}

export function addUserCommands(program: Command): void {
  const users = program.command('user').description('manage accounts');

  perform<{ email: string; name: string; role: Role }>(
    users
      .command('add')
      .description('create an account')
      .requiredOption('--email <email>', 'the e-mail to sign in with')
      .requiredOption('--name <name>', 'the full name')
      .addOption(
        new Option('--role <role>', 'the role')
          .choices(roleSchema.options)
          .makeOptionMandatory(),
      )
      .option('--manager <email>', "an assistant's manager")
      .option('--position <position>', 'shown in the list of executors')
      .requiredOption(...PASSWORD_STDIN),
    async (org, options) => {
      const password = await readPassword();
      const user = await addUser(org, { ...options, password });
      return { json: user, text: `Added ${user.role} ${user.email}` };
    },
  );

  perform(users.command('list').description('list accounts'), async org =>
    table(
      await listUsers(org),
      {
        'E-MAIL': user => user.email,
        NAME: user => user.name,
        ROLE: user => user.role,
        MANAGER: user => user.manager,
        STATUS: user => (user.disabled ? 'disabled' : 'active'),
      },
      'No users. Add one with "execdocs user add".',
    ),
  );

  perform<Named>(
    about(
      users,
      'passwd',
      "set a password and sign the user's devices out",
    ).requiredOption(...PASSWORD_STDIN),
    async (org, options, argument) => {
      const email = emailOf(options, argument);
      const user = await changePassword(org, email, await readPassword());
      return { json: user, text: `Changed the password of ${user.email}` };
    },
  );

  perform<Named & { manager: string }>(
    about(users, 'link', 'link an assistant to a manager').requiredOption(
      '--manager <email>',
      'the new manager',
    ),
    async (org, options, argument) => {
      const { manager } = options;
      const user = await linkAssistant(
        org,
        emailOf(options, argument),
        manager,
      );
      return { json: user, text: `Linked ${user.email} to ${manager}` };
    },
  );

  perform<Named>(
    about(users, 'disable', "refuse sign-in and wipe all the user's devices"),
    async (org, options, argument) => {
      const user = await disableUser(org, emailOf(options, argument));
      return { json: user, text: `Disabled ${user.email}` };
    },
  );

  perform<Named>(
    about(users, 'enable', 'let a disabled user sign in again'),
    async (org, options, argument) => {
      const user = await enableUser(org, emailOf(options, argument));
      const hint =
        user.role === 'assistant' && !user.managerId
          ? '. Give them a manager with "execdocs user link"'
          : '';
      return { json: user, text: `Enabled ${user.email}${hint}` };
    },
  );
}
