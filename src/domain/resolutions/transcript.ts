import type { Resolution } from '../records/resolution';

/** Whether it was given only by hand or by voice, and nobody has typed it out yet. */
export const needsTranscript = (resolution: Resolution): boolean =>
  !!(resolution.inkKey ?? resolution.audioKey) &&
  resolution.text.trim() === '' &&
  !resolution.transcript;
