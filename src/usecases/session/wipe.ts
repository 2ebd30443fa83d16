import { PIN_ATTEMPTS } from '../../domain/records/people';
import { rememberUnsent } from './preferences';
import { sendUnsent } from './sendUnsent';
import type { Session, SignOutCause } from './Session';

/** iOS keeps keychain items through an uninstall. This mark goes with the app's files. */
export const INSTALLED = 'installed';

/**
 * Deletes the keys, then all that they protected. A start that finds no mark runs this again without
 * reading the keychain, so a Wipe that is cut short is finished even if it left an item unreadable.
 */
export async function erase(session: Session, lastWords?: () => Promise<void>) {
  const { device, held, vault, state } = session;
  device.preferences.remove(INSTALLED);
  await vault.destroy();
  await device.biometrics.forget();
  await lastWords?.();
  await held.close?.();
  held.dataKey = undefined;
  held.signedIn = undefined;
  await device.keychain.clear();
  await device.disk.erase();
  device.preferences.set(INSTALLED, 'yes');
  rememberUnsent(session, 0);
  state.setState({
    owner: undefined,
    certificate: undefined,
    attemptsLeft: PIN_ATTEMPTS,
    faceUnlock: false,
  });
}

/** Erases the device's data and returns to Sign-in. Needs no network. */
export async function wipe(session: Session, cause?: SignOutCause) {
  const { device, state, held } = session;
  const { workspace } = state.getState();
  state.setState({ phase: 'wiping', workspace: undefined, cause });
  try {
    await erase(session, async () => {
      if (cause !== 'revoked') {
        await sendUnsent(device.clock, workspace);
        workspace?.api.logout().catch(() => undefined);
      }
    });
    state.setState({ phase: 'signedOut' });
  } catch {
    state.setState({ phase: 'unreadable' });
    held.dataKey = undefined;
    await held.close?.();
  }
}

export const signOut = (session: Session) =>
  session.inTurn(() => wipe(session));
