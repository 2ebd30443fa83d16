import { X509Certificate } from 'node:crypto';
import type { Decision } from '../../src/domain/records/document';
import { Refusal } from '../../src/domain/refusal';
import type { Db } from '../database/tables';
import type { Writing } from '../ledger/Writing';
import { authorityOf } from './authority';

/** An uncompressed P-256 point, which ends the key's SPKI form. */
const POINT_BYTES = 65;

function attempt<T>(read: () => T): T | undefined {
  try {
    return read();
  } catch {
    return undefined;
  }
}

/** Serials are hex, and tools differ in case. */
export const findCertificate = async (db: Db, serial: string) =>
  /^[0-9a-f]+$/i.test(serial)
    ? db
        .selectFrom('certificates')
        .selectAll()
        .where('serial', '=', serial.toUpperCase())
        .executeTakeFirst()
    : undefined;

/** Takes back a certificate that this authority issued after the backup it was restored from. */
async function readmit({ db, now }: Writing, decision: Decision) {
  const { userId, certSerial, certificate: pem = '' } = decision;
  const offered = attempt(() => new X509Certificate(pem));
  if (
    offered?.serialNumber !== certSerial?.toUpperCase() ||
    !offered?.subject.endsWith(`\nUID=${userId}`)
  ) {
    return undefined;
  }
  const authority = await authorityOf(db, Date.parse(now));
  if (!offered.verify(new X509Certificate(authority.pem).publicKey)) {
    return undefined;
  }
  const row = { serial: offered.serialNumber, userId, pem: offered.toString() };
  await db.insertInto('certificates').values(row).execute();
  return row;
}

/** Refuses a signature that the signer's own certificate does not bear out. */
export async function verifySignature(
  writing: Writing,
  decision: Decision,
): Promise<void> {
  const certificate =
    (await findCertificate(writing.db, decision.certSerial ?? '')) ??
    (await readmit(writing, decision));
  if (certificate?.userId !== decision.userId) {
    throw new Refusal(
      'invalid',
      'certSerial: no such certificate was issued to you',
    );
  }
  const document = await writing.read(records =>
    records.get('document', decision.documentId),
  );
  // Node's own verifier insists on hashing the file again, and that may be 200 MB.
  const { p256 } = await import('@noble/curves/nist.js');
  const spki = new X509Certificate(certificate.pem).publicKey.export({
    format: 'der',
    type: 'spki',
  });
  const valid = attempt(() =>
    p256.verify(
      Buffer.from(decision.signature ?? '', 'base64'),
      Buffer.from(document?.sha256 ?? '', 'hex'),
      spki.subarray(-POINT_BYTES),
      { format: 'der', prehash: false, lowS: false },
    ),
  );
  if (!valid) {
    throw new Refusal('invalid', 'The signature does not match the document');
  }
}
