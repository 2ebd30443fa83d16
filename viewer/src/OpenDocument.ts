import type {
  DocumentOrder,
  ShownFile,
  Stage,
} from '../../src/domain/viewerMessages';
import { Column } from './Column';
import { html } from './dom';
import { tell } from './host';
import { openFile, type Pages } from './openFile';
import { Reader } from './Reader';
import { sheetViewport } from './Sheet';

const A4_HEIGHT = 849;

/** What a file that is opened again for repair takes over from its first opening. */
export interface Repair {
  page?: number;
  password?: string;
}

/** A file from the moment it is asked for: opening, waiting for a password, failed or readable. */
export class OpenDocument {
  /** Resolves once there is something to see. */
  readonly settled: Promise<void>;
  private readonly element = html('div', 'document');
  private readonly source: ReturnType<typeof openFile>;
  private settle = () => {};
  private reader?: Reader;
  private firstPage?: number;
  private password?: string;
  private closed = false;

  /** `onFaulty` is asked to replace this with a second opening, which is given the `repair`. */
  constructor(
    private readonly file: ShownFile,
    private readonly onFaulty: (repair: Repair) => void,
    private readonly repair?: Repair,
  ) {
    Object.assign(this.element, {
      inert: true,
      tabIndex: 0,
      role: 'document',
      ariaLabel: file.title,
      ariaBusy: 'true',
    });
    document.body.append(this.element);
    this.settled = new Promise(resolve => (this.settle = resolve));
    this.source = openFile(file, {
      thorough: repair !== undefined,
      password: repair?.password,
      onLocked: wrong => this.report(wrong ? 'wrongPassword' : 'locked'),
      onFail: () => this.report('failed'),
    });
    this.read().catch(() => this.report('failed'));
  }

  show(page?: number) {
    this.element.inert = false;
    this.firstPage = page;
    this.reader?.show(page);
  }

  hide() {
    if (!this.element.inert) {
      this.element.inert = true;
      this.reader?.hide();
    }
  }

  close() {
    this.report('opening');
    this.closed = true;
    this.reader?.close();
    this.element.remove();
    this.source.close();
  }

  obey(order: DocumentOrder) {
    if (order.type === 'password') {
      this.password = order.password;
      this.source.unlock(order.password);
    } else if (this.reader) {
      void this.reader.obey(order);
    } else if (order.type === 'goTo') {
      this.firstPage = order.page;
    } else if (order.type === 'locate') {
      tell({ type: 'located', request: order.request, spot: null });
    }
  }

  private async read() {
    const pdf = await this.source.opened;
    const height = await pdf.getPage(1).then(
      page => sheetViewport(page).height,
      () => A4_HEIGHT,
    );
    if (this.closed) {
      return;
    }
    this.reader = new Reader({
      id: this.file.id,
      pdf: this.repair ? pdf : this.watched(pdf),
      element: this.element,
      column: new Column(pdf.numPages, height),
      onDrawn: () => this.report('drawn'),
    });
    if (!this.element.inert) {
      this.reader.show(this.firstPage);
    }
  }

  /** A large file's page entries are not checked as it opens, so a page that fails may be repairable. */
  private watched(pdf: Pages): Pages {
    const getPage = (number: number) =>
      pdf.getPage(number).catch(() => {
        if (!this.closed) {
          this.onFaulty({ page: this.reader?.page, password: this.password });
        }
        // The reader is closed by now, and has nothing more to report.
        return new Promise<never>(() => {});
      });
    return { numPages: pdf.numPages, getPage };
  }

  private report(stage: Stage) {
    if (!this.closed) {
      tell({ type: 'stage', id: this.file.id, stage });
      this.settle();
    }
  }
}
