import type { Entity, Records } from '../../src/domain/entities';
import type { Db } from '../database/tables';

/** Every record of an entity, or only those of one audience. */
export async function listRecords<E extends Entity>(
  db: Db,
  entity: E,
  audience?: string,
): Promise<Records[E][]> {
  const all = db
    .selectFrom('records')
    .select('body')
    .where('entity', '=', entity as Entity);
  const rows = await (
    audience ? all.where('audience', '=', audience) : all
  ).execute();
  return rows.flatMap(({ body }) =>
    body ? [JSON.parse(body) as Records[E]] : [],
  );
}
