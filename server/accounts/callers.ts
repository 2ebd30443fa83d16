import type { User } from '../../src/domain/records/people';
import { prepared } from '../database/prepared';
import type { Db } from '../database/tables';
import { Failure } from '../failure';
import type { Head } from '../ledger/head';
import type { Organisation } from '../organisation';
import { sha256 } from '../sha256';

export interface Caller {
  user: User;
  sessionId: string;
  /** The last commit at the moment when `user` was read. */
  head: Head;
}

const liveSessions = (db: Db) =>
  db
    .selectFrom('sessions')
    .innerJoin('records', join =>
      join
        .on('records.entity', '=', 'user')
        .onRef('records.id', '=', 'sessions.userId'),
    )
    .innerJoin('head', join => join.on('head.id', '=', 1))
    .select(['sessions.id', 'body', 'epoch', 'seq'])
    .where('ended', 'is', null);

const toCaller = (row?: Head & { id: string; body: string | null }) =>
  row?.body
    ? {
        user: JSON.parse(row.body) as User,
        sessionId: row.id,
        head: { epoch: row.epoch, seq: row.seq },
      }
    : undefined;

export const callerOfSession = async (
  org: Organisation,
  sessionId: string,
): Promise<Caller | undefined> =>
  toCaller(
    await liveSessions(org.db)
      .where('sessions.id', '=', sessionId)
      .executeTakeFirst(),
  );

const sessionsOfToken = prepared((db, hash: string, now: number) =>
  liveSessions(db)
    .innerJoin('accessTokens', 'sessionId', 'sessions.id')
    .where('hash', '=', hash)
    .where('expiresAt', '>', now),
);

/** Looked up on every request, so that a revocation holds at once and on every server. */
export async function authenticate(
  org: Organisation,
  accessToken: string,
): Promise<Caller> {
  const [session] = await sessionsOfToken(
    org.db,
    sha256(accessToken),
    org.now(),
  );
  const caller = toCaller(session);
  if (!caller) {
    throw new Failure(
      'unauthorized',
      'The access token is missing, wrong or expired',
      { 'www-authenticate': 'Bearer' },
    );
  }
  return caller;
}
