import { sql } from 'kysely';
import { existsSync } from 'node:fs';
import { readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { COPIED_TABLES, TABLE_KEYS } from '../database/tables';
import { openOrganisation, type Organisation } from '../organisation';
import { sha256 } from '../sha256';
import { FOLDER, openOffice, type Office } from '../testing/office';
import { startTestServer, type TestServer } from '../testing/organisations';
import { testLocation, type TestLocation } from '../testing/testLocation';
import { backup } from './backup';
import { restore } from './restore';

// The source is always SQLite and a disk, so on services each restore is a move to PostgreSQL and S3.
let location: TestLocation;
let office: Office;
let empty: TestServer;
let file: string;

beforeEach(async () => {
  location = await testLocation(false);
  office = await openOffice({ location });
  empty = await startTestServer();
  file = join(location.data, 'backup.tar');
});
afterEach(async () => {
  await Promise.all([office.close(), empty.close()]);
  await location.remove();
});

async function contentsOf({ db, blobs }: Organisation) {
  const tables: Record<string, string[]> = {};
  for (const table of COPIED_TABLES) {
    const rows = await db.selectFrom(table).selectAll().execute();
    tables[table] = rows.map(row => JSON.stringify(row)).sort();
  }
  const hashes = [];
  for (const { key } of await db.selectFrom('blobs').select('key').execute()) {
    hashes.push(sha256(await buffer(await blobs.read(key))));
  }
  return { tables, hashes: hashes.sort() };
}

test('a backup covers every table', async () => {
  const tables = await office.org.db.introspection.getTables();
  expect(tables.map(({ name }) => name).sort()).toEqual(
    ['head', ...Object.keys(TABLE_KEYS)].sort(),
  );
});

test('a restore gives the same records, files and keys, and later work can be sent again', async () => {
  const { org, manager } = office;
  const { id: documentId, pdf } = await office.load('sign');
  await manager.upload('early audio');
  await Promise.all(
    Array.from({ length: 250 }, () => manager.push('folder', 'create', FOLDER)),
  );
  await backup(org, file);
  const before = await contentsOf(org);
  expect(before.hashes).toHaveLength(2);
  expect((await stat(file)).mode & 0o077).toBe(0);

  const decision = {
    documentId,
    kind: 'signed',
    signature: manager.sign(pdf),
    certSerial: manager.login.certificate?.serial,
  };
  await manager.push('decision', 'create', decision, 'sign');
  await manager.pull();

  await restore(empty.org, file);
  expect(await contentsOf(empty.org)).toEqual(before);
  manager.url = empty.url;
  expect((await manager.pull())[0]).toMatchObject({
    restored: true,
    decisions: [],
  });
  expect(
    (await manager.push('decision', 'create', decision, 'sign')).status,
  ).toBe(200);
  const [next] = await manager.pull();
  expect([next?.restored, next?.decisions.length]).toEqual([undefined, 1]);
});

test('a backup taken during writes is of one moment', async () => {
  const { manager } = office;
  const documents = await Promise.all(
    Array.from({ length: 30 }, () => office.load()),
  );
  const waiting = [...documents];
  const decide = () =>
    manager.push('decision', 'create', {
      documentId: waiting.pop()?.id,
      kind: 'approved',
    });
  await decide();

  const other = await openOrganisation(location);
  const read: typeof other.blobs.read = async key => {
    await decide();
    return other.blobs.read(key);
  };
  await backup({ ...other, blobs: { ...other.blobs, read } }, file);
  await other.close();
  expect(await manager.ids('decision')).toHaveLength(30);

  await restore(empty.org, file);
  manager.url = empty.url;
  expect(await manager.ids('decision')).toHaveLength(1);
  expect(
    [...manager.records.values()].filter(({ status }) => status === 'done'),
  ).toHaveLength(1);
});

test('nothing is overwritten unasked', async () => {
  const { org, manager } = office;
  await backup(org, file);
  await expect(backup(org, file)).rejects.toThrow('--force');
  await office.load();
  await expect(restore(org, file)).rejects.toThrow('--force');
  expect(await manager.ids('document')).toHaveLength(1);
  await restore(org, file, { force: true });
  expect(await manager.ids('document')).toEqual([]);
  await expect(backup(empty.org, `${file}2`)).rejects.toThrow(
    'nothing to back up',
  );
});

test('a damaged backup changes nothing, even with --force', async () => {
  const { org } = office;
  await office.load();
  await backup(org, file);
  const whole = await readFile(file);
  const changed = (from: string, to: string) =>
    Buffer.from(whole.toString('latin1').replace(from, to), 'latin1');
  const before = await contentsOf(org);
  for (const [bytes, cause] of [
    [Buffer.from('Dear Sir'), 'not an execdocs backup'],
    [changed('"format":1', '"format":2'), 'a newer version'],
    [changed('Letter 1', 'Letter 2'), 'damaged'],
    [changed('Secret plan', 'Secret plot'), 'damaged'],
    [whole.subarray(0, whole.indexOf('Letter 1')), 'damaged'],
    [whole.subarray(0, whole.indexOf('Secret plan')), 'damaged'],
    [whole.subarray(0, whole.indexOf('tables/accounts')), 'damaged'],
  ] as const) {
    await writeFile(file, bytes);
    await expect(restore(org, file, { force: true })).rejects.toThrow(cause);
    expect(await contentsOf(org)).toEqual(before);
  }
});

test('a stored file that has rotted fails the backup, and leaves no half of one', async () => {
  const { fileKey, pdf } = await office.load();
  await writeFile(
    join(location.data, 'blobs', fileKey.slice(0, 2), fileKey),
    Buffer.alloc(pdf.length),
  );
  await expect(backup(office.org, file)).rejects.toThrow(
    `${fileKey} is damaged`,
  );
  expect(existsSync(file)).toBe(false);
  expect((await readdir(location.data)).join()).not.toContain('partial');
});

test('a backup that is stopped leaves nothing behind', async () => {
  await office.load();
  await office.load();
  const stopping = new AbortController();
  const { signal } = stopping;
  await expect(
    backup(office.org, file, { signal }, () => () => stopping.abort()),
  ).rejects.toThrow('The backup was stopped');
  expect((await readdir(location.data)).join()).not.toContain('backup');
});

test('a database of a newer version is refused', async () => {
  await sql`insert into kysely_migration values ('999-future', '2099')`.execute(
    office.org.db,
  );
  await expect(openOrganisation(location)).rejects.toThrow(
    'a newer version of execdocs',
  );
});
