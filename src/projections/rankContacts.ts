import { deskOf } from '../domain/desk';
import { collationKey, compare } from '../domain/order';
import type { Contact, User } from '../domain/records/people';
import type { RecordView } from '../repositories/RecordView';

/** Contacts in the order to offer them: whom the desk has named most, the user's assistant, then by name. */
export function rankContacts(records: RecordView, me: User): Contact[] {
  const desk = deskOf(me);
  const uses = new Map<string, number>([[me.id, -Infinity]]);
  records
    .children('user', me.id)
    .forEach(assistant => uses.set(assistant.id, 0.5));
  for (const { managerId, executorIds } of records.all('assignment')) {
    if (managerId === desk) {
      executorIds.forEach(id => uses.set(id, (uses.get(id) ?? 0) + 1));
    }
  }
  return [...records.all('contact')].sort(
    (a, b) =>
      (uses.get(b.id) ?? 0) - (uses.get(a.id) ?? 0) ||
      compare(collationKey(a.name), collationKey(b.name)),
  );
}
