import type { Certificate } from '../../domain/wire';
import { openAccountSecrets } from '../../repositories/accountSecrets';
import type { Signing } from '../../services/DeviceServices';
import type { Proof, Session } from './Session';

export interface Signer {
  certificate: Certificate;
  /** Begins one signature. A signer can make several. */
  start(): Signing;
}

/** Takes the signing key out of the keychain. Resolves to `undefined` on a device that has none. */
export async function openSigner(
  { device }: Session,
  { dataKey }: Proof,
): Promise<Signer | undefined> {
  const secrets = await openAccountSecrets(device.keychain, dataKey);
  const signing = await secrets.read('signing');
  return signing
    ? {
        certificate: signing.certificate,
        start: () => device.signingKeys.start(signing.privateKey),
      }
    : undefined;
}
