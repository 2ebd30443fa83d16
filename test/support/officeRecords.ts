import { admitDocument } from '../../src/domain/admitDocument';
import { applyItem } from '../../src/domain/applyItem';
import type { Actor } from '../../src/domain/desk';
import {
  parentOf,
  type AnyRecord,
  type Entity,
  type RecordReader,
  type Records,
} from '../../src/domain/entities';
import type { Op } from '../../src/domain/outboxItem';
import { purposeSchema } from '../../src/domain/records/document';
import type { User } from '../../src/domain/records/people';
import { systemFolders } from '../../src/domain/systemFolders';

/** A time on the morning of the tests. */
export const minute = (count: number) =>
  new Date(Date.UTC(2027, 0, 7, 9, count)).toISOString();

const user = (id: string, managerId: string | null): User => ({
  id,
  email: `${id}@example.test`,
  name: id,
  role: managerId ? 'assistant' : 'manager',
  managerId,
  receiveOnlyForwarded: false,
  updatedAt: minute(0),
});

export const PEOPLE = {
  manager: user('manager', null),
  assistant: user('assistant', 'manager'),
  executor: user('executor', null),
  stranger: user('stranger', null),
};

/** Bare records to try the rules on: four users, and one document of each purpose, with the purpose as its id. */
export function officeRecords() {
  const rows = new Map<string, AnyRecord | null>();
  const records: RecordReader = {
    get: <E extends Entity>(entity: E, id: string) =>
      (rows.get(`${entity}/${id}`) ?? undefined) as Records[E] | undefined,
    children: <E extends Entity>(entity: E, parentId: string) =>
      [...rows].flatMap(([key, record]) =>
        key.startsWith(`${entity}/`) &&
        record &&
        parentOf(entity, record as Records[E]) === parentId
          ? [record as Records[E]]
          : [],
      ),
    everExisted: (entity, id) => rows.has(`${entity}/${id}`),
  };
  for (const person of Object.values(PEOPLE)) {
    rows.set(`user/${person.id}`, person);
    rows.set(`contact/${person.id}`, {
      id: person.id,
      name: person.name,
      position: null,
      hasAccount: true,
    });
    systemFolders(person.id, minute(0)).forEach(folder =>
      rows.set(`folder/${folder.id}`, folder),
    );
  }
  rows.set('contact/gone', null);
  for (const purpose of purposeSchema.options) {
    const details = {
      number: 'IN-7',
      title: 'Secret title',
      sender: 'Agency',
      fileKey: 'file',
      sha256: 'a'.repeat(64),
      dueAt: null,
    };
    rows.set(
      `document/${purpose}`,
      admitDocument(
        [],
        { ...details, id: purpose, purpose, managerId: 'manager' },
        minute(0),
      ),
    );
  }

  let made = 0;
  function send(
    actor: Actor,
    entity: Entity,
    op: Op,
    payload: object,
    now = minute(60),
  ) {
    const item = {
      id: 'item',
      entity,
      op,
      payload: { id: `made-${++made}`, ...payload },
    };
    const applied = applyItem(records, actor, item, now);
    applied.changes.forEach(change =>
      rows.set(`${change.entity}/${change.id}`, change.record),
    );
    return applied;
  }
  return { records, send };
}
