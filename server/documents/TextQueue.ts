import type { Tables } from '../database/tables';
import type { Organisation } from '../organisation';
import type { Recognised, TextReader } from '../text/TextReader';

/** A server that dies holds its file no longer than this. */
export const LEASE_MS = 15_000;
const TICK_MS = LEASE_MS / 3;
const MAX_ATTEMPTS = 3;
const NEVER = Number.MAX_SAFE_INTEGER;

type Job = Tables['texts'];

/** Has each new file's text read, one at a time. The jobs are rows, so servers share them and a restart loses none. */
export class TextQueue {
  private readonly stopping = new AbortController();
  private readonly ticker = setInterval(() => this.wake(), TICK_MS);
  private running?: Promise<void>;
  private due = false;

  constructor(
    private readonly org: Organisation,
    private readonly readText: TextReader['read'],
    private readonly onError: (error: unknown) => void,
  ) {}

  /** Resolves once there is nothing more to do for now. */
  wake(): Promise<void> {
    this.due = true;
    return (this.running ??= this.run());
  }

  async stop(): Promise<void> {
    clearInterval(this.ticker);
    this.stopping.abort();
    await this.running;
  }

  private async run() {
    while (this.due) {
      this.due = false;
      await this.drain().catch(this.onError);
    }
    this.running = undefined;
  }

  private async drain() {
    const { db, now } = this.org;
    while (!this.stopping.signal.aborted) {
      const job = await db
        .selectFrom('texts')
        .selectAll()
        .where('leaseEnd', '<=', now())
        .orderBy('leaseEnd')
        .limit(1)
        .executeTakeFirst();
      if (!job) {
        return;
      }
      // Counted before the work, so that a file which kills the server is given up in the end.
      const claimed = await db
        .updateTable('texts')
        .set({ attempts: job.attempts + 1, leaseEnd: now() + LEASE_MS })
        .where(where => where.and({ key: job.key, leaseEnd: job.leaseEnd }))
        .returning('key')
        .executeTakeFirst();
      if (claimed) {
        await this.work(job);
      }
    }
  }

  private async work(job: Job) {
    const { key, attempts, leaseEnd } = job;
    const { signal } = this.stopping;
    const recognised: Recognised = JSON.parse(job.recognised ?? '{}');
    const pagesBefore = Object.keys(recognised).length;
    const keep = (fields: Partial<Job>) =>
      this.update(key, {
        ...fields,
        // Only attempts that get no further count, or a long scan would be lost to other crashes.
        ...(Object.keys(recognised).length > pagesBefore && { attempts: 0 }),
        recognised: JSON.stringify(recognised),
      });
    const renewal = setInterval(
      () => keep({ leaseEnd: this.org.now() + LEASE_MS }).catch(this.onError),
      TICK_MS,
    );
    let fetched = false;
    try {
      await this.org.blobs.withFile(key, async path => {
        fetched = true;
        const text =
          attempts < MAX_ATTEMPTS
            ? await this.readText(path, signal, recognised)
            : { pages: [] };
        const body = JSON.stringify(text);
        await this.update(key, { body, recognised: null, leaseEnd: NEVER });
      });
    } catch (error) {
      // Neither a stop nor storage that is down is the file's fault.
      if (signal.aborted) {
        await keep({ attempts, leaseEnd });
        return;
      }
      this.onError(error);
      await keep(fetched ? {} : { attempts });
    } finally {
      clearInterval(renewal);
    }
  }

  private update(key: string, fields: Partial<Job>) {
    return this.org.db
      .updateTable('texts')
      .set(fields)
      .where('key', '=', key)
      .where('body', 'is', null)
      .execute();
  }
}
