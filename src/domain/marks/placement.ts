import { encodeStrokes } from '../ink/codec';
import { boundsOf, type Stroke } from '../ink/stroke';
import type { Spot } from '../viewerMessages';
import { drawingOf } from './drawing';
import type { Figure, Geometry } from './geometry';
import {
  centreOf,
  clamp,
  compose,
  mapPoint,
  type Matrix,
  SHEET_WIDTH,
  shift,
} from './plane';

const SIGNATURE = { width: 170, height: 80 };
const PHOTO_SIDE = 180;

/** For a figure whose coordinates are the sheet's own. */
export const onSheet = (spot: Spot, figure: Figure): Geometry => ({
  v: 1,
  matrix: spot.sheetToPdf,
  figure,
});

/** Upright as the page is shown, centred on the spot, and within the page. */
export function centredOn(spot: Spot, figure: Figure): Geometry {
  const box = drawingOf(figure)?.box ?? { ...spot.at, width: 0, height: 0 };
  const middle = centreOf(box);
  const within = (wanted: number, size: number, room: number) =>
    clamp(wanted, size / 2, room - size / 2);
  const move = shift(
    within(spot.at.x, box.width, SHEET_WIDTH) - middle.x,
    within(spot.at.y, box.height, spot.sheetHeight) - middle.y,
  );
  return { v: 1, matrix: compose(spot.sheetToPdf, move), figure };
}

/** Takes a stroke through a map that keeps shapes, scaling its width alike. */
const mapStroke = (matrix: Matrix, stroke: Stroke): Stroke => ({
  ...stroke,
  width: stroke.width * Math.hypot(matrix[0], matrix[1]),
  points: stroke.points.map(point => ({
    ...point,
    ...mapPoint(matrix, point),
  })),
});

/** A stroke drawn over the view, on the sheet. Where it runs off the page it follows the edge. */
export function strokeOnSheet(spot: Spot, stroke: Stroke): Stroke {
  const mapped = mapStroke(spot.viewToSheet, stroke);
  return {
    ...mapped,
    points: mapped.points.map(({ x, y, force }) => ({
      x: clamp(x, 0, SHEET_WIDTH),
      y: clamp(y, 0, spot.sheetHeight),
      force,
    })),
  };
}

/** Brings writing from the pad down to the size of a signature on paper. */
export function signatureFigure(strokes: readonly Stroke[]): Figure {
  const { left = 0, top = 0, right = 0, bottom = 0 } = boundsOf(strokes) ?? {};
  const scale = Math.min(
    0.6,
    SIGNATURE.width / (right - left),
    SIGNATURE.height / (bottom - top),
  );
  const fit: Matrix = [scale, 0, 0, scale, -left * scale, -top * scale];
  const fitted = strokes.map(stroke => {
    const small = mapStroke(fit, stroke);
    return { ...small, width: Math.max(1.25, small.width) };
  });
  return { kind: 'pen', ink: encodeStrokes(fitted) };
}

export function photoFigure(photo: { width: number; height: number }): Figure {
  const scale = PHOTO_SIDE / Math.max(photo.width, photo.height);
  return {
    kind: 'photo',
    width: photo.width * scale,
    height: photo.height * scale,
  };
}
