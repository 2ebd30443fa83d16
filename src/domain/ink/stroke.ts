export interface Spot {
  x: number;
  y: number;
}

export interface InkPoint extends Spot {
  /** From 0 to 1: a pen's pressure, or how slowly a finger moved. */
  force: number;
}

export interface Nib {
  /** `#rrggbb`. */
  colour: string;
  /** The line's thickness at middling force, in the units of the points. */
  width: number;
}

export interface Stroke extends Nib {
  points: readonly InkPoint[];
}

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Positions and widths are kept to this many steps a unit, and force to `FORCE_STEPS`. */
export const GRID = 16;
export const FORCE_STEPS = 16;

export const snap = (value: number, steps = GRID): number =>
  // Adding zero turns -0 into 0, which is what comes back from storage.
  Math.round(value * steps) / steps + 0;

export const radiusAt = (width: number, force: number): number =>
  (width / 2) * (0.45 + 1.1 * force);

export const distance = (a: Spot, b: Spot): number =>
  Math.hypot(b.x - a.x, b.y - a.y);

/** The box round everything drawn, or `undefined` when nothing is. */
export function boundsOf(strokes: readonly Stroke[]): Bounds | undefined {
  const box = {
    left: Infinity,
    top: Infinity,
    right: -Infinity,
    bottom: -Infinity,
  };
  for (const { width, points } of strokes) {
    for (const { x, y, force } of points) {
      const radius = radiusAt(width, force);
      box.left = Math.min(box.left, x - radius);
      box.top = Math.min(box.top, y - radius);
      box.right = Math.max(box.right, x + radius);
      box.bottom = Math.max(box.bottom, y + radius);
    }
  }
  return box.left <= box.right ? box : undefined;
}
