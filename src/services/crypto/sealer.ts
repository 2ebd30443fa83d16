import { concatBytes } from '@noble/hashes/utils.js';
import { toUtf8 } from '../utf8';
import { randomBytes, subtle, type KeyHandle } from './webCrypto';

const FORMAT = 1;
const IV_BYTES = 12;
const TAG_BYTES = 16;

export const SEAL_OVERHEAD = 1 + IV_BYTES + TAG_BYTES;

/** AES-256-GCM. The label names the value's place, so a value moved elsewhere does not open. */
export interface Sealer {
  seal(bytes: Uint8Array, label: string): Promise<Uint8Array>;
  /** Rejects if the key or label is wrong, or a byte was changed. */
  open(sealed: Uint8Array, label: string): Promise<Uint8Array>;
}

const gcm = (iv: Uint8Array, label: string) => ({
  name: 'AES-GCM',
  iv,
  additionalData: toUtf8(label),
  tagLength: TAG_BYTES * 8,
});

export const sealerOf = (key: KeyHandle): Sealer => ({
  async seal(bytes, label) {
    const iv = randomBytes(IV_BYTES);
    const body = await subtle().encrypt(gcm(iv, label), key, bytes);
    return concatBytes(Uint8Array.of(FORMAT), iv, new Uint8Array(body));
  },
  async open(sealed, label) {
    if (sealed[0] !== FORMAT) {
      throw new Error(`Unknown storage format ${sealed[0]}`);
    }
    const iv = sealed.slice(1, 1 + IV_BYTES);
    const body = sealed.slice(1 + IV_BYTES);
    return new Uint8Array(await subtle().decrypt(gcm(iv, label), key, body));
  },
});

export const createSealer = async (key: Uint8Array) =>
  sealerOf(
    await subtle().importKey('raw', key, { name: 'AES-GCM' }, false, [
      'encrypt',
      'decrypt',
    ]),
  );
