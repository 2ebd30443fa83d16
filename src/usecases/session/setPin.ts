import { isPin } from '../../domain/credentials';
import { KEY_BYTES } from '../../services/crypto/deriveKey';
import { randomBytes } from '../../services/crypto/webCrypto';
import type { SensorPrompt } from '../../services/DeviceServices';
import { keepForFace } from './faceUnlock';
import { openAccount, saveSignIn } from './openAccount';
import type { Proof, Session } from './Session';

function checked(pin: string) {
  if (!isPin(pin)) {
    throw new RangeError('A PIN is 4 to 8 digits');
  }
  return pin;
}

/** Finishes a first sign-in. With `facePrompt`, also turns face unlock on if the owner confirms. */
export const setFirstPin = (
  session: Session,
  pin: string,
  facePrompt?: SensorPrompt,
) =>
  session.inTurn(async () => {
    const { held, vault } = session;
    if (!held.signedIn) {
      return;
    }
    const dataKey = (held.dataKey ??= randomBytes(KEY_BYTES));
    await saveSignIn(session, dataKey, held.signedIn);
    // The vault is written last: until then, a start finds none and clears the rest away.
    await vault.setPin(checked(pin), dataKey);
    if (facePrompt) {
      await keepForFace(session, dataKey, facePrompt);
    }
    await openAccount(session, dataKey);
    held.signedIn = undefined;
  });

/** Only the wrapping of the data key changes, so it takes no longer with many documents. */
export const changePin = (session: Session, proof: Proof, pin: string) =>
  session.inTurn(async () => {
    if (session.state.getState().phase !== 'open') {
      throw new Error('The app is not open');
    }
    await session.vault.setPin(checked(pin), proof.dataKey);
  });
