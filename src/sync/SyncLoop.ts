import { SignedOutError, UnreachableError } from '../api/SyncApi';
import { deskOf } from '../domain/desk';
import { isAlike } from '../repositories/change';
import type { Entry } from '../repositories/outboxFile';
import { DiskFullError } from '../services/ports';
import { coalesce } from './coalesce';
import { Downloads } from './Downloads';
import { isQuiet, isStalled } from './entries';
import { steadySignal } from './steadySignal';
import { pull } from './pull';
import { Sender } from './Sender';
import { summarise, type PullOutcome } from './summary';
import type { SyncParts } from './SyncParts';
import { BURST_MS, POLL_MS, POLL_UNREACHABLE_MS } from './timing';

/** Decides when to pull, send and download. */
export class SyncLoop {
  readonly summary;
  readonly downloads: Downloads;
  private readonly sender: Sender;
  private lastPull: PullOutcome = 'done';
  private lastSent = -Infinity;
  private paused = false;
  private stopped = false;
  private cancelPoll?: () => void;
  private cancelSend?: () => void;
  private unwatch?: () => void;
  private subscriptions: (() => void)[] = [];

  constructor(
    private readonly parts: SyncParts,
    private readonly onSignedOut: (error: SignedOutError) => void,
  ) {
    this.sender = new Sender(parts, this.isLive);
    this.downloads = new Downloads(parts, error => this.signOut(error));
    this.summary = steadySignal(summarise(this.parts, this.lastPull), isAlike);
  }

  start() {
    const { ports, queue } = this.parts;
    this.subscriptions = [
      queue.waiting.subscribe(this.publish),
      ports.connected.subscribe(() => this.networkChanged()),
      ports.foreground.subscribe(shown => {
        if (!shown) {
          this.endHolds();
        }
        void this.run();
      }),
    ];
    this.networkChanged();
  }

  stop() {
    this.stopped = true;
    this.downloads.stop();
    [
      this.cancelPoll,
      this.cancelSend,
      this.unwatch,
      ...this.subscriptions,
    ].forEach(cancel => cancel?.());
  }

  readonly run = coalesce(async () => {
    try {
      do {
        await this.round();
      } while (this.paused && this.isLive());
    } catch (error) {
      if (error instanceof SignedOutError) {
        this.signOut(error);
      }
    }
    this.publish();
    this.schedule();
  });

  readonly flush = async () => {
    await this.parts.queue.saved();
    this.endHolds();
    this.parts.queue.revive(entry => !!entry.problem);
    this.downloads.forgive();
    await this.run();
  };

  /** Sets the timer for the next item that falls due. */
  readonly wake = () => {
    const { clock } = this.parts.ports;
    this.cancelSend?.();
    const due = this.nextDue(() => true);
    if (!this.isLive() || due === Infinity) {
      return;
    }
    if (due <= clock.now()) {
      void this.run();
    } else {
      this.cancelSend = clock.after(due - clock.now(), this.run);
    }
  };

  /**
   * The pull comes first. It finds a restored server and a wrong clock before anything is sent,
   * and an item stays undoable for as long as the server is out of reach.
   */
  private async round() {
    if (!this.isLive()) {
      return;
    }
    const inBurst = this.isInBurst() && this.sender.hasDue();
    if (!inBurst) {
      await this.pull();
    }
    if (this.lastPull === 'unreachable') {
      await this.sender.stall({ kind: 'unreachable' });
      return;
    }
    const answered = await this.sender.sendDue();
    if ((answered || inBurst) && this.isLive()) {
      await this.pull();
    }
    this.lastSent = answered ? this.parts.ports.clock.now() : this.lastSent;
  }

  private isInBurst() {
    const since = this.parts.ports.clock.now() - this.lastSent;
    return this.lastPull === 'done' && since >= 0 && since < BURST_MS;
  }

  private async pull() {
    const hooks = {
      onPage: () => this.heard('done'),
      shouldPause: this.shouldPause,
    };
    this.paused = false;
    try {
      const ended = await this.downloads.withRoom(() =>
        pull(this.parts, hooks),
      );
      this.paused = !ended;
      this.heard('done');
    } catch (error) {
      if (error instanceof SignedOutError) {
        throw error;
      }
      const other = error instanceof DiskFullError ? 'diskFull' : 'failing';
      this.heard(error instanceof UnreachableError ? 'unreachable' : other);
    }
  }

  private heard(outcome: PullOutcome) {
    const before = this.lastPull;
    this.lastPull = outcome;
    if (outcome === 'done' && before !== 'done') {
      this.parts.queue.revive(isStalled);
    }
    if (outcome !== 'unreachable') {
      void this.downloads.prefetch();
    }
    this.publish();
  }

  /** A first pull brings the waiting work at its start, and must not hold up what the user does with it. */
  private readonly shouldPause = async () => {
    const { api, bookmark, view } = this.parts;
    return (
      !this.isLive() ||
      (!bookmark.place.loaded &&
        this.sender.hasDue() &&
        // News that an assistant has been linked to another desk would come only at the end.
        deskOf(await api.me()) === deskOf(view.me()))
    );
  };

  private schedule() {
    const { clock } = this.parts.ports;
    this.cancelPoll?.();
    this.cancelSend?.();
    if (!this.isLive()) {
      return;
    }
    this.cancelPoll = clock.after(
      this.lastPull === 'unreachable' ? POLL_UNREACHABLE_MS : POLL_MS,
      this.run,
    );
    // A quiet item counts no attempts, so it would be tried without a pause. It waits for the poll.
    const due = this.nextDue(entry => !isQuiet(entry));
    if (due < Infinity) {
      this.cancelSend = clock.after(Math.max(0, due - clock.now()), this.run);
    }
  }

  private nextDue(counts: (entry: Entry) => boolean) {
    let next = Infinity;
    for (const { entry, due } of this.sender.line()) {
      next = counts(entry) ? Math.min(next, due) : next;
    }
    return next;
  }

  private networkChanged() {
    this.unwatch?.();
    this.unwatch = undefined;
    if (this.isLive()) {
      this.parts.queue.revive(isStalled);
      this.downloads.forgive();
      this.unwatch = this.parts.api.watch(this.run);
    }
    this.publish();
    void this.run();
  }

  private endHolds() {
    const { queue } = this.parts;
    for (const { id, problem } of queue.entries) {
      // Infinity marks an entry that is not saved yet.
      if (!problem && queue.notBefore.get(id) !== Infinity) {
        queue.notBefore.delete(id);
      }
    }
  }

  private signOut(error: SignedOutError) {
    if (!this.stopped) {
      this.stop();
      this.onSignedOut(error);
    }
  }

  private readonly isLive = () =>
    !this.stopped && this.parts.ports.connected.current();

  private readonly publish = () =>
    this.summary.set(summarise(this.parts, this.lastPull));
}
