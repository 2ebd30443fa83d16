import type { PlayableClip } from '../../domain/voice/clip';
import type { Playback, PlaySound } from '../../services/audio/audioPorts';
import { createSignal } from '../../services/createSignal';
import { createTurns } from '../../services/inTurn';
import type { Workspace } from '../Workspace';
import { takeTheFloor } from './takeTheFloor';

const SPEEDS = [1, 1.5, 2];
/** A sound that stops earlier than this before its end was interrupted, and keeps its place. */
const NEAR_END_MS = 1500;

export interface ListeningState {
  phase: 'stopped' | 'loading' | 'playing';
  ms: number;
  lengthMs: number;
  speed: number;
  problem?: 'away' | 'unplayable';
}

/** Plays one clip. A pause lets go of the player, so that no plain copy outlasts the sound. */
export class Listening {
  readonly state;
  private readonly inTurn = createTurns();
  private playback?: Playback;
  private wanted = false;

  constructor(
    private readonly workspace: Workspace,
    private readonly playSound: PlaySound,
    private readonly clip: PlayableClip,
  ) {
    this.state = createSignal<ListeningState>({
      phase: 'stopped',
      ms: 0,
      lengthMs: clip.audioInfo?.ms ?? 0,
      speed: 1,
    });
  }

  play = async () => {
    this.wanted = true;
    this.show({ phase: 'loading', problem: undefined });
    try {
      await takeTheFloor(this.workspace, this.pause);
      const bytes = await this.workspace.files.readMedia(this.clip.audioKey);
      if (!bytes) {
        return this.show({ phase: 'stopped', problem: 'away' });
      }
      await this.inTurn(() => this.begin(bytes));
    } catch {
      this.show({ phase: 'stopped', problem: 'unplayable' });
    }
  };

  pause = () => {
    this.wanted = false;
    return this.inTurn(async () => {
      const { playback } = this;
      this.playback = undefined;
      this.show({ phase: 'stopped' });
      await playback?.stop().catch(() => {});
    });
  };

  seek = (to: number) => {
    const ms = Math.max(0, Math.min(this.state.current().lengthMs, to));
    this.show({ ms });
    return this.steer(playback => playback.seek(ms));
  };

  nextSpeed = () => {
    const speed = SPEEDS[SPEEDS.indexOf(this.state.current().speed) + 1] ?? 1;
    this.show({ speed });
    return this.steer(playback => playback.setSpeed(speed));
  };

  private async begin(bytes: Uint8Array) {
    if (!this.wanted) {
      return;
    }
    const { ms, lengthMs, speed } = this.state.current();
    this.playback ??= await this.playSound(bytes, {
      fromMs: ms < lengthMs ? ms : 0,
      speed,
      onPosition: (at, length) => this.show({ ms: at, lengthMs: length }),
      onEnd: () => this.pause().then(this.rewindIfOver),
    });
    this.show({ phase: 'playing' });
  }

  private rewindIfOver = () => {
    const { ms, lengthMs } = this.state.current();
    if (lengthMs - ms < NEAR_END_MS) {
      this.show({ ms: 0 });
    }
  };

  /** A player that has just ended refuses, and then there is nothing to steer. */
  private steer(change: (playback: Playback) => Promise<void>) {
    return this.inTurn(
      async () => this.playback && change(this.playback).catch(() => {}),
    );
  }

  private show(changes: Partial<ListeningState>) {
    this.state.set({ ...this.state.current(), ...changes });
  }
}
