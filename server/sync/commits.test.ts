import { once } from 'node:events';
import { put } from '../../src/domain/rules/rule';
import { systemFolders } from '../../src/domain/systemFolders';
import { createService } from '../service';
import { Client } from '../testing/Client';
import { FOLDER, openOffice, type Office } from '../testing/office';
import { startTestServer } from '../testing/organisations';
import { administer, onServices } from '../testing/testLocation';

let office: Office;
beforeEach(async () => {
  office = await openOffice();
});
afterEach(() => office.close());

const range = (length: number) => [...Array(length).keys()];

async function pusher() {
  const service = createService(office.org);
  const caller = await service.authenticate(office.manager.login.accessToken);
  return (id: string, op: 'create' | 'update', payload: object) =>
    service.push(caller, { id, entity: 'folder', op, payload: { ...payload } });
}

test('pushes that arrive together share one commit, and see each other in order', async () => {
  const push = await pusher();
  const onCommit = jest.fn();
  office.org.ledger.on('commit', onCommit);
  const results = await Promise.allSettled([
    push('make', 'create', { ...FOLDER, id: 'new' }),
    push('bad', 'update', { id: 'new', name: '' }),
    push('rename', 'update', { id: 'new', name: 'Renamed' }),
    push('make', 'create', { ...FOLDER, id: 'new' }),
    ...range(50).map(n =>
      push(`item${n}`, 'create', { ...FOLDER, id: `f${n}` }),
    ),
  ]);
  expect(onCommit).toHaveBeenCalledTimes(1);
  expect(results.filter(({ status }) => status === 'rejected')).toEqual([
    results[1],
  ]);
  expect(results[3]).toEqual(results[0]);
  expect(await office.assistant.ids('folder')).toHaveLength(53);
  expect(office.assistant.records.get('folder/new')?.name).toBe('Renamed');
});

test('an item that breaks the transaction fails alone', async () => {
  const broken = {
    get toJSON(): never {
      throw new Error('Broken');
    },
  };
  const { id: documentId } = await office.load();
  const service = createService(office.org);
  const caller = await service.authenticate(office.manager.login.accessToken);
  const mark = (id: string, geometry: object) =>
    service.push(caller, {
      id,
      entity: 'annotation',
      op: 'create',
      payload: { id, documentId, page: 1, type: 'ink', geometry },
    });

  const results = await Promise.allSettled([
    mark('a', {}),
    mark('b', broken),
    mark('c', {}),
  ]);
  expect(results.map(({ status }) => status)).toEqual([
    'fulfilled',
    'rejected',
    'fulfilled',
  ]);
  expect(await office.manager.ids('annotation')).toEqual(['a', 'c']);
});

test("an item's id answers only its own user, and a refusal is not remembered", async () => {
  const { manager, stranger } = office;
  const edit = { id: 'new', name: 'Renamed' };
  expect((await manager.push('folder', 'update', edit, 'edit')).status).toBe(
    404,
  );
  await manager.push('folder', 'create', { ...FOLDER, id: 'new' });
  expect((await manager.push('folder', 'update', edit, 'edit')).status).toBe(
    200,
  );
  expect((await stranger.push('folder', 'update', edit, 'edit')).status).toBe(
    404,
  );
});

test('pages are cut by count and by size, and together hold everything once', async () => {
  const { org, manager } = office;
  await manager.pull();
  await org.ledger.write(writing =>
    writing.apply(
      systemFolders(manager.id, writing.now).flatMap(folder =>
        range(1250).map(n =>
          put('folder', { ...folder, id: `${folder.id}${n}` }),
        ),
      ),
    ),
  );
  expect((await manager.pull()).map(page => page.folders.length)).toEqual([
    1000, 1000, 500,
  ]);
  expect(await manager.ids('folder')).toHaveLength(2502);

  const { id: documentId } = await office.load();
  const mark = {
    documentId,
    page: 1,
    type: 'ink',
    geometry: 'x'.repeat(900_000),
  };
  await Promise.all(
    range(5).map(() => manager.push('annotation', 'create', mark)),
  );
  expect((await manager.pull()).map(page => page.annotations.length)).toEqual([
    3, 2,
  ]);
});

test('a socket hears of its own desk only', async () => {
  const { manager, assistant, stranger } = office;
  const [own, other] = await Promise.all([assistant.watch(), stranger.watch()]);
  const heard = jest.fn();
  other.on('message', heard);
  const [[message]] = await Promise.all([
    once(own, 'message'),
    manager.push('folder', 'create', FOLDER),
  ]);
  expect(String(message)).toBe('pull');
  other.ping();
  await once(other, 'pong');
  expect(heard).not.toHaveBeenCalled();
});

(onServices ? describe : describe.skip)(
  'two servers on one PostgreSQL (.ci/services)',
  () => {
    let second: Awaited<ReturnType<typeof startTestServer>>;
    beforeEach(async () => {
      second = await startTestServer({ location: office.location });
    });
    afterEach(() => second.close());

    test('32 racing clients leave one decision each, and a client that pulls throughout misses nothing', async () => {
      const { manager, assistant } = office;
      const documents = await Promise.all(range(20).map(() => office.load()));
      const urls = [office.url, second.url];
      const racers = await Promise.all(
        range(32).map(n => Client.signIn(urls[n % 2] ?? '', manager.email)),
      );
      let racing = true;
      const pulling = (async () => {
        for (let round = 0; racing; round++) {
          assistant.url = urls[round % 2] ?? '';
          await assistant.pull();
        }
      })();

      const won: unknown[] = [];
      const folders: unknown[] = [];
      const statuses = new Set<number>();
      await Promise.all(
        racers.map(async racer => {
          for (const { id: documentId } of documents) {
            const { status, body } = await racer.push('decision', 'create', {
              documentId,
              kind: 'approved',
            });
            statuses.add(status);
            if (status === 200) {
              won.push(body.documentId);
            }
            folders.push(
              (await racer.push('folder', 'create', FOLDER)).body.id,
            );
          }
        }),
      ).finally(() => (racing = false));
      await pulling;

      expect([...statuses].sort()).toEqual([200, 409]);
      expect(won.sort()).toEqual(documents.map(({ id }) => id).sort());
      expect(await assistant.ids('decision')).toHaveLength(20);
      expect(await assistant.ids('folder')).toEqual(
        expect.arrayContaining(folders),
      );
      const fresh = await Client.signIn(second.url, assistant.email);
      await fresh.pull();
      expect(assistant.records).toEqual(fresh.records);
    });

    test('they share tokens, certificates, files and news, also after losing their connections', async () => {
      const { manager } = office;
      const { id: documentId, fileKey, pdf } = await office.load('sign');
      manager.url = second.url;
      expect(await (await manager.get(`/files/${fileKey}`)).text()).toBe(
        pdf.toString(),
      );
      const { status } = await manager.push('decision', 'create', {
        documentId,
        kind: 'signed',
        signature: manager.sign(pdf),
        certSerial: manager.login.certificate?.serial,
      });
      expect(status).toBe(200);

      const socket = await manager.watch();
      await Promise.all([once(socket, 'message'), office.load()]);
      const name = new URL(office.location.databaseUrl ?? '').pathname.slice(1);
      await administer(
        `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}' and query like 'LISTEN%'`,
      );
      await Promise.all([once(socket, 'message'), office.load()]);
      expect(await manager.ids('document')).toHaveLength(3);
    });
  },
);
