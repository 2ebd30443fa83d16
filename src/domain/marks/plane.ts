/**
 * Marks are laid out on the "sheet": a page as it is shown, upright, with y growing downwards and
 * scaled to this width whatever its paper size. On A4 a sheet unit is about one point.
 */
export const SHEET_WIDTH = 600;

export interface Point {
  x: number;
  y: number;
}

export interface Box extends Point {
  width: number;
  height: number;
}

/** An affine map, in the order that PDF and SVG write it. */
export type Matrix = [number, number, number, number, number, number];

export const mapPoint = (
  [a, b, c, d, e, f]: Matrix,
  { x, y }: Point,
): Point => ({ x: a * x + c * y + e, y: b * x + d * y + f });

/** The map that applies `inner`, then `outer`. */
export function compose(outer: Matrix, inner: Matrix): Matrix {
  const [a, b, c, d] = outer;
  const origin = mapPoint(outer, { x: inner[4], y: inner[5] });
  return [
    a * inner[0] + c * inner[1],
    b * inner[0] + d * inner[1],
    a * inner[2] + c * inner[3],
    b * inner[2] + d * inner[3],
    origin.x,
    origin.y,
  ];
}

export function invert([a, b, c, d, e, f]: Matrix): Matrix {
  const det = a * d - b * c;
  return [
    d / det,
    -b / det,
    -c / det,
    a / det,
    (c * f - d * e) / det,
    (b * e - a * f) / det,
  ];
}

export const shift = (x: number, y: number): Matrix => [1, 0, 0, 1, x, y];

export const clamp = (value: number, low: number, high: number) =>
  Math.max(low, Math.min(high, value));

export const cornersOf = ({ x, y, width, height }: Box): Point[] => [
  { x, y },
  { x: x + width, y },
  { x: x + width, y: y + height },
  { x, y: y + height },
];

export const centreOf = ({ x, y, width, height }: Box): Point => ({
  x: x + width / 2,
  y: y + height / 2,
});

export function boxAround(points: readonly Point[]): Box {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

export const unionOf = (boxes: readonly Box[]): Box =>
  boxAround(boxes.flatMap(cornersOf));

export const mapBox = (matrix: Matrix, box: Box): Box =>
  boxAround(cornersOf(box).map(corner => mapPoint(matrix, corner)));

/** Zero for a point inside the box. */
export const distanceTo = (box: Box, { x, y }: Point): number =>
  Math.hypot(
    x - clamp(x, box.x, box.x + box.width),
    y - clamp(y, box.y, box.y + box.height),
  );
