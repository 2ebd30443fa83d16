import type { Take } from '../../domain/voice/clip';

export class MicrophoneDeniedError extends Error {}

export const TICK_MS = 100;

/** Comes every `TICK_MS` while sound is being taken. On iOS a call just ends them; Android records silence. */
export interface Tick {
  ms: number;
  decibels: number;
}

export interface Capture {
  pause(): Promise<void>;
  resume(): Promise<void>;
  /** What has been recorded until now, playable as it is. */
  soFar(): Promise<Take>;
  stop(): Promise<Take>;
}

export interface Microphone {
  /** Whether only the system's settings can now allow it. */
  isDenied(): Promise<boolean>;
  /** Asks for permission if need be. Rejects with `MicrophoneDeniedError` when refused. */
  record(onTick: (tick: Tick) => void): Promise<Capture>;
}

export interface PlayOptions {
  fromMs: number;
  speed: number;
  onPosition(ms: number, lengthMs: number): void;
  /** The sound has stopped by itself: at its end, or wherever a call came. */
  onEnd(): void;
}

export interface Playback {
  seek(ms: number): Promise<void>;
  setSpeed(speed: number): Promise<void>;
  /** Also needed after the end, to let go of the plain copy. */
  stop(): Promise<void>;
}

export type PlaySound = (
  bytes: Uint8Array,
  options: PlayOptions,
) => Promise<Playback>;
