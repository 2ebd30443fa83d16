import { toUtf8 } from '../../src/services/utf8';
import { confirmPin } from '../../src/usecases/session/confirmOwner';
import { LOCK_AFTER_MS } from '../../src/usecases/session/lockWhenAway';
import { changePin, setFirstPin } from '../../src/usecases/session/setPin';
import { everythingStored, handset, killAtChange } from './fakes/handset';
import { leftovers, openPhone, PIN, TestPhone } from './TestPhone';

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
