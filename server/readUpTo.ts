import { readFile, stat } from 'node:fs/promises';
import { tooLarge } from './failure';

/** Refuses a file past the limit before reading any of it. */
export async function readUpTo(
  path: string,
  what: string,
  maxBytes: number,
): Promise<Buffer> {
  const found = await stat(path);
  if (!found.isFile()) {
    throw new Error(`${path} is not a file`);
  }
  if (found.size > maxBytes) {
    throw tooLarge(what, maxBytes);
  }
  return readFile(path);
}
