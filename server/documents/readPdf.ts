import { readFile, stat } from 'node:fs/promises';
import { checkPdfSize } from './inspectPdf';

/** Refuses a file past the limit before reading any of it. */
export async function readPdf(path: string): Promise<Buffer> {
  const found = await stat(path);
  if (!found.isFile()) {
    throw new Error(`${path} is not a file`);
  }
  checkPdfSize(found.size);
  return readFile(path);
}
