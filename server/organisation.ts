import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { argon2Passwords, type Passwords } from './accounts/passwords';
import type { BlobStore } from './blobs/BlobStore';
import { openBlobs } from './blobs/openBlobs';
import type { Database } from './database/Database';
import type { Db } from './database/tables';
import { Ledger } from './ledger/Ledger';
import { makePrivateFolder } from './privateFolder';

/** Everything that one organisation keeps. Requests and commands are functions of it. */
export interface Organisation {
  db: Db;
  database: Database;
  ledger: Ledger;
  blobs: BlobStore;
  passwords: Passwords;
  now(): number;
  newId(): string;
  close(): Promise<void>;
}

export interface Location {
  data: string;
  databaseUrl?: string;
  s3Url?: string;
}

export function assemble(
  parts: Omit<Organisation, 'db' | 'ledger' | 'close'>,
): Organisation {
  const { db } = parts.database;
  const ledger = new Ledger(parts.database, parts.now);
  return {
    ...parts,
    db,
    ledger,
    async close() {
      await ledger.settled();
      await db.destroy();
    },
  };
}

const sqliteFileIn = (data: string) => join(data, 'execdocs.sqlite');

/** Whether opening this place would make a new database in it. */
export const holdsNothing = ({ data, databaseUrl }: Location) =>
  !databaseUrl && !existsSync(sqliteFileIn(data));

async function openDatabase({ data, databaseUrl }: Location) {
  if (databaseUrl) {
    if (!/^postgres(ql)?:\/\//.test(databaseUrl)) {
      throw new Error('--database-url must start with postgres://');
    }
    return (await import('./database/postgres')).openPostgres(databaseUrl);
  }
  const file = sqliteFileIn(data);
  // SQLite gives its journal the permissions of this file.
  await writeFile(file, '', { flag: 'a', mode: 0o600 });
  return (await import('./database/sqlite')).openSqlite(file);
}

export async function openOrganisation(
  location: Location,
): Promise<Organisation> {
  const { data, s3Url } = location;
  await makePrivateFolder(data);
  const database = await openDatabase(location);
  try {
    return assemble({
      database,
      blobs: await openBlobs(database.db, data, s3Url),
      passwords: argon2Passwords,
      now: Date.now,
      newId: randomUUID,
    });
  } catch (error) {
    await database.db.destroy();
    throw error;
  }
}
