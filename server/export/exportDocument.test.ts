import { spawnSync } from 'node:child_process';
import { generateKeyPairSync, sign } from 'node:crypto';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { Readable } from 'node:stream';
import { exportSourceOf } from '../documents/exportSource';
import {
  addUser,
  createService,
  loadDocument,
  openMemoryOrganisation,
  tinyPdf,
  type Organisation,
} from '../testing';
import { exportDocument } from './exportDocument';

const HOLDER = 'Ёлкина Мария Петровна';
const account = { email: 'maria@example.test', password: 'correct horse' };
const pdf = tinyPdf('Order');

let org: Organisation;
let out: string;

beforeEach(async () => {
  org = await openMemoryOrganisation();
  out = await mkdtemp(join(tmpdir(), 'execdocs-export-'));
  await addUser(org, { ...account, name: HOLDER, role: 'manager' });
});

afterEach(async () => {
  await org.close();
  await rm(out, { recursive: true });
});

const load = () =>
  loadDocument(org, pdf, {
    manager: account.email,
    purpose: 'sign',
    number: '../ORD/118',
    title: 'Приказ',
    sender: 'Finance',
  });

async function signOnDevice(documentId: string) {
  const service = createService(org);
  const keys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const spki = keys.publicKey.export({ type: 'spki', format: 'der' });
  const { accessToken, certificate } = await service.login({
    ...account,
    device: { id: 'phone', name: 'Phone', publicKey: spki.toString('base64') },
  });
  await service.push(await service.authenticate(accessToken), {
    id: 'item',
    entity: 'decision',
    op: 'create',
    payload: {
      id: 'decision',
      documentId,
      kind: 'signed',
      signature: sign('sha256', pdf, keys.privateKey).toString('base64'),
      certSerial: certificate?.serial,
    },
  });
}

const exported = async (id: string) =>
  (await exportDocument(await exportSourceOf(org, id), out)).map(path =>
    basename(path),
  );

const openssl = (line: string) =>
  spawnSync('openssl', line.split(' '), { cwd: out, encoding: 'utf8' });

const VERIFY =
  'cms -verify -binary -inform DER -in signature.p7s -content document.pdf -CAfile ca.pem -signer signer.pem';

it('writes a signature that OpenSSL accepts until a byte changes', async () => {
  const { id } = await load();
  await signOnDevice(id);
  expect(await exported(id)).toEqual([
    'document.pdf',
    'decision.json',
    'signature.p7s',
    'ca.pem',
  ]);
  expect(await readFile(join(out, 'document.pdf'))).toEqual(pdf);
  expect(
    JSON.parse(await readFile(join(out, 'decision.json'), 'utf8')),
  ).toMatchObject({ outcome: 'signed', by: HOLDER });

  expect(openssl(VERIFY)).toMatchObject({ status: 0 });
  expect(
    openssl('x509 -in signer.pem -noout -subject -nameopt utf8').stdout,
  ).toContain(HOLDER);

  await writeFile(join(out, 'document.pdf'), Buffer.from(pdf).fill(33, 9, 10));
  expect(openssl(VERIFY).stderr).toMatch(/verification failure/i);
});

it('renews its own export, and never mixes two documents', async () => {
  const { id } = await load();
  expect(await exported(id)).toEqual(['document.pdf', 'decision.json']);
  await signOnDevice(id);
  expect(await exported(id)).toContain('signature.p7s');
  await expect(exported((await load()).id)).rejects.toThrow('already exists');
});

it('writes nothing when the stored file has been altered', async () => {
  const source = await exportSourceOf(org, (await load()).id);
  const read = async () => Readable.from([tinyPdf('Forged')]);
  await expect(exportDocument({ ...source, read }, out)).rejects.toThrow(
    'is damaged',
  );
  expect(await readdir(out)).toEqual([]);
});
