import type { Workspace } from '../Workspace';
import type { Session } from './Session';
import { wipe } from './wipe';

/** The server refused the refresh. Unless the device is revoked, its data waits for the same user. */
export const endSignIn = (
  session: Session,
  workspace: Workspace,
  revoked: boolean,
) =>
  session.inTurn(async () => {
    const { state, held } = session;
    if (state.getState().workspace !== workspace) {
      return;
    }
    if (revoked) {
      await wipe(session, 'revoked');
      return;
    }
    state.setState({
      phase: 'signedOut',
      cause: 'expired',
      workspace: undefined,
    });
    await held.close?.();
  });
