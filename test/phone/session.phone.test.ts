import { openAccountSecrets } from '../../src/repositories/accountSecrets';
import { toUtf8 } from '../../src/services/utf8';
import { writeTempFile } from '../../src/services/tempFiles';
import { FOLDERS } from '../../src/services/storage/phoneFolders';
import { decideDocument } from '../../src/usecases/documents/decideDocument';
import {
  confirmFace,
  confirmPin,
} from '../../src/usecases/session/confirmOwner';
import { turnFaceUnlockOff } from '../../src/usecases/session/faceUnlock';
import { LOCK_AFTER_MS } from '../../src/usecases/session/lockWhenAway';
import { LAST_SEND_MS } from '../../src/usecases/session/sendUnsent';
import { changePin, setFirstPin } from '../../src/usecases/session/setPin';
import { openSigner } from '../../src/usecases/session/openSigner';
import { unlock } from '../../src/usecases/session/unlock';
import { signOut } from '../../src/usecases/session/wipe';
import { everythingStored, handset, killAtChange } from './fakes/handset';
import { leftovers, PIN, PROMPT, TestPhone } from './TestPhone';

const WRONG = '9999';

const openPhone = () => new TestPhone().setUp();

function openPhoneWithFace() {
  const phone = new TestPhone();
  handset.sensor = 'FaceID';
  return phone.setUp(PROMPT);
}

const approve = ({ workspace, office }: TestPhone) =>
  decideDocument(workspace, office.document, 'approve');

const decisions = ({ office }: TestPhone) =>
  office.server.records.all('decision');

describe('signing in', () => {
  test('names what went wrong, and stores nothing before there is a PIN', async () => {
    const phone = new TestPhone();
    await phone.start();
    expect(await phone.signIn(undefined, 'guess')).toBe('credentials');
    phone.setOnline(false);
    expect(await phone.signIn()).toBe('network');
    phone.setOnline(true);
    expect(await phone.signIn()).toBeUndefined();
    expect([phone.state.phase, leftovers()]).toEqual(['settingPin', []]);
  });

  test('is forgotten if Set PIN is left for a minute', async () => {
    const phone = new TestPhone();
    await phone.start();
    await phone.signIn();
    phone.foreground.set(false);
    await phone.clock.advance(LOCK_AFTER_MS);
    await setFirstPin(phone.session, PIN);
    expect(phone.state.phase).toBe('signedOut');
  });

  test('is needed after a reinstall, though the keychain survives it', async () => {
    const phone = await openPhone();
    handset.files.clear();
    await phone.start();
    expect([phone.state.phase, leftovers()]).toEqual(['signedOut', []]);
  });
});

describe('the lock', () => {
  test('leaves no title, text, PDF, audio or token to be read', async () => {
    const phone = await openPhone();
    const { files, ports, local } = phone.workspace;
    await files.saveMedia(toUtf8('spoken words'), 'audio/mp4');
    await local.set('draft', 'Reply by Friday');
    const text = await ports.storage.texts.create('page');
    await text.append(toUtf8('Clause four'));
    await text.commit();
    await phone.start();

    expect(phone.state.phase).toBe('locked');
    expect(everythingStored()).not.toMatch(
      new RegExp(
        `lease|%PDF|confidential|spoken|Friday|Clause|maria|${phone.office.manager.id}`,
      ),
    );
    phone.setOnline(false);
    await phone.enter(PIN);
    expect(
      await phone.workspace.files.readDocument(phone.office.document),
    ).toEqual(toUtf8('%PDF-1.7 rent is confidential'));
  });

  test('comes after a minute in the background, and keeps the workspace', async () => {
    const phone = await openPhone();
    const { workspace, foreground, clock } = phone;
    foreground.set(false);
    await clock.advance(LOCK_AFTER_MS - 1);
    foreground.set(true);
    await clock.advance(LOCK_AFTER_MS);
    expect(phone.state.phase).toBe('open');
    foreground.set(false);
    await clock.advance(LOCK_AFTER_MS);
    expect(phone.state.phase).toBe('locked');
    foreground.set(true);
    await phone.enter(PIN);
    expect(phone.state.phase).toBe('open');
    expect(phone.workspace).toBe(workspace);
  });

  test.each([LOCK_AFTER_MS, -1])(
    'comes with timers stopped and the clock moved by %d ms',
    async ms => {
      const phone = await openPhone();
      phone.foreground.set(false);
      jest.spyOn(phone.clock, 'now').mockReturnValue(phone.clock.now() + ms);
      phone.foreground.set(true);
      expect(phone.state.phase).toBe('locked');
    },
  );

  test('comes though the clock is set back to just after the app was left', async () => {
    const phone = await openPhone();
    phone.foreground.set(false);
    phone.uptime += LOCK_AFTER_MS;
    phone.foreground.set(true);
    expect(phone.state.phase).toBe('locked');
  });

  test('opens after a kill at any step of checking the PIN', async () => {
    for (let step = 0; step < 7; step++) {
      const phone = await openPhone();
      killAtChange(step);
      await confirmPin(phone.session, PIN).catch(() => undefined);
      const promised = phone.state.attemptsLeft;
      await phone.start();
      expect(phone.state.attemptsLeft).toBe(promised);
      await phone.enter(PIN);
      expect(phone.state.phase).toBe('open');
    }
  });

  test('opens by a changed PIN only', async () => {
    const phone = await openPhone();
    const proof = await confirmPin(phone.session, PIN);
    await changePin(phone.session, proof!, '24680135');
    await phone.start();
    await phone.enter(PIN);
    expect(phone.state).toMatchObject({ phase: 'locked', attemptsLeft: 2 });
    await phone.enter('24680135');
    expect(phone.state).toMatchObject({ phase: 'open', attemptsLeft: 3 });
  });

  test('reports a keychain that cannot be read, and erases nothing', async () => {
    const phone = await openPhone();
    const reading = jest
      .spyOn(handset.keychain, 'get')
      .mockImplementation(() => {
        throw new Error('User interaction is not allowed');
      });
    await phone.start();
    expect(phone.state.phase).toBe('unreadable');
    reading.mockRestore();
    await phone.start();
    await phone.enter(PIN);
    expect(phone.state.phase).toBe('open');
  });
});

describe('face unlock', () => {
  test('five failures leave three attempts, and a match releases the key', async () => {
    const phone = await openPhoneWithFace();
    await phone.start();
    handset.ownerPresent = false;
    for (let tries = 0; tries < 5; tries++) {
      expect(await confirmFace(phone.session, PROMPT)).toBeUndefined();
    }
    await phone.start();
    expect(phone.state).toMatchObject({ phase: 'locked', attemptsLeft: 3 });
    handset.ownerPresent = true;
    await unlock(phone.session, (await confirmFace(phone.session, PROMPT))!);
    expect(phone.workspace.records.all('document')).toHaveLength(1);
  });

  test('asks the sensor once, even just after the device itself was unlocked', async () => {
    const { session } = await openPhoneWithFace();
    Object.assign(handset, { justUnlocked: true, ownerPresent: false });
    expect(await confirmFace(session, PROMPT)).toBeUndefined();
    Object.assign(handset, {
      justUnlocked: false,
      ownerPresent: true,
      prompts: 0,
    });
    expect(await confirmFace(session, PROMPT)).toBeDefined();
    expect(handset.prompts).toBe(1);
  });

  test('releases the signing key, which no other key opens', async () => {
    const { session } = await openPhoneWithFace();
    const proof = (await confirmFace(session, PROMPT))!;
    const { privateKey } = await session.device.signingKeys.create();
    const certificate = { pem: '', serial: '01', holder: 'Maria' };
    const secrets = await openAccountSecrets(
      session.device.keychain,
      proof.dataKey,
    );
    await secrets.write('signing', { privateKey, certificate });

    const signer = await openSigner(session, proof);
    expect(signer?.certificate).toEqual(certificate);
    expect(await signer?.start().finish()).toMatch(/^ME/);
    await expect(
      openSigner(session, { dataKey: new Uint8Array(32) }),
    ).rejects.toThrow();
  });

  test('once off, releases nothing', async () => {
    const phone = await openPhoneWithFace();
    await turnFaceUnlockOff(phone.session);
    await phone.start();
    expect(phone.state.faceUnlock).toBe(false);
    expect(
      await phone.session.device.biometrics.release(PROMPT),
    ).toBeUndefined();
  });

  test('stays off when the owner does not confirm at Set PIN', async () => {
    const phone = new TestPhone();
    Object.assign(handset, { sensor: 'FaceID', ownerPresent: false });
    await phone.setUp(PROMPT);
    expect(phone.state).toMatchObject({ phase: 'open', faceUnlock: false });
  });
});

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
