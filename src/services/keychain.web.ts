import { sealerOf } from './crypto/sealer';
import type { Keychain } from './DeviceServices';
import { database } from './storage/database.web';
import { fromUtf8, toUtf8 } from './utf8';

/** A browser has no keychain. The nearest thing is a key that scripts can use but not read. */
export const keychain: Keychain = {
  async read(name) {
    const item = await (await database()).get('secrets', name);
    return item && fromUtf8(await sealerOf(item.key).open(item.sealed, name));
  },

  async write(name, value) {
    const key = await crypto.subtle.generateKey(
      { name: 'AES-GCM', length: 256 },
      false,
      ['encrypt', 'decrypt'],
    );
    const sealed = await sealerOf(key).seal(toUtf8(value), name);
    const change = (await database()).transaction('secrets', 'readwrite', {
      durability: 'strict',
    });
    await Promise.all([change.store.put({ key, sealed }, name), change.done]);
  },

  remove: async name => (await database()).delete('secrets', name),

  clear: async () => (await database()).clear('secrets'),
};
