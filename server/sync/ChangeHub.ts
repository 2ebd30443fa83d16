import { callerOfSession, type Caller } from '../accounts/callers';
import { audiencesWith } from '../ledger/audiences';
import type { Organisation } from '../organisation';

const RETRY_MS = 1000;

export interface Watcher {
  pullNow(): void;
  end(): void;
}

const interestOf = ({ user, sessionId }: Caller) => ({
  userId: user.id,
  sessionId,
  hears: audiencesWith(user),
});
type Interest = ReturnType<typeof interestOf>;

/** Tells connected devices when there is something for them, whichever process wrote it. */
export class ChangeHub {
  private readonly watchers = new Map<Watcher, Interest>();
  private seen: Caller['head'] = { epoch: '', seq: 0 };
  private running?: Promise<void>;
  private due = false;
  private retry?: NodeJS.Timeout;

  constructor(
    private readonly org: Organisation,
    private readonly onNews: () => void,
    private readonly onError: (error: unknown) => void,
  ) {}

  /** Resolves to the way to stop. */
  async start(): Promise<() => Promise<void>> {
    this.seen = await this.head();
    this.org.ledger.on('commit', this.wake);
    const stopListening = await this.org.database.listen(this.wake);
    return async () => {
      this.org.ledger.off('commit', this.wake);
      await stopListening();
      await this.running;
      clearTimeout(this.retry);
    };
  }

  watch(caller: Caller, watcher: Watcher): () => void {
    this.watchers.set(watcher, interestOf(caller));
    // Covers whatever changed between the device's last pull and now.
    watcher.pullNow();
    return () => this.watchers.delete(watcher);
  }

  private readonly wake = () => {
    this.due = true;
    this.running ??= this.run();
  };

  private async run() {
    while (this.due) {
      this.due = false;
      await this.spread().catch(error => {
        this.onError(error);
        clearTimeout(this.retry);
        this.retry = setTimeout(this.wake, RETRY_MS);
      });
    }
    this.running = undefined;
  }

  private head() {
    return this.org.db
      .selectFrom('head')
      .select(['epoch', 'seq'])
      .executeTakeFirstOrThrow();
  }

  private async spread() {
    const head = await this.head();
    const restored = head.epoch !== this.seen.epoch;
    if (!restored && head.seq === this.seen.seq) {
      return;
    }
    this.onNews();
    if (this.watchers.size > 0) {
      await this.tellWatchers(restored);
    }
    this.seen = head;
  }

  private async tellWatchers(restored: boolean) {
    const news = await this.org.db
      .selectFrom('feed')
      .select(['audience', 'entity', 'id'])
      .where('seq', '>', this.seen.seq)
      .execute();
    const audiences = new Set(news.map(({ audience }) => audience));
    const users = new Set(
      news.filter(({ entity }) => entity === 'user').map(({ id }) => id),
    );
    for (const [watcher, { userId, sessionId, hears }] of this.watchers) {
      if (restored || users.has(userId)) {
        // Their desk may have changed, or their session ended. A pull tells them either.
        watcher.pullNow();
        const caller = await callerOfSession(this.org, sessionId);
        if (!caller) {
          watcher.end();
        } else if (this.watchers.has(watcher)) {
          this.watchers.set(watcher, interestOf(caller));
        }
      } else if (hears.some(name => audiences.has(name))) {
        watcher.pullNow();
      }
    }
  }
}
