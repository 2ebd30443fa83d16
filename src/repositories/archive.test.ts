import { openDesk, type Desk } from '../../test/support/desk';
import { approval, create, mark, update } from '../../test/support/intents';
import type { Doc } from '../domain/records/document';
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

test('a kill at any write of the first pull loses no record and miscounts none', async () => {
  const { desk } = await deskWithArchive();
  for (let killed = true, at = 0; killed; at += 1) {
    const device = await desk.addDevice(desk.manager.user, false);
    let writes = 0;
    killed = false;
    device.disk.beforeWrite = () => {
      if (writes++ === at) {
        killed = true;
        device.disk.cutOff();
      }
    };
    device.connected.set(true);
    await desk.clock.advance(0);
    await device.restart();
    await device.workspace.sync.run();
    device.goOffline();
    const { records } = await device.restart();
    expect(records.archiveCount().all).toBe(ARCHIVED);
    await records.openArchive();
    expect(records.all('decision')).toHaveLength(ARCHIVED);
    expect(records.all('document')).toHaveLength(ARCHIVED);
  }
});
