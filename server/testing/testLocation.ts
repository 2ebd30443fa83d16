import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Location } from '../organisation';

const {
  EXECDOCS_TEST_DATABASE_URL: postgresUrl,
  EXECDOCS_TEST_S3_URL: bucketUrl,
} = process.env;

/** Whether tests run on PostgreSQL and S3, as .ci/services arranges. */
export const onServices = Boolean(postgresUrl);

export async function administer(statement: string): Promise<void> {
  const { Client } = await import('pg');
  const client = new Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export interface TestLocation extends Location {
  remove(): Promise<void>;
}

/** An empty place for one organisation: a folder and, on services, a database and a prefix of its own. */
export async function testLocation(
  services = onServices,
): Promise<TestLocation> {
  const data = await mkdtemp(join(tmpdir(), 'execdocs-'));
  const removeFolder = () => rm(data, { recursive: true, force: true });
  if (!services || !postgresUrl) {
    return { data, remove: removeFolder };
  }
  const name = `test_${randomBytes(8).toString('hex')}`;
  await administer(`create database ${name}`);
  return {
    data,
    databaseUrl: new URL(`/${name}`, postgresUrl).href,
    s3Url: bucketUrl && `${bucketUrl}/${name}`,
    async remove() {
      await administer(`drop database ${name} with (force)`);
      await removeFolder();
    },
  };
}
