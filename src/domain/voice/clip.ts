import type { AudioInfo } from '../records/fields';

/** A saved recording. */
export interface Clip {
  audioKey: string;
  audioInfo: AudioInfo;
}

/** A recording that another client may have sent with no length or waveform. */
export interface PlayableClip {
  audioKey: string;
  audioInfo?: AudioInfo | null;
}

/** A recording's bytes. Phones make AAC and browsers WAV, and every device plays both. */
export interface Take {
  bytes: Uint8Array;
  type: string;
  ms: number;
}

const EXTENSIONS: [at: number, mark: string, extension: string][] = [
  [0, 'RIFF', 'wav'],
  [4, 'ftyp', 'm4a'],
  [0, 'OggS', 'ogg'],
  [0, '\x1a\x45\xdf\xa3', 'webm'],
  [0, 'ID3', 'mp3'],
];

/** Players go by a file's extension, so it is taken from the bytes themselves. */
export const audioExtensionOf = (bytes: Uint8Array): string =>
  EXTENSIONS.find(
    ([at, mark]) =>
      String.fromCharCode(...bytes.subarray(at, at + mark.length)) === mark,
  )?.[2] ?? 'aac';

/** 0:42 */
export function minutesAndSeconds(ms: number): string {
  const seconds = Math.floor(Math.max(0, ms) / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

const QUIET_DB = -50;

/** Loudness from 0 to 100. */
export const levelOf = (decibels: number): number =>
  Math.round(100 * Math.max(0, Math.min(1, 1 - decibels / QUIET_DB))) || 0;

/** Stretches or squeezes levels to `count` bars. */
export function peaksOf(levels: readonly number[], count: number): number[] {
  return Array.from({ length: count }, (_, bar) => {
    const from = Math.floor((bar * levels.length) / count);
    const to = Math.floor(((bar + 1) * levels.length) / count);
    const part = levels.slice(from, Math.max(to, from + 1));
    const sum = part.reduce((total, level) => total + level, 0);
    return Math.round(sum / (part.length || 1));
  });
}
