import {
  clip,
  endPath,
  PageSizes,
  popGraphicsState,
  pushGraphicsState,
  rectangle,
  type PDFDocument,
  type PDFPage,
} from '@cantoo/pdf-lib';
import { outlineOf } from '../ink/outline';
import { SHEET, writtenBand } from '../ink/sheet';
import { boundsOf, type Stroke } from '../ink/stroke';
import { colourOf, type SlipType } from './SlipType';
import { wrap } from './wrap';

const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A4;
const MARGIN = 56;
const WIDTH = PAGE_WIDTH - 2 * MARGIN;
const TOP = PAGE_HEIGHT - MARGIN;
const BOTTOM = MARGIN + 12;
const LEADING = 1.4;
const MARKER_WIDTH = 22;

const TEXT = '#111827';
const FAINT = '#5f6875';
const RULE = colourOf('#d1d5db');

interface TextStyle {
  size?: number;
  bold?: boolean;
  faint?: boolean;
  /** Sets the text in from the margin, with this beside its first line. */
  marker?: string;
}

/** Sets text and ink down A4 pages, and adds a page when one is full. */
export class SlipPages {
  /** Every text so far, exactly as it was given. */
  readonly written: string[] = [];
  private page: PDFPage;
  private y = TOP;

  constructor(
    private readonly pdf: PDFDocument,
    private readonly type: SlipType,
  ) {
    this.page = pdf.addPage(PageSizes.A4);
  }

  gap(height: number) {
    this.y -= height;
  }

  /** Starts a new page unless this much room is left. */
  need(height: number) {
    if (this.y - height < BOTTOM) {
      this.page = this.pdf.addPage(PageSizes.A4);
      this.y = TOP;
    }
  }

  rule() {
    this.gap(12);
    this.need(48);
    const { y } = this;
    const [start, end] = [MARGIN, MARGIN + WIDTH].map(x => ({ x, y }));
    this.page.drawLine({ start: start!, end: end!, color: RULE });
    this.gap(12);
  }

  text(text: string, { size = 12, bold, faint, marker }: TextStyle = {}) {
    const face = { size, bold: !!bold, colour: faint ? FAINT : TEXT };
    const inset = marker === undefined ? 0 : MARKER_WIDTH;
    this.written.push(marker ? `${marker} ${text}` : text);
    if (marker) {
      this.need(size * LEADING);
      const { draw } = this.type.paragraph(marker, face);
      draw(this.page, marker, MARGIN, this.y - size);
    }
    for (const words of text.split(/\r\n|[\r\n\u2028\u2029]/)) {
      const {
        text: set,
        rightToLeft,
        widthOf,
        draw,
      } = this.type.paragraph(words, face);
      for (const line of wrap(set, part => widthOf(part) <= WIDTH - inset)) {
        this.need(size * LEADING);
        const x = MARGIN + (rightToLeft ? WIDTH - widthOf(line) : inset);
        draw(this.page, line, x, this.y - size);
        this.gap(size * LEADING);
      }
    }
  }

  /** Draws the strokes as vectors. Long writing is cut between its lines where there is a gap. */
  ink(strokes: readonly Stroke[]) {
    const scale = WIDTH / SHEET.width;
    const band = writtenBand(strokes);
    const end = band.top + band.height;
    const boxed = strokes.map(stroke => ({ stroke, ...boundsOf([stroke])! }));

    for (let from = band.top; from < end;) {
      this.need(Math.min(end - from, 3 * SHEET.line) * scale);
      const limit = from + (this.y - BOTTOM) / scale;
      const clearCuts = boxed
        .map(({ top }) => top - 1)
        .filter(cut => cut > limit - 2 * SHEET.line && cut <= limit)
        .filter(cut => !boxed.some(box => box.top < cut && cut < box.bottom));
      const to =
        limit >= end ? end : clearCuts.length ? Math.max(...clearCuts) : limit;
      const height = (to - from) * scale;

      this.page.pushOperators(
        pushGraphicsState(),
        rectangle(0, this.y - height, PAGE_WIDTH, height),
        clip(),
        endPath(),
      );
      for (const { stroke, top, bottom } of boxed) {
        if (bottom > from && top < to) {
          this.page.drawSvgPath(outlineOf(stroke), {
            x: MARGIN,
            y: this.y + from * scale,
            scale,
            color: colourOf(stroke.colour),
          });
        }
      }
      this.page.pushOperators(popGraphicsState());
      this.gap(height);
      from = to;
    }
  }

  footers(textOf: (page: number, pages: number) => string) {
    const pages = this.pdf.getPages();
    const face = { size: 9, bold: false, colour: FAINT };
    pages.forEach((page, index) => {
      const { text, draw } = this.type.paragraph(
        textOf(index + 1, pages.length),
        face,
      );
      draw(page, text, MARGIN, MARGIN - 16);
    });
  }
}
