import { toUtf8 } from '../utf8';
import { subtle } from './webCrypto';

export const KEY_BYTES = 32;

async function derive(
  name: 'HKDF' | 'PBKDF2',
  material: Uint8Array,
  settings: Record<string, unknown>,
) {
  const key = await subtle().importKey('raw', material, { name }, false, [
    'deriveBits',
  ]);
  const algorithm = { name, hash: 'SHA-256', ...settings };
  return new Uint8Array(
    await subtle().deriveBits(algorithm, key, KEY_BYTES * 8),
  );
}

/** A key for one purpose, from which neither the parent nor its other keys can be found. */
export const subkey = (parent: Uint8Array, purpose: string) =>
  derive('HKDF', parent, {
    salt: new Uint8Array(KEY_BYTES),
    info: toUtf8(purpose),
  });

export const keyFromPin = (pin: string, secret: Uint8Array, rounds: number) =>
  derive('PBKDF2', toUtf8(pin), { salt: secret, iterations: rounds });
