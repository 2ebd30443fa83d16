import { Buffer } from 'node:buffer';

const ADTS_FRAME_MS = (1024 * 1000) / 44100;
export const ADTS_FRAME_BYTES = 186;

/** Silence as the phones record it: mono AAC at 44.1 kHz, padded to about 64 kbit/s. */
export function adtsFrames(ms: number): Buffer {
  const size = ADTS_FRAME_BYTES;
  const frame = Buffer.alloc(size);
  frame.set([0xff, 0xf1, 0x50, 0x40, size >> 3, ((size & 7) << 5) | 31, 0xfc]);
  frame.set([0x01, 0x18, 0x20, 0x07], 7);
  return Buffer.alloc(Math.floor(ms / ADTS_FRAME_MS) * size, frame);
}
