import type { Change } from '../../domain/entities';
import { documentIdOf, isRow } from '../../repositories/change';
import { hashOf } from '../../repositories/hashOf';
import type { RecordView } from '../../repositories/RecordView';
import { entryIdOfAssignment } from './entries';
import { assignmentsOn } from './passages';
import type { Filter } from './store/entry';
import type { SearchIndex } from './store/SearchIndex';

const EVERYTHING: Filter = { accepts: () => true };
const DOCUMENTS: Filter = { accepts: ({ kind }) => kind === 'document' };
const LOADED_ASSIGNMENTS: Filter = {
  accepts: facets =>
    facets.kind === 'assignment' && !(facets.finished && facets.onDocument),
};

/** So many at once are a page of a long pull, and wait behind what the user has just done. */
const MANY_CHANGES = 500;

/**
 * The entries that may differ from their records. It is not stored: after a restart the loaded
 * records are compared with the index again, and the archive only if it changed unseen.
 */
export class Backlog {
  /** Page text that is saved and not yet indexed, by document. */
  readonly newTexts = new Map<string, readonly string[]>();
  /** While an index is built anew: the documents whose text was fetched for the one before. */
  keptTexts = new Set<string>();
  /** What changed just now goes ahead of what is merely being checked. */
  private readonly changed = new Set<string>();
  private readonly unchecked = new Set<string>();
  private readonly deletedRecords = new Set<string>();
  private readonly names = new Map<string, string>();
  private stage: 'starting' | 'counting' | 'archive' | 'following' = 'starting';

  constructor(private readonly records: RecordView) {
    records.all('contact').forEach(({ id, name }) => this.names.set(id, name));
    this.checkLoaded();
    this.unchecked.forEach(id => this.isWaiting(id) && this.add(id));
  }

  size(): number {
    return this.changed.size + this.unchecked.size;
  }

  hasNews(): boolean {
    return this.changed.size > 0;
  }

  add(id: string): void {
    this.changed.add(id);
  }

  addText(documentId: string, pages: readonly string[]): void {
    this.newTexts.set(documentId, pages);
    this.add(documentId);
  }

  note(changes: readonly Change[]): void {
    const due = changes.length > MANY_CHANGES ? this.unchecked : this.changed;
    for (const change of changes) {
      const { entity, id } = change;
      const documentId = isRow(change)
        ? documentIdOf(change)
        : entity === 'document' && id;
      if (documentId) {
        (this.isWaiting(documentId) ? this.changed : due).add(documentId);
      } else if (!change.record) {
        this.deletedRecords.add(id);
      }
      if (entity === 'assignment') {
        due.add(entryIdOfAssignment(id));
      } else if (entity === 'document') {
        assignmentsOn(this.records, id).forEach(each =>
          due.add(entryIdOfAssignment(each.id)),
        );
      } else if (change.entity === 'contact') {
        this.noteContact(id, change.record?.name);
      }
    }
  }

  /** What the index has caught up with once nothing is left here. */
  checkpoint(): string {
    const names = Array.from(this.names, entry => entry.join(' ')).sort();
    return `${this.records.archiveVersion()} ${hashOf(names.join('\n'))}`;
  }

  /** Works out what else is due, and resolves to whether anything is. */
  async refill(index: SearchIndex): Promise<boolean> {
    const { records } = this;
    for (const recordId of this.deletedRecords) {
      index
        .linkedTo(recordId)
        .filter(id => records.get('document', id))
        .forEach(id => this.add(id));
    }
    this.deletedRecords.clear();

    if (this.stage === 'starting') {
      index.list(LOADED_ASSIGNMENTS).forEach(id => this.unchecked.add(id));
      this.stage =
        index.checkpoint() === this.checkpoint() ? 'counting' : 'archive';
    }
    if (this.stage === 'counting' && this.size() === 0) {
      // A document deleted just before a kill leaves no other trace.
      const open = records
        .all('document')
        .filter(({ status }) => status !== 'done').length;
      const isComplete =
        index.size(DOCUMENTS) === open + records.archiveCount().all;
      this.stage = isComplete ? 'following' : 'archive';
    }
    if (
      this.stage === 'archive' &&
      (this.size() === 0 || records.isArchiveOpen())
    ) {
      await records.openArchive();
      this.stage = 'following';
      this.checkLoaded();
      [...index.list(EVERYTHING), ...this.keptTexts].forEach(id =>
        this.unchecked.add(id),
      );
    }
    return this.size() > 0;
  }

  /** Gives out ids, each once. One that changes again meanwhile stays for the next call. */
  *take(onlyNews: boolean): Generator<string> {
    const given = new Set<string>();
    for (const ids of [this.changed, this.unchecked]) {
      for (const id of ids) {
        if (ids === this.unchecked && (onlyNews || this.hasNews())) {
          return;
        }
        if (!given.has(id)) {
          given.add(id);
          this.changed.delete(id);
          this.unchecked.delete(id);
          yield id;
        }
      }
    }
  }

  private isWaiting(documentId: string) {
    const document = this.records.get('document', documentId);
    return !!document && document.status !== 'done';
  }

  private checkLoaded() {
    const { records, unchecked } = this;
    records.all('document').forEach(({ id }) => unchecked.add(id));
    records
      .all('assignment')
      .forEach(({ id }) => unchecked.add(entryIdOfAssignment(id)));
  }

  private noteContact(id: string, name: string | undefined) {
    const before = this.names.get(id);
    if (name === undefined) {
      this.names.delete(id);
    } else {
      this.names.set(id, name);
    }
    // Nothing in a closed archive can name a contact who is new.
    if (
      name !== before &&
      (before !== undefined || this.records.isArchiveOpen())
    ) {
      this.stage = 'archive';
    } else if (name !== before) {
      this.checkLoaded();
    }
  }
}
