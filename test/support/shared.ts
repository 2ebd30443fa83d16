import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

/** A public sample from the folder beside the checkout, or `undefined` where that is absent. */
export function sharedFile(path: string): string | undefined {
  const file = resolve(__dirname, '../../../shared', path);
  return existsSync(file) ? file : undefined;
}
