import type { Change } from '../domain/entities';
import type { DevicePorts, TextStore } from '../services/ports';
import { Archive } from './Archive';
import { documentIdOf, isAlike, isRow, keyOf, rowOf, type Row } from './change';
import { RecordPages } from './RecordPages';
import { RecordTable } from './RecordTable';
import { rowsToShelve, SHELVED } from './shelving';

export interface RecordWatcher {
  changed(changes: readonly Change[]): void;
  /** One more document from the archive is in the table, with all that hangs from it. */
  loaded(rows: readonly Row[]): void;
  loadingEnded(): void;
}

/** Looking up more ids than this costs more than reading the whole archive. */
const MOST_LOOKUPS = 400;

type Ports = Pick<DevicePorts, 'storage' | 'clock'>;

/**
 * The records as the server last sent them, on two stores: a small one read at unlock, and an
 * archive read on demand. A record moves by being written to one before it is removed from the
 * other, and where both have it the small one is right.
 */
export class ServerRecords {
  readonly table = new RecordTable();
  readonly archive: Archive;
  watcher?: RecordWatcher;
  private readonly hot: RecordPages;
  private opening?: Promise<void>;

  private constructor(store: TextStore, ports: Ports) {
    this.hot = new RecordPages(
      async () => store,
      rows => rows.forEach(row => this.table.apply(row)),
    );
    this.archive = new Archive(store, ports, all => {
      const rows = all.filter(row => !this.hot.get(keyOf(row)));
      rows.forEach(row => this.table.apply(row));
      this.watcher?.loaded(rows);
    });
  }

  static async open(store: TextStore, ports: Ports) {
    const records = new ServerRecords(store, ports);
    for (let page = 0; await records.hot.read(page); page += 1) {}
    if (records.archive.needsRepair) {
      await records.archive.open();
      records.hotRows().forEach(row => records.thaw(row));
      // On a full disk the next pull saves it.
      await records.save().catch(() => {});
    }
    return records;
  }

  /** The records that load at unlock. */
  hotRows() {
    return this.hot.rows();
  }

  async openArchive() {
    if (!this.archive.isOpen) {
      await (this.opening ??= this.archive
        .open()
        .then(() => this.watcher?.loadingEnded())
        .finally(() => (this.opening = undefined)));
    }
  }

  /** Loads the archived documents that these records are or hang from. */
  async load(ids: readonly string[]) {
    if (ids.length > MOST_LOOKUPS) {
      await this.openArchive();
    } else if (await this.archive.load(ids)) {
      this.watcher?.loadingEnded();
    }
  }

  /** Loads whatever in the archive the changes may concern. */
  async prepareFor(changes: readonly Change[]) {
    if (!this.archive.isOpen) {
      const arriving = new Set(changes.map(keyOf));
      await this.load(changes.flatMap(each => this.toLoad(each, arriving)));
    }
  }

  /** Shows changes that have been prepared for. Neither this nor `save` may overlap another call. */
  async apply(incoming: readonly Change[]) {
    const changes = incoming.filter(
      ({ entity, id, record }) =>
        !isAlike(this.table.get(entity, id) ?? null, record),
    );
    if (changes.length === 0) {
      return;
    }
    for (const change of changes) {
      const { entity, id } = change;
      const record = change.record ?? this.table.get(entity, id)!;
      this.thaw(rowOf(entity, record));
      this.table.apply(change);
      if (isRow(change)) {
        this.hot.put(change);
      } else {
        this.hot.remove(keyOf(change));
      }
    }
    this.watcher?.changed(changes);

    const older = rowsToShelve(this.table, this.hot.rows());
    if (older.size > 0) {
      await this.archive.shelve(older);
      older.forEach(rows => rows.forEach(row => this.hot.remove(keyOf(row))));
    }
  }

  /** Resolves once all that has been applied is durable. */
  save() {
    return this.archive.save(() => this.hot.flush());
  }

  private toLoad(change: Change, arriving: Set<string>): string[] {
    const { entity, id } = change;
    const known = this.table.get(entity, id);
    const record = change.record ?? known;
    if (!record) {
      return SHELVED.includes(entity) ? [id] : [];
    }
    const row = rowOf(entity, record);
    if (row.entity === 'document') {
      return !known && row.record.receivedAt <= this.archive.newest ? [id] : [];
    }
    const parent = documentIdOf(row);
    return !parent ||
      this.table.get('document', parent) ||
      arriving.has(keyOf({ entity: 'document', id: parent }))
      ? []
      : [parent];
  }

  /** A change to a shelved document, or to what hangs from it, brings them all back. */
  private thaw(row: Row) {
    const documentId = documentIdOf(row);
    for (const each of documentId ? this.archive.takeOut(documentId) : []) {
      if (!this.hot.get(keyOf(each))) {
        this.hot.put(each);
      }
    }
  }
}
