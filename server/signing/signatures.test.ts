import { X509Certificate } from 'node:crypto';
import { revokeDevice } from '../accounts/devices';
import { addUser } from '../accounts/users';
import { exportSourceOf } from '../documents/exportSource';
import { Client, PASSWORD, post } from '../testing/Client';
import { openOffice, type Office } from '../testing/office';
import { authorityOf } from './authority';
import { certify, createAuthority, type Authority } from './x509';

let office: Office;
beforeAll(async () => {
  office = await openOffice();
});
afterAll(() => office.close());

const signed = (by: Client, documentId: string, file: Uint8Array) => ({
  documentId,
  kind: 'signed',
  signature: by.sign(file),
  certSerial: by.login.certificate?.serial,
});

test("only a manager gets a certificate, from the organisation's authority", async () => {
  const { org, url, assistant } = office;
  const name = '#Иван "Ёлкин", CN=Other';
  const email = 'ivan@example.com';
  await addUser(org, { email, name, role: 'manager', password: PASSWORD });
  const { certificate } = (await Client.signIn(url, email)).login;
  const issued = new X509Certificate(certificate?.pem ?? '');
  const authority = new X509Certificate((await authorityOf(org.db, 0)).pem);

  expect(certificate).toMatchObject({
    holder: name,
    serial: issued.serialNumber,
  });
  expect(issued.toLegacyObject().subject.CN).toBe(name);
  expect(
    issued.checkIssued(authority) && issued.verify(authority.publicKey),
  ).toBe(true);
  expect(issued.ca).toBe(false);
  expect(assistant.login.certificate).toBeUndefined();
});

test('a key that is not P-256 is refused', async () => {
  const { status, body } = await post(`${office.url}/auth/login`, {
    email: office.manager.email,
    password: PASSWORD,
    device: { id: 'phone', name: 'Phone', publicKey: 'AAAA' },
  });
  expect([status, body.message]).toEqual([
    400,
    expect.stringContaining('P-256'),
  ]);
});

test("a signature must be over this file, with the signer's own certificate", async () => {
  const { manager, stranger } = office;
  const { id, pdf } = await office.load('sign');
  const good = signed(manager, id, pdf);
  for (const bad of [
    signed(manager, id, Buffer.concat([pdf, Buffer.from(' ')])),
    signed(stranger, id, pdf),
    { ...good, signature: stranger.sign(pdf) },
    { ...good, signature: 'AAAA' },
    { ...good, certSerial: 'no\0such' },
  ]) {
    expect((await manager.push('decision', 'create', bad)).status).toBe(422);
  }
  expect(await manager.ids('decision')).toEqual([]);
  expect((await manager.push('decision', 'create', good)).status).toBe(200);
});

test('every signature of a real key passes, whichever half its S falls in', async () => {
  for (let round = 0; round < 10; round++) {
    const { id, pdf } = await office.load('sign');
    const decision = signed(office.manager, id, pdf);
    expect(
      (await office.manager.push('decision', 'create', decision)).status,
    ).toBe(200);
  }
});

test('a certificate that the server has lost is taken back only if it is its own, and the signer’s', async () => {
  const { org, url, manager, stranger } = office;
  const phone = await Client.signIn(url, manager.email);
  const spki = new X509Certificate(phone.login.certificate?.pem ?? '').publicKey
    .export({ format: 'der', type: 'spki' })
    .toString('base64');
  const { id, pdf } = await office.load('sign');
  async function offer(authority: Authority, holderId: string) {
    const holder = { id: holderId, name: `UID=${manager.id}` };
    const { pem, serial } = await certify(authority, holder, spki, Date.now());
    const decision = {
      ...signed(phone, id, pdf),
      certSerial: serial,
      certificate: pem,
    };
    return (await phone.push('decision', 'create', decision)).status;
  }
  const ours = await authorityOf(org.db, 0);
  expect(await offer(await createAuthority(Date.now()), manager.id)).toBe(422);
  expect(await offer(ours, stranger.id)).toBe(422);
  expect(await offer(ours, manager.id)).toBe(200);
});

test('what a device signed stays verifiable after it is revoked', async () => {
  const { org, url, manager } = office;
  const phone = await Client.signIn(url, manager.email);
  const { id, pdf } = await office.load('sign');
  await phone.push('decision', 'create', signed(phone, id, pdf));
  await revokeDevice(org, phone.deviceId);
  expect(await exportSourceOf(org, id)).toMatchObject({
    decision: { kind: 'signed' },
    certificatePem: phone.login.certificate?.pem,
  });
});
