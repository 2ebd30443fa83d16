import 'reflect-metadata';
import {
  AuthorityKeyIdentifierExtension,
  BasicConstraintsExtension,
  KeyUsageFlags,
  KeyUsagesExtension,
  Name,
  PublicKey,
  SubjectKeyIdentifierExtension,
  X509Certificate,
  X509CertificateGenerator,
} from '@peculiar/x509';
import { randomBytes } from 'node:crypto';
import type { User } from '../../src/domain/records/people';
import type { Certificate } from '../../src/domain/wire';

/** The organisation's certificate authority. The key is base64 PKCS #8. */
export interface Authority {
  pem: string;
  privateKey: string;
}

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DAY_MS = 24 * 60 * 60 * 1000;
const AUTHORITY_YEARS = 50;
const DEVICE_YEARS = 25;
const USER_ID_OID = '0.9.2342.19200300.100.1.1';

/** The first digit keeps the number positive and its hex form free of a leading zero. */
const newSerial = () => `4${randomBytes(16).toString('hex').slice(1)}`;

/** Starts a day early, for verifiers whose clocks are behind. */
const validity = (now: number, years: number) => ({
  notBefore: new Date(now - DAY_MS),
  notAfter: new Date(now + years * 365 * DAY_MS),
});

export async function createAuthority(now: number): Promise<Authority> {
  const keys = await crypto.subtle.generateKey(ALGORITHM, true, ['sign']);
  const certificate = await X509CertificateGenerator.createSelfSigned(
    {
      serialNumber: newSerial(),
      name: `CN=ExecDocs authority ${randomBytes(4).toString('hex')}`,
      ...validity(now, AUTHORITY_YEARS),
      signingAlgorithm: ALGORITHM,
      keys,
      extensions: [
        new BasicConstraintsExtension(true, 0, true),
        new KeyUsagesExtension(KeyUsageFlags.keyCertSign, true),
        await SubjectKeyIdentifierExtension.create(keys.publicKey),
      ],
    },
    crypto,
  );
  const privateKey = await crypto.subtle.exportKey('pkcs8', keys.privateKey);
  return {
    pem: certificate.toString('pem'),
    privateKey: Buffer.from(privateKey).toString('base64'),
  };
}

export async function certify(
  authority: Authority,
  holder: Pick<User, 'id' | 'name'>,
  spki: string,
  now: number,
): Promise<Certificate> {
  const issuer = new X509Certificate(authority.pem);
  const publicKey = new PublicKey(spki);
  const serial = newSerial().toUpperCase();
  const certificate = await X509CertificateGenerator.create(
    {
      serialNumber: serial,
      // Typed values, since the library reads quotes and "#" in a plain string as syntax.
      subject: new Name([
        { CN: [{ utf8String: holder.name }] },
        { [USER_ID_OID]: [{ utf8String: holder.id }] },
      ]),
      issuer: issuer.subjectName,
      ...validity(now, DEVICE_YEARS),
      signingAlgorithm: ALGORITHM,
      publicKey,
      signingKey: await crypto.subtle.importKey(
        'pkcs8',
        Buffer.from(authority.privateKey, 'base64'),
        ALGORITHM,
        false,
        ['sign'],
      ),
      extensions: [
        new BasicConstraintsExtension(false, undefined, true),
        new KeyUsagesExtension(
          KeyUsageFlags.digitalSignature | KeyUsageFlags.nonRepudiation,
          true,
        ),
        await SubjectKeyIdentifierExtension.create(publicKey),
        await AuthorityKeyIdentifierExtension.create(issuer.publicKey),
      ],
    },
    crypto,
  );
  return { pem: certificate.toString('pem'), serial, holder: holder.name };
}
