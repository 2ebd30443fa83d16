import {
  distance,
  radiusAt,
  type InkPoint,
  type Spot,
  type Stroke,
} from './stroke';

/**
 * A stroke's shape as an SVG path, to be filled by the non-zero rule.
 *
 * Each point bends one curve, from halfway to the point before it to halfway to the one after. So
 * any span of points can be outlined by itself, and spans drawn together make the whole stroke.
 */

/** How many points are outlined together. */
export const SPAN = 12;

/** The sharpest turn between two straight steps of a curve, and the sharpest that a ribbon takes. */
const STEP_ANGLE = 0.2;
const CORNER_ANGLE = 0.7;
const CAP_STEPS = 6;
const CAP = Array.from({ length: CAP_STEPS - 1 }, (_, index) => {
  const angle = (Math.PI * (index + 1)) / CAP_STEPS;
  return { cos: Math.cos(angle), sin: Math.sin(angle) };
});

interface Disc extends Spot {
  radius: number;
}

const halfway = (a: InkPoint, b: InkPoint): InkPoint => ({
  x: (a.x + b.x) / 2,
  y: (a.y + b.y) / 2,
  force: (a.force + b.force) / 2,
});

function turnAt(a: Spot, b: Spot, c: Spot): number {
  const ux = b.x - a.x;
  const uy = b.y - a.y;
  const vx = c.x - b.x;
  const vy = c.y - b.y;
  return Math.abs(Math.atan2(ux * vy - uy * vx, ux * vx + uy * vy));
}

/** The middle of the line through `points[from]` up to `points[to - 1]`, as short straight steps. */
function spine({ points, width }: Stroke, from: number, to: number): Disc[] {
  const discs: Disc[] = [];
  const add = (x: number, y: number, force: number) => {
    const last = discs[discs.length - 1];
    if (!last || Math.abs(last.x - x) + Math.abs(last.y - y) > width / 100) {
      discs.push({ x, y, radius: radiusAt(width, force) });
    }
  };
  for (let index = from; index < to; index++) {
    const bend = points[index]!;
    const start = halfway(points[index - 1] ?? bend, bend);
    const end = halfway(bend, points[index + 1] ?? bend);
    const steps = Math.max(
      1,
      Math.min(
        Math.ceil(turnAt(start, bend, end) / STEP_ANGLE),
        Math.ceil((2 * (distance(start, bend) + distance(bend, end))) / width),
      ),
    );
    for (let step = index === from ? 0 : 1; step <= steps; step++) {
      const t = step / steps;
      const a = (1 - t) * (1 - t);
      const b = 2 * t * (1 - t);
      const c = t * t;
      add(
        a * start.x + b * bend.x + c * end.x,
        a * start.y + b * bend.y + c * end.y,
        a * start.force + b * bend.force + c * end.force,
      );
    }
  }
  return discs;
}

const pair = (x: number, y: number) =>
  `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;

/** One closed shape with round ends. All wind the same way, so overlaps leave no holes. */
function ribbon(discs: readonly Disc[], first: number, last: number): string {
  const out: string[] = [];
  const back: string[] = [];
  const startCap: string[] = [];
  for (let index = first; index <= last; index++) {
    const { x, y, radius } = discs[index]!;
    const before = discs[Math.max(first, index - 1)]!;
    const after = discs[Math.min(last, index + 1)]!;
    const length = distance(before, after);
    const dx = length ? ((after.x - before.x) / length) * radius : radius;
    const dy = length ? ((after.y - before.y) / length) * radius : 0;
    out.push(pair(x + dy, y - dx));
    back.push(pair(x - dy, y + dx));
    if (index === first) {
      for (const { cos, sin } of CAP) {
        startCap.push(pair(x - dy * cos - dx * sin, y + dx * cos - dy * sin));
      }
    }
    if (index === last) {
      for (const { cos, sin } of CAP) {
        out.push(pair(x + dy * cos + dx * sin, y - dx * cos + dy * sin));
      }
    }
  }
  return `M${out.concat(back.reverse(), startCap).join('L')}Z`;
}

/** Whether a ribbon would pinch or fold over itself here. */
function isCorner(a: Disc, b: Disc, c: Disc): boolean {
  const turn = turnAt(a, b, c);
  return (
    turn > CORNER_ANGLE ||
    turn * b.radius > Math.min(distance(a, b), distance(b, c))
  );
}

/** The shape of the points from `from` up to, but not including, `to`. */
export function outlineSpan(stroke: Stroke, from: number, to: number): string {
  const discs = spine(stroke, from, Math.min(to, stroke.points.length));
  let path = '';
  let first = 0;
  for (let index = 1; index < discs.length - 1; index++) {
    if (isCorner(discs[index - 1]!, discs[index]!, discs[index + 1]!)) {
      path += ribbon(discs, first, index);
      first = index;
    }
  }
  return discs.length ? path + ribbon(discs, first, discs.length - 1) : '';
}

const outlines = new WeakMap<Stroke, string>();

/** The whole stroke's shape: exactly the spans that were shown while it was being drawn. */
export function outlineOf(stroke: Stroke): string {
  let path = outlines.get(stroke);
  if (path === undefined) {
    path = '';
    for (let from = 0; from < stroke.points.length; from += SPAN) {
      path += outlineSpan(stroke, from, from + SPAN);
    }
    outlines.set(stroke, path);
  }
  return path;
}
