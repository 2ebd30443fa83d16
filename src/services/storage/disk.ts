import { subkey } from '../crypto/deriveKey';
import { createSealer } from '../crypto/sealer';
import type { Disk } from '../DeviceServices';
import { closable } from './closable';
import { openPhoneBlocks } from './phoneBlocks';
import { FOLDERS, entriesOf, removePath } from './phoneFolders';
import { STORE_PREFIX, openPhoneStore } from './phoneStore';
import { sealedFiles } from './sealedFiles';

async function sweep() {
  await removePath(FOLDERS.unfinished);
  await removePath(FOLDERS.plain);
  for (const folder of FOLDERS.caches) {
    for (const { path } of await entriesOf(folder)) {
      // iOS keeps entries of its own here, which an app may not delete.
      await removePath(path).catch(() => undefined);
    }
  }
}

export const disk: Disk = {
  async open(key) {
    const sealer = await createSealer(await subkey(key, 'files'));
    return closable({
      openStore: name => openPhoneStore(key, name),
      files: sealedFiles(await openPhoneBlocks('files'), sealer),
      texts: sealedFiles(await openPhoneBlocks('texts'), sealer),
    });
  },
  sweep,
  async erase() {
    for (const { name, path } of await entriesOf(FOLDERS.stores)) {
      if (name.startsWith(STORE_PREFIX)) {
        await removePath(path);
      }
    }
    await removePath(FOLDERS.sealed);
    await sweep();
    await removePath(FOLDERS.webView);
  },
};
