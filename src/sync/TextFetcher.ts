import { HttpError, BadReplyError, type SyncApi } from '../api/SyncApi';
import { MAX_TEXT_KEYS, type FileTexts } from '../domain/wire';
import type { Indexer } from '../projections/search/Indexer';
import type { Filter } from '../projections/search/store/entry';
import type { PageTexts } from '../repositories/PageTexts';
import type { RecordView } from '../repositories/RecordView';
import type { Clock } from '../services/ports';

export interface TextFetcherParts {
  api: Pick<SyncApi, 'fileTexts'>;
  records: RecordView;
  texts: PageTexts;
  indexer: Indexer;
  clock: Clock;
  isOnline(): boolean;
}

const WITHOUT_TEXT: Filter = {
  accepts: facets => facets.kind === 'document' && !facets.hasText,
};

/** Of a request's files, so many may be ones that were asked for before. */
const MOST_AGAIN = MAX_TEXT_KEYS / 4;
const SAVED_AT_ONCE = 16;
const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 60_000;

/** Brings each document's page text to the device, newest first, as the server finishes reading it. */
export class TextFetcher {
  /** When to ask again for each document that was asked for and still has no text. */
  private readonly waiting = new Map<string, { until: number; wait: number }>();
  private running?: Promise<void>;
  private cancelTimer = () => {};
  private isWanted = false;
  private isStopped = false;

  constructor(private readonly parts: TextFetcherParts) {}

  /** Resolves once nothing more can be fetched for now. Never rejects. */
  run = (): Promise<void> => {
    this.isWanted = true;
    return (this.running ??= this.work());
  };

  stop(): void {
    this.isStopped = true;
    this.cancelTimer();
  }

  private async work() {
    const { clock, indexer, isOnline } = this.parts;
    let retryIn: number | undefined;
    try {
      await indexer.run();
      while (this.isWanted && !this.isStopped && isOnline()) {
        this.isWanted = false;
        this.isWanted = (await this.fetchRound()) || this.isWanted;
        await indexer.run();
      }
      retryIn = this.nextRetry();
    } catch {
      retryIn = LONGEST_WAIT_MS;
    }
    this.running = undefined;
    this.cancelTimer();
    if (retryIn !== undefined && !this.isStopped && isOnline()) {
      this.cancelTimer = clock.after(retryIn, this.run);
    }
  }

  private nextRetry() {
    let soonest = Infinity;
    this.waiting.forEach(({ until }) => (soonest = Math.min(soonest, until)));
    return soonest < Infinity
      ? Math.max(FIRST_WAIT_MS, soonest - this.parts.clock.now())
      : undefined;
  }

  /** One request, whose texts are indexed before the next. Resolves to whether to go straight on. */
  private async fetchRound() {
    const { indexer, clock } = this.parts;
    const { index, failed } = indexer.state.current();
    if (!index || failed) {
      return false;
    }
    const lacking = index.list(WITHOUT_TEXT, this.waiting.size + MAX_TEXT_KEYS);
    const listed = new Set(lacking);
    this.waiting.forEach((_, id) => listed.has(id) || this.waiting.delete(id));
    // Each kind has its own share: a new document's text must not wait behind a whole archive.
    const again = [...this.waiting]
      .filter(([, { until }]) => until <= clock.now())
      .sort(([, a], [, b]) => a.wait - b.wait)
      .map(([id]) => id);
    const unasked = lacking.filter(id => !this.waiting.has(id));
    const due = [...again.slice(0, MOST_AGAIN), ...unasked];
    return due.length > 0 && this.fetch(due.slice(0, MAX_TEXT_KEYS));
  }

  private async fetch(ids: readonly string[]) {
    const { api, records, texts, indexer } = this.parts;
    await records.loadDocuments(ids);
    const keys = ids.map(id => records.get('document', id)?.fileKey);
    const asked = [...new Set(keys.flatMap(key => key ?? []))];
    const reply =
      asked.length > 0
        ? await api.fileTexts(asked).catch(error => allPending(error, asked))
        : { texts: [], pending: [] };
    const pending = new Set([undefined, ...reply.pending]);
    const pagesOf = new Map(
      reply.texts.map(each => [each.fileKey, each.pages]),
    );

    const arrived = ids.flatMap((id, at) => {
      const pages = pagesOf.get(keys[at] ?? '');
      // One that arrived waits too, in case its text cannot be kept.
      if (pages || pending.has(keys[at])) {
        this.putOff(id);
      }
      return pages ? { id, pages } : [];
    });
    while (arrived.length > 0 && !this.isStopped) {
      await Promise.all(
        arrived.splice(0, SAVED_AT_ONCE).map(async ({ id, pages }) => {
          await texts.save(id, pages);
          indexer.backlog.addText(
            id,
            pages.map(({ text }) => text),
          );
        }),
      );
    }
    return reply.texts.length > 0;
  }

  private putOff(id: string) {
    const wait = Math.min(
      LONGEST_WAIT_MS,
      (this.waiting.get(id)?.wait ?? 0) * 1.5 || FIRST_WAIT_MS,
    );
    this.waiting.set(id, { wait, until: this.parts.clock.now() + wait });
  }
}

/** After a refusal the files wait their turn, so that they cannot hold back the others. */
function allPending(error: unknown, pending: string[]): FileTexts {
  if (error instanceof HttpError || error instanceof BadReplyError) {
    return { texts: [], pending };
  }
  throw error;
}
