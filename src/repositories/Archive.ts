import type { DevicePorts, TextStore } from '../services/ports';
import { documentIdOf, keyOf, type Row } from './change';
import { createPace } from './pace';
import { PageGuide } from './PageGuide';
import { RecordPages } from './RecordPages';
import { SHELVED } from './shelving';
import { readValue, writeValue } from './storedValue';
import { countIn, emptyTally, sumOf, type Tally } from './tally';

/** What is known of the archive without opening it. */
interface Cover {
  version: number;
  /** No document in it was received later. */
  newest: string;
  /** False while it is being written, and so after a kill in the middle. */
  settled: boolean;
  /** Release 0.1.0 wrote none of these, nor the guide, and kept every page on one store. */
  pagesPerStore?: number;
  pages?: number;
  tally?: Tally;
}

/** A store is read whole when it opens, so each holds only about 4 MB. */
const PAGES_PER_STORE = 64;

const EMPTY: Cover = {
  version: 0,
  newest: '',
  settled: true,
  pagesPerStore: PAGES_PER_STORE,
  pages: 0,
};

const countDocument = (tally: Tally, rows: readonly Row[], step: 1 | -1) =>
  rows.forEach(
    row => row.entity === 'document' && countIn(tally, row.record, step),
  );

/**
 * Older archived documents, on stores of their own that are read only as far as they are needed.
 * A document comes in, is handed out and leaves as a whole, with all that hangs from it.
 */
export class Archive {
  /** Whether every document has been handed out. */
  isOpen: boolean;
  newest: string;
  version: number;
  /** If so, `open` must have finished before anything else is called. */
  readonly needsRepair: boolean;
  /** The documents that have not been handed out. */
  unloaded: Tally;
  private readonly tally: Tally;
  private readonly guide: PageGuide;
  private readonly storedPages: number;
  private readonly pagesPerStore?: number;
  private readonly pages: RecordPages;
  /** The rows read so far, by document, and the documents among them still to be handed out. */
  private readonly rowsOf = new Map<string, Row[]>();
  private readonly unannounced = new Set<string>();
  /** Keys that stay here until their records are safe on the small store. */
  private readonly leaving = new Set<string>();
  private isUnsaved: boolean;

  constructor(
    /** The store that is read at unlock. The cover and the guide are kept there. */
    private readonly records: TextStore,
    private readonly ports: Pick<DevicePorts, 'storage' | 'clock'>,
    private readonly handOut: (rows: readonly Row[]) => void,
  ) {
    const cover = readValue<Cover>(records, 'archive') ?? EMPTY;
    this.needsRepair = !cover.settled || cover.pages === undefined;
    this.isUnsaved = this.needsRepair;
    this.isOpen = cover.version === 0;
    this.newest = cover.newest;
    this.version = cover.version;
    const { pages = 0, tally = emptyTally() } = this.needsRepair
      ? EMPTY
      : cover;
    this.storedPages = pages;
    this.tally = tally;
    this.unloaded = sumOf(this.tally);
    this.guide = new PageGuide(records);
    this.pagesPerStore = cover.pagesPerStore;
    this.pages = new RecordPages(this.storeOf, this.keep, pages);
  }

  /** Hands out every document. One call at a time. */
  async open() {
    const pace = createPace(this.ports.clock);
    for (let number = 0; await this.pages.read(number); number += 1) {
      if (pace.isDue()) {
        await pace.rest();
      }
    }
    for (const id of this.unannounced) {
      this.announce(id);
      if (pace.isDue()) {
        await pace.rest();
      }
    }
    this.unloaded = emptyTally();
    this.isOpen = true;
  }

  /** Hands out the documents that these records are or hang from. Resolves to whether any was new. */
  async load(ids: readonly string[]): Promise<boolean> {
    if (this.isOpen) {
      return false;
    }
    const pace = createPace(this.ports.clock);
    const wanted = new Set(ids);
    let isAnyNew = false;
    for (const id of wanted) {
      const numbers = this.guide.pagesWith(id, this.storedPages);
      if (numbers.length > 0) {
        await Promise.all(numbers.map(number => this.pages.read(number)));
        for (const entity of SHELVED) {
          const row = this.pages.get(keyOf({ entity, id }));
          wanted.add((row && documentIdOf(row)) ?? id);
        }
        isAnyNew = this.announce(id) || isAnyNew;
      }
      if (pace.isDue()) {
        await pace.rest();
      }
    }
    return isAnyNew;
  }

  /** Takes in documents that are already loaded. Nothing is written before `save`. */
  async shelve(documents: ReadonlyMap<string, Row[]>) {
    const { pages } = this;
    await pages.read(Math.max(0, pages.length - 1));
    for (const [id, rows] of documents) {
      this.rowsOf.set(id, rows);
      this.count(rows);
      for (const row of rows) {
        pages.put(row);
        this.leaving.delete(keyOf(row));
      }
    }
    this.isUnsaved = true;
  }

  /** Gives up a document that has been handed out, if it is here. */
  takeOut(documentId: string): readonly Row[] {
    const rows = this.rowsOf.get(documentId) ?? [];
    this.rowsOf.delete(documentId);
    countDocument(this.tally, rows, -1);
    rows.forEach(row => this.leaving.add(keyOf(row)));
    this.isUnsaved ||= rows.length > 0;
    return rows;
  }

  /** What came in is written before `saveOthers` runs, and what left is removed after it. */
  async save(saveOthers: () => Promise<void>) {
    if (!this.isUnsaved) {
      return saveOthers();
    }
    const { pages } = this;
    await this.saveCover(this.version + 1, false);
    await pages.flush(this.guide.note);
    await saveOthers();
    this.leaving.forEach(key => pages.remove(key));
    this.leaving.clear();
    await pages.flush(this.guide.note);
    await this.guide.flush();
    await this.saveCover(this.version, true);
    this.isUnsaved = false;
  }

  private async saveCover(version: number, settled: boolean) {
    const { newest, tally, pagesPerStore } = this;
    const pages = this.pages.length;
    const cover: Cover = {
      version,
      newest,
      settled,
      pagesPerStore,
      pages,
      tally,
    };
    await writeValue(this.records, 'archive', cover);
    this.version = version;
  }

  private readonly storeOf = (page: number) => {
    const number = Math.floor(page / (this.pagesPerStore ?? Infinity));
    return this.ports.storage.openStore(
      number ? `archive-${number}` : 'archive',
    );
  };

  private count(rows: readonly Row[]) {
    countDocument(this.tally, rows, 1);
    for (const { entity, record } of rows) {
      if (entity === 'document' && record.receivedAt > this.newest) {
        this.newest = record.receivedAt;
      }
    }
  }

  private readonly keep = (rows: readonly Row[], page: number) => {
    for (const row of rows) {
      const id = documentIdOf(row) ?? row.id;
      if (!this.rowsOf.get(id)?.push(row)) {
        this.rowsOf.set(id, [row]);
        this.unannounced.add(id);
      }
    }
    if (this.needsRepair) {
      this.count(rows);
      this.guide.note(page, rows);
    }
  };

  private announce(id: string) {
    const rows = this.unannounced.delete(id) && this.rowsOf.get(id);
    if (rows) {
      countDocument(this.unloaded, rows, -1);
      this.handOut(rows);
    }
    return !!rows;
  }
}
