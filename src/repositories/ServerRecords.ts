import { isForwarded } from '../domain/desk';
import type { Change, Entity } from '../domain/entities';
import type { DevicePorts, TextStore } from '../services/ports';
import { documentIdOf, isAlike, isRow, keyOf, type Row } from './change';
import { RecordPages } from './RecordPages';
import { RecordTable } from './RecordTable';
import { rowsToShelve } from './shelving';
import { readValue, writeValue } from './storedValue';

/** How long loading the archive may keep the screen waiting at a stretch. */
const SLICE_MS = 12;

const SHELVED: readonly Entity[] = [
  'document',
  'annotation',
  'resolution',
  'decision',
  'assignment',
];

/** What is known of the archive store without opening it. */
interface ArchiveCover {
  version: number;
  all: number;
  forwarded: number;
  /** No document in it was received later. */
  newest: string;
  /** False while it is being written, and so after a kill in the middle. */
  settled: boolean;
}

const EMPTY: ArchiveCover = {
  version: 0,
  all: 0,
  forwarded: 0,
  newest: '',
  settled: true,
};

export interface RecordWatcher {
  changed(changes: readonly Change[]): void;
  /** Some more of the archive is in the table. */
  loaded(rows: readonly Row[]): void;
  archiveOpened(): void;
}

/**
 * The records as the server last sent them, on two stores: a small one read at unlock, and an
 * archive read on demand. A record moves by being written to one before it is removed from the
 * other, and where both have it the small one is right.
 */
export class ServerRecords {
  readonly table = new RecordTable();
  watcher?: RecordWatcher;
  cover: ArchiveCover;
  private readonly hot: RecordPages;
  private cold?: RecordPages;
  private opening?: Promise<RecordPages>;
  /** Keys that leave the archive store once the small one is saved. */
  private readonly thawed = new Set<string>();

  constructor(
    private readonly store: TextStore,
    private readonly ports: Pick<DevicePorts, 'storage' | 'clock'>,
  ) {
    this.cover = readValue<ArchiveCover>(store, 'archive') ?? EMPTY;
    this.hot = new RecordPages(store);
    for (const rows of this.hot.load()) {
      rows.forEach(row => this.table.apply(row));
    }
  }

  isArchiveOpen() {
    return !!this.cold || this.cover.version === 0;
  }

  isShelved(documentId: string) {
    return (
      !!this.table.get('document', documentId) &&
      !this.hot.has(keyOf({ entity: 'document', id: documentId }))
    );
  }

  /** The records that load at unlock. */
  hotRows() {
    return this.hot.rows();
  }

  async openArchive() {
    if (!this.isArchiveOpen()) {
      await this.archive();
    }
  }

  /** Opens the archive if any of the changes may concern a record in it. */
  async prepareFor(changes: readonly Change[]) {
    if (this.isArchiveOpen()) {
      return;
    }
    const arriving = new Set(changes.map(keyOf));
    if (
      !this.cover.settled ||
      changes.some(change => this.mayBeShelved(change, arriving))
    ) {
      await this.archive();
    }
  }

  /** Shows the changes, and resolves once they are durable. One call at a time. */
  async commit(incoming: readonly Change[]) {
    await this.prepareFor(incoming);
    const changes = incoming.filter(
      ({ entity, id, record }) =>
        !isAlike(this.table.get(entity, id) ?? null, record),
    );
    this.thaw(changes);
    for (const change of changes) {
      this.table.apply(change);
      if (isRow(change)) {
        this.hot.put(change);
      } else {
        this.hot.remove(keyOf(change));
      }
    }
    this.watcher?.changed(changes);

    if (this.thawed.size > 0 || !this.cover.settled) {
      await this.writeArchive(async cold => {
        await this.hot.flush();
        this.thawed.forEach(key => cold.remove(key));
        this.thawed.clear();
        await cold.flush();
      });
    }
    const shelved =
      changes.length > 0 ? rowsToShelve(this.table, this.hot.rows()) : [];
    if (shelved.length > 0) {
      await this.writeArchive(async cold => {
        for (const row of shelved) {
          cold.put(row);
          this.thawed.add(keyOf(row));
        }
        await cold.flush();
        this.thawed.clear();
        shelved.forEach(row => this.hot.remove(keyOf(row)));
        await this.hot.flush();
      });
    }
    await this.hot.flush();
  }

  private mayBeShelved(change: Change, arriving: Set<string>) {
    if (!SHELVED.includes(change.entity) || this.hot.has(keyOf(change))) {
      return false;
    }
    if (!isRow(change)) {
      return true;
    }
    if (change.entity === 'document') {
      return change.record.receivedAt <= this.cover.newest;
    }
    const id = documentIdOf(change);
    const parent = id && keyOf({ entity: 'document', id });
    return !!parent && !this.hot.has(parent) && !arriving.has(parent);
  }

  /** A change to a shelved document, or to what hangs from it, brings them all back. */
  private thaw(changes: readonly Change[]) {
    const { cold } = this;
    if (!cold) {
      return;
    }
    const documents = new Set<string | undefined>();
    for (const change of changes) {
      const id = isRow(change) ? documentIdOf(change) : undefined;
      if (id && cold.has(keyOf({ entity: 'document', id }))) {
        documents.add(id);
      }
      if (cold.has(keyOf(change))) {
        this.thawed.add(keyOf(change));
      }
    }
    for (const row of documents.size > 0 ? cold.rows() : []) {
      const key = keyOf(row);
      const record = this.table.get(row.entity, row.id);
      if (record && documents.has(documentIdOf(row))) {
        this.hot.put({ ...row, record } as Row);
        this.thawed.add(key);
      }
    }
  }

  private async writeArchive(write: (cold: RecordPages) => Promise<void>) {
    const cold = await this.archive();
    const version = this.cover.version + 1;
    await this.saveCover({ ...this.cover, version, settled: false });
    await write(cold);
    const cover = { ...EMPTY, version };
    for (const { entity, record } of cold.rows()) {
      if (entity === 'document') {
        cover.all += 1;
        cover.forwarded += Number(isForwarded(record));
        if (record.receivedAt > cover.newest) {
          cover.newest = record.receivedAt;
        }
      }
    }
    await this.saveCover(cover);
  }

  private async saveCover(cover: ArchiveCover) {
    await writeValue(this.store, 'archive', cover);
    this.cover = cover;
  }

  private archive() {
    return (this.opening ??= this.loadArchive().catch(error => {
      this.opening = undefined;
      throw error;
    }));
  }

  private async loadArchive() {
    const { storage, clock } = this.ports;
    const cold = new RecordPages(await storage.openStore('archive'));
    let sliceStart = clock.now();
    for (const page of cold.load()) {
      const rows: Row[] = [];
      for (const row of page) {
        if (this.hot.has(keyOf(row))) {
          this.thawed.add(keyOf(row));
        } else {
          this.table.apply(row);
          rows.push(row);
        }
      }
      this.watcher?.loaded(rows);
      if (clock.now() - sliceStart > SLICE_MS) {
        await new Promise<void>(resolve => clock.after(0, resolve));
        sliceStart = clock.now();
      }
    }
    const wasOpen = this.isArchiveOpen();
    this.cold = cold;
    if (!wasOpen) {
      this.watcher?.archiveOpened();
    }
    return cold;
  }
}
