import { Platform } from 'react-native';
import { openAccountSecrets } from '../../src/repositories/accountSecrets';
import { SensorChanged } from '../../src/services/DeviceServices';
import {
  confirmFace,
  confirmPin,
} from '../../src/usecases/session/confirmOwner';
import {
  turnFaceUnlockOff,
  turnFaceUnlockOn,
} from '../../src/usecases/session/faceUnlock';
import { openSigner } from '../../src/usecases/session/openSigner';
import { unlock } from '../../src/usecases/session/unlock';
import { enrolAnother, handset } from './fakes/handset';
import { openPhoneWithFace, PIN, PROMPT, TestPhone } from './TestPhone';

const onAndroid = Platform.OS === 'android' ? test : test.skip;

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
    const { biometrics } = phone.session.device;
    await expect(biometrics.release(PROMPT)).rejects.toThrow(SensorChanged);
  });

  test('stays off when the owner does not confirm at Set PIN', async () => {
    const phone = new TestPhone();
    Object.assign(handset, { sensor: 'FaceID', ownerPresent: false });
    await phone.setUp(PROMPT);
    expect(phone.state).toMatchObject({ phase: 'open', faceUnlock: false });
  });
});

describe('a finger or face that is added later', () => {
  test('opens nothing, and turns face unlock off until the PIN turns it on', async () => {
    const phone = await openPhoneWithFace();
    enrolAnother();
    await phone.start();
    await expect(confirmFace(phone.session, PROMPT)).rejects.toThrow(
      SensorChanged,
    );
    await phone.start();
    expect(phone.state).toMatchObject({
      phase: 'locked',
      faceUnlock: false,
      attemptsLeft: 3,
    });

    const proof = (await confirmPin(phone.session, PIN))!;
    await unlock(phone.session, proof);
    expect(await turnFaceUnlockOn(phone.session, proof, PROMPT)).toBe(true);
    expect(await confirmFace(phone.session, PROMPT)).toEqual(proof);
  });

  onAndroid(
    'opens nothing where the system deletes the voided key',
    async () => {
      const { session } = await openPhoneWithFace();
      handset.sensorKey = undefined;
      await expect(confirmFace(session, PROMPT)).rejects.toThrow(SensorChanged);
    },
  );

  onAndroid(
    'opens nothing after the first use of an item from 0.1.0',
    async () => {
      const { session } = await openPhoneWithFace();
      await session.device.keychain.remove('enrolment');
      handset.sensorKey = undefined;
      expect(await confirmFace(session, PROMPT)).toBeDefined();
      enrolAnother();
      await expect(confirmFace(session, PROMPT)).rejects.toThrow(SensorChanged);
    },
  );
});
