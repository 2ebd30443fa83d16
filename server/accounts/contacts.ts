import { z } from 'zod';
import type { Contact } from '../../src/domain/records/people';
import { drop, put } from '../../src/domain/rules/rule';
import { checked, lineUpTo } from '../input';
import { listRecords } from '../ledger/listRecords';
import type { Organisation } from '../organisation';

export const newContactSchema = z.object({
  name: lineUpTo(200),
  position: z
    .string()
    .nullish()
    .transform(text => text?.trim() || null)
    .pipe(lineUpTo(200).nullable()),
});

export async function addContact(
  org: Organisation,
  input: z.input<typeof newContactSchema>,
): Promise<Contact> {
  const { name, position } = checked(newContactSchema, input);
  const contact = { id: org.newId(), name, position, hasAccount: false };
  await org.ledger.write(writing => writing.apply([put('contact', contact)]));
  return contact;
}

export const listContacts = async (org: Organisation): Promise<Contact[]> =>
  (await listRecords(org.db, 'contact')).sort((a, b) =>
    a.name.localeCompare(b.name),
  );

export const removeContact = (org: Organisation, id: string) =>
  org.ledger.write(async writing => {
    const contact = await writing.read(records => records.get('contact', id));
    if (!contact) {
      throw new Error(
        `No contact has the id ${id}. See "execdocs contact list"`,
      );
    }
    if (contact.hasAccount) {
      throw new Error(
        `${contact.name} has an account. Run "execdocs user disable" first`,
      );
    }
    await writing.apply([drop('contact', id)]);
    return contact;
  });
