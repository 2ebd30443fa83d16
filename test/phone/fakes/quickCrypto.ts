import { Buffer } from 'node:buffer';
import { webcrypto } from 'node:crypto';

// The library copies Node's API over the same OpenSSL.
export { Buffer };
export { createHash, createSign } from 'node:crypto';

export const toArrayBuffer = (view: Uint8Array) => new Uint8Array(view).buffer;

export const bufferToString = (bytes: ArrayBuffer, encoding: 'utf8') =>
  Buffer.from(bytes).toString(encoding);

export function install() {
  Object.assign(globalThis, { Buffer, crypto: webcrypto });
}
