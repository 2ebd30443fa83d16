import { sql } from 'kysely';
import type { Actor } from '../../src/domain/desk';
import type { Db } from '../database/tables';
import { filesSeenBy } from '../media/access';
import { findBlob } from '../media/findBlob';
import type { Organisation } from '../organisation';

const REPLY_BYTES = 1_000_000;

async function bodiesOf(db: Db, keys: readonly string[]) {
  const rows =
    keys.length === 0
      ? []
      : await db
          .selectFrom('texts')
          .select(['key', 'body'])
          .where('key', 'in', keys)
          .execute();
  return new Map(rows.map(({ key, body }) => [key, body]));
}

/** The JSON of a file's text, or `undefined` while it is being read. */
export async function fileText(
  org: Organisation,
  actor: Actor,
  key: string,
): Promise<string | undefined> {
  await findBlob(org, actor, 'file', key);
  return (await bodiesOf(org.db, [key])).get(key) ?? undefined;
}

/** The JSON of `FileTexts`. The first text that is ready goes whatever its size. */
export async function fileTexts(
  { db }: Organisation,
  actor: Actor,
  keys: readonly string[],
): Promise<string> {
  const rows = await filesSeenBy(db, actor, keys)
    .innerJoin('texts', 'texts.key', 'blobs.key')
    .select(['texts.key', sql<number | null>`octet_length(body)`.as('bytes')])
    .execute();
  const sizes = new Map(rows.map(({ key, bytes }) => [key, bytes ?? 0]));
  const asked = [...new Set(keys)];

  let total = 0;
  const fitting = asked
    .filter(key => sizes.get(key))
    .filter((key, index) => {
      total += sizes.get(key) ?? 0;
      return index === 0 || total <= REPLY_BYTES;
    });
  const bodies = await bodiesOf(db, fitting);
  // A stored text is an object, and goes out unparsed with its key put in front.
  const texts = fitting.flatMap(key => {
    const body = bodies.get(key);
    return body ? [`{"fileKey":"${key}",${body.slice(1)}`] : [];
  });
  const pending = asked.filter(key => !sizes.get(key));
  return `{"texts":[${texts.join(',')}],"pending":${JSON.stringify(pending)}}`;
}
