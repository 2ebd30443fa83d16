import { LIMITS } from '../limits';
import type { Take } from './clip';

const SAMPLE_RATES = [
  96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025,
  8000, 7350,
];
const HEADER_BYTES = 7;
const SAMPLES_A_BLOCK = 1024;

/**
 * The whole frames of an AAC stream in ADTS, up to the time limit. Each frame stands alone, so a
 * file that is still being written plays up to its last whole frame, as an MP4 would not.
 */
export function takeOfAdts(stream: Uint8Array): Take {
  let end = 0;
  let ms = 0;
  while (end + HEADER_BYTES <= stream.length) {
    const header = stream.subarray(end, end + HEADER_BYTES);
    const [a = 0, b = 0, c = 0, d = 0, e = 0, f = 0, g = 0] = header;
    const rate = SAMPLE_RATES[(c >> 2) & 0xf];
    const size = ((d & 3) << 11) | (e << 3) | (f >> 5);
    if (a !== 0xff || (b & 0xf6) !== 0xf0 || !rate || size < HEADER_BYTES) {
      break;
    }
    const lasts = (((g & 3) + 1) * SAMPLES_A_BLOCK * 1000) / rate;
    if (end + size > stream.length || ms + lasts > LIMITS.audioMs) {
      break;
    }
    end += size;
    ms += lasts;
  }
  return { bytes: stream.slice(0, end), type: 'audio/aac', ms: Math.round(ms) };
}
