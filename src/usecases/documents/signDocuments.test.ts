import {
  createSign,
  generateKeyPairSync,
  randomBytes,
  verify,
} from 'node:crypto';
import { openDesk, type Desk } from '../../../test/support/desk';
import type { Signer } from '../session/openSigner';
import { decideDocument } from './decideDocument';
import { signDocuments } from './signDocuments';

const { publicKey, privateKey } = generateKeyPairSync('ec', {
  namedCurve: 'P-256',
});

const signer: Signer = {
  certificate: { pem: 'PEM', serial: '01ab', holder: 'Maria Example' },
  start() {
    const signing = createSign('sha256');
    return {
      update: bytes => signing.update(bytes),
      finish: async () => signing.sign(privateKey, 'base64'),
    };
  },
};

let desk: Desk;
beforeEach(async () => {
  desk = await openDesk();
});

it('signs a file of several chunks offline, with no undo', async () => {
  const bytes = new Uint8Array(randomBytes(2_500_000));
  const document = await desk.load({ purpose: 'sign', bytes });
  const { workspace } = desk.manager;
  desk.manager.goOffline();

  const report = await signDocuments(workspace, [document], signer);
  expect(report).toMatchObject({ itemIds: [], leftOut: [] });
  expect(workspace.records.get('document', document.id)?.outcome).toBe(
    'signed',
  );
  const waiting = workspace.outbox.waiting.current().map(({ id }) => id);
  expect(waiting).toHaveLength(1);
  expect(await workspace.outbox.undo(waiting)).toBe(false);

  await desk.manager.goOnline();
  const [decision] = desk.server.records.all('decision');
  const signature = Buffer.from(decision?.signature ?? '', 'base64');
  expect(decision?.certSerial).toBe('01ab');
  expect(verify('sha256', bytes, publicKey, signature)).toBe(true);
});

it('signs the rest, and says why each other was left out', async () => {
  const altered = await desk.load({ purpose: 'sign' });
  const { disk, workspace } = desk.manager;
  disk.files.forEach(bytes => bytes.fill(7, 0, 1));
  const sound = await desk.load({ purpose: 'sign' });
  const other = await desk.load({ purpose: 'approve' });
  const missing = desk.admit({ purpose: 'sign' });
  jest.spyOn(desk.manager.api, 'download').mockRejectedValue(new Error('No'));
  await desk.settle();

  const report = await signDocuments(
    workspace,
    [altered, sound, other, missing],
    signer,
  );
  expect(report.done.map(({ id }) => id)).toEqual([sound.id]);
  expect(report.leftOut).toMatchObject([
    { document: { id: other.id }, reason: 'notForSignature' },
    { document: { id: altered.id }, reason: 'hashMismatch' },
    { document: { id: missing.id }, reason: 'notDownloaded' },
  ]);
});

it('leaves out a document that is closed while others are being signed', async () => {
  const first = await desk.load({ purpose: 'sign' });
  const second = await desk.load({ purpose: 'sign' });
  const { workspace } = desk.manager;
  const report = await signDocuments(workspace, [first, second], signer, at => {
    if (at === 1) {
      void decideDocument(workspace, first, 'reject', 'No');
    }
  });
  expect(report.done.map(({ id }) => id)).toEqual([second.id]);
  expect(report.leftOut).toMatchObject([{ reason: 'processed' }]);
});
