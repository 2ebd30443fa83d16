import { subkey } from '../crypto/deriveKey';
import { createSealer } from '../crypto/sealer';
import type { Disk } from '../DeviceServices';
import { createTurns } from '../inTurn';
import { browserBlocks, dropUnfinishedBlocks } from './browserBlocks.web';
import { openBrowserStore } from './browserStore.web';
import { closable } from './closable';
import { database } from './database.web';
import { SHELVES, sealedFiles } from './sealedFiles';

export const disk: Disk = {
  async open(key) {
    const db = await database();
    const text = await createSealer(await subkey(key, 'stores'));
    const files = await createSealer(await subkey(key, 'files'));
    const inTurn = createTurns();
    // Without this a browser that is short of room may drop the outbox.
    void navigator.storage.persist();
    return closable({
      openStore: name => openBrowserStore(db, text, inTurn, name),
      files: sealedFiles(browserBlocks(db, 'files'), files),
      texts: sealedFiles(browserBlocks(db, 'texts'), files),
    });
  },
  sweep: async () => dropUnfinishedBlocks(await database()),
  async erase() {
    const db = await database();
    for (const name of ['entries', 'blocks', ...SHELVES] as const) {
      await db.clear(name);
    }
  },
};
