import { LIMITS } from '../domain/limits';
import type { Doc } from '../domain/records/document';
import { Refusal } from '../domain/refusal';
import type { ByteRange } from '../services/ports';
import type { Downloads } from './Downloads';
import { fileOf, hashesOf, isHeld } from './fileUse';
import type { SyncParts } from './SyncParts';

/** What use cases can do with files. */
export function createFileShelf(parts: SyncParts, downloads: Downloads) {
  const { files, server } = parts;
  return {
    subscribe: files.subscribe,
    readiness: downloads.readiness,
    savesWithoutRoom: downloads.savesWithoutRoom,

    documentSize: (document: Doc) => files.find(document.sha256)?.size,

    fetchDocument(document: Doc) {
      downloads.touch(document.sha256);
      return downloads.fetch(fileOf(document));
    },

    readDocument(document: Doc, range?: ByteRange) {
      downloads.touch(document.sha256);
      return files.read(document.sha256, range);
    },

    async saveMedia(bytes: Uint8Array, type: string) {
      const isPhoto = type.startsWith('image/');
      const limit = isPhoto ? LIMITS.photoBytes : LIMITS.mediaBytes;
      if (bytes.length > limit) {
        throw new Refusal('invalid', `The limit is ${limit / 2 ** 20} MB`);
      }
      return downloads.save(() => files.add(bytes, type));
    },

    async readMedia(hash: string) {
      downloads.touch(hash);
      return (await downloads.fetch({ hash })) ? files.read(hash) : undefined;
    },

    async releaseMedia(hash: string) {
      if (!files.isUnsent(hash)) {
        return;
      }
      await files.release([hash]);
      const isNamed = server.table
        .rows()
        .some(({ record }) => hashesOf(record).includes(hash));
      if (!isNamed && !isHeld(parts)(hash)) {
        await files.remove(hash);
      }
    },
  };
}
