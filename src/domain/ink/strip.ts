import { SHEET } from './sheet';
import { boundsOf, type Stroke } from './stroke';

/** The part of the sheet that the magnified strip shows: one line, with room for its descenders. */
export const STRIP = {
  width: SHEET.width / 3,
  height: SHEET.line * 1.5,
  above: SHEET.line * 0.1,
} as const;

export interface StripPlace {
  x: number;
  line: number;
}

const LAST_X = SHEET.width - STRIP.width;

export const stripAt = (x: number, line: number): StripPlace => ({
  x: Math.max(0, Math.min(LAST_X, x)),
  line: Math.max(0, Math.min(SHEET.maxLines - 1, line)),
});

export const stripTop = ({ line }: StripPlace): number =>
  line * SHEET.line - STRIP.above;

export const nextLine = ({ line }: StripPlace): StripPlace =>
  stripAt(0, line + 1);

/** Half a strip to the right or the left, running on to the line after or before. */
export function stepStrip(place: StripPlace, direction: 1 | -1): StripPlace {
  if (direction > 0 && place.x >= LAST_X) {
    return nextLine(place);
  }
  if (direction < 0 && place.x <= 0 && place.line > 0) {
    return stripAt(LAST_X, place.line - 1);
  }
  return stripAt(place.x + (direction * STRIP.width) / 2, place.line);
}

/** Where the strip goes once the hand pauses: on, if the writing has come near its right edge. */
export function followWriting(
  place: StripPlace,
  written: readonly Stroke[],
): StripPlace {
  const right = boundsOf(written)?.right ?? 0;
  const reached = (right - place.x) / STRIP.width;
  if (place.x >= LAST_X) {
    return reached > 0.9 ? nextLine(place) : place;
  }
  return reached > 0.65 ? stripAt(right - STRIP.width / 4, place.line) : place;
}
