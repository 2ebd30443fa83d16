/** The place that a row takes when dragged by `distance`: it passes each neighbour at that one's middle. */
export function placeAfterDrag(
  heights: readonly number[],
  from: number,
  distance: number,
): number {
  const step = Math.sign(distance);
  let place = from;
  let left = Math.abs(distance);
  for (
    let next = heights[place + step];
    step !== 0 && next !== undefined && left > next / 2;
    next = heights[place + step]
  ) {
    left -= next;
    place += step;
  }
  return place;
}

/** Keeps a dragged row within the list. */
export function clampDrag(
  heights: readonly number[],
  from: number,
  distance: number,
): number {
  const sum = (rows: readonly number[]) => rows.reduce((a, b) => a + b, 0);
  return Math.max(
    -sum(heights.slice(0, from)),
    Math.min(distance, sum(heights.slice(from + 1))),
  );
}

/** Which way a resting row steps aside, in heights of the dragged one. */
export const stepAside = (index: number, from: number, to: number): number =>
  Number(to <= index && index < from) - Number(from < index && index <= to);
