import { once } from 'node:events';
import type { Entity } from '../../src/domain/entities';
import type { Op } from '../../src/domain/outboxItem';
import { linkAssistant } from '../accounts/users';
import { withdrawDocument } from '../documents/documents';
import { Client } from '../testing/Client';
import { FOLDER, openOffice, type Office } from '../testing/office';

let office: Office;
beforeEach(async () => {
  office = await openOffice();
});
afterEach(() => office.close());

const TEMPLATE = { kind: 'resolution', name: 'Reply', body: 'Reply' };
const MARK = { page: 1, type: 'stamp', geometry: {} };

/** A new document, and a new record of `entity` on it for an update or delete to act on. */
async function target(entity: Entity, op: Op, fields: object) {
  const { manager, assistant, executor } = office;
  const { id: documentId } = await office.load('review');
  const made: Partial<Record<Entity, object>> = {
    folder: FOLDER,
    template: TEMPLATE,
    annotation: { documentId, ...MARK, type: 'signatureImage' },
    resolution: { documentId, text: 'Reply' },
    resolutionDraft: { documentId, text: 'Reply' },
    decision: { documentId, kind: 'endorsed' },
    assignment: { documentId, title: 'Reply', executorIds: [executor.id] },
    settings: { id: manager.id },
  };
  if (op === 'create') {
    return { ...made[entity], ...fields };
  }
  const author = entity === 'resolutionDraft' ? assistant : manager;
  const record = made[entity];
  const id = record
    ? (await author.push(entity, 'create', record)).body.id
    : entity === 'document'
      ? documentId
      : manager.id;
  return { id, ...fields };
}

/** The status for the manager, the assistant, an executor and an unrelated manager. */
const TABLE: [Entity, Op, string, object?][] = [
  ['user', 'create', '403 403 403 403'],
  ['user', 'update', '200 403 404 404', { receiveOnlyForwarded: true }],
  ['user', 'delete', '403 403 404 404'],
  ['contact', 'create', '403 403 403 403'],
  ['contact', 'update', '403 403 403 403', { name: 'Other' }],
  ['contact', 'delete', '403 403 403 403'],
  ['document', 'create', '403 403 403 403'],
  ['document', 'update', '200 403 404 404', { status: 'opened' }],
  ['document', 'update', '403 200 404 404', { forwardedByAssistant: true }],
  ['document', 'update', '403 403 404 404', { title: 'Other' }],
  ['document', 'delete', '403 403 404 404'],
  ['decision', 'create', '200 403 404 404'],
  ['decision', 'create', '200 200 404 404', { kind: 'acknowledged' }],
  ['decision', 'update', '403 403 404 404', { comment: 'Other' }],
  ['decision', 'delete', '403 403 404 404'],
  ['resolution', 'create', '200 403 404 404'],
  ['resolution', 'update', '403 200 404 404', { transcript: 'Typed' }],
  ['resolution', 'delete', '403 403 404 404'],
  ['resolutionDraft', 'create', '403 200 404 404'],
  ['resolutionDraft', 'update', '200 403 404 404', { status: 'returned' }],
  ['resolutionDraft', 'delete', '200 200 404 404'],
  ['folder', 'create', '200 200 200 200'],
  ['folder', 'update', '200 200 404 404', { name: 'Other' }],
  ['folder', 'delete', '200 200 404 404'],
  ['annotation', 'create', '200 200 404 404', MARK],
  ['annotation', 'update', '200 403 404 404', { page: 2 }],
  ['annotation', 'delete', '200 403 404 404'],
  ['template', 'create', '200 200 200 200'],
  ['template', 'update', '200 200 404 404', { body: 'Other' }],
  ['template', 'delete', '200 200 404 404'],
  ['assignment', 'create', '200 200 404 404'],
  ['assignment', 'update', '200 200 200 404', { status: 'done' }],
  ['assignment', 'update', '200 200 403 404', { status: 'cancelled' }],
  ['assignment', 'delete', '403 403 403 404'],
  ['settings', 'create', '200 403 403 403'],
  ['settings', 'update', '200 403 403 403', { hiddenButtons: [] }],
  ['settings', 'delete', '403 404 404 404'],
];

test('every entity and operation is allowed or refused by role', async () => {
  const { manager, assistant, executor, stranger } = office;
  const answers = [];
  for (const [entity, op, , fields = {}] of TABLE) {
    const statuses = await Promise.all(
      [manager, assistant, executor, stranger].map(
        async client =>
          (await client.push(entity, op, await target(entity, op, fields)))
            .status,
      ),
    );
    answers.push([entity, op, statuses.join(' ')]);
  }
  expect(answers).toEqual(TABLE.map(row => row.slice(0, 3)));
});

test("an executor gets the assignment and its audio, but not the manager's document", async () => {
  const { manager, executor, stranger } = office;
  const { id: documentId, fileKey } = await office.load('review');
  const { mediaKey } = (await manager.upload('spoken words')).body;
  expect(await executor.statusOf(`/media/${mediaKey}`)).toBe(404);
  await manager.push('resolution', 'create', {
    documentId,
    audioKey: mediaKey,
    executorIds: [executor.id],
  });

  const [id] = await executor.ids('assignment');
  expect(await (await executor.get(`/media/${mediaKey}`)).text()).toBe(
    'spoken words',
  );
  expect(await stranger.statusOf(`/media/${mediaKey}`)).toBe(404);
  for (const outsider of [executor, stranger]) {
    expect(JSON.stringify(await outsider.pull())).not.toContain('Secret plan');
    expect(await outsider.ids('document')).toEqual([]);
    expect(await outsider.ids('resolution')).toEqual([]);
    for (const path of [
      `/files/${fileKey}`,
      `/files/${fileKey}/text`,
      `/media/${fileKey}`,
    ]) {
      expect(await outsider.statusOf(path)).toBe(404);
    }
  }

  await manager.push('assignment', 'update', {
    id,
    executorIds: [stranger.id],
  });
  expect(await executor.ids('assignment')).toEqual([]);
  expect(await stranger.ids('assignment')).toEqual([id]);
  expect(await executor.statusOf(`/media/${mediaKey}`)).toBe(404);
});

test("naming another desk's file or media does not grant it", async () => {
  const { manager, stranger } = office;
  const { fileKey } = await office.load();
  const { mediaKey } = (await manager.upload('spoken words')).body;
  const own = await office.load('review', stranger.email);
  for (const key of [mediaKey, fileKey]) {
    const mark = { ...MARK, documentId: own.id, mediaKey: key };
    expect((await stranger.push('annotation', 'create', mark)).status).toBe(
      422,
    );
    expect(await stranger.statusOf(`/media/${key}`)).toBe(404);
  }
});

test("a relinked assistant loses one desk's records and files, and gets the other's", async () => {
  const { org, url, manager, assistant, stranger } = office;
  const old = await office.load();
  const next = await office.load('approve', stranger.email);
  const { mediaKey } = (await assistant.upload('a photo', 'image/png')).body;
  await assistant.push('annotation', 'create', {
    ...MARK,
    documentId: old.id,
    mediaKey,
  });
  const task = { title: 'Finish this', executorIds: [assistant.id] };
  const { id: taskId } = (await manager.push('assignment', 'create', task))
    .body;
  await Promise.all([assistant.pull(), manager.pull()]);

  const socket = await assistant.watch();
  await Promise.all([
    once(socket, 'message'),
    linkAssistant(org, assistant.email, stranger.email),
  ]);
  expect(await assistant.ids('document')).toEqual([next.id]);
  expect(await assistant.ids('assignment')).toEqual([taskId]);
  const fresh = await Client.signIn(url, assistant.email);
  await fresh.pull();
  expect(assistant.records).toEqual(fresh.records);
  expect(await assistant.statusOf(`/files/${old.fileKey}`)).toBe(404);
  expect(await assistant.statusOf(`/media/${mediaKey}`)).toBe(404);
  expect(await manager.statusOf(`/media/${mediaKey}`)).toBe(200);
  expect(await manager.ids('user')).toEqual([manager.id]);

  await Promise.all([
    once(socket, 'message'),
    office.load('sign', stranger.email),
  ]);
  await linkAssistant(org, assistant.email, manager.email);
  expect(await assistant.ids('document')).toEqual([old.id]);
});

test('a withdrawn document leaves with its marks, and a decision on it is refused', async () => {
  const { org, manager } = office;
  const { id: documentId, fileKey } = await office.load();
  await manager.push('annotation', 'create', { ...MARK, documentId });
  expect(await manager.ids('annotation')).toHaveLength(1);
  await withdrawDocument(org, documentId);
  expect(await manager.ids('document')).toEqual([]);
  expect(await manager.ids('annotation')).toEqual([]);
  expect(await manager.statusOf(`/files/${fileKey}`)).toBe(404);
  const late = await manager.push('decision', 'create', {
    documentId,
    kind: 'approved',
  });
  expect(late.status).toBe(404);
});
