import { SignedOutError, UnreachableError } from '../api/SyncApi';
import { shownTo } from '../domain/desk';
import { isAlike } from '../repositories/change';
import { createSignal } from '../services/createSignal';
import { DiskFullError } from '../services/ports';
import { coalesce } from './coalesce';
import { ARCHIVE_BUDGET, evict } from './evict';
import { allWants, waitingDocuments, wantsOf, type Want } from './fileUse';
import { steadySignal } from './steadySignal';
import type { SyncParts } from './SyncParts';
import { RETRY_MS } from './timing';

const RANGE_BYTES = 2 * 1024 * 1024;
const LONGEST_PAUSE_MS = 30 * 60 * 1000;

export interface Readiness {
  /** The waiting documents that open offline, with all their media. */
  ready: number;
  total: number;
  /** Whether it is lack of room that keeps the rest away. */
  diskFull: boolean;
}

/** Fetches files ahead of need and on demand, and keeps the spare ones within their budget. */
export class Downloads {
  readonly readiness = steadySignal<Readiness>(
    { ready: 0, total: 0, diskFull: false },
    isAlike,
  );
  readonly savesWithoutRoom = createSignal(0);
  private readonly running = new Map<string, Promise<boolean>>();
  private readonly failures = new Map<string, { count: number; at: number }>();
  private readonly lastUse = new Map<string, string>();
  private diskFull = false;
  private unreachable = false;
  private stopped = false;
  /** Whether the records have changed since the list of wants was made. */
  private outdated = false;

  /** Once for a burst of changes, and after the screen has had them. */
  private readonly recount = coalesce(async () => this.count());

  constructor(
    private readonly parts: SyncParts,
    private readonly onSignedOut: (error: SignedOutError) => void,
  ) {
    parts.files.subscribe(this.recount);
    parts.view.subscribe(() => {
      this.outdated = true;
      void this.recount();
    });
    this.count();
  }

  stop() {
    this.stopped = true;
  }

  /** Downloads what waiting work needs. Never rejects. */
  readonly prefetch = coalesce(async () => {
    this.unreachable = false;
    this.outdated = true;
    let wants: Want[] = [];
    while (this.canFetch() && !this.unreachable) {
      if (this.outdated) {
        this.outdated = false;
        wants = allWants(this.parts).reverse();
      }
      const want = wants.pop();
      if (!want) {
        break;
      }
      if (!this.parts.files.find(want.hash) && this.isDue(want)) {
        // What the user has asked for goes first.
        await Promise.all(this.running.values());
        if (!(await this.fetch(want)) && this.diskFull) {
          break;
        }
      }
    }
    await evict(this.parts, ARCHIVE_BUDGET, this.lastUse).catch(() => {});
  });

  /** Forgets earlier failures, for when the network returns or the user asks to try again. */
  forgive() {
    this.failures.clear();
  }

  touch(hash: string) {
    this.lastUse.set(hash, new Date(this.parts.bookmark.now()).toISOString());
  }

  /** Resolves to whether the file is now on the device. */
  async fetch(want: Want): Promise<boolean> {
    const { hash } = want;
    if (this.parts.files.find(hash)) {
      return true;
    }
    if (!this.canFetch()) {
      return false;
    }
    const download =
      this.running.get(hash) ??
      this.attempt(want).finally(() => this.running.delete(hash));
    this.running.set(hash, download);
    return download;
  }

  /** Runs a write, and if the disk is full runs it once more without the spare files. */
  async withRoom<T>(write: () => Promise<T>): Promise<T> {
    try {
      return await write();
    } catch (error) {
      const before = this.parts.files.all().length;
      if (error instanceof DiskFullError) {
        await evict(this.parts, { bytes: 0, files: 0 }, this.lastUse);
      }
      if (this.parts.files.all().length >= before) {
        throw error;
      }
      return write();
    }
  }

  /** As `withRoom`, for a write that the user is waiting for and must hear about. */
  save<T>(write: () => Promise<T>): Promise<T> {
    return this.withRoom(write).catch(error => {
      if (error instanceof DiskFullError) {
        this.savesWithoutRoom.set(this.savesWithoutRoom.current() + 1);
      }
      throw error;
    });
  }

  private canFetch() {
    return !this.stopped && this.parts.ports.connected.current();
  }

  private isDue({ hash }: Want) {
    const failure = this.failures.get(hash);
    if (!failure) {
      return true;
    }
    const pause = RETRY_MS[failure.count - 1] ?? LONGEST_PAUSE_MS;
    return this.parts.ports.clock.now() >= failure.at + pause;
  }

  private async attempt(want: Want) {
    try {
      await this.withRoom(() => this.download(want));
      this.diskFull = false;
      return true;
    } catch (error) {
      this.diskFull = error instanceof DiskFullError;
      this.unreachable = error instanceof UnreachableError;
      if (error instanceof SignedOutError) {
        this.onSignedOut(error);
      } else {
        // It waits its turn, so that one bad file does not hold up the rest.
        // A poor network is not the file's fault, so that pause stays short.

        const count = (this.failures.get(want.hash)?.count ?? 0) + 1;
        this.failures.set(want.hash, {
          count: this.unreachable ? Math.min(count, 2) : count,
          at: this.parts.ports.clock.now(),
        });
      }
      return false;
    } finally {
      void this.recount();
    }
  }

  private async download({ hash, fileKey }: Want) {
    const { api, files, view } = this.parts;
    const { managerId } = view.me();
    if (fileKey) {
      await files.write(hash, 'application/pdf', async append => {
        for (let start = 0, size = 1; start < size;) {
          const range = { start, end: start + RANGE_BYTES };
          const part = await api.download(fileKey, range);
          await append(part.bytes);
          size = part.bytes.length > 0 ? part.size : 0;
          start += part.bytes.length;
        }
      });
    } else {
      const { bytes, type } = await api.downloadMedia(hash);
      await files.write(hash, type, append => append(bytes));
    }
    // The assistant was linked to another manager while it was on its way.
    if (view.me().managerId !== managerId) {
      await files.remove(hash);
    }
  }

  private count() {
    const { view, files } = this.parts;
    const documents = waitingDocuments(this.parts).filter(
      shownTo(view, view.me()),
    );
    const ready = documents.filter(document =>
      wantsOf(this.parts, document).every(({ hash }) => files.find(hash)),
    ).length;
    this.readiness.set({
      ready,
      total: documents.length,
      diskFull: this.diskFull && ready < documents.length,
    });
  }
}
