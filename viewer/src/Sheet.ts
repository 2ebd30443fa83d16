import {
  type PDFPageProxy,
  type RenderTask,
  TextLayer,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import {
  type Box,
  type Matrix,
  SHEET_WIDTH,
} from '../../src/domain/marks/plane';
import { html, placeOnSheet, svg } from './dom';
import { mapText, readGlyphWidths } from './readText';
import { TextMap } from './TextMap';

/** iOS drops a page whose canvases grow much past this. */
const MAX_PIXELS = 5e6;
const MAX_SIDE = 8192;

export const sheetViewport = (page: PDFPageProxy, density = 1) =>
  page.getViewport({
    scale: (density * SHEET_WIDTH) / page.getViewport({ scale: 1 }).width,
  });

const densityLimit = ({ width, height }: Box) =>
  Math.min(
    Math.sqrt(MAX_PIXELS / (width * height)),
    MAX_SIDE / Math.max(width, height),
  );

interface Picture {
  canvas: HTMLCanvasElement;
  box: Box;
  /** Canvas pixels to a sheet unit. */
  density: number;
}

function discard(canvas: HTMLCanvasElement | undefined) {
  if (canvas) {
    canvas.remove();
    // Safari frees the pixels only then.
    canvas.width = canvas.height = 0;
  }
}

/** One page near the screen: its picture, the layers for marks, and its text for screen readers. */
export class Sheet {
  readonly element = html('div', 'sheet');
  readonly box: Box;
  readonly fromPdf: Matrix;
  /** Blended with the print, as a highlighter is. */
  readonly tint: SVGSVGElement;
  readonly overprint: SVGSVGElement;
  broken = false;
  private whole?: Picture;
  /** The part in view, when the whole page would need too large a canvas to be sharp. */
  private detail?: Picture;
  private task?: RenderTask;
  private text?: Promise<TextMap>;
  private released = false;

  constructor(readonly page: PDFPageProxy) {
    const { height, transform } = sheetViewport(page);
    this.box = { x: 0, y: 0, width: SHEET_WIDTH, height };
    this.fromPdf = transform as Matrix;
    const viewBox = `0 0 ${SHEET_WIDTH} ${height}`;
    const layer = (name: string) =>
      svg('svg', { class: name, viewBox, 'aria-hidden': 'true' });
    this.tint = layer('tint');
    this.overprint = layer('overprint');
    this.element.dataset.page = String(page.pageNumber);
    this.element.append(this.tint, this.overprint);
  }

  get number(): number {
    return this.page.pageNumber;
  }

  get isDrawn(): boolean {
    return this.whole !== undefined;
  }

  needsWhole(density: number): boolean {
    const wanted = Math.min(density, densityLimit(this.box));
    return !this.broken && this.whole?.density !== wanted;
  }

  async drawWhole(density: number) {
    const picture = await this.draw(this.box, density);
    if (picture) {
      const isFirst = !this.whole;
      discard(this.whole?.canvas);
      discard(this.detail?.canvas);
      this.detail = undefined;
      this.whole = picture;
      this.element.prepend(picture.canvas);
      if (isFirst) {
        this.addText();
      }
    }
  }

  needsDetail(part: Box, density: number): boolean {
    const isSharp = !this.whole || this.whole.density >= density;
    const isSame = JSON.stringify(this.detail?.box) === JSON.stringify(part);
    return !this.broken && !isSharp && !isSame;
  }

  async drawDetail(part: Box, density: number) {
    const picture = await this.draw(part, density);
    if (picture) {
      discard(this.detail?.canvas);
      this.detail = picture;
      this.tint.before(picture.canvas);
    }
  }

  textMap(): Promise<TextMap> {
    this.text ??= Promise.all([
      this.page.getTextContent(),
      this.page.getOperatorList().then(readGlyphWidths),
    ]).then(
      ([content, widths]) => mapText(content, widths, this.fromPdf),
      () => new TextMap('', []),
    );
    return this.text;
  }

  release() {
    this.released = true;
    this.task?.cancel();
    discard(this.whole?.canvas);
    discard(this.detail?.canvas);
    this.element.remove();
    this.page.cleanup();
  }

  private async draw(box: Box, wanted: number): Promise<Picture | undefined> {
    const density = Math.min(wanted, densityLimit(box));
    const canvas = html('canvas', 'picture');
    canvas.width = Math.max(1, Math.round(box.width * density));
    canvas.height = Math.max(1, Math.round(box.height * density));
    placeOnSheet(canvas, box);
    const [sx, sy] = [canvas.width / box.width, canvas.height / box.height];
    try {
      this.task = this.page.render({
        canvas,
        viewport: sheetViewport(this.page),
        transform: [sx, 0, 0, sy, -box.x * sx, -box.y * sy],
      });
      await this.task.promise;
    } catch {
      this.broken = true;
    }
    if (this.broken || this.released) {
      discard(canvas);
      return undefined;
    }
    return { canvas, box, density };
  }

  private addText() {
    const container = html('div', 'text');
    const viewport = sheetViewport(this.page);
    container.style.setProperty(
      '--total-scale-factor',
      `calc(var(--unit) * ${viewport.scale * viewport.userUnit})`,
    );
    this.element.append(container);
    const textContentSource = this.page.streamTextContent();
    // Without this layer the page still shows.
    new TextLayer({ container, viewport, textContentSource })
      .render()
      .catch(() => {});
  }
}
