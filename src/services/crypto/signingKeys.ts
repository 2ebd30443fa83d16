import { toBase64 } from '../base64';
import type { SigningKeys } from '../DeviceServices';
import { startSigning } from './streaming';
import { subtle } from './webCrypto';

export const signingKeys: SigningKeys = {
  async create() {
    const pair = await subtle().generateKey(
      { name: 'ECDSA', namedCurve: 'P-256' },
      true,
      ['sign', 'verify'],
    );
    const spki = await subtle().exportKey('spki', pair.publicKey);
    const pkcs8 = await subtle().exportKey('pkcs8', pair.privateKey);
    return {
      publicKey: toBase64(new Uint8Array(spki)),
      privateKey: toBase64(new Uint8Array(pkcs8)),
    };
  },
  start: startSigning,
};
