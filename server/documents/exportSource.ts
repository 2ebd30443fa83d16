import type { Readable } from 'node:stream';
import type { Decision, Doc } from '../../src/domain/records/document';
import type { Contact } from '../../src/domain/records/people';
import type { Resolution } from '../../src/domain/records/resolution';
import { listRecords } from '../ledger/listRecords';
import type { Organisation } from '../organisation';
import { authorityOf } from '../signing/authority';
import { findCertificate } from '../signing/verifySignature';
import { documentById } from './documents';

/** All that is on record about one document. */
export interface ExportSource {
  document: Doc;
  decision?: Decision;
  /** Oldest first. */
  resolutions: Resolution[];
  contacts: Map<string, Contact>;
  /** The signer's, for a signed document. */
  certificatePem?: string;
  caPem: string;
  /** The PDF by its `fileKey`, or media by its key. */
  read(key: string): Promise<Readable>;
}

export async function exportSourceOf(
  org: Organisation,
  id: string,
): Promise<ExportSource> {
  const { document, decision, resolutions } = await org.ledger.read(
    records => ({
      document: documentById(records, id),
      decision: records.children('decision', id)[0],
      resolutions: [...records.children('resolution', id)].sort((a, b) =>
        a.createdAt.localeCompare(b.createdAt),
      ),
    }),
  );
  const contacts = await listRecords(org.db, 'contact');
  const certificate = await findCertificate(org.db, decision?.certSerial ?? '');
  return {
    document,
    decision,
    resolutions,
    contacts: new Map(contacts.map(contact => [contact.id, contact])),
    certificatePem: certificate?.pem,
    caPem: (await authorityOf(org.db, org.now())).pem,
    read: key => org.blobs.read(key),
  };
}
