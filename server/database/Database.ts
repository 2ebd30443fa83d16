import type { Db } from './tables';

/** What differs between SQLite and PostgreSQL. All other SQL is written once, against `db`. */
export interface Database {
  db: Db;
  /** Called inside a writing transaction, so that other processes hear of it once it commits. */
  announce(transaction: Db): Promise<void>;
  /** Calls back whenever another process may have committed. Resolves to the way to stop. */
  listen(onCommit: () => void): Promise<() => Promise<void>>;
  /** Runs `read` over one unchanging view, without holding up writers. */
  snapshot<T>(read: (view: Db) => Promise<T>): Promise<T>;
}
