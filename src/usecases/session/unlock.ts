import { openAccount } from './openAccount';
import type { Proof, Session } from './Session';

export const unlock = (session: Session, { dataKey }: Proof) =>
  session.inTurn(async () => {
    const { state } = session;
    const { phase, workspace } = state.getState();
    if (phase !== 'locked') {
      return;
    }
    if (workspace) {
      state.setState({ phase: 'open' });
      return;
    }
    await openAccount(session, dataKey).catch(() =>
      state.setState({ phase: 'unreadable' }),
    );
  });
