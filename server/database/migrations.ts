import { randomBytes } from 'node:crypto';
import { Migrator, type Migration } from 'kysely';
import type { Db } from './tables';

type Columns = Record<string, `${'text' | 'bigint'}${'' | '?'}`>;

/** Text and 64-bit integers mean the same in SQLite and PostgreSQL. `?` allows null. */
function createTable(db: Db, name: string, key: string[], columns: Columns) {
  return Object.entries(columns)
    .reduce(
      (table, [column, type]) =>
        table.addColumn(
          column,
          type.startsWith('text') ? 'text' : 'bigint',
          definition =>
            type.endsWith('?') ? definition : definition.notNull(),
        ),
      db.schema.createTable<string>(name) as ReturnType<
        ReturnType<Db['schema']['createTable']>['addColumn']
      >,
    )
    .addPrimaryKeyConstraint(`${name}_primary`, key)
    .execute();
}

const index = (db: Db, table: string, ...columns: string[]) =>
  db.schema
    .createIndex([table, ...columns].join('_'))
    .on(table)
    .columns(columns);

export const newEpoch = () => randomBytes(6).toString('hex');

async function start(db: Db) {
  await createTable(db, 'head', ['id'], {
    id: 'bigint',
    epoch: 'text',
    seq: 'bigint',
    store: 'text',
  });
  await createTable(db, 'secrets', ['name'], { name: 'text', value: 'text' });
  await createTable(db, 'records', ['entity', 'id'], {
    entity: 'text',
    id: 'text',
    parent: 'text?',
    audience: 'text',
    body: 'text?',
  });
  await index(db, 'records', 'entity', 'parent').execute();
  await createTable(db, 'feed', ['audience', 'entity', 'id'], {
    audience: 'text',
    entity: 'text',
    id: 'text',
    seq: 'bigint',
  });
  await index(db, 'feed', 'audience', 'seq').execute();
  await index(db, 'feed', 'seq').execute();
  await createTable(db, 'receipts', ['itemId', 'userId'], {
    userId: 'text',
    itemId: 'text',
    reply: 'text',
  });
  await createTable(db, 'blobs', ['key'], {
    key: 'text',
    size: 'bigint',
    type: 'text',
  });
  await createTable(db, 'uploads', ['key', 'desk'], {
    key: 'text',
    desk: 'text',
  });
  await createTable(db, 'mentions', ['key', 'entity', 'id'], {
    entity: 'text',
    id: 'text',
    key: 'text',
  });

  await createTable(db, 'texts', ['key'], {
    key: 'text',
    body: 'text?',
    attempts: 'bigint',
    leaseEnd: 'bigint',
  });
  await index(db, 'texts', 'leaseEnd').execute();
  await createTable(db, 'accounts', ['id'], {
    id: 'text',
    email: 'text',
    passwordHash: 'text',
    disabledAt: 'bigint?',
  });
  await index(db, 'accounts', 'email').unique().execute();
  await createTable(db, 'sessions', ['id'], {
    id: 'text',
    userId: 'text',
    deviceId: 'text',
    deviceName: 'text',
    refreshHash: 'text',
    startedAt: 'bigint',
    renewedAt: 'bigint',
    ended: 'text?',
  });
  await index(db, 'sessions', 'refreshHash').unique().execute();
  await index(db, 'sessions', 'userId').execute();
  await createTable(db, 'accessTokens', ['hash'], {
    hash: 'text',
    sessionId: 'text',
    expiresAt: 'bigint',
  });
  await index(db, 'accessTokens', 'expiresAt').execute();
  await createTable(db, 'certificates', ['serial'], {
    serial: 'text',
    userId: 'text',
    pem: 'text',
  });
  await createTable(db, 'signInFailures', ['key'], {
    key: 'text',
    count: 'bigint',
    expiresAt: 'bigint',
  });
  await db
    .insertInto('head')
    .values({ id: 1, epoch: newEpoch(), seq: 0, store: 'disk' })
    .execute();
}

async function upkeep(db: Db) {
  await db.schema.alterTable('receipts').addColumn('at', 'bigint').execute();
  await db.schema.alterTable('texts').addColumn('recognised', 'text').execute();
  await createTable(db, 'erased', ['key'], { key: 'text', at: 'bigint?' });
}

/** A restore inserts an older backup's rows as they are, so a migration may add only what can be null. */
const migrations: Record<string, Migration> = {
  '001-start': { up: start },
  '002-upkeep': { up: upkeep },
};

/** The format versions of the database, oldest first. */
export const SCHEMA_VERSIONS = Object.keys(migrations);

export async function migrate(db: Db): Promise<void> {
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => migrations },
  }).migrateToLatest();
  if (/previously executed migration .* is missing/.test(String(error))) {
    throw new Error('The database belongs to a newer version of execdocs');
  }
  if (error) {
    throw error;
  }
}
