import { p256 } from '@noble/curves/nist.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { fromBase64, toBase64 } from '../base64';
import type { Signing } from '../DeviceServices';
import type { Sha256 } from '../ports';

export function createSha256(): Sha256 {
  const hash = sha256.create();
  return {
    update: bytes => hash.update(bytes),
    hex: () => bytesToHex(hash.digest()),
  };
}

async function scalarOf(privateKey: string) {
  const key = await crypto.subtle.importKey(
    'pkcs8',
    new Uint8Array(fromBase64(privateKey)),
    { name: 'ECDSA', namedCurve: 'P-256' },
    true,
    ['sign'],
  );
  const { d = '' } = await crypto.subtle.exportKey('jwk', key);
  return fromBase64(d.replace(/-/g, '+').replace(/_/g, '/'));
}

/** WebCrypto signs only a whole message, so the digest is made in steps and signed by noble. */
export function startSigning(privateKey: string): Signing {
  const hash = sha256.create();
  return {
    update: bytes => hash.update(bytes),
    finish: async () =>
      toBase64(
        p256.sign(hash.digest(), await scalarOf(privateKey), {
          prehash: false,
          format: 'der',
        }),
      ),
  };
}
