import type { AnyRecord, Entity } from '../domain/entities';
import type { TextStore } from '../services/ports';
import { keyOf, rowOf, type Row } from './change';
import { readValue, writeValue } from './storedValue';

const ROWS_PER_PAGE = 128;

type Page = Map<string, Row>;
type StoredPage = [Entity, AnyRecord][];

/**
 * Stored records, many to a key. It knows only the pages that have been read, and a change
 * rewrites only its page, on `flush`.
 */
export class RecordPages {
  private readonly pages: (Page | undefined)[] = [];
  private readonly pageOf = new Map<string, number>();
  private readonly unsaved = new Set<number>();
  /** No page before this one has room. */
  private firstWithRoom = 0;

  /** Without a `length`, every page must be read before anything is put. */
  constructor(
    private readonly storeOf: (page: number) => Promise<TextStore>,
    private readonly onRead: (rows: readonly Row[], page: number) => void,
    public length = 0,
  ) {}

  /** Reads a page unless it has been read. Resolves to whether there is such a page. */
  async read(number: number): Promise<boolean> {
    const store = await this.storeOf(number);
    if (this.pages[number]) {
      return true;
    }
    const stored = readValue<StoredPage>(store, `page-${number}`);
    if (!stored) {
      return false;
    }
    const page: Page = (this.pages[number] = new Map());
    this.length = Math.max(this.length, number + 1);
    this.firstWithRoom = Math.min(this.firstWithRoom, number);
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
    this.onRead([...page.values()], number);
    return true;
  }

  get(key: string): Row | undefined {
    return this.pages[this.pageOf.get(key) ?? -1]?.get(key);
  }

  rows(): Row[] {
    return this.pages.flatMap(page => (page ? [...page.values()] : []));
  }

  put(row: Row) {
    const key = keyOf(row);
    const number = this.pageOf.get(key) ?? this.findRoom();
    (this.pages[number] ??= new Map()).set(key, row);
    this.length = Math.max(this.length, number + 1);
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
  async flush(onWritten?: (number: number, rows: readonly Row[]) => void) {
    for (const number of [...this.unsaved].sort((a, b) => a - b)) {
      const store = await this.storeOf(number);
      const rows = [...(this.pages[number]?.values() ?? [])];
      await writeValue<StoredPage>(
        store,
        `page-${number}`,
        rows.map(({ entity, record }) => [entity, record]),
      );
      this.unsaved.delete(number);
      onWritten?.(number, rows);
    }
  }

  private findRoom() {
    while (
      this.firstWithRoom < this.length &&
      (this.pages[this.firstWithRoom]?.size ?? ROWS_PER_PAGE) >= ROWS_PER_PAGE
    ) {
      this.firstWithRoom += 1;
    }
    return this.firstWithRoom;
  }
}
