import { isPin } from '../../domain/credentials';
import { PIN_ATTEMPTS } from '../../domain/records/people';
import {
  SensorChanged,
  type SensorPrompt,
} from '../../services/DeviceServices';
import { turnFaceUnlockOff } from './faceUnlock';
import { sendUnsent } from './sendUnsent';
import type { Proof, Session } from './Session';
import { wipe } from './wipe';

/** Every PIN prompt comes here, so all of them count towards the Wipe. */
export const confirmPin = (session: Session, pin: string) =>
  session.inTurn(async (): Promise<Proof | undefined> => {
    const { device, state, vault } = session;
    const { phase, workspace } = state.getState();
    if (!isPin(pin) || (phase !== 'locked' && phase !== 'open')) {
      return undefined;
    }
    const { key, attemptsLeft } = await vault.tryPin(pin).catch(async error => {
      // The attempt may have been counted, and the prompt must not promise one too many.
      state.setState({ ...(await vault.status()) });
      throw error;
    });
    if (attemptsLeft === 0) {
      await wipe(session, 'wrongPin');
      return undefined;
    }
    state.setState({ attemptsLeft });
    if (attemptsLeft === 1) {
      void sendUnsent(device.clock, workspace);
    }
    return key && { dataKey: key };
  });

/** A face that fails is not counted. `SensorChanged` turns face unlock off, and is thrown on. */
export async function confirmFace(
  session: Session,
  prompt: SensorPrompt,
): Promise<Proof | undefined> {
  const { device, state, vault } = session;
  // Outside the turn: a prompt that is left open must not hold up the PIN or a Wipe.
  const dataKey = await device.biometrics.release(prompt).catch(async error => {
    // A Wipe under the prompt has turned it off already.
    if (error instanceof SensorChanged && state.getState().faceUnlock) {
      await turnFaceUnlockOff(session);
    }
    throw error;
  });
  return session.inTurn(async () => {
    if (!dataKey || !state.getState().faceUnlock) {
      return undefined;
    }
    await vault.resetAttempts();
    state.setState({ attemptsLeft: PIN_ATTEMPTS });
    return { dataKey };
  });
}
