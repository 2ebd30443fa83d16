import { Buffer, createHash, createSign } from 'react-native-quick-crypto';
import { fromBase64 } from '../base64';
import type { Signing } from '../DeviceServices';
import type { Sha256 } from '../ports';

export function createSha256(): Sha256 {
  const hash = createHash('sha256');
  return {
    update: bytes => hash.update(bytes),
    hex: () => hash.digest('hex'),
  };
}

export function startSigning(privateKey: string): Signing {
  const signer = createSign('sha256');
  return {
    update: bytes => signer.update(bytes),
    finish: async () =>
      signer
        .sign({
          key: Buffer.from(fromBase64(privateKey)),
          format: 'der',
          type: 'pkcs8',
          dsaEncoding: 'der',
        })
        .toString('base64'),
  };
}
