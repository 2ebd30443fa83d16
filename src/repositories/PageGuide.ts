import type { TextStore } from '../services/ports';
import { documentIdOf, type Row } from './change';
import { hashOf } from './hashOf';
import { readValue, writeValue } from './storedValue';

const PAGES_PER_KEY = 64;
const TAG_LENGTH = 5;

const tagOf = (id: string) =>
  (hashOf(id) % 36 ** TAG_LENGTH).toString(36).padStart(TAG_LENGTH, '0');

/**
 * Which of the archive's pages to read for an id. Each page has a line of short hashes: of its
 * records' ids, and of the documents that they hang from. The lines are searched as they lie.
 */
export class PageGuide {
  private readonly sheets: (string[] | undefined)[] = [];
  private readonly unsaved = new Set<number>();

  constructor(private readonly store: TextStore) {}

  /** Of so many pages, all that have the record or what hangs from it, and now and then another. */
  pagesWith(id: string, pages: number): number[] {
    const tag = tagOf(id);
    const found: number[] = [];
    for (let first = 0; first < pages; first += PAGES_PER_KEY) {
      this.sheet(first / PAGES_PER_KEY).forEach((line, at) => {
        if (line.includes(tag)) {
          found.push(first + at);
        }
      });
    }
    return found;
  }

  /** Pages must be noted in order, the first time. */
  readonly note = (page: number, rows: readonly Row[]) => {
    const ids = new Set<string>();
    rows.forEach(row => ids.add(row.id).add(documentIdOf(row) ?? row.id));
    const number = Math.floor(page / PAGES_PER_KEY);
    this.sheet(number)[page % PAGES_PER_KEY] = [...ids].map(tagOf).join('');
    this.unsaved.add(number);
  };

  async flush() {
    for (const number of [...this.unsaved]) {
      await writeValue(this.store, `guide-${number}`, this.sheet(number));
      this.unsaved.delete(number);
    }
  }

  private sheet(number: number) {
    return (this.sheets[number] ??=
      readValue<string[]>(this.store, `guide-${number}`) ?? []);
  }
}
