import { Buffer } from 'node:buffer';

export const ADTS_FRAME_MS = (1024 * 1000) / 44100;
export const ADTS_FRAME_BYTES = 186;

/** Mono AAC frames at 44.1 kHz and about 64 kbit/s, with real headers round filler. */
export function adtsFrames(ms: number, filler = 0): Buffer {
  const size = ADTS_FRAME_BYTES;
  const frame = Buffer.alloc(size, filler);
  frame.set([0xff, 0xf1, 0x50, 0x40, size >> 3, ((size & 7) << 5) | 31, 0xfc]);
  return Buffer.alloc(Math.floor(ms / ADTS_FRAME_MS) * size, frame);
}
