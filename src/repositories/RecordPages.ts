import type { AnyRecord, Entity } from '../domain/entities';
import type { TextStore } from '../services/ports';
import { keyOf, rowOf, type Row } from './change';
import { readValue, writeValue } from './storedValue';

const ROWS_PER_PAGE = 128;

type Page = Map<string, Row>;
type StoredPage = [Entity, AnyRecord][];

/** Records on a store, many to a key. A change rewrites only its page, on `flush`. */
export class RecordPages {
  private readonly pages: Page[] = [];
  private readonly pageOf = new Map<string, number>();
  private readonly unsaved = new Set<number>();
  /** No page before this one has room. */
  private firstWithRoom = 0;

  constructor(private readonly store: TextStore) {}

  /** Reads the store a page at a time. Run it to the end before anything else. */
  *load(): Generator<Row[]> {
    for (let number = 0; ; number += 1) {
      const stored = readValue<StoredPage>(this.store, `page-${number}`);
      if (!stored) {
        return;
      }
      const page: Page = new Map();
      this.pages.push(page);
      for (const [entity, record] of stored) {
        const row = rowOf(entity, record);
        const key = keyOf(row);
        // A kill between two page writes can leave a record in both. The next pull brings it again.
        if (this.pageOf.has(key)) {
          this.unsaved.add(number);
        } else {
          page.set(key, row);
          this.pageOf.set(key, number);
        }
      }
      yield [...page.values()];
    }
  }

  has(key: string) {
    return this.pageOf.has(key);
  }

  rows(): Row[] {
    return this.pages.flatMap(page => [...page.values()]);
  }

  put(row: Row) {
    const key = keyOf(row);
    const number = this.pageOf.get(key) ?? this.findRoom();
    (this.pages[number] ??= new Map()).set(key, row);
    this.pageOf.set(key, number);
    this.unsaved.add(number);
  }

  remove(key: string) {
    const number = this.pageOf.get(key);
    if (number !== undefined) {
      this.pages[number]?.delete(key);
      this.pageOf.delete(key);
      this.unsaved.add(number);
      this.firstWithRoom = Math.min(this.firstWithRoom, number);
    }
  }

  /** Writes in page order, so that a kill leaves no gap. What fails is written by the next flush. */
  async flush() {
    for (const number of [...this.unsaved].sort((a, b) => a - b)) {
      const rows = [...(this.pages[number]?.values() ?? [])];
      await writeValue<StoredPage>(
        this.store,
        `page-${number}`,
        rows.map(({ entity, record }) => [entity, record]),
      );
      this.unsaved.delete(number);
    }
  }

  private findRoom() {
    while ((this.pages[this.firstWithRoom]?.size ?? 0) >= ROWS_PER_PAGE) {
      this.firstWithRoom += 1;
    }
    return this.firstWithRoom;
  }
}
