import { Buffer } from 'node:buffer';
import { webcrypto } from 'node:crypto';

// The library copies Node's API over the same OpenSSL.
export { Buffer };
export { createHash, createSign } from 'node:crypto';

export function install() {
  Object.assign(globalThis, { Buffer, crypto: webcrypto });
}
