import { createReadStream } from 'node:fs';
import { dirname } from 'node:path';
import type { Doc } from '../../src/domain/records/document';
import { activeManager } from '../accounts/accounts';
import { FILES_AT_ONCE } from '../blobs/BlobStore';
import type { Db } from '../database/tables';
import { admit, type Incoming } from '../documents/loadDocument';
import type { DateOrder } from '../documents/parseDue';
import { inParallel } from '../inParallel';
import { deskAudience } from '../ledger/audiences';
import { listRecords } from '../ledger/listRecords';
import type { Organisation } from '../organisation';
import { silent, type Progress } from '../progress';
import { checkRows, type Entry } from './checkRows';
import { readRegister, type Problem } from './readRegister';

export interface ImportOptions {
  manager: string;
  dryRun?: boolean;
  encoding?: string;
  dateOrder?: DateOrder;
}

export interface ImportResult {
  dryRun: boolean;
  /** What was loaded or, in a dry run, would be. */
  documents: (Doc | Incoming)[];
  /** The lines whose documents the manager already has. */
  skippedLines: number[];
  /** With any of these, nothing was loaded. */
  problems: Problem[];
}

/** The same file, under the same number and for the same purpose, is the same document. */
const identity = (key: string, { number, purpose }: Doc | Incoming) =>
  `${key} ${purpose} ${number}`;

async function unseen(db: Db, managerId: string, entries: readonly Entry[]) {
  const existing = await listRecords(db, 'document', deskAudience(managerId));
  const seen = new Set(existing.map(doc => identity(doc.fileKey, doc)));
  return entries.filter(({ incoming }) => {
    const key = identity(incoming.key, incoming);
    return !seen.has(key) && seen.add(key);
  });
}

function storeFiles(org: Organisation, entries: Entry[], progress: Progress) {
  const paths = new Map(entries.map(entry => [entry.incoming.key, entry.path]));
  const step = progress('Storing', paths.size);
  return inParallel(paths, FILES_AT_ONCE, async ([key, path]) => {
    const stored = await org.blobs.add(createReadStream(path));
    if (stored.key !== key) {
      throw new Error(`${path} changed during the import. Nothing was loaded`);
    }
    step();
  });
}

/** Loads all of a register's new documents in one transaction, or none. */
export async function importRegister(
  org: Organisation,
  path: string,
  { manager: email, dryRun = false, encoding, dateOrder }: ImportOptions,
  progress: Progress = silent,
): Promise<ImportResult> {
  const manager = await activeManager(org.db, email);
  const register = await readRegister(path, encoding);
  const { entries, problems: badRows } = await checkRows(
    register.rows,
    dirname(path),
    dateOrder,
    progress('Checking', register.rows.length),
  );
  const problems = [...register.problems, ...badRows].sort(
    (a, b) => a.line - b.line,
  );
  if (problems.length > 0) {
    return { dryRun, documents: [], skippedLines: [], problems };
  }

  const result = (taken: Entry[], documents: ImportResult['documents']) => {
    const lines = new Set(taken.map(({ line }) => line));
    const skippedLines = entries
      .map(({ line }) => line)
      .filter(line => !lines.has(line));
    return { dryRun, documents, skippedLines, problems };
  };
  const incomingOf = (taken: Entry[]) => taken.map(({ incoming }) => incoming);

  const fresh = await unseen(org.db, manager.id, entries);
  if (dryRun) {
    return result(fresh, incomingOf(fresh));
  }
  await storeFiles(org, fresh, progress);
  return org.ledger.write(async writing => {
    // Another import of the same register may have finished meanwhile.
    const taken = await unseen(writing.db, manager.id, fresh);
    return result(
      taken,
      await admit(org, writing, manager.id, incomingOf(taken)),
    );
  });
}
