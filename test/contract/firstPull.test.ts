import { linkAssistant } from '../../server/testing';
import { PASSWORD } from '../../server/testing/Client';
import { openOffice, type Office } from '../../server/testing/office';
import { UnreachableError } from '../../src/api/SyncApi';
import { archiveIdOf } from '../../src/domain/desk';
import { documentSchema, type Doc } from '../../src/domain/records/document';
import { put } from '../../src/domain/rules/rule';
import { approval, newFolder } from '../support/intents';
import { httpApiAt, realClock } from '../support/overHttp';
import { TestDevice } from '../support/TestDevice';

const ARCHIVED = 4500;

let office: Office;
let device: TestDevice;
let waiting: Doc;

beforeEach(async () => {
  office = await openOffice();
  const model = documentSchema.parse(await office.load());
  const folderId = archiveIdOf(office.manager.id);
  await office.org.ledger.write(writing =>
    writing.apply(
      Array.from({ length: ARCHIVED }, (_, n) =>
        put('document', { ...model, id: `old${n}`, status: 'done', folderId }),
      ),
    ),
  );
  waiting = await office.load();
  await signIn(office.manager.email);
});
afterEach(async () => {
  await device.workspace.close();
  await office.close();
});

async function signIn(email: string) {
  const api = httpApiAt(office.url);
  await api.login({ email, password: PASSWORD });
  device = new TestDevice(await api.me(), api, realClock);
  device.goOffline();
  await device.start();
}

/** Runs `step` before each page is asked for. */
function beforeEachPage(step: (page: number) => Promise<void> | void) {
  const sync = device.api.sync;
  let page = 0;
  device.api.sync = async since => {
    await step(page++);
    return sync(since);
  };
}

test('a new device gets the waiting files, and sends a decision, before the archive has come', async () => {
  const { records, files, outbox, sync } = device.workspace;
  beforeEachPage(async page => {
    if (page === 1) {
      await new Promise<void>(ready =>
        files.readiness.subscribe(now => now.ready === 2 && ready()),
      );
      await outbox.submit([approval(waiting.id)]);
    }
  });
  const push = device.api.push;
  const archivedAtPush: number[] = [];
  device.api.push = item => {
    archivedAtPush.push(records.archiveCount().all);
    return push(item);
  };

  await device.goOnline();
  expect(archivedAtPush).toHaveLength(1);
  expect(archivedAtPush[0]).toBeLessThan(1001);
  expect(sync.summary.current()).toMatchObject({ loaded: true, pending: 0 });
  expect(records.archiveCount().all).toBe(ARCHIVED + 1);
  expect(records.children('decision', waiting.id)).toHaveLength(1);
});

test('a first pull that is cut off goes on from its last page after a restart', async () => {
  let asked = 0;
  beforeEachPage(page => {
    asked += 1;
    if (page === 3) {
      device.goOffline();
      throw new UnreachableError();
    }
  });
  await device.goOnline();
  const { records } = await device.restart();
  asked = 0;
  device.connected.set(true);
  await new Promise<void>(done =>
    device.workspace.sync.summary.subscribe(({ loaded }) => loaded && done()),
  );
  expect(asked).toBeLessThanOrEqual(4);
  expect(records.archiveCount().all).toBe(ARCHIVED);
  await records.openArchive();
  expect(records.all('document')).toHaveLength(ARCHIVED + 2);
});

test('what an assistant made for one desk is not sent to the next while the first pull pauses', async () => {
  await device.workspace.close();
  await signIn(office.assistant.email);
  const { outbox } = device.workspace;
  beforeEachPage(async page => {
    if (page === 2) {
      await linkAssistant(
        office.org,
        office.assistant.email,
        office.stranger.email,
      );
      await outbox.submit([newFolder('For the first manager')]);
    }
  });
  await device.goOnline();
  expect(await office.stranger.ids('folder')).toHaveLength(2);
  expect(outbox.waiting.current()).toMatchObject([
    { problem: { code: 'other_desk' } },
  ]);
});

test('a long pull shows the device online from its first page', async () => {
  const { summary, run } = device.workspace.sync;
  const online: boolean[] = [];
  let isDown = true;
  beforeEachPage(() => {
    if (isDown) {
      throw new UnreachableError();
    }
    online.push(summary.current().online);
  });
  await device.goOnline();
  isDown = false;
  await run();
  // The second page is asked for before the first is taken in.
  expect(online.slice(0, 3)).toEqual([false, false, true]);
});
