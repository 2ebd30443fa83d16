import { sql } from 'kysely';
import type { Actor } from '../../src/domain/desk';
import { ENTITIES, type Entity, type Ref } from '../../src/domain/entities';
import { SYNC_KEY, type SyncPage } from '../../src/domain/wire';
import type { Db } from '../database/tables';
import { audiencesWith, reaches } from '../ledger/audiences';
import { keyOf } from '../ledger/RecordCache';

export const PAGE_RECORDS = 1000;
const PAGE_BYTES = 2_000_000;
/** Larger records are fetched only once they are known to fit the page. */
const SMALL_BYTES = 4000;

/** What a query selects from `records` for a `Candidate`. */
export const CONTENT = [
  sql<string | null>`records.audience`.as('audience'),
  sql<number | null>`octet_length(body)`.as('size'),
  sql<
    string | null
  >`case when octet_length(body) <= ${sql.lit(SMALL_BYTES)} then body end`.as(
    'body',
  ),
] as const;

/** A record that may go into a page. */
export interface Candidate extends Ref {
  audience: string | null;
  size: number | null;
  body: string | null;
}

export interface Sent {
  entity: Entity;
  body: string;
}

export function firstToFit<T extends Candidate>(rows: readonly T[]): T[] {
  let bytes = 0;
  const end = rows.findIndex((row, index) => {
    const full = index === PAGE_RECORDS || bytes > PAGE_BYTES;
    bytes += row.size ?? 0;
    return full;
  });
  return rows.slice(0, end < 0 ? undefined : end);
}

async function fetchLarge(db: Db, rows: Candidate[]) {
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

/** Parts the records that the actor sees from those that are deleted, or no longer theirs. */
export async function judge(db: Db, actor: Actor, rows: readonly Candidate[]) {
  const distinct = [
    ...new Map(rows.map(row => [keyOf(row.entity, row.id), row])).values(),
  ];
  await fetchLarge(db, distinct);
  const audiences = audiencesWith(actor);
  const sent: Sent[] = [];
  const gone: Ref[] = [];
  for (const { entity, id, audience, body } of distinct) {
    if (body && audience && reaches(audience, audiences)) {
      sent.push({ entity, body });
    } else {
      gone.push({ entity, id });
    }
  }
  return { sent, gone };
}

/** Records go out as stored, unparsed. */
export function writePage(
  sent: readonly Sent[],
  rest: Omit<SyncPage, (typeof SYNC_KEY)[Entity]>,
): string {
  const bodies = new Map(ENTITIES.map(entity => [entity, [] as string[]]));
  sent.forEach(({ entity, body }) => bodies.get(entity)?.push(body));
  const lists = [...bodies].map(
    ([entity, list]) => `"${SYNC_KEY[entity]}":[${list.join(',')}]`,
  );
  return `${JSON.stringify(rest).slice(0, -1)},${lists.join(',')}}`;
}
