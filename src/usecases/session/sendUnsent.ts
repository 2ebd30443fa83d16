import type { Clock } from '../../services/ports';
import type { Workspace } from '../Workspace';

export const LAST_SEND_MS = 5000;

/** Gives the outbox a short time to go. A server that hangs must not hold up a Wipe. */
export async function sendUnsent(clock: Clock, workspace?: Workspace) {
  if (!workspace?.sync.summary.current().pending) {
    return;
  }
  await new Promise<void>(resolve => {
    const cancel = clock.after(LAST_SEND_MS, resolve);
    void workspace.sync.flush().then(() => {
      cancel();
      resolve();
    });
  });
}
