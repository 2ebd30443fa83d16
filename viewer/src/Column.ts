import { SHEET_WIDTH } from '../../src/domain/marks/plane';

/** The space around each page, in sheet units. */
export const GAP = 12;
export const COLUMN_WIDTH = SHEET_WIDTH + 2 * GAP;

/**
 * Where the pages lie, one below another, in sheet units. A page is taken to be as tall as the
 * first until it has been read, so a long file opens as fast as a short one.
 */
export class Column {
  private readonly heights: number[];
  private tops: number[] = [];

  constructor(
    readonly pages: number,
    firstHeight: number,
  ) {
    this.heights = new Array<number>(pages).fill(firstHeight);
    this.stack();
  }

  get height(): number {
    return this.topOf(this.pages + 1);
  }

  topOf(page: number): number {
    return this.tops[page - 1] ?? 0;
  }

  heightOf(page: number): number {
    return this.heights[page - 1] ?? 0;
  }

  measure(page: number, height: number) {
    this.heights[page - 1] = height;
    this.stack();
  }

  /** A gap belongs to the page below it. */
  pageAt(y: number): number {
    let [low, high] = [1, this.pages];
    while (low < high) {
      const middle = Math.ceil((low + high) / 2);
      if (this.topOf(middle) - GAP <= y) {
        low = middle;
      } else {
        high = middle - 1;
      }
    }
    return low;
  }

  pagesBetween(top: number, bottom: number): number[] {
    const first = this.pageAt(top);
    return Array.from(
      { length: this.pageAt(bottom) - first + 1 },
      (_, i) => first + i,
    );
  }

  private stack() {
    let top = GAP;
    this.tops = [top, ...this.heights.map(height => (top += height + GAP))];
  }
}
