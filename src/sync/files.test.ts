import { openDesk, type Desk, type DeskDevice } from '../../test/support/desk';
import { approval, mark, newFolder } from '../../test/support/intents';
import { ARCHIVE_BUDGET } from './evict';

let desk: Desk;
let phone: DeskDevice;
beforeEach(async () => {
  desk = await openDesk();
  phone = desk.manager;
});
afterEach(() => jest.restoreAllMocks());

const files = () => phone.workspace.files;
const filled = (size: number, byte: number) => new Uint8Array(size).fill(byte);

test('40 documents that were synced and never opened all open after an offline restart', async () => {
  const documents = Array.from({ length: 40 }, (_, n) =>
    desk.admit({ bytes: filled(100, n) }),
  );
  await desk.settle();
  phone.goOffline();
  await phone.restart();
  expect(files().readiness.current()).toMatchObject({ ready: 40, total: 40 });
  for (const [n, document] of documents.entries()) {
    expect(await files().readDocument(document)).toEqual(filled(100, n));
  }
});

test('the most urgent come first, a large file in ranges, and a damaged one is not kept', async () => {
  phone.goOffline();
  const undated = desk.admit({ bytes: filled(5_000_000, 1) });
  const later = desk.admit({ dueAt: '2027-04-01T00:00:00.000Z' });
  const urgent = desk.admit({ dueAt: '2027-03-01T00:00:00.000Z' });
  const download = phone.api.download;
  const spy = jest
    .spyOn(phone.api, 'download')
    .mockImplementation(async (key, range) =>
      key === urgent.fileKey
        ? { bytes: filled(9, 0), size: 9 }
        : download(key, range),
    );
  await phone.goOnline();
  await desk.clock.advance(0);
  expect(spy.mock.calls.map(([key]) => key)).toEqual(
    [urgent, later, undated, undated, undated].map(({ fileKey }) => fileKey),
  );
  expect(files().documentSize(undated)).toBe(5_000_000);
  expect(files().documentSize(urgent)).toBeUndefined();
  expect(files().readiness.current()).toMatchObject({ ready: 2, total: 3 });

  spy.mockRestore();
  await desk.clock.advance(30_000);
  expect(files().readiness.current().ready).toBe(3);
});

test("a document's media is downloaded with it", async () => {
  const { id } = await desk.load();
  const other = desk.assistant.workspace;
  const mediaKey = await other.files.saveMedia(filled(10, 7), 'image/jpeg');
  await other.outbox.submit([mark(id, { type: 'photo', mediaKey })]);
  await desk.settle();
  phone.goOffline();
  expect(await files().readMedia(mediaKey)).toEqual(filled(10, 7));
});

test('past the budget the oldest archived files go, and never waiting files or unsent media', async () => {
  jest.replaceProperty(ARCHIVE_BUDGET, 'bytes', 2500);
  const documents = [1, 2, 3, 4].map(n =>
    desk.admit({ bytes: filled(1000, n) }),
  );
  await desk.settle();
  const draft = await files().saveMedia(filled(5000, 9), 'audio/aac');
  await phone.restart();
  for (const { id } of documents.slice(0, 3)) {
    await phone.workspace.outbox.submit([approval(id)]);
    await desk.clock.advance(60_000);
  }
  expect(documents.map(document => files().documentSize(document))).toEqual([
    undefined,
    1000,
    1000,
    1000,
  ]);
  expect(await files().readMedia(draft)).toHaveLength(5000);
  await files().releaseMedia(draft);
  expect(await files().readMedia(draft)).toBeUndefined();
  expect(await files().fetchDocument(documents[0] ?? desk.admit())).toBe(true);
});

test('a full disk first costs the archived files, then says so, and recovers with room', async () => {
  const old = await desk.load({ bytes: filled(50_000, 1) });
  await phone.workspace.outbox.submit([approval(old.id)]);
  await desk.settle();
  phone.disk.capacity = phone.disk.used() + 10_000;
  const fits = await desk.load({ bytes: filled(50_000, 2) });
  expect([old, fits].map(files().documentSize)).toEqual([undefined, 50_000]);

  await desk.load({ bytes: filled(50_000, 3) });
  expect(files().readiness.current()).toEqual({
    ready: 1,
    total: 2,
    diskFull: true,
  });
  phone.disk.capacity = Infinity;
  await desk.clock.advance(60_000);
  expect(files().readiness.current()).toEqual({
    ready: 2,
    total: 2,
    diskFull: false,
  });
});

test('records that found no room are saved once there is some', async () => {
  phone.disk.capacity = phone.disk.used();
  const { id } = await desk.load();
  expect(phone.workspace.sync.summary.current().pullProblem).toBe('diskFull');
  phone.disk.capacity = Infinity;
  await desk.settle();
  phone.goOffline();
  await phone.restart();
  expect(phone.workspace.records.get('document', id)).toBeDefined();
});

test("a relinked assistant loses the first manager's records and files, and brings no work along", async () => {
  const { assistant } = desk;
  const { id } = await desk.load({ title: 'Confidential' });
  const mediaKey = await files().saveMedia(filled(10, 7), 'audio/aac');
  await phone.workspace.outbox.submit([mark(id, { type: 'audio', mediaKey })]);
  await desk.settle();
  expect(assistant.disk.files.size).toBe(2);
  assistant.goOffline();
  await assistant.workspace.outbox.submit([newFolder('For the first manager')]);

  const second = desk.addUser('Nina Other', 'manager');
  desk.server.link(assistant.user, second.id);
  await assistant.goOnline();
  await desk.clock.advance(600_000);

  const { records, outbox } = assistant.workspace;
  expect(records.all('folder').map(one => one.ownerManagerId)).toEqual([
    second.id,
    second.id,
  ]);
  expect(assistant.disk.files.size).toBe(0);
  expect(
    [...(assistant.disk.stores.get('records')?.values() ?? [])].join(),
  ).not.toContain(id);
  expect(outbox.waiting.current()).toMatchObject([
    { problem: { code: 'other_desk' } },
  ]);
  expect(desk.server.records.children('folder', second.id)).toHaveLength(2);
});
