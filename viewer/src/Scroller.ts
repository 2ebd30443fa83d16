import {
  type Box,
  clamp,
  type Matrix,
  type Point,
  SHEET_WIDTH,
} from '../../src/domain/marks/plane';
import type { Nudge } from '../../src/domain/viewerMessages';
import { type Column, COLUMN_WIDTH, GAP } from './Column';
import { html } from './dom';

const MAX_ZOOM = 6;
/** On a wider screen the pages stay this wide, in the middle. */
const WIDEST_FIT = 1100;
/** Browsers cannot lay out a taller element on a dense screen. */
const TALLEST_CONTENT = 8e6;

/** The view's corner, in sheet units from the top of a page. */
interface Place {
  page: number;
  down: number;
  across: number;
  isSought: boolean;
}

/** The browser's own scrolling over a column of pages, with a zoom of ours. */
export class Scroller {
  readonly content = html('div', 'content');
  /** View pixels to a sheet unit. */
  scale = 1;
  zoom = 1;
  private left = 0;
  /** A zoom in progress, shown by stretching what is already drawn. */
  private stretch: { zoom: number; x: number; y: number } | null = null;
  /** The page last jumped to, which stays current until the view moves. */
  private sought: { page: number; scrollTop: number } | null = null;
  /** A frame that another screen covers has no size and forgets its scroll, so that is kept here. */
  private lastPlace: Place = {
    page: 1,
    down: -GAP,
    across: 0,
    isSought: false,
  };
  private covered = false;

  constructor(
    readonly element: HTMLElement,
    readonly column: Column,
    private readonly onChange: () => void,
  ) {
    element.append(this.content);
    element.addEventListener('scroll', () => this.moved(), { passive: true });
    this.layOut();
  }

  get isStretched(): boolean {
    return this.stretch !== null;
  }

  get currentPage(): number {
    const { scrollTop, scrollHeight, clientHeight } = this.element;
    if (this.sought?.scrollTop === scrollTop) {
      return this.sought.page;
    }
    if (scrollTop < 1) {
      return 1;
    }
    return scrollTop + clientHeight > scrollHeight - 1
      ? this.column.pages
      : this.pageAt(clientHeight / 3);
  }

  pageAt(viewY: number): number {
    return this.column.pageAt((this.element.scrollTop + viewY) / this.scale);
  }

  /** The pages in view, and those within `margin` screens of it. */
  pagesNear(margin: number): number[] {
    const { scrollTop, clientHeight } = this.element;
    return this.column.pagesBetween(
      (scrollTop - margin * clientHeight) / this.scale,
      (scrollTop + (1 + margin) * clientHeight) / this.scale,
    );
  }

  viewToSheet(page: number): Matrix {
    const { scrollLeft, scrollTop } = this.element;
    const unit = 1 / this.scale;
    const top = scrollTop * unit - this.column.topOf(page);
    return [unit, 0, 0, unit, (scrollLeft - this.left) * unit, top];
  }

  get view(): Box {
    const { clientWidth, clientHeight } = this.element;
    return { x: 0, y: 0, width: clientWidth, height: clientHeight };
  }

  goTo(wanted: number) {
    const page = clamp(Math.round(wanted), 1, this.column.pages);
    const across = this.element.scrollLeft / this.scale;
    this.showPlace({ page, down: -GAP, across, isSought: true });
  }

  /** Scrolls a part of a page into view, unless it is there already. */
  reveal(page: number, box: Box) {
    const { width, height } = this.view;
    const [, , , , left, top] = this.viewToSheet(page);
    const offset = (start: number, length: number, room: number) =>
      start >= 0 && start + length <= room
        ? 0
        : start - Math.max(0, room - length) / 2;
    const { scale } = this;
    this.element.scrollBy(
      offset((box.x - left) * scale, box.width * scale, width),
      offset((box.y - top) * scale, box.height * scale, height),
    );
    this.sought = { page, scrollTop: this.element.scrollTop };
    this.moved();
  }

  /** Lays out again after `change`, with the same line of the same page at the top. */
  keepPlace(change: () => void = () => {}) {
    const place = this.isCovered() ? this.lastPlace : this.place;
    change();
    if (this.element.clientWidth > 0) {
      this.covered = false;
      this.layOut();
    }
    this.showPlace(place);
  }

  nudge({ dx, dy, zoom, x, y }: Nudge) {
    if (zoom === 1 && !this.stretch) {
      this.element.scrollBy(-dx, -dy);
      return;
    }
    const before = this.stretch ?? { zoom: 1, x: 0, y: 0 };
    const total = clamp(this.zoom * before.zoom * zoom, 1, this.maxZoom);
    const step = total / (this.zoom * before.zoom);
    const after = {
      zoom: before.zoom * step,
      x: x + (before.x + dx - x) * step,
      y: y + (before.y + dy - y) * step,
    };
    this.stretch = after;
    Object.assign(this.content.style, {
      willChange: 'transform',
      transformOrigin: `${this.element.scrollLeft}px ${this.element.scrollTop}px`,
      transform: `translate(${after.x}px, ${after.y}px) scale(${after.zoom})`,
    });
  }

  /** Ends a zoom: lays the pages out at their new size, where the stretch showed them. */
  settle() {
    const { stretch } = this;
    if (!stretch) {
      return;
    }
    const corner: Point = {
      x: (this.element.scrollLeft - this.left) * stretch.zoom - stretch.x,
      y: this.element.scrollTop * stretch.zoom - stretch.y,
    };
    this.stretch = null;
    Object.assign(this.content.style, { willChange: '', transform: '' });
    this.zoom *= stretch.zoom;
    this.layOut();
    this.element.scrollTo(corner.x + this.left, corner.y);
    this.moved();
  }

  private get place(): Place {
    const { scrollTop, scrollLeft } = this.element;
    const sought = this.sought?.scrollTop === scrollTop ? this.sought : null;
    const page = sought?.page ?? this.pageAt(0);
    return {
      page,
      down: scrollTop / this.scale - this.column.topOf(page),
      across: scrollLeft / this.scale,
      isSought: sought !== null,
    };
  }

  private showPlace(place: Place) {
    const { page, down, across, isSought } = place;
    this.lastPlace = place;
    this.element.scrollTo(
      across * this.scale,
      (this.column.topOf(page) + down) * this.scale,
    );
    this.sought = isSought ? { page, scrollTop: this.element.scrollTop } : null;
    this.moved();
  }

  /** Stays true until the place has been put back. */
  private isCovered(): boolean {
    return (this.covered ||= this.element.clientWidth === 0);
  }

  private moved() {
    if (!this.isCovered()) {
      this.lastPlace = this.place;
      this.onChange();
    } else if (this.element.clientWidth > 0) {
      this.keepPlace();
    }
  }

  private get fit(): number {
    return clamp(this.element.clientWidth, 1, WIDEST_FIT) / COLUMN_WIDTH;
  }

  private get maxZoom(): number {
    return clamp(
      TALLEST_CONTENT / (this.column.height * this.fit),
      1,
      MAX_ZOOM,
    );
  }

  private layOut() {
    this.scale = this.fit * this.zoom;
    const width = Math.max(
      this.element.clientWidth,
      Math.floor(COLUMN_WIDTH * this.scale),
    );
    this.left = (width - SHEET_WIDTH * this.scale) / 2;
    const { style } = this.content;
    style.width = `${width}px`;
    style.height = `${this.column.height * this.scale}px`;
    style.setProperty('--unit', String(this.scale));
    style.paddingLeft = `${this.left}px`;
  }
}
