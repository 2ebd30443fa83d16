import type { Doc } from '../../domain/records/document';
import type { Workspace } from '../Workspace';

const CHUNK_BYTES = 1024 * 1024;

export type FileCheck =
  | { hash: string; fault?: 'hashMismatch' }
  | { hash?: undefined; fault: 'notDownloaded' | 'hashMismatch' };

/**
 * Hashes the bytes that are on this device, fetching them first if need be, and compares that
 * with the record. `alsoFeed` gets the very bytes that were hashed, a chunk at a time.
 */
export async function checkFile(
  { files, ports }: Workspace,
  document: Doc,
  alsoFeed?: (bytes: Uint8Array) => void,
): Promise<FileCheck> {
  if (files.documentSize(document) === undefined) {
    await files.fetchDocument(document);
  }
  const size = files.documentSize(document);
  if (size === undefined) {
    return { fault: 'notDownloaded' };
  }
  const sha256 = ports.createSha256();
  for (let start = 0; start < size; start += CHUNK_BYTES) {
    const end = Math.min(size, start + CHUNK_BYTES);
    // Stored bytes that were altered fail to decrypt.
    const bytes = await files
      .readDocument(document, { start, end })
      .catch(() => undefined);
    if (!bytes) {
      return { fault: 'hashMismatch' };
    }
    sha256.update(bytes);
    alsoFeed?.(bytes);
  }
  const hash = sha256.hex();
  return hash === document.sha256 ? { hash } : { hash, fault: 'hashMismatch' };
}
