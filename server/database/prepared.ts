import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from './tables';

/** Stands for an argument while a query is compiled. */
class Slot {
  constructor(readonly index: number) {}
}

/**
 * Compiles a query once for each database: Kysely takes longer to build one than SQLite takes to
 * run it. `build` may only pass its arguments on as values, since it is given stand-ins.
 */
export function prepared<Values extends (string | number)[], Row>(
  build: (db: Db, ...values: Values) => Compilable<Row>,
) {
  const compiled = new WeakMap<Db, CompiledQuery<Row>>();
  return async (db: Db, ...values: Values): Promise<Row[]> => {
    let query = compiled.get(db);
    if (!query) {
      const slots = values.map((_, index) => new Slot(index));
      query = build(db, ...(slots as unknown as Values)).compile();
      compiled.set(db, query);
    }
    const parameters = query.parameters.map(parameter =>
      parameter instanceof Slot ? values[parameter.index] : parameter,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
