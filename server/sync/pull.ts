import { sql } from 'kysely';
import type { Ref } from '../../src/domain/entities';
import type { Caller } from '../accounts/callers';
import { prepared } from '../database/prepared';
import { Failure } from '../failure';
import { audiencesWith, type OwnAudiences } from '../ledger/audiences';
import type { Head } from '../ledger/head';
import type { Organisation } from '../organisation';
import { openWorkOf } from './openWork';
import {
  CONTENT,
  firstToFit,
  judge,
  PAGE_RECORDS,
  writePage,
  type Sent,
} from './page';

/** How a client that has no cursor yet may say "from the start". */
const BEGINNING = /^(0|1970-01-01T00:00:00(\.0+)?Z)$/;

/** A cursor is `epoch.seq`. One from another epoch, or from the future, means a restore. */
function startOf(since: string | null | undefined, head: Head) {
  if (!since || BEGINNING.test(since)) {
    return { after: 0, restored: false };
  }
  const [, epoch, seq] = /^([0-9a-f]+)\.(\d{1,15})$/.exec(since) ?? [];
  if (!epoch) {
    throw new Failure(
      'bad_request',
      'since must be a lastSyncAt that the server gave, or empty',
    );
  }
  const restored = epoch !== head.epoch || Number(seq) > head.seq;
  return { after: restored ? 0 : Number(seq), restored };
}

// As a parameter, a limit would make SQLite plan the query again on every call.
const ONE_MORE_THAN_A_PAGE = sql.lit(PAGE_RECORDS + 1);

const newsBetween = prepared(
  (db, after: number, upTo: number, ...audiences: OwnAudiences) => {
    const news = audiences
      .map(audience =>
        db
          .selectFrom(
            db
              .selectFrom('feed')
              .select(['entity', 'id', 'seq'])
              .where('audience', '=', audience)
              .where('seq', '>', after)
              .where('seq', '<=', upTo)
              .orderBy('seq')
              .limit(ONE_MORE_THAN_A_PAGE)
              .as('part'),
          )
          .selectAll(),
      )
      .reduce((all, part) => all.union(part))
      .orderBy('seq')
      .limit(ONE_MORE_THAN_A_PAGE);
    return db
      .selectFrom(news.as('news'))
      .leftJoin('records', join =>
        join
          .onRef('records.entity', '=', 'news.entity')
          .onRef('records.id', '=', 'news.id'),
      )
      .select(['news.entity', 'news.id', 'seq', ...CONTENT])
      .orderBy('seq');
  },
);

/** One page of what has changed for the caller, as JSON. */
export async function pull(
  org: Organisation,
  caller: Caller,
  since?: string | null,
  first?: 'open',
): Promise<string> {
  const { head, user } = caller;
  const { after, restored } = startOf(since, head);
  // No further than the head that the caller was authenticated at, so that the news is judged by
  // the desk that they had then.
  const rows =
    after < head.seq
      ? await newsBetween(org.db, after, head.seq, ...audiencesWith(user))
      : [];
  const taken = firstToFit(rows);
  const hasMore = taken.length < rows.length;
  const page = (seq: number, sent: Sent[], deleted: Ref[]) =>
    writePage(sent, {
      lastSyncAt: `${head.epoch}.${seq}`,
      hasMore,
      serverTime: new Date(org.now()).toISOString(),
      restored: restored || undefined,
      deleted,
    });

  if (first && !since && hasMore) {
    // The cursor stays at the start, so all of this comes again in its turn, deletes included.
    const open = firstToFit(await openWorkOf(org.db, user));
    return page(0, (await judge(org.db, user, open)).sent, []);
  }
  const { sent, gone } = await judge(org.db, user, taken);
  const last = hasMore ? taken.at(-1)?.seq : undefined;
  // A device that was killed before it saved its first cursor still has that page's records.
  return page(last ?? head.seq, sent, since || first ? gone : []);
}
