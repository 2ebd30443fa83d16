import { HttpError, SignedOutError, UnreachableError } from '../api/SyncApi';
import { mediaKeysOf } from '../domain/media';
import type { Entry, Problem } from '../repositories/outboxFile';
import {
  hasFailed,
  heldBack,
  isQuiet,
  isRefused,
  isStalled,
  overtakenBy,
} from './entries';
import type { SyncParts } from './SyncParts';
import { RETRY_MS } from './timing';

/** Statuses below 500 that are about the moment, not about the item. */
const PASSING = [401, 408, 429];

export function problemOf(error: unknown): Problem {
  if (error instanceof UnreachableError) {
    return { kind: 'unreachable' };
  }
  return error instanceof HttpError &&
    error.status >= 400 &&
    error.status < 500 &&
    !PASSING.includes(error.status)
    ? { kind: 'refused', code: error.body.error, message: error.message }
    : { kind: 'failing' };
}

/** Sends the outbox in order, each item after its media. */
export class Sender {
  /** Spares a second upload when only the push has to be repeated. */
  private readonly uploaded = new Set<string>();

  constructor(
    private readonly parts: SyncParts,
    private readonly mayGoOn: () => boolean,
  ) {}

  /** The entries that can go, in order, each with the time from which it can. */
  *line(): Generator<{ entry: Entry; due: number }> {
    const { queue } = this.parts;
    const unsent = queue.unsent();
    const dueOf = (entry: Entry) =>
      hasFailed(entry) ? Infinity : (queue.notBefore.get(entry.id) ?? 0);
    const blocked = unsent.some(isRefused) ? heldBack(unsent) : undefined;
    let earliest = Math.max(0, ...unsent.filter(isStalled).map(dueOf));
    for (const entry of unsent) {
      if (!blocked?.has(entry)) {
        const due = Math.max(earliest, dueOf(entry));
        earliest = isRefused(entry) ? earliest : due;
        yield { entry, due };
      }
    }
  }

  /** Resolves to whether the server answered any item, and so has news to pull. */
  async sendDue(): Promise<boolean> {
    let answered = false;
    let entry = this.next();
    if (!entry) {
      return false;
    }
    try {
      for (; entry && this.mayGoOn(); entry = this.next()) {
        const problem = await this.attempt(entry);
        if (problem?.kind === 'refused') {
          this.refused(entry, problem);
        } else if (problem) {
          await this.stall(problem);
          break;
        }
        answered = true;
      }
    } finally {
      await this.parts.queue.endRound();
    }
    return answered;
  }

  /** Counts a failure of the server or the network against the first action that was due. */
  async stall(problem: Problem) {
    const entry = this.due().find(other => !isQuiet(other));
    if (entry && this.parts.ports.connected.current()) {
      this.countAttempt(entry, problem);
      await this.parts.queue.saveIfPossible();
    }
  }

  hasDue() {
    return !!this.next();
  }

  private due() {
    const now = this.parts.ports.clock.now();
    return [...this.line()].flatMap(({ entry, due }) =>
      due <= now ? entry : [],
    );
  }

  private next() {
    const now = this.parts.ports.clock.now();
    for (const { entry, due } of this.line()) {
      if (due <= now) {
        return entry;
      }
    }
  }

  private async attempt(entry: Entry): Promise<Problem | undefined> {
    const { api, queue, files, erasures } = this.parts;
    const media = mediaKeysOf(entry.payload);
    const isIt = ({ id }: Entry) => id === entry.id;
    try {
      await this.upload(media, !!entry.resent);
      // During the upload it may have been undone, or the workspace closed.
      if (!queue.find(entry.id) || !this.mayGoOn()) {
        return;
      }
      await queue.markTried(entry, () => this.due());
      await api.push(entry);
    } catch (error) {
      if (error instanceof SignedOutError) {
        throw error;
      }
      if (!(error instanceof HttpError) || error.status !== 409) {
        return problemOf(error);
      }
      if (entry.entity !== 'decision') {
        return problemOf(error);
      }
      queue.report(overtakenBy(entry, entry.about, error.body.processed));
      queue.remove(isIt);
      return;
    }
    if (entry.closes) {
      queue.closed.add(entry.closes);
    }
    if (entry.op === 'delete') {
      // A full disk must not stop the sending.
      await erasures.add(entry).catch(() => {});
    }
    queue.notBefore.delete(entry.id);
    queue.note(isIt, { stage: 'accepted', attempts: 0, problem: undefined });
    // If this cannot be saved, the media only stays on the device for longer.
    await files.release(media).catch(() => {});
  }

  /** Media that this device lacks came from the server, so it is already there. */
  private async upload(media: readonly string[], again: boolean) {
    const { api, files } = this.parts;
    for (const hash of media) {
      const file = files.find(hash);
      if (file && (again || !this.uploaded.has(hash))) {
        await api.uploadMedia(await files.read(hash), file.type);
        this.uploaded.add(hash);
      }
    }
  }

  private refused(entry: Entry, problem: Problem) {
    mediaKeysOf(entry.payload).forEach(hash => this.uploaded.delete(hash));
    if (isQuiet(entry)) {
      this.parts.queue.remove(({ id }) => id === entry.id);
    } else {
      this.countAttempt(entry, problem);
    }
  }

  private countAttempt({ id, attempts }: Entry, problem: Problem) {
    const { queue, ports } = this.parts;
    queue.notBefore.set(id, ports.clock.now() + (RETRY_MS[attempts] ?? 0));
    queue.note(entry => entry.id === id, { attempts: attempts + 1, problem });
  }
}
