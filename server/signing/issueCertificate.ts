import { createPublicKey } from 'node:crypto';
import type { User } from '../../src/domain/records/people';
import type { Certificate } from '../../src/domain/wire';
import { Failure } from '../failure';
import type { Organisation } from '../organisation';
import { authorityOf } from './authority';

function curveOf(spki: string): string | undefined {
  try {
    return createPublicKey({
      key: Buffer.from(spki, 'base64'),
      format: 'der',
      type: 'spki',
    }).asymmetricKeyDetails?.namedCurve;
  } catch {
    return undefined;
  }
}

export async function issueCertificate(
  org: Organisation,
  holder: User,
  spki: string,
): Promise<Certificate> {
  if (curveOf(spki) !== 'prime256v1') {
    throw new Failure(
      'bad_request',
      'device.publicKey must be a P-256 key, as base64 SPKI',
    );
  }
  const { certify } = await import('./x509');
  const now = org.now();
  return certify(await authorityOf(org.db, now), holder, spki, now);
}
