import {
  clamp,
  compose,
  distanceTo,
  invert,
  type Point,
  shift,
} from '../../src/domain/marks/plane';
import type { PageMark } from '../../src/domain/viewerMessages';
import { html, placeOnSheet } from './dom';
import { drawMark, type DrawnMark } from './drawMark';
import { tell } from './host';
import type { Scroller } from './Scroller';
import type { Sheet } from './Sheet';

/** In view pixels. */
const TAP_REACH = 12;
const LEAST_DRAG = 4;

/** A document's marks: drawn on the pages near the screen, picked by a tap and moved by a drag. */
export class Marks {
  private readonly all = new Map<string, PageMark>();
  private readonly drawn = new WeakMap<Sheet, Map<string, DrawnMark>>();
  private selection: { markId: string; movable: boolean } | null = null;
  private unrevealed = false;
  private frame?: HTMLElement;
  private dragged?: SVGGElement;

  constructor(
    private readonly documentId: string,
    private readonly scroller: Scroller,
    private readonly sheets: ReadonlyMap<number, Sheet>,
  ) {}

  change(reset: boolean, put: PageMark[], drop: string[]) {
    const stale = [...(reset ? this.all.keys() : drop), ...put.map(m => m.id)];
    for (const id of stale) {
      this.find(id)?.drawn.element.remove();
      this.marksOn(this.sheetOf(id))?.delete(id);
      this.all.delete(id);
    }
    put.forEach(mark => this.all.set(mark.id, mark));
    this.sheets.forEach(sheet => this.drawOn(sheet, put));
    this.frameSelection();
  }

  fill(sheet: Sheet) {
    this.drawn.set(sheet, new Map());
    this.drawOn(sheet, this.all.values());
    if (this.selection && this.sheetOf(this.selection.markId) === sheet) {
      this.frameSelection();
    }
  }

  select(markId: string | null, movable: boolean) {
    this.selection = markId ? { markId, movable } : null;
    this.unrevealed = true;
    const mark = markId && this.all.get(markId);
    if (mark && !this.sheets.has(mark.page)) {
      this.scroller.goTo(mark.page);
    }
    this.frameSelection();
  }

  /** The smallest mark there, so that one circled by another can still be reached. */
  at(sheet: Sheet, point: Point): string | null {
    const reach = TAP_REACH / this.scroller.scale;
    const cost = ({ box }: DrawnMark) =>
      (distanceTo(box, point) + 1) * box.width * box.height;
    const [best] = [...(this.marksOn(sheet)?.values() ?? [])]
      .filter(({ box }) => distanceTo(box, point) <= reach)
      .sort((a, b) => cost(a) - cost(b));
    return best?.mark.id ?? null;
  }

  private sheetOf(markId: string) {
    return this.sheets.get(this.all.get(markId)?.page ?? 0);
  }

  private marksOn(sheet: Sheet | undefined) {
    return sheet && this.drawn.get(sheet);
  }

  private find(markId: string) {
    const sheet = this.sheetOf(markId);
    const drawn = this.marksOn(sheet)?.get(markId);
    return sheet && drawn && { sheet, drawn };
  }

  private drawOn(sheet: Sheet, marks: Iterable<PageMark>) {
    for (const mark of marks) {
      const drawn =
        mark.page === sheet.number && drawMark(this.documentId, mark, sheet);
      if (drawn) {
        this.marksOn(sheet)?.set(mark.id, drawn);
      }
    }
  }

  private frameSelection() {
    this.frame?.remove();
    // A drag that was not saved goes back.
    this.dragged?.removeAttribute('transform');
    const found = this.selection && this.find(this.selection.markId);
    if (!found) {
      return;
    }
    const { sheet, drawn } = found;
    this.frame = html('div', 'selection');
    placeOnSheet(this.frame, drawn.box);
    sheet.element.append(this.frame);
    if (this.selection?.movable) {
      this.allowDrag(this.frame, sheet, drawn);
    }
    if (this.unrevealed) {
      this.unrevealed = false;
      this.scroller.reveal(sheet.number, drawn.box);
    }
  }

  private allowDrag(frame: HTMLElement, sheet: Sheet, drawn: DrawnMark) {
    const { mark, element, box } = drawn;
    let grip: Point | null = null;
    let offset: Point | null = null;
    frame.classList.add('movable');
    frame.onpointerdown = event => {
      frame.setPointerCapture(event.pointerId);
      [grip, offset] = [event, null];
    };
    frame.onpointermove = ({ x, y }) => {
      if (
        !grip ||
        (!offset && Math.hypot(x - grip.x, y - grip.y) < LEAST_DRAG)
      ) {
        return;
      }
      const { scale } = this.scroller;
      const room = {
        x: sheet.box.width - box.width - box.x,
        y: sheet.box.height - box.height - box.y,
      };
      offset = {
        x: clamp((x - grip.x) / scale, -box.x, room.x),
        y: clamp((y - grip.y) / scale, -box.y, room.y),
      };
      this.dragged = element;
      element.setAttribute('transform', `translate(${offset.x} ${offset.y})`);
      placeOnSheet(frame, { ...box, x: box.x + offset.x, y: box.y + offset.y });
    };
    frame.onpointerup = () => {
      grip = null;
      if (offset) {
        const onSheet = compose(sheet.fromPdf, mark.geometry.matrix);
        const moved = compose(shift(offset.x, offset.y), onSheet);
        const matrix = compose(invert(sheet.fromPdf), moved);
        tell({ type: 'moved', id: this.documentId, markId: mark.id, matrix });
      }
    };
    frame.onpointercancel = () => this.frameSelection();
    frame.onclick = event => offset && event.stopPropagation();
  }
}
