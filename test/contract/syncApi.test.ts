import { randomUUID } from 'node:crypto';
import { sha256 } from '../../server/sha256';
import {
  addUser,
  linkAssistant,
  loadDocument,
  startTestServer,
  tinyPdf,
} from '../../server/testing';
import { connectTo } from '../../src/api/standIn/connectTo';
import { StandIn } from '../../src/api/standIn/StandIn';
import type { SyncApi } from '../../src/api/SyncApi';
import { inboxIdOf } from '../../src/domain/desk';
import type { Doc } from '../../src/domain/records/document';
import type { User } from '../../src/domain/records/people';
import type { Intent } from '../../src/usecases/Workspace';
import { approval, mark, newFolder, update } from '../support/intents';
import { createSha256 } from '../support/MemoryDisk';
import { httpApiAt, realClock } from '../support/overHttp';

const password = 'correct horse battery';
const LETTER = {
  number: '7',
  title: 'Lease',
  sender: 'Legal',
  purpose: 'approve',
} as const;
const PDF = new Uint8Array(tinyPdf());

interface Backend {
  connect(): SyncApi;
  addUser(name: string, manager?: User): Promise<User>;
  load(manager: User): Promise<Doc>;
  link(assistant: User, manager: User): Promise<unknown>;
  close(): Promise<void>;
}

const account = (name: string, manager?: User) => ({
  name,
  password,
  email: `${name}@example.com`,
  role: manager ? ('assistant' as const) : ('manager' as const),
});

async function standIn(): Promise<Backend> {
  const server = new StandIn({ clock: realClock, createSha256 });
  return {
    connect: () => connectTo(server),
    addUser: async (name, manager) =>
      server.addUser({ ...account(name, manager), managerId: manager?.id }),
    load: async ({ id }) =>
      server.loadDocument(PDF, { ...LETTER, managerId: id, dueAt: null }),
    link: async (assistant, { id }) => server.link(assistant, id),
    close: async () => {},
  };
}

async function realServer(): Promise<Backend> {
  const { url, org, close } = await startTestServer();
  return {
    connect: () => httpApiAt(url),
    addUser: (name, manager) =>
      addUser(org, { ...account(name, manager), manager: manager?.email }),
    load: ({ email }) => loadDocument(org, PDF, { ...LETTER, manager: email }),
    link: (assistant, { email }) => linkAssistant(org, assistant.email, email),
    close,
  };
}

const item = (intent: Intent) => ({ ...intent, id: randomUUID() });

describe.each([
  ['the stand-in', standIn],
  ['the real server', realServer],
])('SyncApi on %s', (_, open) => {
  let backend: Backend;
  let manager: SyncApi & { user: User };
  let assistant: typeof manager;
  let stranger: typeof manager;
  let document: Doc;

  async function join(name: string, boss?: User) {
    const user = await backend.addUser(name, boss);
    const api = backend.connect();
    await api.login({ email: user.email, password });
    return { ...api, user };
  }

  beforeAll(async () => {
    backend = await open();
    manager = await join('manager');
    assistant = await join('assistant', manager.user);
    stranger = await join('stranger');
  });
  beforeEach(async () => {
    document = await backend.load(manager.user);
  });
  afterAll(() => backend.close());

  test('sign-in gives the user, and wrong credentials are 401', async () => {
    expect(await manager.me()).toEqual(manager.user);
    await expect(
      backend.connect().login({ email: manager.user.email, password: 'no' }),
    ).rejects.toMatchObject({
      status: 401,
      body: { error: 'wrong_credentials' },
    });
  });

  test('a pull gives the desk its records, then only what changed, with deletes', async () => {
    const first = await assistant.sync(null);
    expect(first.documents).toContainEqual(document);
    expect((await stranger.sync(null)).documents).toEqual([]);

    const { payload } = newFolder('Urgent');
    await manager.push(item({ entity: 'folder', op: 'create', payload }));
    const second = await assistant.sync(first.lastSyncAt);
    expect(second).toMatchObject({ folders: [payload], documents: [] });

    const { id } = payload;
    await manager.push(
      item({ entity: 'folder', op: 'delete', payload: { id } }),
    );
    expect(await assistant.sync(second.lastSyncAt)).toMatchObject({
      folders: [],
      deleted: [{ entity: 'folder', id }],
      hasMore: false,
    });
    await expect(
      manager.push(item(update('folder', id, { name: 'Back' }))),
    ).rejects.toMatchObject({ status: 404 });
    expect(
      await manager.push(
        item(update('document', document.id, { folderId: id })),
      ),
    ).toMatchObject({ folderId: inboxIdOf(manager.user.id) });
  });

  test('a repeated decision is answered alike, and a second one is 409', async () => {
    const decision = item(approval(document.id));
    const stored = await manager.push(decision);
    expect(await manager.push(decision)).toEqual(stored);
    await expect(
      manager.push(item(approval(document.id))),
    ).rejects.toMatchObject({
      status: 409,
      body: { processed: { outcome: 'approved', by: manager.user.id } },
    });
  });

  test('an older edit loses its field, keeps the others, and gets the stored record', async () => {
    const folder = newFolder('First');
    const edit = (fields: object, day: number) =>
      manager.push(
        item(
          update('folder', folder.payload.id, {
            ...fields,
            updatedAt: `2020-01-0${day}T00:00:00Z`,
          }),
        ),
      );
    folder.payload.createdAt = '2020-01-01T00:00:00Z';
    await manager.push(item(folder));
    await edit({ name: 'Newer' }, 3);
    expect(await edit({ name: 'Older', colour: '#000000' }, 2)).toMatchObject({
      name: 'Newer',
      colour: '#000000',
    });
  });

  test('a wrong role is 403, bad input 422, and what is not yours 404', async () => {
    const refusals = await Promise.all(
      [
        assistant.push(item(approval(document.id))),
        manager.push(item(newFolder(''))),
        stranger.push(item(approval(document.id))),
        stranger.download(document.fileKey, { start: 0, end: 9 }),
      ].map(call => call.catch(({ status }) => status)),
    );
    expect(refusals).toEqual([403, 422, 404, 404]);
  });

  test('media goes up before its item, and only the desk gets it back', async () => {
    const bytes = new Uint8Array([1, 2, 3]);
    const mediaKey = sha256(bytes);
    const note = item(mark(document.id, { type: 'audio', mediaKey }));
    await expect(manager.push(note)).rejects.toMatchObject({ status: 422 });
    expect(await manager.uploadMedia(bytes, 'audio/aac')).toBe(mediaKey);
    await manager.push(note);
    const back = await assistant.downloadMedia(mediaKey);
    expect([[...back.bytes], back.type]).toEqual([[1, 2, 3], 'audio/aac']);
    await expect(stranger.downloadMedia(mediaKey)).rejects.toMatchObject({
      status: 404,
    });
  });

  test('a file comes in ranges, the last cut to its end', async () => {
    const { bytes, size } = await manager.download(document.fileKey, {
      start: 100,
      end: 1_000_000,
    });
    expect([[...bytes], size]).toEqual([[...PDF.slice(100)], PDF.length]);
  });

  test('a watcher hears of a loaded document', async () => {
    const { lastSyncAt } = await assistant.sync(null);
    let stop = () => {};
    const news = new Promise<Doc[]>(resolve => {
      stop = assistant.watch(async () => {
        const { documents } = await assistant.sync(lastSyncAt);
        return documents.length > 0 && resolve(documents);
      });
    });
    const loaded = await backend.load(manager.user);
    expect(await news).toEqual([loaded]);
    stop();
  });

  test('lost access travels in deleted', async () => {
    const { lastSyncAt } = await assistant.sync(null);
    await backend.link(assistant.user, stranger.user);
    const page = await assistant.sync(lastSyncAt);
    expect(page.deleted).toContainEqual({
      entity: 'document',
      id: document.id,
    });
    expect(page.folders.map(({ id }) => id)).toContain(
      inboxIdOf(stranger.user.id),
    );
  });
});
