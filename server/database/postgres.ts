import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import type { Database } from './Database';
import { migrate } from './migrations';
import type { Tables } from './tables';

const CHANNEL = 'execdocs';
const RECONNECT_MS = 1000;
const CONNECT_TIMEOUT_MS = 10_000;

const ignore = () => {};

/** Holds one connection on LISTEN, and makes a new one whenever it is lost. */
async function listen(config: pg.ClientConfig, onCommit: () => void) {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;

  async function connect() {
    client = new pg.Client(config);
    client.on('notification', onCommit);
    client.on('error', ignore);
    client.once('end', () => {
      if (!stopped) {
        retry = setTimeout(() => connect().catch(ignore), RECONNECT_MS);
      }
    });
    await client.connect();
    await client.query(`LISTEN ${CHANNEL}`);
    // Whatever was committed while nobody listened.
    onCommit();
  }

  await connect();
  return async () => {
    stopped = true;
    clearTimeout(retry);
    await client.end();
  };
}

export async function openPostgres(url: string): Promise<Database> {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const config = {
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    types,
  };
  const pool = new pg.Pool(config);
  // A lost connection fails its query and leaves the pool; unheard, its event would end the process.
  pool.on('error', ignore);
  pool.on('connect', client => client.on('error', ignore));
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }

  return {
    db,
    async announce(transaction) {
      await sql`notify ${sql.id(CHANNEL)}`.execute(transaction);
    },
    snapshot: read =>
      db.transaction().setIsolationLevel('repeatable read').execute(read),
    listen: onCommit => listen(config, onCommit),
  };
}
