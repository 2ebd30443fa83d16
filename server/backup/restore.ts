import { open } from 'node:fs/promises';
import { buffer, text } from 'node:stream/consumers';
import { FILES_AT_ONCE, type Chunks } from '../blobs/BlobStore';
import { newEpoch, SCHEMA_VERSIONS } from '../database/migrations';
import { COPIED_TABLES, type Db } from '../database/tables';
import { CHUNK_BYTES } from '../disk';
import { inParallel } from '../inParallel';
import type { Organisation } from '../organisation';
import { silent, type Progress } from '../progress';
import { Archive, damaged } from './Archive';
import {
  CHECKSUM,
  FORMAT,
  MANIFEST,
  manifestSchema,
  type Manifest,
} from './format';

const SMALL_FILE_BYTES = 1024 * 1024;
const FILES_HELD = 64;

async function readManifest(archive: Archive): Promise<Manifest> {
  const first = await archive.next().catch(() => undefined);
  if (first?.header.name !== MANIFEST) {
    throw new Error('The file is not an execdocs backup');
  }
  const { data } = manifestSchema.safeParse(await archive.jsonOf(first));
  if (data?.format !== FORMAT || !SCHEMA_VERSIONS.includes(data.schema)) {
    throw new Error('The backup was made by a newer version of execdocs');
  }
  return data;
}

async function refuseIfInUse(db: Db) {
  if (await db.selectFrom('records').select('id').limit(1).executeTakeFirst()) {
    throw new Error(
      'There is already an organisation here. Restore into an empty folder or database, or pass --force to replace it',
    );
  }
}

async function copyFiles(
  { blobs }: Organisation,
  archive: Archive,
  count: number,
  step: () => void,
) {
  async function store(name: string, chunks: Chunks) {
    if (name !== `blobs/${(await blobs.add(chunks)).key}`) {
      throw damaged();
    }
    step();
  }
  // Storing a small file is mostly waiting for the disk, so those are held and stored side by side.
  let small: [name: string, bytes: Buffer][] = [];
  for (let left = count; left > 0; left--) {
    const entry = await archive.next();
    const { name, size = 0 } = entry.header;
    if (size > SMALL_FILE_BYTES) {
      await store(name, archive.bytesOf(entry));
    } else {
      small.push([name, await buffer(archive.bytesOf(entry))]);
    }
    if (small.length === FILES_HELD || left === 1) {
      await inParallel(small, FILES_AT_ONCE, ([held, bytes]) =>
        store(held, [bytes]),
      );
      small = [];
    }
  }
}

async function replaceRows(db: Db, archive: Archive) {
  for (const table of COPIED_TABLES) {
    await db.deleteFrom(table).execute();
  }
  let entry = await archive.next();
  while (entry.header.name !== CHECKSUM) {
    const [, name] = entry.header.name.split('/');
    const table = COPIED_TABLES.find(known => known === name);
    if (!table) {
      throw damaged();
    }
    const rows = await archive.jsonOf(entry);
    await db
      .insertInto(table)
      .values(rows as never)
      .execute();
    entry = await archive.next();
  }
  if ((await text(archive.bytesOf(entry))) !== archive.checksum.digest('hex')) {
    throw damaged();
  }
}

/**
 * The rows are replaced in one transaction, after every file is in place, so a bad backup changes
 * nothing. A new epoch tells devices to send again what the server now lacks.
 */
export async function restore(
  org: Organisation,
  file: string,
  { force = false } = {},
  progress: Progress = silent,
): Promise<Manifest> {
  const guard = force ? async () => {} : refuseIfInUse;
  await guard(org.db);
  const archive = new Archive(
    (await open(file)).createReadStream({ highWaterMark: CHUNK_BYTES }),
  );
  try {
    const manifest = await readManifest(archive);
    await copyFiles(
      org,
      archive,
      manifest.files,
      progress('Copying', manifest.files),
    );
    await org.ledger.write(async ({ db }) => {
      await guard(db);
      await replaceRows(db, archive);
      await db
        .updateTable('head')
        .set({ epoch: newEpoch(), seq: manifest.seq })
        .execute();
      await org.database.announce(db);
    });
    org.ledger.emit('commit');
    return manifest;
  } finally {
    archive.close();
  }
}
