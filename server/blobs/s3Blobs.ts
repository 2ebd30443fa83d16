import { AwsClient } from 'aws4fetch';
import { openAsBlob } from 'node:fs';
import { resolve } from 'node:path';
import { Readable } from 'node:stream';
import type { ReadableStream } from 'node:stream/web';
import { causeOf } from '../causeOf';
import type { BlobStore, Span } from './BlobStore';
import { spool } from './spool';

export interface S3Settings {
  /** The bucket in path style, with an optional prefix: https://host/bucket/prefix */
  url: string;
  accessKeyId: string;
  secretAccessKey: string;
  region: string;
}

export function s3Blobs(
  { url, ...credentials }: S3Settings,
  scratch: string,
): BlobStore {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 3 });
  const base = url.replace(/\/+$/, '');

  async function call(key: string, init: RequestInit) {
    const reply = await client
      // Allowing redirects would also make fetch keep a copy of each upload in memory.
      .fetch(`${base}/${key}`, { ...init, redirect: 'error' })
      .catch((error: Error) => {
        throw new Error(`S3 is unreachable: ${causeOf(error.cause ?? error)}`);
      });
    if (!reply.ok) {
      const code = /<Code>(\w+)</.exec(await reply.text())?.[1];
      throw new Error(`S3 answered ${reply.status} ${code ?? ''} for ${key}`);
    }
    return reply;
  }

  async function read(key: string, span?: Span) {
    const { body } = await call(key, {
      headers: span ? { range: `bytes=${span.start}-${span.end}` } : {},
    });
    return Readable.fromWeb(body as ReadableStream);
  }

  return {
    add: chunks =>
      spool(scratch, chunks, async (path, { key }) => {
        const reply = await call(key, {
          method: 'PUT',
          body: await openAsBlob(path),
          headers: { 'x-amz-content-sha256': key },
        });
        await reply.arrayBuffer();
      }),
    read,
    async withFile(key, work) {
      await spool(scratch, await read(key), path => work(resolve(path)));
    },
    async remove(key) {
      await call(key, { method: 'DELETE' });
    },
  };
}
