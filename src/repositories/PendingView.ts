import { applyItem } from '../domain/applyItem';
import { deskOf } from '../domain/desk';
import type { Change, Entity, RecordReader } from '../domain/entities';
import type { User } from '../domain/records/people';
import { Refusal } from '../domain/refusal';
import { isAlike, keyOf } from './change';
import type { Entry } from './outboxFile';
import { Overlay } from './Overlay';
import { RecordTable } from './RecordTable';
import type { RecordView } from './RecordView';
import type { ServerRecords } from './ServerRecords';
import { countIn, emptyTally, sumOf, totalOf } from './tally';

type Listener = (changes: readonly Change[]) => void;

/** Runs the entries through the rules. One that they refuse here shows nothing, and is still sent. */
function replay(beneath: RecordReader, user: User, entries: readonly Entry[]) {
  const overlay = new Overlay(beneath);
  let missed = false;
  for (const entry of entries) {
    try {
      if (entry.desk === deskOf(user) || entry.op !== 'create') {
        overlay.apply(applyItem(overlay, user, entry, entry.at).changes);
      }
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      missed ||= error.code === 'not_found';
    }
  }
  return { overlay, missed };
}

/** The `RecordView` over the server's records and the outbox. */
export class PendingView implements RecordView {
  private readonly shown = new RecordTable();
  private readonly listeners = new Set<Listener>();
  private overlay: Overlay;
  private entries: readonly Entry[] = [];
  /** The finished documents among those shown. */
  private readonly finished = emptyTally();
  private count = { all: 0, forwarded: 0, byPurpose: emptyTally() };

  constructor(
    private readonly server: ServerRecords,
    private readonly signedIn: User,
  ) {
    this.overlay = new Overlay(server.table);
    server.table.rows().forEach(row => this.put(row));
    server.watcher = {
      changed: changes => this.refresh(changes),
      loaded: rows => rows.forEach(row => this.put(row)),
      loadingEnded: () => {
        this.refresh([...this.overlay.changes.values()]);
        this.emit([]);
      },
    };
  }

  me = () => this.shown.get('user', this.signedIn.id) ?? this.signedIn;
  get = <E extends Entity>(entity: E, id: string) => this.shown.get(entity, id);
  all = <E extends Entity>(entity: E) => this.shown.all(entity);
  children = <E extends Entity>(entity: E, parentId: string) =>
    this.shown.children(entity, parentId);
  everExisted = () => true;
  revision = (entity: Entity) => this.shown.revision(entity);
  openArchive = () => this.server.openArchive();
  loadDocuments = (ids: readonly string[]) =>
    this.server.load(ids.filter(id => !this.get('document', id)));
  isArchiveOpen = () => this.server.archive.isOpen;
  archiveVersion = () => this.server.archive.version;

  subscribe = (listener: Listener) => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  recentlyArchived = () => {
    const ids = [...this.server.hotRows(), ...this.overlay.changes.values()]
      .filter(({ entity }) => entity === 'document')
      .map(({ id }) => id);
    return [...new Set(ids)]
      .flatMap(id => this.get('document', id) ?? [])
      .filter(({ status }) => status === 'done');
  };

  archiveCount = () => {
    const byPurpose = sumOf(this.finished, this.server.archive.unloaded);
    if (!isAlike(byPurpose, this.count.byPurpose)) {
      const { all, forwarded } = byPurpose;
      this.count = {
        all: totalOf(all),
        forwarded: totalOf(forwarded),
        byPurpose,
      };
    }
    return this.count;
  };

  /** Shows these entries in place of the former ones. */
  show(entries: readonly Entry[]) {
    this.entries = entries;
    this.refresh([]);
  }

  /** Shows further entries, whose changes have just been worked out from this view. */
  extend(entries: readonly Entry[], changes: readonly Change[]) {
    this.entries = [...this.entries, ...entries];
    this.overlay.apply(changes);
    this.settle(changes);
  }

  private refresh(fromServer: readonly Change[]) {
    const { table } = this.server;
    const user = table.get('user', this.signedIn.id) ?? this.signedIn;
    const before = this.overlay.changes;
    const { overlay, missed } = replay(table, user, this.entries);
    this.overlay = overlay;
    this.settle([
      ...fromServer,
      ...before.values(),
      ...overlay.changes.values(),
    ]);
    if (missed) {
      // If it cannot be opened, the screen that needs it says so.
      this.openArchive().catch(() => {});
    }
  }

  private settle(touched: readonly Change[]) {
    const changes = new Map<string, Change>();
    for (const { entity, id } of touched) {
      const record = this.overlay.get(entity, id) ?? null;
      if (!isAlike(this.shown.get(entity, id) ?? null, record)) {
        const change = { entity, id, record } as Change;
        this.put(change);
        changes.set(keyOf(change), change);
      }
    }
    if (changes.size > 0) {
      this.emit([...changes.values()]);
    }
  }

  private put(change: Change) {
    if (change.entity === 'document') {
      const old = this.get('document', change.id);
      if (old?.status === 'done') {
        countIn(this.finished, old, -1);
      }
      if (change.record?.status === 'done') {
        countIn(this.finished, change.record, 1);
      }
    }
    this.shown.apply(change);
  }

  private emit(changes: readonly Change[]) {
    [...this.listeners].forEach(listener => listener(changes));
  }
}
