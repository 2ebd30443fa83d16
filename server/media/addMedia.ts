import { deskOf, type Actor } from '../../src/domain/desk';
import { LIMITS } from '../../src/domain/limits';
import type { Chunks } from '../blobs/BlobStore';
import { recordBlobs } from '../blobs/recordBlobs';
import { Failure, tooLarge } from '../failure';
import type { Organisation } from '../organisation';

export function checkMediaSize(type: string, size: number): void {
  const [what, max] = /^image\//i.test(type)
    ? ['The photo', LIMITS.photoBytes]
    : ['The media', LIMITS.mediaBytes];
  if (size > max) {
    throw tooLarge(what, max);
  }
}

async function* limited(type: string, chunks: Chunks) {
  let size = 0;
  for await (const chunk of chunks) {
    size += chunk.length;
    checkMediaSize(type, size);
    yield chunk;
  }
  if (size === 0) {
    throw new Failure('bad_request', 'The media is empty');
  }
}

/** Stores an upload without holding it in memory, and resolves to its key. */
export async function addMedia(
  org: Organisation,
  actor: Actor,
  type: string,
  chunks: Chunks,
): Promise<string> {
  const { key, size } = await org.blobs.add(limited(type, chunks));
  await org.ledger.write(async writing => {
    await recordBlobs(writing, org.blobs, [{ key, size, type }]);
    await writing.db
      .insertInto('uploads')
      .values({ key, desk: deskOf(actor) })
      .onConflict(conflict => conflict.doNothing())
      .execute();
  });
  return key;
}
