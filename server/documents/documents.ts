import type { RecordReader } from '../../src/domain/entities';
import type { Doc } from '../../src/domain/records/document';
import { drop } from '../../src/domain/rules/rule';
import { userByEmail } from '../accounts/accounts';
import { deskAudience } from '../ledger/audiences';
import { listRecords } from '../ledger/listRecords';
import type { Organisation } from '../organisation';

export function documentById(records: RecordReader, id: string): Doc {
  const document = records.get('document', id);
  if (!document) {
    throw new Error(
      `No document has the id ${id}. See "execdocs document list"`,
    );
  }
  return document;
}

export async function listDocuments(
  { db }: Organisation,
  managerEmail: string,
): Promise<Doc[]> {
  const manager = await userByEmail(db, managerEmail, 'manager');
  const documents = await listRecords(db, 'document', deskAudience(manager.id));
  return documents.sort((a, b) =>
    a.receivedAt === b.receivedAt
      ? a.number.localeCompare(b.number)
      : a.receivedAt < b.receivedAt
        ? -1
        : 1,
  );
}

/**
 * Takes a wrong document off every device, with its marks and drafts. Decisions, resolutions and
 * assignments stay, since they record what people did.
 */
export const withdrawDocument = (org: Organisation, id: string): Promise<Doc> =>
  org.ledger.write(async writing => {
    const document = await writing.read(records => documentById(records, id));
    const dependants = await writing.read(records =>
      (['annotation', 'resolutionDraft'] as const).flatMap(entity =>
        records.children(entity, id).map(record => drop(entity, record.id)),
      ),
    );
    await writing.apply([...dependants, drop('document', id)]);
    return document;
  });
