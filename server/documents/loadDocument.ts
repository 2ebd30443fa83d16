import { z } from 'zod';
import { admitDocument, type Arrival } from '../../src/domain/admitDocument';
import { purposeSchema, type Doc } from '../../src/domain/records/document';
import { instantSchema } from '../../src/domain/records/fields';
import { put } from '../../src/domain/rules/rule';
import { activeManager } from '../accounts/accounts';
import { recordBlobs } from '../blobs/recordBlobs';
import { slices } from '../database/slices';
import { checked, lineUpTo } from '../input';
import type { Writing } from '../ledger/Writing';
import type { Organisation } from '../organisation';
import { inspectPdf } from './inspectPdf';

export const particularsSchema = z.object({
  number: lineUpTo(100),
  title: lineUpTo(1000),
  sender: lineUpTo(500),
  purpose: z.enum(
    purposeSchema.options,
    `Must be one of ${purposeSchema.options.join(', ')}`,
  ),
  dueAt: instantSchema.nullish().transform(dueAt => dueAt ?? null),
  receivedAt: instantSchema.optional(),
});
export type Particulars = z.infer<typeof particularsSchema>;

export interface Incoming extends Particulars {
  key: string;
  size: number;
  pages?: number;
}

/** Records documents whose files are already stored, and queues the files to have their text read. */
export async function admit(
  org: Organisation,
  writing: Writing,
  managerId: string,
  incoming: readonly Incoming[],
): Promise<Doc[]> {
  const folders = await writing.read(records =>
    records.children('folder', managerId),
  );
  const documents = incoming.map(({ key, receivedAt, ...particulars }) => {
    const arrival: Arrival = {
      id: org.newId(),
      managerId,
      ...particulars,
      fileKey: key,
      sha256: key,
    };
    return admitDocument(folders, arrival, receivedAt ?? writing.now);
  });
  await writing.apply(documents.map(document => put('document', document)));
  await recordBlobs(
    writing,
    org.blobs,
    incoming.map(({ key, size }) => ({ key, size, type: 'application/pdf' })),
  );
  for (const files of slices(incoming)) {
    await writing.db
      .insertInto('texts')
      .values(
        // Any past time is due, and jobs are taken in its order: so small files go first.
        files.map(({ key, size }) => ({
          key,
          attempts: 0,
          leaseEnd: size,
        })),
      )
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
  return documents;
}

/** Nothing is stored until the manager, the particulars and the file have all passed. */
export async function loadDocument(
  org: Organisation,
  pdf: Uint8Array,
  input: z.input<typeof particularsSchema> & { manager: string },
): Promise<Doc> {
  const particulars = checked(particularsSchema, input);
  const manager = await activeManager(org.db, input.manager);
  const { pages } = await inspectPdf(pdf);
  const blob = await org.blobs.add([pdf]);
  const [document] = await org.ledger.write(writing =>
    admit(org, writing, manager.id, [{ ...particulars, ...blob, pages }]),
  );
  return document as Doc;
}
