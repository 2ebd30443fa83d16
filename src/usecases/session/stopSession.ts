import type { Session } from './Session';

/** Android can drop the app's screens and keep its process. Two workspaces must not share a store. */
export const stopSession = (session: Session) =>
  session.inTurn(async () => {
    const { state, held } = session;
    state.setState({ phase: 'starting', workspace: undefined });
    held.dataKey = undefined;
    held.signedIn = undefined;
    await held.close?.();
  });
