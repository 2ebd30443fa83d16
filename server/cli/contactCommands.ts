import type { Command } from 'commander';
import { addContact, listContacts, removeContact } from '../accounts/contacts';
import { perform } from './command';
import { table } from './output';

export function addContactCommands(program: Command): void {
  const contacts = program
    .command('contact')
    .description('manage the people who can be named as executors');

  perform<{ name: string; position?: string }>(
    contacts
      .command('add')
      .description('add an executor who has no account')
      .requiredOption('--name <name>', 'the full name')
      .option('--position <position>', 'the job title'),
    async (org, options) => {
      const contact = await addContact(org, options);
      return { json: contact, text: `Added ${contact.name} (${contact.id})` };
    },
  );

  perform(contacts.command('list').description('list contacts'), async org =>
    table(
      await listContacts(org),
      {
        ID: contact => contact.id,
        NAME: contact => contact.name,
        POSITION: contact => contact.position,
        ACCOUNT: contact => (contact.hasAccount ? 'yes' : 'no'),
      },
      'No contacts. Add one with "execdocs contact add".',
    ),
  );

  perform(
    contacts
      .command('remove')
      .description('remove a contact who has no account')
      .argument('<id>', 'from "contact list"'),
    async (org, _options, id) => {
      const contact = await removeContact(org, id);
      return { json: contact, text: `Removed ${contact.name}` };
    },
  );
}
