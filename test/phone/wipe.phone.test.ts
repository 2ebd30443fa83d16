import { toUtf8 } from '../../src/services/utf8';
import { writeTempFile } from '../../src/services/tempFiles';
import { FOLDERS } from '../../src/services/storage/phoneFolders';
import { decideDocument } from '../../src/usecases/documents/decideDocument';
import { confirmPin } from '../../src/usecases/session/confirmOwner';
import { LAST_SEND_MS } from '../../src/usecases/session/sendUnsent';
import { setFirstPin } from '../../src/usecases/session/setPin';
import { signOut } from '../../src/usecases/session/wipe';
import { everythingStored, handset, killAtChange } from './fakes/handset';
import {
  leftovers,
  openPhone,
  openPhoneWithFace,
  PIN,
  TestPhone,
} from './TestPhone';

const WRONG = '9999';

const approve = ({ workspace, office }: TestPhone) =>
  decideDocument(workspace, office.document, 'approve');

const decisions = ({ office }: TestPhone) =>
  office.server.records.all('decision');

describe('the Wipe', () => {
  test('follows two wrong PINs, a restart and a third, with no network', async () => {
    const phone = await openPhone();
    phone.setOnline(false);
    await approve(phone);
    await phone.enter(WRONG, WRONG);
    await phone.start();
    expect(phone.state).toMatchObject({ attemptsLeft: 1, unsent: 1 });
    await phone.enter(WRONG);
    expect(phone.state).toMatchObject({ phase: 'signedOut', unsent: 0 });
    expect(leftovers()).toEqual([]);
  });

  test('a kill never tells right from wrong without using an attempt', async () => {
    for (let step = 0; step < 7; step++) {
      const phone = await openPhone();
      killAtChange(step);
      const learned = await confirmPin(phone.session, WRONG).then(
        () => true,
        () => false,
      );
      await phone.start();
      expect(phone.state.attemptsLeft).toBeLessThanOrEqual(learned ? 2 : 3);
    }
  });

  test('the right PIN opens nothing while the attempt cannot be stored', async () => {
    const phone = await openPhone();
    killAtChange(0);
    await expect(confirmPin(phone.session, PIN)).rejects.toThrow();
  });

  test.each([
    ['the third wrong PIN', (phone: TestPhone) => phone.enter(WRONG)],
    ['signing out', (phone: TestPhone) => signOut(phone.session)],
  ])(
    'by %s, cut short at any step, is finished by the next start',
    async (_, begin) => {
      let finished = false;
      let wipes = 0;
      for (let step = 0; !finished; step++) {
        const phone = await openPhoneWithFace();
        await writeTempFile(toUtf8('plain clip'), 'm4a');
        for (const folder of [FOLDERS.webView, ...FOLDERS.caches]) {
          handset.files.set(
            `${folder.replace(/\/$/, '')}/left`,
            Buffer.from('x'),
          );
        }
        await phone.enter(WRONG, WRONG);
        const untouched = everythingStored();
        killAtChange(step);
        await begin(phone).catch(() => undefined);
        finished = phone.state.phase === 'signedOut';
        const begun = everythingStored() !== untouched;
        await phone.start();
        wipes += Number(begun);
        expect([phone.state.phase, leftovers().length > 0]).toEqual(
          begun ? ['signedOut', false] : ['locked', true],
        );
      }
      expect(wipes).toBeGreaterThan(8);
    },
  );

  test('sends what is unsent before the last attempt', async () => {
    const phone = await openPhone();
    await approve(phone);
    await phone.enter(WRONG, WRONG);
    await phone.clock.advance(0);
    expect([decisions(phone).length, phone.state.unsent]).toEqual([1, 0]);
  });

  test('is not held up by a server that hangs, and has already lost its key', async () => {
    const phone = await openPhone();
    phone.api.push = () => new Promise(() => {});
    await approve(phone);
    const leaving = signOut(phone.session);
    await phone.clock.advance(0);
    expect(await phone.session.vault.status()).toBeUndefined();
    await phone.clock.advance(LAST_SEND_MS);
    await leaving;
    expect([phone.state.phase, leftovers()]).toEqual(['signedOut', []]);
  });
});

describe('a refused refresh', () => {
  async function expiredWithUnsentWork() {
    const phone = await openPhone();
    await approve(phone);
    await phone.refuse(false);
    expect(phone.state).toMatchObject({ phase: 'signedOut', unsent: 1 });
    return phone;
  }

  test('keeps the outbox for the same user', async () => {
    const phone = await expiredWithUnsentWork();
    await phone.signIn();
    await phone.workspace.sync.flush();
    expect([phone.state.phase, decisions(phone).length]).toEqual(['open', 1]);
  });

  test('does not open the data for another server that names the same user', async () => {
    const phone = await expiredWithUnsentWork();
    await phone.signIn(undefined, undefined, 'other.example.org');
    expect([phone.state.phase, leftovers()]).toEqual(['settingPin', []]);
  });

  test('gives another user nothing of it to see or send', async () => {
    const phone = await expiredWithUnsentWork();
    await phone.signIn(phone.office.addManager('Oleg'));
    expect([phone.state.phase, leftovers()]).toEqual(['settingPin', []]);
    await setFirstPin(phone.session, '5555');
    const push = jest.spyOn(phone.api, 'push');
    await phone.workspace.sync.flush();
    expect(phone.workspace.records.all('document')).toEqual([]);
    expect(push).not.toHaveBeenCalled();
  });
});
