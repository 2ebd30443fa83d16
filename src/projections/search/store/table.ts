import type { Pages } from './Pages';
import { BASE, toChars } from './postings';

/** A sorted table of text rows, cut into pages that are searched where they lie, without parsing. */
export interface Table {
  pages: number[];
  /** The first key of each page. */
  firsts: string[];
  chars: number;
}

export interface TableRow {
  key: string;
  value: string;
}

const PAGE_CHARS = 16_000;

/** A page is its row count, where each row begins, and the rows: key length, key, value. */
function packPage(rows: readonly TableRow[]): string {
  const header = [rows.length];
  let start = 1 + rows.length;
  const body = rows.map(({ key, value }) => {
    header.push(start);
    start += 1 + key.length + value.length;
    return String.fromCharCode(key.length + BASE) + key + value;
  });
  return toChars(header) + body.join('');
}

/** Takes rows in the order of their keys. */
export class TableWriter {
  private readonly table: Table = { pages: [], firsts: [], chars: 0 };
  private rows: TableRow[] = [];
  private chars = 0;

  constructor(private readonly pages: Pages) {}

  /** Returns whether the page is full, and `flush` must be awaited. */
  add(row: TableRow): boolean {
    this.rows.push(row);
    this.chars += 2 + row.key.length + row.value.length;
    return this.chars >= PAGE_CHARS;
  }

  async flush(): Promise<Table> {
    const { table, rows } = this;
    if (rows[0]) {
      table.pages.push(await this.pages.add(packPage(rows)));
      table.firsts.push(rows[0].key);
      table.chars += this.chars;
      this.rows = [];
      this.chars = 0;
    }
    return table;
  }
}

/** A place in a table. The row's value begins at `start` in `text`; past the end, `key` is empty. */
export class Cursor {
  key = '';
  text = '';
  start = 0;
  private page = 0;
  private row = 0;

  constructor(
    private readonly table: Table,
    private readonly pages: Pages,
  ) {}

  /** Moves to the first row whose key is `key` or later. */
  seek(key: string): this {
    this.find(key);
    return this.next();
  }

  /** Moves to the last row whose key is before `key`. */
  seekBefore(key: string): this {
    this.find(key);
    if (this.row < 0) {
      this.key = '';
      return this;
    }
    return this.read();
  }

  next(): this {
    if (++this.row < this.text.charCodeAt(0) - BASE) {
      return this.read();
    }
    const page = this.table.pages[++this.page];
    if (page === undefined) {
      this.key = '';
      return this;
    }
    this.text = this.pages.text(page);
    this.row = 0;
    return this.read();
  }

  private find(key: string) {
    const { firsts, pages } = this.table;
    let low = 1;
    let high = firsts.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (firsts[middle]! < key) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    this.page = low - 1;
    const text = (this.text = this.pages.text(pages[this.page]!));
    low = 0;
    high = text.charCodeAt(0) - BASE;
    while (low < high) {
      const middle = (low + high) >> 1;
      const at = text.charCodeAt(1 + middle) - BASE + 1;
      if (text.slice(at, at + text.charCodeAt(at - 1) - BASE) < key) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    this.row = low - 1;
  }

  private read(): this {
    const { text } = this;
    const at = text.charCodeAt(1 + this.row) - BASE + 1;
    this.start = at + text.charCodeAt(at - 1) - BASE;
    this.key = text.slice(at, this.start);
    return this;
  }
}
