import { unionOf } from '../../src/domain/marks/plane';
import { runsOfScan, type ScannedPage } from '../../src/domain/text/scan';
import { findPhrases, findWords } from '../../src/domain/text/spans';
import type { Sought } from '../../src/domain/viewerMessages';
import { svg } from './dom';
import { tell } from './host';
import type { Pages } from './openFile';
import type { Painter } from './Painter';
import { plainTextOf } from './readText';
import type { Scroller } from './Scroller';
import type { Sheet } from './Sheet';
import { TextMap } from './TextMap';

interface Match {
  page: number;
  start: number;
  end: number;
}

const REPORT_EVERY_MS = 200;

/** Finds text through a document, starting from the page in view, and marks it. */
export class Finder {
  private readonly texts = new Map<number, string>();
  private readonly layers = new WeakMap<Sheet, SVGGElement>();
  private scans = new Map<number, ScannedPage>();
  private sought: Sought | null = null;
  /** By page, less one. */
  private matches: Match[][] = [];
  private current?: Match;
  private done = false;

  constructor(
    private readonly documentId: string,
    private readonly pdf: Pages,
    private readonly scroller: Scroller,
    private readonly painter: Painter,
  ) {}

  learn(scans: readonly ScannedPage[]) {
    this.scans = new Map(scans.map(scan => [scan.page, scan]));
  }

  async find(sought: Sought | null) {
    this.sought = sought;
    this.matches = [];
    this.current = undefined;
    this.done = false;
    this.markAll();
    this.report();
    if (!sought) {
      this.texts.clear();
      return;
    }
    const { numPages } = this.pdf;
    const first = this.scroller.currentPage;
    const match = sought.as === 'phrase' ? findPhrases : findWords;
    let reportedAt = performance.now();
    for (let step = 0; step < numPages; step++) {
      const page = ((first - 1 + step) % numPages) + 1;
      const text = await this.textOf(page);
      if (this.sought !== sought) {
        return;
      }
      const found = match(text, [sought.text]).map(span => ({ ...span, page }));
      this.matches[page - 1] = found;
      const sheet = this.painter.sheets.get(page);
      // Search has chosen the page, so its words do not lead away from it.
      if (found[0] && !this.current && (sought.as === 'phrase' || step === 0)) {
        this.moveTo(found[0]);
      } else if (sheet) {
        void this.mark(sheet);
      }
      if (performance.now() - reportedAt > REPORT_EVERY_MS) {
        reportedAt = performance.now();
        this.report();
      }
    }
    this.done = true;
    this.report();
  }

  step(step: 1 | -1) {
    const all = this.matches.flat();
    const from = this.current ? all.indexOf(this.current) : Math.min(0, -step);
    const match = all.at((from + step) % all.length);
    if (match) {
      this.moveTo(match);
    }
  }

  async mark(sheet: Sheet) {
    const layer = this.layers.get(sheet) ?? sheet.tint.appendChild(svg('g'));
    this.layers.set(sheet, layer);
    const here = () => this.matches[sheet.number - 1] ?? [];
    const text = here().length > 0 ? await this.mapOf(sheet) : undefined;
    layer.replaceChildren();
    for (const match of here()) {
      const name = match === this.current ? 'match current' : 'match';
      for (const box of text?.boxesOf(match.start, match.end) ?? []) {
        layer.append(svg('rect', { ...box, class: name }));
      }
    }
  }

  private markAll() {
    this.painter.sheets.forEach(sheet => this.mark(sheet));
  }

  private moveTo(match: Match) {
    this.current = match;
    this.markAll();
    this.report();
    if (!this.painter.sheets.has(match.page)) {
      this.scroller.goTo(match.page);
    }
    void this.painter.sheet(match.page).then(async sheet => {
      const boxes = (await this.mapOf(sheet)).boxesOf(match.start, match.end);
      if (this.current === match && boxes.length > 0) {
        this.scroller.reveal(match.page, unionOf(boxes));
      }
    });
  }

  private async mapOf(sheet: Sheet): Promise<TextMap> {
    const scan = this.scans.get(sheet.number);
    return scan
      ? new TextMap(scan.text, runsOfScan(scan, sheet.box))
      : sheet.textMap();
  }

  private async textOf(page: number): Promise<string> {
    const text =
      this.scans.get(page)?.text ??
      this.texts.get(page) ??
      (await this.pdf
        .getPage(page)
        .then(proxy => proxy.getTextContent())
        // A damaged page has nothing to find.
        .then(plainTextOf, () => ''));
    this.texts.set(page, text);
    return text;
  }

  private report() {
    const all = this.matches.flat();
    tell({
      type: 'found',
      id: this.documentId,
      index: this.current ? all.indexOf(this.current) + 1 : 0,
      total: all.length,
      done: this.done,
    });
  }
}
