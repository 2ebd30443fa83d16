import { createHash } from 'node:crypto';
import { HttpError, UnreachableError } from '../../src/api/SyncApi';
import { ASK_EVERY_MS } from '../../src/usecases/session/hearRevocation';
import { setFirstPin } from '../../src/usecases/session/setPin';
import { handset } from './fakes/handset';
import { setConnected } from './fakes/netInfo';
import { leftovers, openPhone, PIN, type TestPhone } from './TestPhone';

let phone: TestPhone;

beforeEach(async () => {
  phone = await openPhone();
});
afterEach(() => phone.kill());

async function restart() {
  await phone.start();
  await phone.settle();
}

async function expectWiped() {
  await phone.settle();
  expect(phone.state).toMatchObject({ phase: 'signedOut', cause: 'revoked' });
  expect(leftovers()).toEqual([]);
}

test('an open app is wiped when its refresh is refused as revoked', async () => {
  await phone.refuse(true);
  await expectWiped();
  expect(phone.isRevoked).not.toHaveBeenCalled();
});

test('a locked app asks with the hash of its token', async () => {
  await restart();
  const standInsToken = phone.office.manager.id;
  expect(phone.isRevoked.mock.calls).toEqual([
    [createHash('sha256').update(standInsToken).digest('hex')],
  ]);
  expect(phone.state.phase).toBe('locked');
});

test.each<[string, () => unknown]>([
  ['at its start', () => phone.start()],
  ['within a minute', () => phone.clock.advance(ASK_EVERY_MS)],
  ['when the network returns', () => [false, true].map(on => setConnected(on))],
  ['when it comes to the front', () => [false, true].map(phone.foreground.set)],
])('a locked app is wiped %s, with no PIN', async (_, happen) => {
  await restart();
  phone.isRevoked.mockResolvedValue(true);
  await happen();
  await expectWiped();
});

test('data that waits for a new sign-in is wiped too', async () => {
  await phone.refuse(false);
  phone.isRevoked.mockResolvedValue(true);
  await phone.clock.advance(ASK_EVERY_MS);
  await expectWiped();
});

test.each([
  new UnreachableError(),
  new HttpError(404, { error: 'not_found', message: 'An older server' }),
])('no answer (%s) erases nothing', async error => {
  await restart();
  phone.isRevoked.mockRejectedValue(error);
  await phone.clock.advance(ASK_EVERY_MS);
  await phone.enter(PIN);
  expect(phone.workspace.records.all('document')).toHaveLength(1);
});

test('a late answer about an earlier sign-in leaves the new one alone', async () => {
  let answer = (_revoked: boolean) => {};
  phone.isRevoked.mockReturnValueOnce(new Promise(done => (answer = done)));
  await phone.refuse(false);
  await phone.signIn(phone.office.addManager('Oleg'));
  await setFirstPin(phone.session, PIN);
  answer(true);
  await phone.settle();
  expect(phone.isRevoked).toHaveBeenCalledTimes(1);
  expect(phone.state.phase).toBe('open');
});

test('a device that never kept the hash does so at its next unlock', async () => {
  for (const service of handset.keychain.keys()) {
    if (service.includes('standing')) {
      handset.keychain.delete(service);
    }
  }
  phone.isRevoked.mockResolvedValue(true);
  await phone.start();
  await phone.enter(PIN);
  expect(phone.state.phase).toBe('open');
  await phone.start();
  await expectWiped();
});
