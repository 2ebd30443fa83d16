import { LIMITS } from '../../domain/limits';
import {
  levelOf,
  peaksOf,
  type Clip,
  type Take,
} from '../../domain/voice/clip';
import {
  MicrophoneDeniedError,
  type Capture,
  type Microphone,
  type Tick,
} from '../../services/audio/audioPorts';
import { createSignal } from '../../services/createSignal';
import { createTurns } from '../../services/inTurn';
import type { Workspace } from '../Workspace';
import { takeTheFloor } from './takeTheFloor';

/** Why a recording ended, or never began, other than by the user's wish. */
export type DictationNote =
  'capped' | 'interrupted' | 'denied' | 'failed' | 'empty' | 'notSaved';

export interface DictationState {
  phase: 'idle' | 'starting' | 'recording' | 'paused' | 'saving';
  ms: number;
  /** The latest loudness readings, for the live waveform. */
  levels: readonly number[];
  note?: DictationNote;
}

export interface DictationListener {
  onStart?(): void;
  /**
   * What has been said so far, already saved, so that a kill loses only the last moments. `null`
   * takes it back when the user discards the recording.
   */
  onProgress?(clip: Clip | null): unknown;
  onDiscard?(): void;
  onClip(clip: Clip): unknown;
}

const STORED_PEAKS = 64;
const LIVE_LEVELS = 80;
const SHORTEST_MS = 300;
const WATCH_MS = 1000;
/** Each safety copy rewrites the whole clip, so they come less often as it grows. */
const nextCopyAfter = (ms: number) => ms + Math.min(15_000, 3000 + ms / 10);

/** Records one clip at a time, and keeps what was said however the recording ends. */
export class Dictation {
  readonly state = createSignal<DictationState>({
    phase: 'idle',
    ms: 0,
    levels: [],
  });
  private readonly inTurn = createTurns();
  private capture?: Capture;
  private levels: number[] = [];
  private copyDueAt = 0;
  private copy?: Clip;
  private unsaved?: Take;
  private stopWatching = () => {};

  constructor(
    private readonly workspace: Workspace,
    private readonly microphone: Microphone,
    private readonly listener: DictationListener,
  ) {}

  start = () =>
    this.inTurn(async () => {
      if (this.capture) {
        return;
      }
      this.levels = [];
      this.copyDueAt = nextCopyAfter(0);
      this.copy = this.unsaved = undefined;
      this.state.set({ phase: 'starting', ms: 0, levels: [] });
      try {
        await takeTheFloor(this.workspace, this.hush);
        this.capture = await this.microphone.record(this.onTick);
      } catch (error) {
        const denied = error instanceof MicrophoneDeniedError;
        return this.show({ phase: 'idle', note: denied ? 'denied' : 'failed' });
      }
      this.listener.onStart?.();
      this.show({ phase: 'recording' });
      this.watch();
    });

  pause = () =>
    this.steer('recording', async capture => {
      this.stopWatching();
      await capture.pause();
      this.show({ phase: 'paused' });
      await this.saveCopy();
    });

  resume = () =>
    this.steer('paused', async capture => {
      await capture.resume();
      this.show({ phase: 'recording' });
      this.watch();
    });

  /** Ends the recording and keeps it. Resolves to `false` if something said could not be saved. */
  stop = () => this.inTurn(() => this.finish());

  discard = () =>
    this.inTurn(async () => {
      const wasRunning = this.capture ?? this.unsaved;
      await this.release();
      this.unsaved = undefined;
      this.show({ phase: 'idle', note: undefined });
      if (wasRunning) {
        await this.listener.onProgress?.(null);
        await this.replaceCopy(undefined);
      }
      this.listener.onDiscard?.();
    });

  /** Android's permission prompt sends the app to the background before there is anything to stop. */
  private hush = async () =>
    this.state.current().phase === 'starting' ||
    this.inTurn(() => this.finish('interrupted'));

  private onTick = ({ ms, decibels }: Tick) => {
    if (this.state.current().phase !== 'recording') {
      return;
    }
    this.levels.push(levelOf(decibels));
    this.show({
      ms: Math.min(ms, LIMITS.audioMs),
      levels: this.levels.slice(-LIVE_LEVELS),
    });
    if (ms >= LIMITS.audioMs) {
      void this.inTurn(() => this.finish('capped'));
    } else if (ms >= this.copyDueAt) {
      this.copyDueAt = nextCopyAfter(ms);
      void this.inTurn(() => this.saveCopy());
    }
  };

  /** A call on iOS gives no event: the ticks just stop. One silent spell may only be a busy thread. */
  private watch(silentSpells = 0) {
    const heard = this.levels.length;
    this.stopWatching = this.workspace.ports.clock.after(WATCH_MS, () => {
      const silent = this.levels.length === heard ? silentSpells + 1 : 0;
      if (silent < 2) {
        this.watch(silent);
      } else {
        void this.hush();
      }
    });
  }

  private steer(
    from: DictationState['phase'],
    change: (capture: Capture) => Promise<void>,
  ) {
    return this.inTurn(async () => {
      if (this.capture && this.state.current().phase === from) {
        await change(this.capture).catch(() => this.finish('interrupted'));
      }
    });
  }

  private async saveCopy() {
    if (!this.capture || !this.listener.onProgress) {
      return;
    }
    try {
      const take = await this.capture.soFar();
      if (take.ms >= SHORTEST_MS) {
        const clip = await this.save(take);
        await this.listener.onProgress(clip);
        await this.replaceCopy(clip);
      }
    } catch {
      // The recording goes on, and a failure to save it at its end is shown.
    }
  }

  private async finish(note?: DictationNote): Promise<boolean> {
    if (!this.capture && !this.unsaved) {
      return true;
    }
    this.show({ phase: 'saving' });
    const take = (await this.release()) ?? this.unsaved;
    this.unsaved = take && take.ms >= SHORTEST_MS ? take : undefined;
    try {
      const clip = this.unsaved ? await this.save(this.unsaved) : this.copy;
      if (clip) {
        await this.listener.onClip(clip);
        await this.replaceCopy(clip);
      }
      this.unsaved = undefined;
      this.show({ phase: 'idle', note: clip ? note : 'empty' });
      return true;
    } catch {
      this.show({ phase: 'idle', note: 'notSaved' });
      return false;
    }
  }

  private async release(): Promise<Take | undefined> {
    const { capture } = this;
    this.capture = undefined;
    this.stopWatching();
    return capture?.stop().catch(() => undefined);
  }

  private async save({ bytes, type, ms }: Take): Promise<Clip> {
    return {
      audioKey: await this.workspace.files.saveMedia(bytes, type),
      audioInfo: { ms, type, peaks: peaksOf(this.levels, STORED_PEAKS) },
    };
  }

  private async replaceCopy(clip: Clip | undefined) {
    const old = this.copy?.audioKey;
    this.copy = clip;
    if (old && old !== clip?.audioKey) {
      await this.workspace.files.releaseMedia(old);
    }
  }

  private show(changes: Partial<DictationState>) {
    this.state.set({ ...this.state.current(), ...changes });
  }
}
