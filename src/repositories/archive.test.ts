import { openDesk, type Desk, type DeskDevice } from '../../test/support/desk';
import { approval, create, mark, update } from '../../test/support/intents';
import { archiveIdOf } from '../domain/desk';
import type { Doc } from '../domain/records/document';
import { put } from '../domain/rules/rule';
import { RECENT_DOCUMENTS } from './shelving';

const ARCHIVED = 2 * RECENT_DOCUMENTS + 50;

/** Documents that arrive a second apart and are closed elsewhere, the first with a mark. */
async function fillArchive(desk: Desk, count: number) {
  const push = (intent: ReturnType<typeof create>) =>
    desk.server.push(desk.manager.user, { ...intent, id: intent.payload.id });
  const documents: Doc[] = [];
  for (let n = 0; n < count; n += 1) {
    await desk.clock.advance(1000);
    const document = desk.admit();
    documents.push(document);
    push(approval(document.id));
  }
  const oldest = documents[0] as Doc;
  push(mark(oldest.id));
  return oldest;
}

async function deskWithArchive() {
  const desk = await openDesk();
  desk.assistant.goOffline();
  desk.manager.goOffline();
  const oldest = await fillArchive(desk, ARCHIVED);
  return { desk, oldest, phone: desk.manager };
}

async function restarted() {
  const given = await deskWithArchive();
  await given.phone.goOnline();
  await given.phone.restart();
  await given.desk.settle();
  return given;
}

async function expectWhole(device: DeskDevice, count: number) {
  const { records } = await device.restart();
  expect(records.archiveCount().all).toBe(count);
  await records.openArchive();
  expect(records.all('decision')).toHaveLength(count);
  expect(records.all('document')).toHaveLength(count);
  expect(records.archiveCount().all).toBe(count);
}

/** Kills a device at one write after another of a pull, and checks it once it has pulled again. */
async function killAtEachWrite(
  prepare: () => Promise<DeskDevice>,
  check: (device: DeskDevice) => Promise<void>,
) {
  for (let killed = true, at = 0; killed; at += 1) {
    const device = await prepare();
    let writes = 0;
    killed = await new Promise<boolean>(resolve => {
      device.disk.beforeWrite = () => {
        if (writes++ === at) {
          device.disk.cutOff();
          resolve(true);
        }
      };
      void device.goOnline().then(() => resolve(false));
    });
    device.disk.beforeWrite = () => {};
    await device.restart();
    await device.workspace.sync.run();
    device.goOffline();
    await check(device);
    device.kill();
  }
}

test('unlock reads only the recent archive, counts it all, and daily work leaves it shut', async () => {
  const { desk, phone, oldest } = await restarted();
  const { records, outbox } = phone.workspace;
  const version = records.archiveVersion();
  expect(records.all('document')).toHaveLength(RECENT_DOCUMENTS);
  expect(records.archiveCount().all).toBe(ARCHIVED);

  await desk.clock.advance(1000);
  await outbox.submit([approval((await desk.load()).id)]);
  phone.goOffline();
  await fillArchive(desk, 1);
  await phone.goOnline();
  expect(records.archiveCount().all).toBe(ARCHIVED + 2);
  expect(phone.disk.opened).not.toContain('archive');
  expect(records.archiveVersion()).toBe(version);

  const heard = jest.fn();
  records.subscribe(heard);
  await records.openArchive();
  expect(heard.mock.calls).toEqual([[[]]]);
  expect(records.all('document')).toHaveLength(ARCHIVED + 2);
  expect(records.archiveCount().all).toBe(ARCHIVED + 2);
  expect(records.children('annotation', oldest.id)).toHaveLength(1);
});

test('an open assignment brings its old document back among the loaded', async () => {
  const { desk, phone, oldest } = await restarted();
  phone.goOffline();
  await phone.workspace.outbox.submit([
    create('assignment', {
      documentId: oldest.id,
      title: 'Look again',
      executorIds: [desk.assistant.user.id],
    }),
  ]);
  await phone.restart();
  await desk.clock.advance(0);
  expect(phone.workspace.records.all('assignment')).toHaveLength(1);

  await phone.goOnline();
  const { records } = await phone.restart();
  expect(records.isArchiveOpen()).toBe(false);
  expect(records.children('decision', oldest.id)).toHaveLength(1);
  expect(records.archiveCount().all).toBe(ARCHIVED);
});

test('a change or a delete reaches a document in the shut archive', async () => {
  const { desk, phone, oldest } = await restarted();
  const note = update('document', oldest.id, { note: 'Late note' });
  desk.server.push(desk.assistant.user, { ...note, id: 'note' });
  await desk.settle();
  let { records } = await phone.restart();
  expect(records.archiveCount().all).toBe(ARCHIVED);

  const second = desk.server.records.all('document')[1] as Doc;
  desk.server.withdraw(second.id);
  await desk.settle();
  ({ records } = await phone.restart());
  expect(records.archiveCount().all).toBe(ARCHIVED - 1);
  await records.openArchive();
  expect(records.get('document', second.id)).toBeUndefined();
  expect(records.get('document', oldest.id)?.note).toBe('Late note');
});

test('a late draft on an old document brings it back whole', async () => {
  const { desk, phone, oldest } = await restarted();
  const [, neighbour] = desk.server.records.all('document');
  const { records } = phone.workspace;
  await records.loadDocuments([neighbour!.id]);
  const draft = create('resolutionDraft', { documentId: oldest.id, text: 'A' });
  desk.server.push(desk.assistant.user, { ...draft, id: 'late' });
  await desk.settle();
  await records.openArchive();
  expect(records.get('document', oldest.id)).toBeDefined();
  expect(records.children('annotation', oldest.id)).toHaveLength(1);
  expect(records.archiveCount().all).toBe(ARCHIVED);
});

const pagesRead = (reads: string[]) =>
  reads.filter(key => key.startsWith('archive page-'));

test('one old document loads whole from its own page, and news of others reads none', async () => {
  const { desk, phone, oldest } = await restarted();
  const { records } = phone.workspace;
  phone.disk.reads = [];
  const stray = mark((await desk.load()).id);
  phone.goOffline();
  desk.server.push(phone.user, { ...stray, id: 'made' });
  desk.server.push(phone.user, { ...stray, op: 'delete', id: 'erased' });
  await phone.goOnline();
  await records.loadDocuments(['unknown']);
  expect(phone.disk.opened).not.toContain('archive');

  const heard = jest.fn();
  records.subscribe(heard);
  await records.loadDocuments([oldest.id]);
  expect(heard.mock.calls).toEqual([[[]]]);
  expect(pagesRead(phone.disk.reads)).toHaveLength(1);
  expect(records.children('annotation', oldest.id)).toHaveLength(1);
  expect(records.all('decision')).toHaveLength(RECENT_DOCUMENTS + 1);
  expect(records.archiveCount().all).toBe(ARCHIVED);
});

test('more documents move in without the archive being read', async () => {
  const { desk, phone } = await restarted();
  phone.goOffline();
  await fillArchive(desk, RECENT_DOCUMENTS + 1);
  phone.disk.reads = [];
  await phone.goOnline();
  expect(pagesRead(phone.disk.reads)).toHaveLength(1);
  await expectWhole(phone, ARCHIVED + RECENT_DOCUMENTS + 1);
});

test('an archive as release 0.1.0 wrote it, with no guide, opens whole and gains one', async () => {
  const { phone, oldest } = await restarted();
  phone.goOffline();
  const store = phone.disk.stores.get('records')!;
  const { version, newest } = JSON.parse(store.get('archive')!).value;
  const all = ARCHIVED - RECENT_DOCUMENTS;
  const value = { version, all, forwarded: 0, newest, settled: true };
  store.set('archive', JSON.stringify({ format: 1, value }));
  store.delete('guide-0');
  expect((await phone.restart()).records.archiveCount().all).toBe(ARCHIVED);

  const { records } = await phone.restart();
  await records.loadDocuments([oldest.id]);
  expect(records.all('document')).toHaveLength(RECENT_DOCUMENTS + 1);
  await expectWhole(phone, ARCHIVED);
});

test('a large archive lies on several stores, and one document opens one of them', async () => {
  const desk = await openDesk();
  desk.assistant.goOffline();
  const model = desk.admit();
  const folderId = archiveIdOf(model.managerId);
  const documents = Array.from({ length: 10_000 }, (_, n) =>
    put('document', {
      ...model,
      id: `old${n}`,
      receivedAt: new Date(n * 1000).toISOString(),
      status: 'done',
      folderId,
    }),
  );
  desk.server.write(documents);
  await desk.settle();
  const { records } = await desk.manager.restart();
  await records.loadDocuments(['old9500']);
  expect(records.get('document', 'old9500')).toBeDefined();
  expect(
    desk.manager.disk.opened.filter(name => /^archive/.test(name)),
  ).toEqual(['archive-1']);
  await records.openArchive();
  expect(records.children('document', folderId)).toHaveLength(10_000);
});

test('a kill at any write of a change to a shut archive loses no record', async () => {
  const { desk, phone, oldest } = await restarted();
  phone.goOffline();
  const before = structuredClone(phone.disk.stores);
  const [, second] = desk.server.records.all('document');
  desk.server.push(phone.user, { ...mark(second!.id), id: 'late' });
  desk.server.withdraw(oldest.id);
  await fillArchive(desk, RECENT_DOCUMENTS + 1);
  await killAtEachWrite(
    async () => {
      const device = await desk.addDevice(phone.user, false);
      structuredClone(before).forEach((store, name) =>
        device.disk.stores.set(name, store),
      );
      await device.restart();
      return device;
    },
    async device => {
      const { records } = await device.restart();
      await records.loadDocuments([second!.id]);
      expect(records.children('annotation', second!.id)).toHaveLength(1);
      expect(records.archiveCount().all).toBe(ARCHIVED + RECENT_DOCUMENTS);
      await records.openArchive();
      expect(records.all('document')).toHaveLength(ARCHIVED + RECENT_DOCUMENTS);
      expect(records.children('annotation', oldest.id)).toEqual([]);
    },
  );
});

test('a kill at any write of the first pull loses no record and miscounts none', async () => {
  const { desk } = await deskWithArchive();
  await killAtEachWrite(
    () => desk.addDevice(desk.manager.user, false),
    device => expectWhole(device, ARCHIVED),
  );
});
