import { distance, type Spot, type Stroke } from './stroke';

function toSegment(spot: Spot, a: Spot, b: Spot): number {
  const dx = b.x - a.x;
  const dy = b.y - a.y;
  const along =
    ((spot.x - a.x) * dx + (spot.y - a.y) * dy) / (dx * dx + dy * dy || 1);
  const share = Math.max(0, Math.min(1, along));
  return distance(spot, { x: a.x + dx * share, y: a.y + dy * share });
}

const side = (a: Spot, b: Spot, spot: Spot) =>
  (b.x - a.x) * (spot.y - a.y) - (b.y - a.y) * (spot.x - a.x);

const cross = (a: Spot, b: Spot, c: Spot, d: Spot) =>
  side(a, b, c) * side(a, b, d) < 0 && side(c, d, a) * side(c, d, b) < 0;

/** Whether a sweep from `from` to `to` comes within `reach` of the stroke. A fast sweep skips nothing. */
export function touches(
  { points, width }: Stroke,
  from: Spot,
  to: Spot,
  reach: number,
): boolean {
  const near = reach + width / 2;
  return points.some((point, index) => {
    const previous = points[index - 1] ?? point;
    return (
      toSegment(point, from, to) <= near ||
      toSegment(from, previous, point) <= near ||
      toSegment(to, previous, point) <= near ||
      cross(from, to, previous, point)
    );
  });
}
