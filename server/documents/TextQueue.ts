import type { FileText } from '../../src/domain/wire';
import type { Tables } from '../database/tables';
import type { Organisation } from '../organisation';

/** A server that dies holds its file no longer than this. */
export const LEASE_MS = 15_000;
const TICK_MS = LEASE_MS / 3;
const MAX_ATTEMPTS = 3;
const NEVER = Number.MAX_SAFE_INTEGER;

type ReadText = (pdf: Uint8Array, signal: AbortSignal) => Promise<FileText>;

type Job = Tables['texts'];

/** Has each new file's text read, one at a time. The jobs are rows, so servers share them and a restart loses none. */
export class TextQueue {
  private readonly stopping = new AbortController();
  private readonly ticker = setInterval(() => this.wake(), TICK_MS);
  private running?: Promise<void>;
  private due = false;

  constructor(
    private readonly org: Organisation,
    private readonly readText: ReadText,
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

  private async work({ key, attempts, leaseEnd }: Job) {
    const { signal } = this.stopping;
    const renewal = setInterval(() => {
      const renewed = { leaseEnd: this.org.now() + LEASE_MS };
      this.update(key, renewed).catch(this.onError);
    }, TICK_MS);
    let fetched = false;
    try {
      const pdf = await this.fetch(key);
      fetched = true;
      const text =
        attempts < MAX_ATTEMPTS
          ? await this.readText(pdf, signal)
          : { pages: [] };
      await this.update(key, { body: JSON.stringify(text), leaseEnd: NEVER });
    } catch (error) {
      // Neither a stop nor storage that is down is the file's fault.
      if (signal.aborted) {
        await this.update(key, { attempts, leaseEnd });
        return;
      }
      this.onError(error);
      if (!fetched) {
        await this.update(key, { attempts });
      }
    } finally {
      clearInterval(renewal);
    }
  }

  /** Fills one buffer: joining chunks would hold a large file several times over. */
  private async fetch(key: string) {
    const { size } = await this.org.db
      .selectFrom('blobs')
      .select('size')
      .where('key', '=', key)
      .executeTakeFirstOrThrow();
    const pdf = Buffer.alloc(size);
    let filled = 0;
    for await (const chunk of await this.org.blobs.read(key)) {
      filled += (chunk as Buffer).copy(pdf, filled);
    }
    return pdf;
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
