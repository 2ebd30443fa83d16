import { stamped } from './entries';
import type { SyncParts } from './SyncParts';

/** Smaller differences are within what a round trip can tell. */
const TOLERANCE_MS = 1000;

/** Follows the server's clock, given its time in reply to a call made at `asked` on the device's. */
export async function correctClock(
  { bookmark, queue, ports }: SyncParts,
  serverTime: string | undefined,
  asked: number,
) {
  const server = Date.parse(serverTime ?? '');
  const answered = ports.clock.now();
  const { clockOffset } = bookmark.place;
  // The server read its clock at some moment between the call and the reply.
  const plausible =
    clockOffset >= server - answered - TOLERANCE_MS &&
    clockOffset <= server - asked + TOLERANCE_MS;
  if (Number.isNaN(server) || plausible) {
    return;
  }
  const offset = Math.round(server - (asked + answered) / 2);

  // A stamp in the server's future was made after the device's clock jumped ahead.
  const horizon = new Date(server + TOLERANCE_MS).toISOString();
  if (queue.unsent().some(({ at }) => at > horizon)) {
    queue.replace(
      queue.entries.map(entry => {
        if (entry.stage === 'accepted' || entry.at <= horizon) {
          return entry;
        }
        const shifted = Date.parse(entry.at) + offset - clockOffset;
        const at = new Date(Math.min(shifted, server)).toISOString();
        return { ...entry, at, payload: stamped(entry, at) };
      }),
    );
    await queue.saveIfPossible();
  }
  await bookmark.move({ clockOffset: offset });
}
