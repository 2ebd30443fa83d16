import type { Doc } from '../../domain/records/document';
import type { Workspace } from '../Workspace';

const CHUNK = 1024 * 1024;

/** Writes out the file as it came, a chunk at a time. */
export const originalOf =
  ({ files }: Workspace, document: Doc) =>
  async (write: (bytes: Uint8Array) => Promise<void>): Promise<void> => {
    const size = files.documentSize(document);
    if (size === undefined) {
      throw new Error('The file is not on the device');
    }
    for (let start = 0; start < size; start += CHUNK) {
      const end = Math.min(size, start + CHUNK);
      await write(await files.readDocument(document, { start, end }));
    }
  };
