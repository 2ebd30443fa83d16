import { mkdir, moveFile, read, stat } from '@dr.pogodin/react-native-fs';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { v4 as uuid } from 'uuid';
import { fromBase64 } from '../base64';
import { fromUtf8, toUtf8 } from '../utf8';
import { FOLDERS, appendBytes, entriesOf, removePath } from './phoneFolders';
import { BLOCK_BYTES, type BlockFiles, type Shelf } from './sealedFiles';

export async function openPhoneBlocks(shelf: Shelf): Promise<BlockFiles> {
  const home = `${FOLDERS.sealed}/${shelf}`;
  // In hex, no name can leave the folder or be read as a URL.
  const pathOf = (name: string) => `${home}/${bytesToHex(toUtf8(name))}`;
  for (const folder of [home, FOLDERS.unfinished]) {
    await mkdir(folder, { NSURLIsExcludedFromBackupKey: true });
  }
  return {
    list: async () =>
      (await entriesOf(home)).map(({ name, size }) => ({
        name: fromUtf8(hexToBytes(name)),
        size,
      })),

    async create(name) {
      const draft = `${FOLDERS.unfinished}/${uuid()}`;
      return {
        append: block => appendBytes(draft, block),
        async commit() {
          // iOS refuses to move onto a file.
          await removePath(pathOf(name));
          await moveFile(draft, pathOf(name));
        },
        abort: () => removePath(draft),
      };
    },

    async open(name) {
      const path = pathOf(name);
      const { size } = await stat(path);
      return {
        size,
        async block(index) {
          const start = index * BLOCK_BYTES;
          const length = Math.min(BLOCK_BYTES, size - start);
          return fromBase64(await read(path, length, start, 'base64'));
        },
      };
    },

    remove: name => removePath(pathOf(name)),
  };
}
