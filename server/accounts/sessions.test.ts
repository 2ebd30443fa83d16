import { once } from 'node:events';
import { sha256 } from '../sha256';
import { Client, PASSWORD, post } from '../testing/Client';
import { openOffice, type Office } from '../testing/office';
import { listDevices, revokeDevice } from './devices';
import { argon2Passwords } from './passwords';
import { changePassword, disableUser, enableUser } from './users';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
let office: Office;
let now: number;

beforeEach(async () => {
  now = Date.now();
  office = await openOffice({
    now: () => now,
    http: { trustProxy: 'loopback' },
  });
});
afterEach(() => office.close());

const signIn = (email: string, password: string, address = '192.0.2.1') =>
  post(
    `${office.url}/auth/login`,
    { email, password },
    { 'x-forwarded-for': address },
  );

test('a wrong password and an unknown e-mail are answered alike', async () => {
  const wrong = await signIn(office.manager.email, 'wrong');
  expect(wrong).toMatchObject({
    status: 401,
    body: { error: 'wrong_credentials' },
  });
  expect(await signIn('nobody\0@example.com', PASSWORD)).toEqual(wrong);
  expect((await signIn(' Manager@Example.com ', PASSWORD)).status).toBe(200);
});

test('failed sign-ins are limited even in a burst, and good ones are not', async () => {
  const { email } = office.manager;
  const burst = async (password: string) =>
    (
      await Promise.all(
        Array.from({ length: 15 }, () => signIn(email, password)),
      )
    )
      .map(({ status }) => status)
      .sort();
  expect(await burst(PASSWORD)).toEqual(Array(15).fill(200));
  expect(await burst('wrong')).toEqual([
    ...Array(10).fill(401),
    ...Array(5).fill(429),
  ]);
  expect((await signIn(email, PASSWORD)).status).toBe(429);
  expect((await signIn(email, PASSWORD, '192.0.2.2')).status).toBe(200);
  now += 15 * MINUTE;
  expect((await signIn(email, PASSWORD)).status).toBe(200);
});

test('an access token expires, and a refresh can be repeated', async () => {
  const { manager } = office;
  now += 16 * MINUTE;
  expect(await manager.statusOf('/me')).toBe(401);
  await manager.refresh();
  Object.assign(manager.login, (await manager.refresh()).body);
  expect(await (await manager.get('/me')).json()).toMatchObject({
    id: manager.id,
    role: 'manager',
  });
});

test('signing out, a new password and disuse end a session without revoking it', async () => {
  const { manager, assistant, executor, org, url } = office;
  await post(`${url}/auth/logout`, {
    refreshToken: manager.login.refreshToken,
  });
  await changePassword(org, assistant.email, 'another password');
  expect(await manager.statusOf('/me')).toBe(401);
  expect(await assistant.statusOf('/me')).toBe(401);
  expect((await signIn(assistant.email, 'another password')).status).toBe(200);
  now += 91 * DAY;
  for (const client of [manager, assistant, executor]) {
    expect(await client.refresh()).toMatchObject({
      status: 401,
      body: { error: 'unauthorized' },
    });
  }
});

test('revoking a device ends its tokens and socket at once, and no other', async () => {
  const { manager, org, url } = office;
  const tablet = await Client.signIn(url, manager.email);
  const socket = await manager.watch();
  await Promise.all([
    once(socket, 'message'),
    once(socket, 'close'),
    revokeDevice(org, manager.deviceId),
  ]);
  expect(await manager.statusOf('/sync')).toBe(401);
  expect(await tablet.statusOf('/sync')).toBe(200);
  expect(await listDevices(org)).toContainEqual(
    expect.objectContaining({ id: manager.deviceId, status: 'revoked' }),
  );

  now += 200 * DAY;
  const again = await Client.signIn(url, manager.email, manager.deviceId);
  expect(await again.statusOf('/me')).toBe(200);
  expect(await manager.refresh()).toMatchObject({
    status: 401,
    body: { error: 'revoked' },
  });
  await expect(revokeDevice(org, 'nothing')).rejects.toThrow('No device');
});

test("disabling an assistant wipes their devices and frees the manager's documents", async () => {
  const { manager, assistant, org } = office;
  await changePassword(org, assistant.email, PASSWORD);
  await manager.pull();
  await disableUser(org, assistant.email);
  expect((await assistant.refresh()).body.error).toBe('revoked');
  expect((await signIn(assistant.email, PASSWORD)).status).toBe(401);
  expect(await manager.ids('user')).toEqual([manager.id]);
  expect(manager.records.get(`contact/${assistant.id}`)?.hasAccount).toBe(
    false,
  );

  await enableUser(org, assistant.email);
  expect((await signIn(assistant.email, PASSWORD)).status).toBe(200);
  expect((await assistant.refresh()).body.error).toBe('revoked');
});

test('the database holds no token', async () => {
  const { db } = office.org;
  const rows = JSON.stringify([
    await db.selectFrom('sessions').selectAll().execute(),
    await db.selectFrom('accessTokens').selectAll().execute(),
  ]);
  expect(rows).toContain(office.manager.deviceId);
  expect(rows).not.toContain(office.manager.login.accessToken);
  expect(rows).not.toContain(office.manager.login.refreshToken);
});

test('passwords are Argon2id, however an accent was typed', async () => {
  const hash = await argon2Passwords.hash('caf\u00e9 au lait');
  expect(hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2/);
  expect(await argon2Passwords.verify(hash, 'cafe\u0301 au lait')).toBe(true);
  expect(await argon2Passwords.verify(hash, 'cafe au lait')).toBe(false);
});

test("a token's hash tells of a revocation, and grants nothing", async () => {
  const { manager, assistant, executor, url, org } = office;
  const hashes = [manager, assistant, executor]
    .map(({ login }) => sha256(login.refreshToken))
    .concat(sha256('unknown'));
  const revoked = () =>
    Promise.all(
      hashes.map(
        async refreshHash =>
          (await post(`${url}/auth/standing`, { refreshHash })).body.revoked,
      ),
    );
  expect(await revoked()).toEqual([false, false, false, false]);
  const asToken = await post(`${url}/auth/refresh`, {
    refreshToken: hashes[0],
  });
  expect(asToken.status).toBe(401);

  await revokeDevice(org, manager.deviceId);
  await disableUser(org, assistant.email);
  await changePassword(org, executor.email, 'another password');
  expect(await revoked()).toEqual([true, true, false, false]);
});
