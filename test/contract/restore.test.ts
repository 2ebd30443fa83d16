import { generateKeyPairSync, sign } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { backup, restore, withdrawDocument } from '../../server/testing';
import { PASSWORD } from '../../server/testing/Client';
import { openOffice, type Office } from '../../server/testing/office';
import { ENTITIES } from '../../src/domain/entities';
import type { Intent } from '../../src/usecases/Workspace';
import { approval, create, mark, newFolder, update } from '../support/intents';
import { httpApiAt, realClock } from '../support/overHttp';
import { TestDevice } from '../support/TestDevice';

const VOICE = new Uint8Array([5, 4, 3, 2, 1]);

let office: Office;
let folder: string;
let devices: TestDevice[];

beforeEach(async () => {
  office = await openOffice();
  folder = await mkdtemp(join(tmpdir(), 'execdocs-'));
  devices = [];
});
afterEach(async () => {
  await Promise.all(devices.map(({ workspace }) => workspace.close()));
  await office.close();
  await rm(folder, { recursive: true });
});

async function signIn(email: string) {
  const keys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const publicKey = keys.publicKey
    .export({ format: 'der', type: 'spki' })
    .toString('base64');
  const api = httpApiAt(office.url);
  const login = () =>
    api.login({
      email,
      password: PASSWORD,
      device: { id: email, name: 'Phone', publicKey },
    });
  const { certificate } = await login();
  const device = new TestDevice(await api.me(), api, realClock);
  devices.push(device);
  await device.start();
  return Object.assign(device, {
    login,
    signature: ({ id, pdf }: { id: string; pdf: Uint8Array }) =>
      create('decision', {
        documentId: id,
        kind: 'signed',
        signature: sign('sha256', pdf, keys.privateKey).toString('base64'),
        certSerial: certificate?.serial,
        certificate: certificate?.pem,
      }),
  });
}

async function settle() {
  for (const device of [...devices, ...devices]) {
    await device.workspace.sync.run();
  }
}

async function act(device: TestDevice, ...intents: Intent[]) {
  await settle();
  await device.workspace.outbox.submit(intents);
  await settle();
}

const takeBackup = () => backup(office.org, join(folder, 'backup.tar'));

async function restoreBackup() {
  devices.forEach(device => device.goOffline());
  await settle();
  await restore(office.org, join(folder, 'backup.tar'), { force: true });
}

/** Each start has one attempt due at once. */
async function useUpAttempts(device: TestDevice) {
  while (!device.workspace.sync.summary.current().failed) {
    await (await device.restart()).sync.run();
  }
}

const recordsOf = ({ workspace }: TestDevice) =>
  ENTITIES.map(entity =>
    [...workspace.records.all(entity)].sort((a, b) => (a.id < b.id ? -1 : 1)),
  );

test('a signature, a voice resolution and every edit made after the backup come back', async () => {
  const order = await office.load('sign');
  const letter = await office.load('review');
  const memo = await office.load('approve');
  const aide = await signIn(office.assistant.email);
  await takeBackup();
  // This sign-in, and so its certificate, is not in the backup either.
  const phone = await signIn(office.manager.email);
  const audioKey = await phone.workspace.files.saveMedia(VOICE, 'audio/aac');
  const urgent = newFolder('Urgent');
  const executorIds = [office.assistant.id];
  await act(
    phone,
    update('document', order.id, { status: 'opened' }),
    phone.signature(order),
    create('resolution', { documentId: letter.id, audioKey, executorIds }),
    urgent,
    update('folder', urgent.payload.id, { name: 'Very urgent' }),
    update('settings', office.manager.id, { hiddenButtons: ['endorse'] }),
  );
  const [task] = aide.workspace.records.all('assignment');
  const [resolution] = aide.workspace.records.all('resolution');
  await act(
    aide,
    mark(memo.id),
    update('document', memo.id, { folderId: urgent.payload.id, note: 'Today' }),
    update('assignment', task?.id ?? '', { status: 'done', comment: 'Sent' }),
    update('resolution', resolution?.id ?? '', { transcript: 'Reply' }),
  );
  const before = recordsOf(phone);

  await restoreBackup();
  const unsent = newFolder('Made offline');
  await phone.workspace.outbox.submit([unsent]);
  // The assistant is first, with answers to records that are not back yet.
  await aide.goOnline();
  await phone.goOnline();
  expect(phone.signedOut).toMatchObject({ revoked: false });
  await phone.login();
  await phone.restart();
  await settle();
  await act(phone, { ...unsent, op: 'delete' });

  expect(
    devices.map(({ workspace }) => workspace.outbox.waiting.current()),
  ).toEqual([[], []]);
  const withoutStamps = (records: unknown) =>
    JSON.parse(
      JSON.stringify(records, (key, value) =>
        key === 'stamps' ? undefined : value,
      ),
    );
  expect(withoutStamps(recordsOf(phone))).toEqual(withoutStamps(before));
  const { bytes, type } = await aide.api.downloadMedia(audioKey);
  expect([[...bytes], type]).toEqual([[...VOICE], 'audio/aac']);
  expect((await aide.api.sync(null)).decisions).toMatchObject([
    { documentId: order.id, kind: 'signed' },
  ]);
});

test('a decision on a document that the backup lacks is kept and shown until it is discarded', async () => {
  const phone = await signIn(office.manager.email);
  await takeBackup();
  const decided = await office.load();
  await office.load();
  await act(phone, approval(decided.id, 'Agreed'));
  await phone.workspace.files.fetchDocument(decided);
  await restoreBackup();
  await phone.goOnline();
  await useUpAttempts(phone);
  const { outbox, records, files, sync } = phone.workspace;
  const [entry] = outbox.waiting.current();
  expect(entry).toMatchObject({
    resent: true,
    about: decided.title,
    payload: { comment: 'Agreed' },
    problem: { code: 'not_found' },
  });
  expect(sync.summary.current()).toMatchObject({ failed: true, pending: 1 });
  expect(records.all('document')).toMatchObject([{ outcome: 'approved' }]);
  expect(files.documentSize(decided)).toBe(decided.size);

  await outbox.discard(entry?.id ?? '');
  await sync.run();
  expect([...records.all('document'), ...records.all('decision')]).toEqual([]);
});

test('a withdrawn document leaves its decision, though an unsent mark was on it', async () => {
  const { id } = await office.load();
  const phone = await signIn(office.manager.email);
  await act(phone, approval(id));
  phone.goOffline();
  await withdrawDocument(office.org, id);
  await takeBackup();
  await restoreBackup();
  const [late = ''] = await phone.workspace.outbox.submit([mark(id)]);
  await phone.goOnline();
  await useUpAttempts(phone);
  const { outbox, records, sync } = phone.workspace;
  await outbox.discard(late);
  await sync.run();
  expect(records.all('document')).toEqual([]);
  expect(records.all('decision')).toHaveLength(1);
});

test('a kill at any write of the recovery loses nothing', async () => {
  const letter = await office.load('review');
  const phone = await signIn(office.manager.email);
  await takeBackup();
  const audioKey = await phone.workspace.files.saveMedia(VOICE, 'audio/aac');
  await act(phone, create('resolution', { documentId: letter.id, audioKey }));

  for (let at = 0, killed = true; killed; at += 1) {
    await restoreBackup();
    let writes = 0;
    const kill = new Promise<boolean>(resolve => {
      phone.disk.beforeWrite = () => {
        if (writes++ === at) {
          phone.kill();
          resolve(true);
        }
      };
    });
    killed = await Promise.race([kill, phone.goOnline().then(() => false)]);
    phone.disk.beforeWrite = () => {};
    await phone.restart();
    await settle();
    expect((await phone.api.sync(null)).resolutions).toMatchObject([
      { audioKey },
    ]);
    expect(phone.workspace.outbox.waiting.current()).toEqual([]);
  }
});

test('what was deleted after the backup stays deleted, and what was moved out of it stays moved', async () => {
  const memo = await office.load('approve');
  const phone = await signIn(office.manager.email);
  const [old, kept, stamp] = [
    newFolder('Old'),
    newFolder('Kept'),
    mark(memo.id),
  ];
  const into = ({ payload }: Intent) =>
    update('document', memo.id, { folderId: payload.id });
  const removal = ({ entity, payload }: Intent): Intent => ({
    entity,
    op: 'delete',
    payload: { id: payload.id },
  });
  await act(phone, old, kept, stamp, into(old));
  await takeBackup();
  await act(phone, into(kept));
  await act(phone, removal(old), removal(stamp));

  await restoreBackup();
  await phone.login();
  await phone.restart();
  await phone.goOnline();
  const { folders, annotations, documents } = await phone.api.sync(null);
  expect(folders.map(({ name }) => name).sort()).toEqual([
    'Archive',
    'Inbox',
    'Kept',
  ]);
  expect(annotations).toEqual([]);
  expect(documents).toMatchObject([{ folderId: kept.payload.id }]);
  expect(phone.workspace.records.all('annotation')).toEqual([]);
});
