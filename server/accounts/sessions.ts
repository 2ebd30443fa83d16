import { randomBytes, randomUUID } from 'node:crypto';
import type { LoginBody, Tokens } from '../../src/domain/wire';
import type { Db } from '../database/tables';
import { Failure } from '../failure';
import { userAudience } from '../ledger/audiences';
import type { Writing } from '../ledger/Writing';
import type { Organisation } from '../organisation';
import { sha256 } from '../sha256';

const ACCESS_MS = 15 * 60 * 1000;
/** A session ends once it has gone unused for this long. */
export const IDLE_MS = 90 * 24 * 60 * 60 * 1000;

/** Tokens are random, and only their hashes are stored. */
const newToken = () => randomBytes(32).toString('base64url');

/** A device names itself, and its name is printed in the back office's terminal. */
const printable = (text: string) => text.replace(/\p{Cc}/gu, ' ');

async function grantAccess(db: Db, sessionId: string, now: number) {
  const token = newToken();
  await db.deleteFrom('accessTokens').where('expiresAt', '<', now).execute();
  await db
    .insertInto('accessTokens')
    .values({ hash: sha256(token), sessionId, expiresAt: now + ACCESS_MS })
    .execute();
  return token;
}

export async function startSession(
  db: Db,
  userId: string,
  device: LoginBody['device'],
  now: number,
): Promise<Tokens> {
  const id = randomUUID();
  const refreshToken = newToken();
  await db
    .insertInto('sessions')
    .values({
      id,
      userId,
      deviceId: printable(device?.id ?? id),
      deviceName: printable(device?.name ?? ''),
      refreshHash: sha256(refreshToken),
      startedAt: now,
      renewedAt: now,
      ended: null,
    })
    .execute();
  return { accessToken: await grantAccess(db, id, now), refreshToken };
}

const findSession = (db: Db, refreshHash: string) =>
  db
    .selectFrom('sessions')
    .selectAll()
    .where('refreshHash', '=', refreshHash)
    .executeTakeFirst();

export const standing = async ({ db }: Organisation, refreshHash: string) => ({
  revoked: (await findSession(db, refreshHash))?.ended === 'revoked',
});

/** The refresh token stays the same, so a reply lost on the way signs nobody out. */
export async function refresh(
  org: Organisation,
  refreshToken: string,
): Promise<Tokens> {
  const now = org.now();
  const session = await findSession(org.db, sha256(refreshToken));
  if (session?.ended === 'revoked') {
    throw new Failure('revoked', 'This device has been revoked');
  }
  if (!session || session.ended || session.renewedAt + IDLE_MS < now) {
    throw new Failure('unauthorized', 'The sign-in has ended. Sign in again');
  }
  return org.ledger.write(async ({ db }) => {
    await db
      .updateTable('sessions')
      .set({ renewedAt: now })
      .where('id', '=', session.id)
      .execute();
    return {
      accessToken: await grantAccess(db, session.id, now),
      refreshToken,
    };
  });
}

/**
 * Ends the sessions that match, and resolves to how many there were. A revocation also covers
 * those that had already ended, since their devices may still hold documents.
 */
export async function endSessions(
  writing: Writing,
  match: { userId: string } | { deviceId: string } | { refreshHash: string },
  ended: 'signedOut' | 'revoked',
): Promise<number> {
  const rows = await writing.db
    .updateTable('sessions')
    .set({ ended })
    .where(where => where.and(match))
    .$if(ended === 'signedOut', query => query.where('ended', 'is', null))
    .returning('userId')
    .execute();
  // News of the user makes every server check that user's open sockets.
  for (const { userId } of rows) {
    writing.tell([userAudience(userId)], { entity: 'user', id: userId });
  }
  return rows.length;
}

export async function logout(
  org: Organisation,
  refreshToken: string,
): Promise<void> {
  await org.ledger.write(writing =>
    endSessions(writing, { refreshHash: sha256(refreshToken) }, 'signedOut'),
  );
}
