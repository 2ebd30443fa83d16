import { sql } from 'kysely';
import { createHash } from 'node:crypto';
import { createWriteStream, statSync } from 'node:fs';
import { access, constants, rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { pack, type Pack } from 'tar-stream';
import type { Chunks } from '../blobs/BlobStore';
import { verified } from '../blobs/verified';
import { SCHEMA_VERSIONS } from '../database/migrations';
import {
  COPIED_TABLES,
  TABLE_KEYS,
  type CopiedTable,
  type Db,
  type Tables,
} from '../database/tables';
import { CHUNK_BYTES, flushFile, flushFolder } from '../disk';
import { headOf } from '../ledger/head';
import type { Organisation } from '../organisation';
import { silent, type Progress } from '../progress';
import { CHECKSUM, FORMAT, MANIFEST, type Manifest } from './format';

/** A file's text can run to megabytes, so few of those are read at once. */
const rowsAtOnce = (table: CopiedTable) => (table === 'texts' ? 10 : 200);

async function* pagesOf<T extends CopiedTable>(view: Db, table: T) {
  const keys: readonly string[] = TABLE_KEYS[table];
  const columns = sql.join(keys.map(key => sql.ref(key)));
  let last: Record<string, unknown> | undefined;
  for (;;) {
    const after = last
      ? sql`where (${columns}) > (${sql.join(keys.map(key => last?.[key]))})`
      : sql``;
    const { rows } = await sql<Tables[T]>`
      select * from ${sql.table(table)} ${after}
      order by ${columns} limit ${sql.lit(rowsAtOnce(table))}`.execute(view);
    if (rows.length === 0) {
      return;
    }
    yield rows;
    last = rows.at(-1);
  }
}

async function count(view: Db, table: CopiedTable) {
  const row = await view
    .selectFrom(table)
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return row.count;
}

/** Blobs never change and are stored before any row names them, so a view of the rows is enough. */
async function fill(
  org: Organisation,
  view: Db,
  tar: Pack,
  progress: Progress,
) {
  const checksum = createHash('sha256');
  const add = (name: string, size: number, chunks: Chunks) =>
    pipeline(chunks, tar.entry({ name, size, mode: 0o600 }));
  function addText(name: string, text: string) {
    const bytes = Buffer.from(text);
    return add(name, bytes.length, [bytes]);
  }
  function addJson(name: string, value: unknown) {
    const text = JSON.stringify(value);
    checksum.update(name).update(text);
    return addText(name, text);
  }

  const { seq } = await headOf(view);
  if (seq === 0) {
    throw new Error('There is nothing to back up. Check --data');
  }
  const manifest: Manifest = {
    format: FORMAT,
    schema: SCHEMA_VERSIONS.at(-1) ?? '',
    createdAt: new Date(org.now()).toISOString(),
    seq,
    users: await count(view, 'accounts'),
    files: await count(view, 'blobs'),
  };
  await addJson(MANIFEST, manifest);

  const step = progress('Copying', manifest.files);
  for await (const blobs of pagesOf(view, 'blobs')) {
    for (const { key, size } of blobs) {
      // A file that has rotted on disk must fail the backup, and not the restore.
      await add(`blobs/${key}`, size, verified(org.blobs, key));
      step();
    }
  }
  for (const table of COPIED_TABLES) {
    let page = 0;
    for await (const rows of pagesOf(view, table)) {
      await addJson(`tables/${table}/${++page}.json`, rows);
    }
  }
  await addText(CHECKSUM, checksum.digest('hex'));
  return manifest;
}

/** Writes one consistent copy of the database, files and keys. `file` appears only when whole. */
export async function backup(
  org: Organisation,
  file: string,
  { force, signal }: { force?: boolean; signal?: AbortSignal } = {},
  progress: Progress = silent,
): Promise<Manifest> {
  await access(dirname(file), constants.W_OK);
  const existing = statSync(file, { throwIfNoEntry: false });
  if (existing && !existing.isFile()) {
    throw new Error(`${file} is not a file. Name the tar file to write`);
  }
  if (existing && !force) {
    throw new Error(`${file} already exists. Pass --force to replace it`);
  }
  const partial = `${file}.${process.pid}.partial`;
  const tar = pack();
  try {
    const [written, filled] = await Promise.allSettled([
      pipeline(
        tar,
        createWriteStream(partial, {
          flags: 'wx',
          mode: 0o600,
          highWaterMark: CHUNK_BYTES,
        }),
        { signal },
      ),
      org.database
        .snapshot(view => fill(org, view, tar, progress))
        .then(
          manifest => {
            tar.finalize();
            return manifest;
          },
          (error: Error) => {
            tar.destroy(error);
            throw error;
          },
        ),
    ]);
    if (written.status === 'rejected') {
      throw signal?.aborted
        ? new Error('The backup was stopped')
        : written.reason;
    }
    if (filled.status === 'rejected') {
      throw filled.reason;
    }
    await flushFile(partial);
    await rename(partial, file);
    await flushFolder(dirname(file));
    return filled.value;
  } finally {
    await rm(partial, { force: true });
  }
}
