import { sql } from 'kysely';
import { ENTITIES, type Entity } from '../../src/domain/entities';
import { SYNC_KEY } from '../../src/domain/wire';
import type { Caller } from '../accounts/callers';
import { Failure } from '../failure';
import { audiencesWith, reaches } from '../ledger/audiences';
import type { Organisation } from '../organisation';

const PAGE_RECORDS = 1000;
const PAGE_BYTES = 2_000_000;
/** Larger records are fetched only once they are known to fit the page. */
const SMALL_BYTES = 4000;

/** How a client that has no cursor yet may say "from the start". */
const BEGINNING = /^(0|1970-01-01T00:00:00(\.0+)?Z)$/;

/** A cursor is `epoch.seq`. One from another epoch, or from the future, means a restore. */
function startOf(since: string | null | undefined, head: Caller['head']) {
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

/**
 * Reads no further than the head that the caller was authenticated at, so that the news is
 * judged by the desk that they had then.
 */
function newsFor({ db }: Organisation, { user, head }: Caller, after: number) {
  const news = audiencesWith(user)
    .map(audience =>
      db
        .selectFrom(
          db
            .selectFrom('feed')
            .select(['entity', 'id', 'seq'])
            .where('audience', '=', audience)
            .where('seq', '>', after)
            .where('seq', '<=', head.seq)
            .orderBy('seq')
            .limit(PAGE_RECORDS + 1)
            .as('part'),
        )
        .selectAll(),
    )
    .reduce((all, part) => all.union(part))
    .orderBy('seq')
    .limit(PAGE_RECORDS + 1);
  return db
    .selectFrom(news.as('news'))
    .leftJoin('records', join =>
      join
        .onRef('records.entity', '=', 'news.entity')
        .onRef('records.id', '=', 'news.id'),
    )
    .select([
      'news.entity',
      'news.id',
      'seq',
      'audience',
      sql<number | null>`octet_length(body)`.as('size'),
      sql<
        string | null
      >`case when octet_length(body) <= ${SMALL_BYTES} then body end`.as(
        'body',
      ),
    ])
    .orderBy('seq')
    .execute();
}

type Row = Awaited<ReturnType<typeof newsFor>>[number];

async function fetchLarge({ db }: Organisation, rows: Row[]) {
  const large = rows.filter(({ size }) => size && size > SMALL_BYTES);
  for (const entity of new Set(large.map(row => row.entity))) {
    const wanted = new Map(
      large.filter(row => row.entity === entity).map(row => [row.id, row]),
    );
    const found = await db
      .selectFrom('records')
      .select(['id', 'audience', 'body'])
      .where('entity', '=', entity)
      .where('id', 'in', [...wanted.keys()])
      .execute();
    found.forEach(record => Object.assign(wanted.get(record.id) ?? {}, record));
  }
}

/** One page of what has changed for the caller, as JSON. Records go out as stored, unparsed. */
export async function pull(
  org: Organisation,
  caller: Caller,
  since?: string | null,
): Promise<string> {
  const { head } = caller;
  const { after, restored } = startOf(since, head);
  const rows = after < head.seq ? await newsFor(org, caller, after) : [];
  const audiences = audiencesWith(caller.user);

  const latest = new Map<string, Row>();
  let taken = 0;
  let bytes = 0;
  for (const row of rows) {
    if (taken === PAGE_RECORDS || bytes > PAGE_BYTES) {
      break;
    }
    latest.set(`${row.entity}/${row.id}`, row);
    bytes += row.size ?? 0;
    taken += 1;
  }

  await fetchLarge(org, [...latest.values()]);

  const bodies = new Map(ENTITIES.map(entity => [entity, [] as string[]]));
  const deleted: { entity: Entity; id: string }[] = [];
  for (const { entity, id, audience, body } of latest.values()) {
    if (body && audience && reaches(audience, audiences)) {
      bodies.get(entity)?.push(body);
    } else if (since) {
      deleted.push({ entity, id });
    }
  }

  const hasMore = taken < rows.length;
  const rest = JSON.stringify({
    lastSyncAt: `${head.epoch}.${hasMore ? rows[taken - 1]?.seq : head.seq}`,
    hasMore,
    serverTime: new Date(org.now()).toISOString(),
    restored: restored || undefined,
    deleted,
  });
  const lists = [...bodies].map(
    ([entity, list]) => `"${SYNC_KEY[entity]}":[${list.join(',')}]`,
  );
  return `${rest.slice(0, -1)},${lists.join(',')}}`;
}
