import { createHash, type Hash } from 'node:crypto';
import { open } from 'node:fs/promises';
import { pipeline } from 'node:stream';
import { text } from 'node:stream/consumers';
import { extract, type Extract } from 'tar-stream';
import { newEpoch, SCHEMA_VERSIONS } from '../database/migrations';
import { COPIED_TABLES, type Db } from '../database/tables';
import type { Organisation } from '../organisation';
import { silent, type Progress } from '../progress';
import {
  CHECKSUM,
  FORMAT,
  MANIFEST,
  manifestSchema,
  type Manifest,
} from './format';

type Entry = Extract extends AsyncIterable<infer E> ? E : never;

const damaged = () =>
  new Error('The backup is damaged or cut short. Nothing was restored');

/** Reads a backup's entries in order. Names are only compared, and never used as paths. */
class Archive {
  readonly checksum: Hash = createHash('sha256');
  private readonly tar = extract();
  private readonly entries = this.tar[Symbol.asyncIterator]();

  constructor(source: NodeJS.ReadableStream) {
    // A failure reaches whoever is reading an entry.
    pipeline(source, this.tar, () => {});
  }

  async next(): Promise<Entry> {
    const step = await this.entries.next().catch(() => undefined);
    if (!step || step.done) {
      throw damaged();
    }
    return step.value;
  }

  async *bytesOf(entry: Entry) {
    try {
      yield* entry as AsyncIterable<Buffer>;
    } catch {
      throw damaged();
    }
  }

  async jsonOf(entry: Entry): Promise<unknown> {
    const json = await text(this.bytesOf(entry));
    this.checksum.update(entry.header.name).update(json);
    try {
      return JSON.parse(json);
    } catch {
      throw damaged();
    }
  }

  close() {
    this.tar.destroy();
  }
}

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
  const archive = new Archive((await open(file)).createReadStream());
  try {
    const manifest = await readManifest(archive);
    const step = progress('Copying', manifest.files);
    for (let left = manifest.files; left > 0; left--) {
      const entry = await archive.next();
      const { key } = await org.blobs.add(archive.bytesOf(entry));
      if (entry.header.name !== `blobs/${key}`) {
        throw damaged();
      }
      step();
    }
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
