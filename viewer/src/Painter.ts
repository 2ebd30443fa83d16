import {
  type Box,
  clamp,
  mapBox,
  SHEET_WIDTH,
} from '../../src/domain/marks/plane';
import type { Pages } from './openFile';
import type { Scroller } from './Scroller';
import { Sheet } from './Sheet';

/** Pages are kept drawn this many screens above and below the view. */
const MARGIN = 0.75;
const STILL_MS = 120;

interface Listeners {
  onSheet(sheet: Sheet): void;
  /** A page was drawn, or could not be. */
  onProgress(): void;
}

/** Keeps the pages near the screen drawn, one job at a time and those in view first. */
export class Painter {
  readonly sheets = new Map<number, Sheet>();
  private readonly unreadable = new Set<number>();
  /** A document that waits its turn has only what will show first. */
  private margin = 0;
  private busy = false;
  private stopped = false;
  private stillTimer = 0;

  constructor(
    private readonly pdf: Pages,
    private readonly scroller: Scroller,
    private readonly listeners: Listeners,
  ) {}

  isBroken(page: number): boolean {
    return this.unreadable.has(page) || this.sheets.get(page)?.broken === true;
  }

  setShown(shown: boolean) {
    this.margin = shown ? MARGIN : 0;
    this.update();
  }

  /** Call whenever the view moves. */
  update() {
    if (this.stopped || this.scroller.isStretched) {
      return;
    }
    const near = this.scroller.pagesNear(this.margin);
    for (const [page, sheet] of this.sheets) {
      if (near.includes(page)) {
        this.place(sheet);
      } else {
        sheet.release();
        this.sheets.delete(page);
      }
    }
    clearTimeout(this.stillTimer);
    this.stillTimer = window.setTimeout(() => {
      this.stillTimer = 0;
      void this.work();
    }, STILL_MS);
    void this.work();
  }

  /** The page's sheet, drawn or not. It is let go at the next move if it is far from view. */
  async sheet(page: number): Promise<Sheet> {
    const proxy = await this.pdf.getPage(page);
    const known = this.sheets.get(page);
    if (known) {
      return known;
    }
    const sheet = new Sheet(proxy);
    const { column, content } = this.scroller;
    // Screen readers follow the order of the elements.
    const later = [...this.sheets.keys()].filter(other => other > page);
    const following = this.sheets.get(Math.min(...later));
    content.insertBefore(sheet.element, following?.element ?? null);
    this.sheets.set(page, sheet);
    this.place(sheet);
    this.listeners.onSheet(sheet);
    if (column.heightOf(page) !== sheet.box.height) {
      this.scroller.keepPlace(() => column.measure(page, sheet.box.height));
    }
    return sheet;
  }

  stop() {
    this.stopped = true;
    this.sheets.forEach(sheet => sheet.release());
    this.sheets.clear();
  }

  private place({ element, number, box }: Sheet) {
    const { scale, column } = this.scroller;
    element.style.top = `${column.topOf(number) * scale}px`;
    element.style.width = `${SHEET_WIDTH * scale}px`;
    element.style.height = `${box.height * scale}px`;
  }

  private async work() {
    if (this.busy) {
      return;
    }
    this.busy = true;
    for (let job = this.nextJob(); job; job = this.nextJob()) {
      this.scroller.element.ariaBusy = 'true';
      await job();
      this.listeners.onProgress();
    }
    this.scroller.element.ariaBusy = String(this.stillTimer !== 0);
    this.busy = false;
  }

  private nextJob(): (() => Promise<unknown>) | undefined {
    if (this.stopped || this.scroller.isStretched) {
      return undefined;
    }
    const density = this.scroller.scale * window.devicePixelRatio;
    const inView = this.scroller.pagesNear(0);
    const whole = (page: number) => {
      const sheet = this.sheets.get(page);
      if (!sheet && !this.unreadable.has(page)) {
        return () => this.sheet(page).catch(() => this.unreadable.add(page));
      }
      return sheet?.needsWhole(density) && (() => sheet.drawWhole(density));
    };
    const detail = (page: number) => {
      const sheet = this.sheets.get(page);
      const part = sheet && this.stillTimer === 0 && this.partInView(sheet);
      return (
        part &&
        sheet.needsDetail(part, density) &&
        (() => sheet.drawDetail(part, density))
      );
    };
    const jobs = [
      ...inView.map(whole),
      ...inView.map(detail),
      ...this.scroller.pagesNear(this.margin).reverse().map(whole),
    ];
    return jobs.find(job => typeof job === 'function');
  }

  private partInView({ number, box }: Sheet): Box | undefined {
    const view = mapBox(this.scroller.viewToSheet(number), this.scroller.view);
    const [x, y] = [clamp(view.x, 0, box.width), clamp(view.y, 0, box.height)];
    const width = clamp(view.x + view.width, 0, box.width) - x;
    const height = clamp(view.y + view.height, 0, box.height) - y;
    return width > 0 && height > 0 ? { x, y, width, height } : undefined;
  }
}
