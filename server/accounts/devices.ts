import type { Organisation } from '../organisation';
import { endSessions, IDLE_MS } from './sessions';

/** One row for each user on each device, from their latest sign-in there. */
export async function listDevices(org: Organisation) {
  const sessions = await org.db
    .selectFrom('sessions')
    .innerJoin('accounts', 'accounts.id', 'sessions.userId')
    .selectAll('sessions')
    .select('email')
    .orderBy('email')
    .orderBy('startedAt')
    .execute();
  const latest = new Map(
    sessions.map(session => [`${session.userId}/${session.deviceId}`, session]),
  );
  return [...latest.values()].map(session => ({
    id: session.deviceId,
    name: session.deviceName,
    userId: session.userId,
    email: session.email,
    lastSeenAt: new Date(session.renewedAt).toISOString(),
    status:
      session.ended ??
      (session.renewedAt + IDLE_MS < org.now() ? 'expired' : 'active'),
  }));
}

/** Its certificates stay, so that what it signed before can still be verified. */
export const revokeDevice = (org: Organisation, id: string) =>
  org.ledger.write(async writing => {
    if ((await endSessions(writing, { deviceId: id }, 'revoked')) === 0) {
      throw new Error(`No device has the id ${id}. See "execdocs device list"`);
    }
    return { id, status: 'revoked' };
  });
