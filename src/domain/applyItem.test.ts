import {
  minute,
  officeRecords,
  PEOPLE,
} from '../../test/support/officeRecords';
import { admitDocument } from './admitDocument';
import { shownTo } from './desk';

const { manager, assistant, executor, stranger } = PEOPLE;
const FOLDER = {
  id: 'f',
  name: 'Urgent',
  icon: 'fire',
  colour: '#DC2626',
  position: 1,
  updatedAt: minute(1),
};

let { records, send } = officeRecords();
beforeEach(() => {
  ({ records, send } = officeRecords());
  send(manager, 'folder', 'create', FOLDER);
});
const editFolder = (at: number, fields: object, now?: string) =>
  send(
    manager,
    'folder',
    'update',
    { id: 'f', updatedAt: minute(at), ...fields },
    now,
  ).record;

describe('conflicts', () => {
  test('edits of different fields both stand, and of one field the newer', () => {
    editFolder(20, { name: 'Board' });
    expect(editFolder(10, { name: 'Stale', colour: '#000000' })).toMatchObject({
      name: 'Board',
      colour: '#000000',
      updatedAt: minute(20),
    });
  });

  test('a stamp from the future does not beat a later edit', () => {
    editFolder(120, { name: 'Fast clock' }, minute(10));
    expect(editFolder(11, { name: 'Later' })).toMatchObject({ name: 'Later' });
  });

  test('an update never brings a record back, and deleting twice is no error', () => {
    send(manager, 'folder', 'delete', { id: 'f' });
    expect(() => editFolder(30, { name: 'Back' })).toThrow('does not exist');
    expect(send(assistant, 'folder', 'delete', { id: 'f' }).changes).toEqual(
      [],
    );
  });

  test('a name is counted in characters as people see them', () => {
    const family = '👩‍👩‍👧‍👦';
    expect(editFolder(5, { name: ` ${family.repeat(40)} ` })).toMatchObject({
      name: family.repeat(40),
    });
    expect(() => editFolder(6, { name: family.repeat(41) })).toThrow(
      'At most 40 characters',
    );
  });

  test('a cancelled assignment stays cancelled, whichever update is newer', () => {
    send(manager, 'assignment', 'create', {
      id: 'a',
      title: 'Reply',
      executorIds: ['executor'],
      updatedAt: minute(1),
    });
    send(executor, 'assignment', 'update', {
      id: 'a',
      status: 'inProgress',
      updatedAt: minute(20),
    });
    send(manager, 'assignment', 'update', {
      id: 'a',
      status: 'cancelled',
      updatedAt: minute(10),
    });
    send(executor, 'assignment', 'update', {
      id: 'a',
      status: 'done',
      comment: 'Sent',
      updatedAt: minute(30),
    });
    expect(records.get('assignment', 'a')).toMatchObject({
      status: 'cancelled',
      comment: 'Sent',
    });
  });
});

describe('documents', () => {
  const move = (id: string) =>
    send(assistant, 'document', 'update', { id, folderId: 'f' }).record;

  test('a decision archives; its repeat is answered alike, and a second one names the first', () => {
    const decision = {
      id: 'd',
      documentId: 'approve',
      kind: 'approved',
      createdAt: minute(5),
    };
    const { record } = send(manager, 'decision', 'create', decision);
    expect(send(manager, 'decision', 'create', decision)).toEqual({
      record,
      changes: [],
    });
    expect(() =>
      send(manager, 'decision', 'create', { ...decision, id: 'e' }),
    ).toThrow(
      expect.objectContaining({
        status: 409,
        processed: { outcome: 'approved', by: 'manager', at: minute(5) },
      }),
    );
    expect(move('approve')).toMatchObject({
      status: 'done',
      folderId: 'manager-archive',
    });
  });

  test('a deleted folder gives its documents, and later moves, to Inbox', () => {
    move('review');
    send(manager, 'folder', 'delete', { id: 'f' });
    move('sign');
    expect(records.children('document', 'manager-inbox')).toHaveLength(4);
  });

  test('status moves one way, and a forwarded document shows after it is opened', () => {
    const shown = shownTo(records, { ...manager, receiveOnlyForwarded: true });
    expect(shown(records.get('document', 'review')!)).toBe(false);
    const forward = () =>
      send(assistant, 'document', 'update', {
        id: 'review',
        forwardedByAssistant: true,
      }).record;
    expect(forward()).toMatchObject({ status: 'forwarded' });
    send(manager, 'document', 'update', { id: 'review', status: 'opened' });
    expect(forward()).toMatchObject({ status: 'opened' });
    expect(shown(records.get('document', 'review')!)).toBe(true);
  });

  test('nothing is hidden from a manager with no assistant', () => {
    expect(
      shownTo(records, { ...stranger, receiveOnlyForwarded: true })(
        records.get('document', 'review')!,
      ),
    ).toBe(true);
  });

  test('a new document goes to the first folder that takes its purpose or sender', () => {
    editFolder(2, { position: 2, intake: { purposes: ['sign'], senders: [] } });
    send(manager, 'folder', 'create', {
      ...FOLDER,
      id: 'g',
      intake: { purposes: [], senders: ['Счётная  палата'] },
    });
    const folderOf = (fields: object) =>
      admitDocument(
        records.children('folder', 'manager'),
        { ...records.get('document', 'sign')!, ...fields },
        minute(3),
      ).folderId;
    expect(
      [{}, { sender: 'счетная палата' }, { purpose: 'review' }].map(folderOf),
    ).toEqual(['f', 'g', 'manager-inbox']);
  });
});

describe('resolutions', () => {
  const resolve = (fields: object) =>
    send(manager, 'resolution', 'create', { documentId: 'review', ...fields });
  const audioKey = 'c'.repeat(64);

  test('each executor of each point gets an assignment, with the audio and later the transcript', () => {
    const points = [
      {
        text: 'Reply\nToday',
        executorIds: ['executor', 'gone'],
        dueAt: '2027-03-15',
      },
      { text: '', executorIds: ['executor'], dueAt: '2027-02-01' },
    ];
    expect(resolve({ id: 'r', points, audioKey }).record).toMatchObject({
      text: '1. Reply\nToday',
      executorIds: ['executor', 'gone'],
      dueAt: '2027-02-01',
    });
    send(assistant, 'resolution', 'update', { id: 'r', transcript: 'Said' });
    const carried = {
      audioKey,
      status: 'issued',
      transcript: 'Said',
      transcriptBy: 'assistant',
    };
    expect(records.children('assignment', 'r')).toMatchObject([
      {
        ...carried,
        title: 'Reply',
        executorIds: ['executor'],
        dueAt: '2027-03-15',
      },
      {
        ...carried,
        title: 'Reply',
        executorIds: ['gone'],
        responsibleId: 'executor',
      },
      { ...carried, title: 'Resolution 2027-01-07', dueAt: '2027-02-01' },
    ]);
    expect(records.get('document', 'review')).toMatchObject({
      status: 'done',
      outcome: 'resolved',
    });
  });

  test('one draft issued twice makes one resolution, or two that are marked if they differ', () => {
    send(assistant, 'resolutionDraft', 'create', {
      id: 'draft',
      documentId: 'review',
      text: 'Reply',
    });
    resolve({ id: 'r', draftId: 'draft', text: 'Reply' });
    expect(records.get('resolutionDraft', 'draft')).toBeUndefined();
    expect(resolve({ draftId: 'draft', text: 'Reply' })).toMatchObject({
      changes: [],
      record: { id: 'r' },
    });
    expect(resolve({ draftId: 'draft', text: 'Refuse' }).record).toMatchObject({
      differsFromId: 'r',
    });
  });

  test.each([
    [{ text: ' ' }, 'needs text, ink or audio'],
    [{ text: 'x'.repeat(4001) }, 'At most 4000'],
    [
      { points: [{ text: 'x'.repeat(2500) }, { text: 'y'.repeat(2500) }] },
      'All points together',
    ],
    [{ text: 'Reply', executorIds: ['nobody'] }, 'not a contact'],
    [{ text: 'Reply', dueAt: '2027-02-30' }, 'dueAt'],
  ])('bad input %# is refused with its cause', (fields, cause) => {
    expect(() => resolve(fields)).toThrow(cause);
  });
});
