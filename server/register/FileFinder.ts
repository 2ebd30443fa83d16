import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join, resolve } from 'node:path';

const WINDOWS_ROOT = /^([a-z]:|\/)\//i;

const folded = (name: string) => name.normalize().toLowerCase();

/** Finds the files that a register names, though it was written on Windows and is read elsewhere. */
export class FileFinder {
  private readonly listings = new Map<string, Map<string, string[]>>();
  private readonly guessed = new Map<string, string>();

  /** `folder` is the register's. */
  constructor(private readonly folder: string) {}

  async find(written: string): Promise<string> {
    const path = written.replace(/^"(.*)"$/, '$1').replaceAll('\\', '/');
    if (existsSync(resolve(this.folder, path))) {
      return resolve(this.folder, path);
    }
    const parts = path.split('/').filter(part => part && part !== '.');
    // A drive or a share is not here, so the longest end of the path that is beside the register counts.
    const starts = WINDOWS_ROOT.test(path) ? parts.keys() : [0];
    for (const start of starts) {
      const found = await this.follow(parts.slice(start));
      if (found) {
        return this.claim(found, folded(path));
      }
    }
    throw new Error(`"${written}" was not found in ${resolve(this.folder)}`);
  }

  /** Two paths that end alike must not quietly become one file. */
  private claim(found: string, path: string): string {
    const rival = this.guessed.get(found) ?? path;
    if (rival !== path) {
      throw new Error(`"${path}" and "${rival}" would both be ${found}`);
    }
    this.guessed.set(found, path);
    return found;
  }

  /** Ignores case, as Windows does. */
  private async follow(parts: string[]): Promise<string | undefined> {
    let at = this.folder;
    for (const part of parts) {
      const names =
        part === '..' ? [part] : (await this.list(at)).get(folded(part));
      const name =
        names?.length === 1 ? names[0] : names?.find(n => n === part);
      if (!name) {
        return undefined;
      }
      at = join(at, name);
    }
    return at;
  }

  private async list(folder: string) {
    let listing = this.listings.get(folder);
    if (!listing) {
      listing = new Map();
      for (const name of await readdir(folder).catch(() => [])) {
        listing.set(folded(name), [...(listing.get(folded(name)) ?? []), name]);
      }
      this.listings.set(folder, listing);
    }
    return listing;
  }
}
