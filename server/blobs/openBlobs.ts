import { join } from 'node:path';
import type { Db } from '../database/tables';
import type { BlobStore } from './BlobStore';
import { diskBlobs } from './diskBlobs';
import type { S3Settings } from './s3Blobs';
import { clearAbandoned } from './spool';

function s3Settings(url: string): S3Settings {
  const {
    EXECDOCS_S3_ACCESS_KEY: accessKeyId,
    EXECDOCS_S3_SECRET_KEY: secretAccessKey,
    EXECDOCS_S3_REGION: region = 'us-east-1',
  } = process.env;
  if (!/^https?:\/\/[^/@]+\/[^/]/.test(url) || !URL.canParse(url)) {
    throw new Error('--s3-url must look like https://host/bucket');
  }
  if (!accessKeyId || !secretAccessKey) {
    throw new Error(
      '--s3-url needs EXECDOCS_S3_ACCESS_KEY and EXECDOCS_S3_SECRET_KEY in the environment',
    );
  }
  return { url, accessKeyId, secretAccessKey, region };
}

/**
 * The database remembers that its files are in S3. Otherwise a command run without `--s3-url`
 * would put a file where no server looks.
 */
export async function openBlobs(
  db: Db,
  data: string,
  s3Url?: string,
): Promise<BlobStore> {
  const scratch = join(data, 'scratch');
  await clearAbandoned(scratch);
  const { store } = await db
    .selectFrom('head')
    .select('store')
    .executeTakeFirstOrThrow();
  if (!s3Url) {
    if (store === 's3') {
      throw new Error('This organisation keeps its files in S3. Pass --s3-url');
    }
    return diskBlobs(join(data, 'blobs'), scratch);
  }

  const { s3Blobs } = await import('./s3Blobs');
  const blobs = s3Blobs(s3Settings(s3Url), scratch);
  if (store !== 's3') {
    if (
      await db.selectFrom('blobs').select('key').limit(1).executeTakeFirst()
    ) {
      throw new Error(
        'This organisation keeps its files on disk. Move it to S3 with "backup" and "restore"',
      );
    }
    // Proves the address and the keys before the choice is remembered.
    await blobs.add([Buffer.from('execdocs')]);
    await db.updateTable('head').set({ store: 's3' }).execute();
  }
  return blobs;
}
