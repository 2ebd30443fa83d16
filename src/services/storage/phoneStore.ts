import { bytesToHex } from '@noble/hashes/utils.js';
import { MMKVLoader } from 'react-native-mmkv-storage';
import { subkey } from '../crypto/deriveKey';
import { DiskFullError, type TextStore } from '../ports';

export const STORE_PREFIX = 'sealed-1-';

/** MMKV takes its key as text and uses 16 bytes, so each character must be one byte of UTF-8. */
const asMmkvKey = (bytes: Uint8Array) =>
  String.fromCharCode(...bytes.slice(0, 16).map(byte => 1 + (byte % 127)));

export async function openPhoneStore(
  key: Uint8Array,
  name: string,
): Promise<TextStore> {
  const derived = await subkey(key, `store ${name}`);
  // MMKV keeps an instance and its key until the process ends, so a new key needs a new id.
  const id = STORE_PREFIX + bytesToHex(derived.slice(16));
  const mmkv = new MMKVLoader()
    .withInstanceID(id)
    // Alone, the first makes its key with Math.random and the second stores plain text.
    .withEncryption()
    .encryptWithCustomKey(asMmkvKey(derived))
    .disableIndexing()
    .initialize();

  const get = (entry: string) => mmkv.getString(entry) ?? undefined;

  /** The library reports success even when MMKV could not grow its file, as a removal also must. */
  function check(entry: string, value?: string) {
    if (get(entry) !== value) {
      throw new DiskFullError('The store could not be written');
    }
  }

  return {
    get,
    async set(entry, value) {
      mmkv.setString(entry, value);
      check(entry, value);
    },
    async remove(entry) {
      mmkv.removeItem(entry);
      check(entry);
    },
  };
}
