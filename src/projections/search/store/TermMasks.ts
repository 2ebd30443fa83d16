import { FIELD_COUNT } from './entry';
import { addList, BASE, type Mask } from './postings';
import type { Cursor } from './table';

/** Where one term matches in one segment. A field is decoded only once a search gets that far. */
export class TermMasks {
  private readonly masks: (Mask | null)[];
  /** For each row of the term: its page, where its value begins, and where its next list does. */
  private readonly rows: { text: string; start: number; list: number }[] = [];

  constructor(
    inNumber: Mask | null,
    private readonly length: number,
  ) {
    this.masks = [inNumber];
  }

  addRow({ text, start }: Cursor): void {
    this.rows.push({ text, start, list: start + FIELD_COUNT });
  }

  isNowhere(): boolean {
    return this.rows.length === 0 && this.masks[0] === null;
  }

  /**
   * The entries that have the term in their number or first `fields` fields; `null` for none.
   * A field that adds nothing gives the very mask of the one before.
   */
  within(fields: number): Mask | null {
    const { masks, rows } = this;
    for (let field = masks.length - 1; field < fields; field++) {
      const before = masks[field] ?? null;
      let mask = before;
      for (let at = 0; at < rows.length; at++) {
        const row = rows[at]!;
        const size = row.text.charCodeAt(row.start + field) - BASE;
        if (size > 0) {
          if (mask === null || mask === before) {
            mask = new Int32Array(this.length);
            if (before) {
              mask.set(before);
            }
          }
          addList(mask, row.text, row.list, (row.list += size));
        }
      }
      masks.push(mask);
    }
    return masks[fields] ?? null;
  }
}
