import { LIMITS } from '../limits';
import type { Take } from './clip';

/** Enough for clear speech. Five minutes come to 9.6 MB. */
export const WAV_RATE = 16000;

const HEADER_BYTES = 44;

/** Mono samples from -1 to 1 at `WAV_RATE`, as 16-bit WAV, up to the time limit. */
export function takeOfSamples(samples: Float32Array): Take {
  const count = Math.min(samples.length, (LIMITS.audioMs / 1000) * WAV_RATE);
  const bytes = new Uint8Array(HEADER_BYTES + 2 * count);
  const view = new DataView(bytes.buffer);
  const label = (at: number, text: string) =>
    bytes.set(
      Array.from(text, letter => letter.charCodeAt(0)),
      at,
    );
  label(0, 'RIFF');
  view.setUint32(4, bytes.length - 8, true);
  label(8, 'WAVEfmt ');
  view.setUint32(16, 16, true);
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // channels
  view.setUint32(24, WAV_RATE, true);
  view.setUint32(28, 2 * WAV_RATE, true); // bytes a second
  view.setUint16(32, 2, true); // bytes a sample
  view.setUint16(34, 16, true); // bits a sample
  label(36, 'data');
  view.setUint32(40, 2 * count, true);
  for (let index = 0; index < count; index++) {
    const sample = Math.max(-1, Math.min(1, samples[index]!));
    view.setInt16(HEADER_BYTES + 2 * index, Math.round(sample * 0x7fff), true);
  }
  return {
    bytes,
    type: 'audio/wav',
    ms: Math.round((count / WAV_RATE) * 1000),
  };
}
