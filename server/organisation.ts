import { randomUUID } from 'node:crypto';
import { chmod, mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { argon2Passwords, type Passwords } from './accounts/passwords';
import type { BlobStore } from './blobs/BlobStore';
import { diskBlobs } from './blobs/diskBlobs';
import type { Database } from './database/Database';
import type { Db } from './database/tables';
import { Ledger } from './ledger/Ledger';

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

async function openDatabase({ data, databaseUrl }: Location) {
  if (databaseUrl) {
    return (await import('./database/postgres')).openPostgres(databaseUrl);
  }
  const file = join(data, 'execdocs.sqlite');
  // SQLite gives its journal the permissions of this file.
  await writeFile(file, '', { flag: 'a', mode: 0o600 });
  return (await import('./database/sqlite')).openSqlite(file);
}

export async function openOrganisation(
  location: Location,
): Promise<Organisation> {
  const { data } = location;
  await mkdir(data, { recursive: true });
  await chmod(data, 0o700);
  return assemble({
    blobs: diskBlobs(join(data, 'blobs'), join(data, 'scratch')),
    database: await openDatabase(location),
    passwords: argon2Passwords,
    now: Date.now,
    newId: randomUUID,
  });
}
