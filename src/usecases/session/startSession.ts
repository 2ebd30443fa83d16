import { readServerAddress } from '../../domain/credentials';
import type { Session } from './Session';
import { INSTALLED, erase, wipe } from './wipe';

async function findPhase(session: Session) {
  const { device, vault, state } = session;
  const status = device.preferences.get(INSTALLED)
    ? await vault.status()
    : undefined;
  if (!status) {
    await erase(session);
    state.setState({ phase: 'signedOut' });
  } else if (status.attemptsLeft === 0) {
    await wipe(session, 'wrongPin');
  } else {
    await device.disk.sweep();
    state.setState({ phase: 'locked', ...status });
  }
}

export async function findSensor({ device, state }: Session) {
  const sensor = await device.biometrics.sensor().catch(() => undefined);
  state.setState({ sensor });
}

/** Every start is locked or signed out. Storage that cannot be read is reported, never erased. */
export const startSession = (session: Session) =>
  session.inTurn(async () => {
    const { device, state } = session;
    if (
      device.server.fixed &&
      'problem' in readServerAddress(device.server.address)
    ) {
      state.setState({ phase: 'insecure' });
      return;
    }
    try {
      await device.claimStorage(() => state.setState({ phase: 'elsewhere' }));
      await findSensor(session);
      await findPhase(session);
    } catch {
      state.setState({ phase: 'unreadable' });
    }
  });
