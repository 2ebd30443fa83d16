import { openAccountSecrets } from '../../src/repositories/accountSecrets';
import { toUtf8 } from '../../src/services/utf8';
import {
  confirmFace,
  confirmPin,
} from '../../src/usecases/session/confirmOwner';
import { turnFaceUnlockOff } from '../../src/usecases/session/faceUnlock';
import { LOCK_AFTER_MS } from '../../src/usecases/session/lockWhenAway';
import { changePin, setFirstPin } from '../../src/usecases/session/setPin';
import { openSigner } from '../../src/usecases/session/openSigner';
import { unlock } from '../../src/usecases/session/unlock';
import { everythingStored, handset, killAtChange } from './fakes/handset';
import {
  leftovers,
  openPhone,
  openPhoneWithFace,
  PIN,
  PROMPT,
  TestPhone,
} from './TestPhone';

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
