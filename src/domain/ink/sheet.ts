import { decodeStrokes, encodeStrokes } from './codec';
import { boundsOf, type Stroke } from './stroke';

/** Ruled paper has one width in its own units, so writing keeps its layout on every screen. */
export const SHEET = { width: 600, line: 64, maxLines: 120 } as const;

export const INK_MEDIA_TYPE = 'application/vnd.execdocs.ink';

/** How many ruled lines the writing reaches into. A descender does not start a new one. */
export function linesUsed(strokes: readonly Stroke[]): number {
  const bottom = boundsOf(strokes)?.bottom ?? 0;
  return bottom > 0 ? Math.max(1, Math.ceil(bottom / SHEET.line - 0.4)) : 0;
}

/** The height of the paper: it always keeps blank lines below the writing. */
export const paperHeight = (strokes: readonly Stroke[]): number =>
  Math.min(SHEET.maxLines, Math.max(4, linesUsed(strokes) + 2)) * SHEET.line;

/** The stretch of the sheet that has writing on it, with a margin. */
export function writtenBand(strokes: readonly Stroke[]) {
  const margin = SHEET.line / 4;
  const { top = 0, bottom = 0 } = boundsOf(strokes) ?? {};
  return { top: top - margin, height: bottom - top + 2 * margin };
}

export const sheetToBytes = (strokes: readonly Stroke[]): Uint8Array =>
  Uint8Array.from(encodeStrokes(strokes), digit => digit.charCodeAt(0));

export const sheetFromBytes = (bytes: Uint8Array): Stroke[] =>
  decodeStrokes(Array.from(bytes, code => String.fromCharCode(code)).join(''));
