import { sql } from 'kysely';
import { callerOfSession, type Caller } from '../accounts/callers';
import { prepared } from '../database/prepared';
import { audiencesWith, userAudience } from '../ledger/audiences';
import { headOf, type Head } from '../ledger/head';
import type { Organisation } from '../organisation';

const RETRY_MS = 1000;

export interface Watcher {
  pullNow(): void;
  end(): void;
}

/** Who has news, and which users' own records are among it. */
const newsAfter = prepared((db, seq: number) =>
  db
    .selectFrom('feed')
    .select([
      'audience',
      sql<string | null>`case when entity = 'user' then id end`.as('userId'),
    ])
    .where('seq', '>', seq),
);

/** Tells connected devices when there is something for them, whichever process wrote it. */
export class ChangeHub {
  private readonly watchers = new Map<Watcher, Caller>();
  private readonly byAudience = new Map<string, Set<Watcher>>();
  private seen: Head = { epoch: '', seq: 0 };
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
    this.seen = await headOf(this.org.db);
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
    this.add(watcher, caller);
    // Covers whatever changed between the device's last pull and now.
    watcher.pullNow();
    return () => this.remove(watcher);
  }

  private add(watcher: Watcher, caller: Caller) {
    this.watchers.set(watcher, caller);
    for (const audience of audiencesWith(caller.user)) {
      this.byAudience.set(audience, this.hearing(audience).add(watcher));
    }
  }

  private remove(watcher: Watcher) {
    const caller = this.watchers.get(watcher);
    this.watchers.delete(watcher);
    for (const audience of caller ? audiencesWith(caller.user) : []) {
      this.hearing(audience).delete(watcher);
    }
  }

  private hearing(audience: string) {
    return this.byAudience.get(audience) ?? new Set();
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

  private async spread() {
    const head = await headOf(this.org.db);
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
    const news = await newsAfter(this.org.db, this.seen.seq);
    const within = (audiences: string[]) =>
      restored
        ? [...this.watchers.keys()]
        : [...new Set(audiences)].flatMap(name => [...this.hearing(name)]);
    // Their desk may have changed, or their session ended. A pull tells them either.
    const moved = within(
      news.flatMap(({ userId }) => (userId ? [userAudience(userId)] : [])),
    );
    const told = within(news.map(({ audience }) => audience));
    new Set([...moved, ...told]).forEach(watcher => watcher.pullNow());
    for (const watcher of moved) {
      await this.recheck(watcher);
    }
  }

  private async recheck(watcher: Watcher) {
    const sessionId = this.watchers.get(watcher)?.sessionId ?? '';
    const caller = await callerOfSession(this.org, sessionId);
    if (!caller) {
      watcher.end();
    } else if (this.watchers.has(watcher)) {
      this.remove(watcher);
      this.add(watcher, caller);
    }
  }
}
