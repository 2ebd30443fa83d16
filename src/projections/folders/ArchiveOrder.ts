import {
  sortDocuments,
  type Keyed,
  type Sort,
} from '../../domain/folders/sorting';
import type { Doc } from '../../domain/records/document';
import { isAlike } from '../../repositories/change';
import { createPace } from '../../repositories/pace';
import type { RecordView } from '../../repositories/RecordView';
import { RECENT_DOCUMENTS } from '../../repositories/shelving';
import { readValue, writeValue } from '../../repositories/storedValue';
import { createSignal } from '../../services/createSignal';
import type { Clock, TextStore } from '../../services/ports';
import { resort } from './resort';

/** The top of the last order that took a full sort. It holds until the older documents change. */
interface Top {
  sort: Sort;
  version: number;
  ids: string[];
}

const TOP_KEY = 'archive-top';
const TOP_LENGTH = 30;

interface Parts {
  records: RecordView;
  local: TextStore;
  clock: Clock;
}

/**
 * Archive in one order: at first only as much of its top as is known without reading the older
 * documents, and when more is asked for, all of it, sorted in slices.
 */
export class ArchiveOrder {
  readonly documents = createSignal<readonly Doc[]>([]);
  private readonly isNewestFirst: boolean;
  private top?: Top;
  private loadingTop?: Promise<void>;
  private sorted?: Keyed[];
  private sorting?: Promise<void>;
  private isWatched = false;

  constructor(
    private readonly parts: Parts,
    private readonly folderId: string,
    private readonly sort: Sort,
  ) {
    this.isNewestFirst =
      sort.sortField === 'receivedAt' && sort.sortDir === 'desc';
    this.showTop();
  }

  /** Follows the records until the returned function is called. */
  watch(onError: (error: unknown) => void): () => void {
    const { records } = this.parts;
    const follow = () =>
      this.sorted ? this.sortAll().catch(onError) : this.showTop();
    const unsubscribe = records.subscribe(follow);
    this.isWatched = true;
    this.loadingTop = this.loadTop().then(follow, onError);
    return () => {
      this.isWatched = false;
      unsubscribe();
    };
  }

  /** Resolves once at least so many of the wanted documents are listed, or all that there are. */
  async reach(count: number, isWanted: (document: Doc) => boolean) {
    await this.loadingTop;
    if (
      !this.sorted &&
      this.documents.current().filter(isWanted).length < count
    ) {
      await this.parts.records.openArchive();
      await this.sortAll();
    }
  }

  private async loadTop() {
    const top = readValue<Top>(this.parts.local, TOP_KEY);
    await this.parts.records.loadDocuments(this.idsIn(top));
    this.top = top;
  }

  private idsIn(top: Top | undefined) {
    const version = this.parts.records.archiveVersion();
    return top?.version === version && isAlike(top.sort, this.sort)
      ? top.ids
      : [];
  }

  private showTop() {
    const { records } = this.parts;
    const recent = records.recentlyArchived();
    const top = new Set(
      this.idsIn(this.top)
        .flatMap(id => records.get('document', id) ?? [])
        // A decision may have been undone since.
        .filter(({ folderId }) => folderId === this.folderId),
    );
    const known = sortDocuments([...new Set([...recent, ...top])], this.sort);
    let end = this.isNewestFirst ? RECENT_DOCUMENTS : 0;
    known.forEach((each, at) => top.has(each) && (end = at + 1));
    this.documents.set(
      recent.length === records.archiveCount().all
        ? known
        : known.slice(0, end),
    );
  }

  private sortAll() {
    return (this.sorting ??= this.catchUp());
  }

  private async catchUp() {
    const { records, clock } = this.parts;
    const pace = createPace(clock, () => this.isWatched);
    try {
      let revision;
      let version;
      do {
        revision = records.revision('document');
        version = records.archiveVersion();
        const contents = records.children('document', this.folderId);
        this.sorted = await resort(
          this.sorted ?? [],
          contents,
          this.sort,
          pace,
        );
        this.documents.set(this.sorted.map(({ document }) => document));
      } while (revision !== records.revision('document'));
      this.rememberTop(version);
    } catch (error) {
      if (this.isWatched) {
        throw error;
      }
    } finally {
      this.sorting = undefined;
    }
  }

  private rememberTop(version: number) {
    const { local } = this.parts;
    const first = this.documents.current().slice(0, TOP_LENGTH);
    const top = { sort: this.sort, version, ids: first.map(({ id }) => id) };
    if (!this.isNewestFirst && !isAlike(top, readValue(local, TOP_KEY))) {
      // Without it the next opening only takes longer.
      writeValue<Top>(local, TOP_KEY, top).catch(() => {});
    }
  }
}
