import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect, type SqliteDatabase } from 'kysely';
import type { Database } from './Database';
import { migrate } from './migrations';
import type { Tables } from './tables';

const BUSY_TIMEOUT_MS = 60_000;
const POLL_MS = 100;
const CACHED_STATEMENTS = 500;

/** Kysely prepares every query anew, which costs as much as running most of ours. */
function withStatementCache(connection: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, Sqlite.Statement>();
  return {
    close: () => connection.close(),
    prepare(text) {
      if (statements.size === CACHED_STATEMENTS) {
        statements.clear();
      }
      const statement = statements.get(text) ?? connection.prepare(text);
      statements.set(text, statement);
      return statement;
    },
  };
}

export async function openSqlite(file: string): Promise<Database> {
  const connection = new Sqlite(file, { timeout: BUSY_TIMEOUT_MS });
  const db = new Kysely<Tables>({
    dialect: new SqliteDialect({ database: withStatementCache(connection) }),
  });
  try {
    connection.pragma('journal_mode = WAL');
    // A commit returns only once it is on disk.
    connection.pragma('synchronous = FULL');
    connection.pragma('fullfsync = ON');
    // Or every insert of many rows would write its undo log to a temporary file.
    connection.pragma('temp_store = MEMORY');
    // Kysely takes no lock to migrate SQLite, and two commands may start on a new folder at once.
    connection.exec('BEGIN IMMEDIATE');
    await migrate(db);
    connection.exec('COMMIT');
  } catch (error) {
    connection.close();
    throw new Error(`${file}: ${(error as Error).message}`);
  }
  const version = () => connection.pragma('data_version', { simple: true });

  return {
    db,
    announce: async () => {},
    snapshot: read => db.transaction().execute(read),
    async listen(onCommit) {
      let seen = version();
      const timer = setInterval(() => {
        const current = version();
        if (current !== seen) {
          seen = current;
          onCommit();
        }
      }, POLL_MS);
      return async () => clearInterval(timer);
    },
  };
}
