import {
  centreOf,
  invert,
  mapPoint,
  type Point,
} from '../../src/domain/marks/plane';
import type {
  DocumentOrder,
  Nudge,
  Spot,
} from '../../src/domain/viewerMessages';
import type { Column } from './Column';
import { Finder } from './Finder';
import { watchGestures } from './gestures';
import { tell } from './host';
import { Marks } from './Marks';
import type { Pages } from './openFile';
import { Painter } from './Painter';
import { Scroller } from './Scroller';
import type { Sheet } from './Sheet';

interface Setup {
  id: string;
  pdf: Pages;
  element: HTMLElement;
  column: Column;
  /** Runs once the first page in view is drawn, or found to be damaged. */
  onDrawn(): void;
}

/** The pages of an opened file, and all that the app can ask of them. */
export class Reader {
  private readonly id: string;
  private readonly scroller: Scroller;
  private readonly painter: Painter;
  private readonly marks: Marks;
  private readonly finder: Finder;
  private readonly resizes: ResizeObserver;
  private readonly nudge: (step: Nudge) => void;
  private onDrawn?: () => void;
  private reported = '';

  constructor({ id, pdf, element, column, onDrawn }: Setup) {
    this.id = id;
    this.onDrawn = onDrawn;
    this.scroller = new Scroller(element, column, () => {
      this.painter.update();
      this.report();
    });
    this.painter = new Painter(pdf, this.scroller, {
      onSheet: sheet => {
        this.marks.fill(sheet);
        void this.finder.mark(sheet);
      },
      onProgress: () => this.report(),
    });
    this.marks = new Marks(id, this.scroller, this.painter.sheets);
    this.finder = new Finder(id, pdf, this.scroller, this.painter);
    this.nudge = watchGestures(this.scroller, at => this.tap(at));
    this.resizes = new ResizeObserver(() => this.scroller.keepPlace());
    this.resizes.observe(element);
  }

  get page(): number {
    return this.scroller.currentPage;
  }

  show(page?: number) {
    if (page && page !== this.scroller.currentPage) {
      this.scroller.goTo(page);
    }
    this.painter.setShown(true);
  }

  hide() {
    void this.finder.find(null);
    this.marks.select(null, false);
    this.painter.setShown(false);
  }

  close() {
    this.resizes.disconnect();
    this.painter.stop();
  }

  obey(order: Exclude<DocumentOrder, { type: 'password' }>) {
    switch (order.type) {
      case 'goTo':
        return this.scroller.goTo(order.page);
      case 'nudge':
        return this.nudge(order);
      case 'scans':
        return this.finder.learn(order.scans);
      case 'find':
        return this.finder.find(order.sought);
      case 'findStep':
        return this.finder.step(order.step);
      case 'marks':
        return this.marks.change(order.reset, order.put, order.drop);
      case 'select':
        return this.marks.select(order.markId, order.movable);
      case 'locate':
        return this.locate(order.at, order.through)
          .catch(() => null)
          .then(spot =>
            tell({ type: 'located', request: order.request, spot }),
          );
    }
  }

  private sheetAt({ y }: Point) {
    this.scroller.settle();
    return this.painter.sheets.get(this.scroller.pageAt(y));
  }

  private spotOn(sheet: Sheet, point: Point): Spot {
    const viewToSheet = this.scroller.viewToSheet(sheet.number);
    return {
      page: sheet.number,
      at: mapPoint(viewToSheet, point),
      sheetHeight: sheet.box.height,
      viewToSheet,
      sheetToPdf: invert(sheet.fromPdf),
    };
  }

  private async locate(at = centreOf(this.scroller.view), through?: Point) {
    const sheet = this.sheetAt(at);
    if (!sheet) {
      return null;
    }
    const spot = this.spotOn(sheet, at);
    const words =
      through &&
      (await sheet.textMap()).wordsBetween(
        spot.at,
        mapPoint(spot.viewToSheet, through),
      );
    return { ...spot, words };
  }

  private tap(point: Point) {
    const sheet = this.sheetAt(point);
    if (sheet) {
      const spot = this.spotOn(sheet, point);
      const markId = this.marks.at(sheet, spot.at);
      tell({ type: 'tapped', id: this.id, spot, markId });
    }
  }

  private report() {
    const { currentPage: page, scale, column } = this.scroller;
    const broken = this.painter.isBroken(page);
    const position = { page, pages: column.pages, scale, broken };
    if (JSON.stringify(position) !== this.reported) {
      this.reported = JSON.stringify(position);
      tell({ type: 'position', id: this.id, ...position });
    }
    if (broken || this.painter.sheets.get(page)?.isDrawn) {
      this.onDrawn?.();
      this.onDrawn = undefined;
    }
  }
}
