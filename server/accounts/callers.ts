import type { User } from '../../src/domain/records/people';
import { Failure } from '../failure';
import type { Organisation } from '../organisation';
import { sha256 } from '../sha256';

export interface Caller {
  user: User;
  sessionId: string;
  /** The last commit at the moment when `user` was read. */
  head: { epoch: string; seq: number };
}

const liveSessions = ({ db }: Organisation) =>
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

const toCaller = (
  row?: Caller['head'] & { id: string; body: string | null },
) =>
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
    await liveSessions(org)
      .where('sessions.id', '=', sessionId)
      .executeTakeFirst(),
  );

/** Looked up on every request, so that a revocation holds at once and on every server. */
export async function authenticate(
  org: Organisation,
  accessToken: string,
): Promise<Caller> {
  const caller = toCaller(
    await liveSessions(org)
      .innerJoin('accessTokens', 'sessionId', 'sessions.id')
      .where('hash', '=', sha256(accessToken))
      .where('expiresAt', '>', org.now())
      .executeTakeFirst(),
  );
  if (!caller) {
    throw new Failure(
      'unauthorized',
      'The access token is missing, wrong or expired',
      { 'www-authenticate': 'Bearer' },
    );
  }
  return caller;
}
