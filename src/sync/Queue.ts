import {
  readOutbox,
  writeOutbox,
  type Entry,
  type OutboxFile,
  type Overtaken,
} from '../repositories/outboxFile';
import type { Change } from '../domain/entities';
import type { PendingView } from '../repositories/PendingView';
import type { TextStore } from '../services/ports';
import { isQuiet } from './entries';
import { steadySignal } from './steadySignal';

/** How many items are marked as tried by one write, so that a long queue is not rewritten for each. */
const TRIED_AT_ONCE = 50;

const sameItems = <T>(a: readonly T[], b: readonly T[]) =>
  a.length === b.length && a.every((item, index) => item === b[index]);

/** The outbox's entries: in memory, on the store and in the view. */
export class Queue {
  entries: readonly Entry[];
  readonly waiting = steadySignal<readonly Entry[]>([], sameItems);
  readonly overtaken = steadySignal<readonly Overtaken[]>([], sameItems);
  /** By the device's clock, when an entry's hold or its pause after a failure ends. A restart ends both. */
  readonly notBefore = new Map<string, number>();
  /** Documents closed by this device's items, accepted since unlock. */
  readonly closed = new Set<string>();
  /** Entries that the store calls tried, whether or not they have been yet. */
  private markedTried = new Set<string>();
  private writing: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly store: TextStore,
    private readonly view: PendingView,
  ) {
    const file = readOutbox(store);
    this.entries = file.entries;
    this.overtaken.set(file.overtaken);
    this.replace(file.entries);
  }

  unsent() {
    return this.entries.filter(entry => entry.stage !== 'accepted');
  }

  find(id: string) {
    return this.entries.find(entry => entry.id === id);
  }

  append(entries: readonly Entry[], changes: readonly Change[]) {
    this.entries = [...this.entries, ...entries];
    this.view.extend(entries, changes);
    this.publish();
  }

  replace(entries: readonly Entry[]) {
    this.entries = entries;
    this.view.show(entries);
    this.publish();
  }

  remove(isGone: (entry: Entry) => boolean) {
    this.entries.filter(isGone).forEach(({ id }) => this.notBefore.delete(id));
    this.replace(this.entries.filter(entry => !isGone(entry)));
  }

  /** Notes how sending is going, which changes nothing in the view. */
  note(
    isMeant: (entry: Entry) => boolean,
    progress: Partial<Pick<Entry, 'stage' | 'attempts' | 'problem'>>,
  ) {
    this.entries = this.entries.map(entry =>
      isMeant(entry) ? { ...entry, ...progress } : entry,
    );
    this.publish();
  }

  /** Makes the entries due now, with all their attempts before them. */
  revive(isMeant: (entry: Entry) => boolean) {
    this.entries.filter(isMeant).forEach(({ id }) => this.notBefore.delete(id));
    this.note(isMeant, { attempts: 0, problem: undefined });
  }

  /** One notice per document. An earlier comment stays unless there is a new one. */
  report(notice: Overtaken) {
    const all = this.overtaken.current();
    const earlier = all.find(other => other.documentId === notice.documentId);
    this.overtaken.set([
      ...all.filter(other => other !== earlier),
      { ...notice, comment: notice.comment || (earlier?.comment ?? null) },
    ]);
  }

  /** Before an entry goes out, so that a restart cannot offer to undo what the server has. */
  async markTried(entry: Entry, dueNext: () => readonly Entry[]) {
    this.note(other => other.id === entry.id, { stage: 'tried' });
    if (entry.stage === 'new' && !this.markedTried.has(entry.id)) {
      const batch = dueNext().slice(0, TRIED_AT_ONCE);
      this.markedTried = new Set(batch.map(({ id }) => id));
      await this.saveIfPossible();
    } else {
      await this.writing;
    }
  }

  /** After a round of sending: what was marked ahead and never went can be undone again. */
  async endRound() {
    this.markedTried = new Set();
    await this.saveIfPossible();
  }

  /** Writes the present state. On failure `rollBack` runs before any later write begins. */
  save(rollBack?: () => void): Promise<void> {
    const saved = this.writing.then(async () => {
      try {
        await writeOutbox(this.store, this.file());
      } catch (error) {
        rollBack?.();
        throw error;
      }
    });
    this.writing = saved.catch(() => {});
    return saved;
  }

  /** For progress, whose loss costs only a repeat. A full disk must not stop the sending. */
  saveIfPossible() {
    return this.save().catch(() => {});
  }

  saved() {
    return this.writing;
  }

  private file(): OutboxFile {
    return {
      entries: this.entries.map(entry =>
        entry.stage === 'new' && this.markedTried.has(entry.id)
          ? { ...entry, stage: 'tried' }
          : entry,
      ),
      overtaken: this.overtaken.current(),
    };
  }

  private publish() {
    this.waiting.set(this.unsent().filter(entry => !isQuiet(entry)));
  }
}
