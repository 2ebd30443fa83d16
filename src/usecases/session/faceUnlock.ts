import type { SensorPrompt } from '../../services/DeviceServices';
import type { Proof, Session } from './Session';

export async function keepForFace(
  { device, vault, state }: Session,
  dataKey: Uint8Array,
  prompt: SensorPrompt,
): Promise<boolean> {
  const kept = await device.biometrics.keep(dataKey, prompt);
  if (kept) {
    await vault.setFaceUnlock(true);
    state.setState({ faceUnlock: true });
  }
  return kept;
}

/** Needs the PIN, or anyone holding the open app could add a way to sign. Resolves to whether it is on. */
export const turnFaceUnlockOn = (
  session: Session,
  proof: Proof,
  prompt: SensorPrompt,
) =>
  session.inTurn(
    async () =>
      session.state.getState().phase === 'open' &&
      keepForFace(session, proof.dataKey, prompt),
  );

export const turnFaceUnlockOff = (session: Session) =>
  session.inTurn(async () => {
    await session.device.biometrics.forget();
    await session.vault.setFaceUnlock(false);
    session.state.setState({ faceUnlock: false });
  });
