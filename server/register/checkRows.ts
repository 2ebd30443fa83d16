import { causeOf } from '../causeOf';
import { inspectPdf, readPdf } from '../documents/inspectPdf';
import { particularsSchema, type Incoming } from '../documents/loadDocument';
import { parseDue, type DateOrder } from '../documents/parseDue';
import { describeIssues } from '../input';
import { sha256 } from '../sha256';
import { FileFinder } from './FileFinder';
import type { Problem, Row } from './readRegister';

export interface Entry {
  line: number;
  path: string;
  incoming: Incoming;
}

async function examine(finder: FileFinder, written: string) {
  if (!written) {
    throw new Error('Must not be blank');
  }
  const path = await finder.find(written);
  const pdf = await readPdf(path);
  const { pages } = await inspectPdf(pdf);
  return { path, blob: { key: sha256(pdf), size: pdf.length, pages } };
}

async function checkRow(finder: FileFinder, row: Row, order?: DateOrder) {
  const causes: string[] = [];
  async function cell<T>(column: string, read: () => T | Promise<T>) {
    try {
      return await read();
    } catch (failure) {
      causes.push(`${column}: ${causeOf(failure)}`);
      return undefined;
    }
  }
  const file = await cell('file', () => examine(finder, row.file));
  const dueAt = await cell('due', () =>
    /^[-–—]?$/.test(row.due) ? null : parseDue(row.due, order),
  );
  const { data, error } = particularsSchema.safeParse({
    ...row,
    purpose: row.purpose.toLowerCase().replace('familiarize', 'familiarise'),
    dueAt,
  });
  if (error) {
    causes.push(describeIssues(error));
  }
  return file && data && causes.length === 0
    ? { line: row.line, path: file.path, incoming: { ...data, ...file.blob } }
    : { line: row.line, message: causes.join('; ') };
}

/** Checks every cell and opens every PDF, one at a time. It stores nothing. */
export async function checkRows(
  rows: readonly Row[],
  folder: string,
  order: DateOrder | undefined,
  onRow: () => void,
): Promise<{ entries: Entry[]; problems: Problem[] }> {
  const finder = new FileFinder(folder);
  const results: (Entry | Problem)[] = [];
  for (const row of rows) {
    results.push(await checkRow(finder, row, order));
    onRow();
  }
  return {
    entries: results.filter(result => 'incoming' in result),
    problems: results.filter(result => 'message' in result),
  };
}
