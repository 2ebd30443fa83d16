import type { PageTexts } from '../../repositories/PageTexts';
import type { RecordView } from '../../repositories/RecordView';
import { createSignal } from '../../services/createSignal';
import type { Clock, TextStore } from '../../services/ports';
import { Backlog } from './Backlog';
import { digestBatch } from './digestBatch';
import { createPace, type Pace } from '../../repositories/pace';
import { SearchIndex } from './store/SearchIndex';

export interface IndexState {
  /** Absent until its store has opened. A new state means that its answers may have changed. */
  index?: SearchIndex;
  /** Whether some records are still to be read or checked. */
  behind: boolean;
  failed: boolean;
}

export interface IndexerParts {
  records: RecordView;
  texts: PageTexts;
  clock: Clock;
  openStore(): Promise<TextStore>;
  /** Meanwhile only the waiting work is indexed, which leaves time for the pull and the user. */
  isFirstPullRunning(): boolean;
}

/**
 * Once nothing has changed for this long, segments are merged. By then sync has also finished
 * moving old documents to its archive, so the checkpoint is written afresh.
 */
const QUIET_MS = 5000;
const RETRY_MS = 30_000;

/** Keeps the index in step with the records, in the background. */
export class Indexer {
  readonly state = createSignal<IndexState>({ behind: true, failed: false });
  readonly backlog: Backlog;
  private readonly unsubscribe: () => void;
  private index?: SearchIndex;
  private running?: Promise<void>;
  private cancelTimer = () => {};
  private isWanted = false;
  private isQuiet = false;
  private isStopped = false;

  constructor(private readonly parts: IndexerParts) {
    this.backlog = new Backlog(parts.records);
    this.unsubscribe = parts.records.subscribe(changes => {
      this.backlog.note(changes);
      void this.run();
    });
    void this.run();
  }

  /** Resolves once the index has caught up, or failed to. Never rejects. */
  run(): Promise<void> {
    this.isWanted = true;
    return (this.running ??= this.work());
  }

  stop(): void {
    this.isStopped = true;
    this.unsubscribe();
    this.cancelTimer();
  }

  private async work() {
    const { clock } = this.parts;
    const pace = createPace(clock, () => !this.isStopped);
    const isQuiet = this.isQuiet;
    this.isQuiet = false;
    this.cancelTimer();
    try {
      // The change that woke us is drawn first.
      await pace.rest();
      const index = (this.index ??= await this.open());
      if (!this.state.current().index) {
        this.state.set({ index, behind: true, failed: false });
      }
      while (this.isWanted && !this.isStopped) {
        this.isWanted = false;
        await this.catchUp(index, pace);
        while (isQuiet && !this.isWanted && (await index.tidy('idle', pace))) {}
      }
      if (!isQuiet && !this.isStopped) {
        this.cancelTimer = clock.after(QUIET_MS, () => {
          this.isQuiet = true;
          void this.run();
        });
      }
    } catch {
      if (!this.isStopped) {
        this.state.set({ index: this.index, behind: true, failed: true });
        this.cancelTimer = clock.after(RETRY_MS, () => this.run());
      }
    }
    this.running = undefined;
  }

  private async open() {
    const index = new SearchIndex(await this.parts.openStore());
    if (index.checkpoint() === undefined) {
      this.backlog.keptTexts = new Set(await this.parts.texts.list());
    }
    return index;
  }

  private async catchUp(index: SearchIndex, pace: Pace) {
    const { backlog, state } = this;
    while (await backlog.refill(index)) {
      const onlyNews = this.parts.isFirstPullRunning();
      if (onlyNews && !backlog.hasNews()) {
        if (!state.current().behind) {
          state.set({ index, behind: true, failed: false });
        }
        return;
      }
      if (await digestBatch(this.parts, backlog, onlyNews, index, pace)) {
        state.set({
          index,
          behind: state.current().behind || backlog.size() > 0,
          failed: false,
        });
        while (await index.tidy('busy', pace)) {}
      }
    }
    const checkpoint = backlog.checkpoint();
    if (!this.isWanted && checkpoint !== index.checkpoint()) {
      await index.update({ checkpoint }, pace);
    }
    if (!this.isWanted && state.current().behind) {
      state.set({ index, behind: false, failed: false });
    }
  }
}
