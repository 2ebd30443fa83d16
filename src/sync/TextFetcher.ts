import { HttpError, BadReplyError, type SyncApi } from '../api/SyncApi';
import type { Indexer } from '../projections/search/Indexer';
import type { Filter } from '../projections/search/store/entry';
import type { PageTexts } from '../repositories/PageTexts';
import type { RecordView } from '../repositories/RecordView';
import type { Clock } from '../services/ports';

export interface TextFetcherParts {
  api: Pick<SyncApi, 'fileText'>;
  records: RecordView;
  texts: PageTexts;
  indexer: Indexer;
  clock: Clock;
  isOnline(): boolean;
}

const WITHOUT_TEXT: Filter = {
  accepts: facets => facets.kind === 'document' && !facets.hasText,
};

const AT_ONCE = 4;
/** Texts are indexed a round at a time, so that fetching cannot run far ahead. */
const ROUND = 40;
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

  /** Resolves to whether any text arrived. */
  private async fetchRound() {
    const { indexer, clock } = this.parts;
    const { index, failed } = indexer.state.current();
    if (!index || failed) {
      return false;
    }
    const lacking = index.list(WITHOUT_TEXT, this.waiting.size + ROUND);
    const listed = new Set(lacking);
    this.waiting.forEach((_, id) => listed.has(id) || this.waiting.delete(id));
    // Each kind has its own share: a new document's text must not wait behind a whole archive.
    const again = [...this.waiting]
      .filter(([, { until }]) => until <= clock.now())
      .sort(([, a], [, b]) => a.wait - b.wait)
      .map(([id]) => id);
    const unasked = lacking.filter(id => !this.waiting.has(id));
    const due = [...again.slice(0, ROUND), ...unasked.slice(0, ROUND)];
    let arrived = false;
    for (let at = 0; at < due.length && !this.isStopped; at += AT_ONCE) {
      const some = await Promise.all(
        due.slice(at, at + AT_ONCE).map(id => this.fetchOne(id)),
      );
      arrived ||= some.includes(true);
    }
    return arrived;
  }

  private async fetchOne(id: string) {
    const { api, records, texts, indexer, clock } = this.parts;
    if (!indexer.backlog.isWhole(id)) {
      await records.openArchive();
    }
    const document = records.get('document', id);
    const text =
      document && (await api.fileText(document.fileKey).catch(asNotYet));
    const wait = Math.min(
      LONGEST_WAIT_MS,
      (this.waiting.get(id)?.wait ?? 0) * 1.5 || FIRST_WAIT_MS,
    );
    this.waiting.set(id, { wait, until: clock.now() + wait });
    if (!text) {
      return false;
    }
    await texts.save(id, text.pages);
    indexer.backlog.addText(id);
    return true;
  }
}

/** A refusal concerns one file, and must not hold back the others. */
function asNotYet(error: unknown): null {
  if (error instanceof HttpError || error instanceof BadReplyError) {
    return null;
  }
  throw error;
}
