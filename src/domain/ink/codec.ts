import { FORCE_STEPS, GRID, type InkPoint, type Stroke } from './stroke';

/**
 * Strokes as text that is safe inside JSON: a version digit, then signed numbers of five bits a
 * character, the sixth bit saying that more follow.
 *
 * Each stroke is its point count (negative when a new colour and width follow), then x, y and force
 * for each point, as steps from the point before.
 */
const VERSION = '1';
const DIGITS =
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
const VALUES = new Map([...DIGITS].map((digit, value) => [digit, value]));
const MORE = 32;
const MAX_DIGITS = 7;

/** The text is damaged, or was written by a newer version. */
export class UnreadableInkError extends Error {}

function spell(value: number): string {
  let rest = value < 0 ? -2 * value - 1 : 2 * value;
  let text = '';
  while (rest >= MORE) {
    text += DIGITS[MORE + (rest % MORE)];
    rest = Math.floor(rest / MORE);
  }
  return text + DIGITS[rest];
}

export function encodeStrokes(strokes: readonly Stroke[]): string {
  const parts = [VERSION];
  let [x, y, force] = [0, 0, 0];
  let previous: Stroke | undefined;
  for (const stroke of strokes.filter(({ points }) => points.length > 0)) {
    const { colour, width, points } = stroke;
    if (previous?.colour === colour && previous.width === width) {
      parts.push(spell(points.length));
    } else {
      parts.push(
        spell(-points.length),
        spell(parseInt(colour.slice(1), 16)),
        spell(Math.round(width * GRID)),
      );
    }
    for (const point of points) {
      const nextX = Math.round(point.x * GRID);
      const nextY = Math.round(point.y * GRID);
      const nextForce = Math.round(point.force * FORCE_STEPS);
      parts.push(
        spell(nextX - x) + spell(nextY - y) + spell(nextForce - force),
      );
      x = nextX;
      y = nextY;
      force = nextForce;
    }
    previous = stroke;
  }
  return parts.join('');
}

export function decodeStrokes(text: string): Stroke[] {
  if (text[0] !== VERSION) {
    throw new UnreadableInkError('Ink of an unknown version');
  }
  let at = 1;
  function read(): number {
    let value = 0;
    for (let place = 0; place < MAX_DIGITS; place++) {
      const digit = VALUES.get(text.charAt(at++));
      if (digit === undefined) {
        break;
      }
      value += (digit % MORE) * MORE ** place;
      if (digit < MORE) {
        return value % 2 ? -(value + 1) / 2 : value / 2;
      }
    }
    throw new UnreadableInkError('Damaged ink');
  }

  const strokes: Stroke[] = [];
  let [x, y, force, width] = [0, 0, 0, 0];
  let colour = '';
  while (at < text.length) {
    const count = read();
    if (count < 0) {
      colour = `#${(read() & 0xffffff).toString(16).padStart(6, '0')}`;
      width = read() / GRID;
    }
    if (count === 0 || width <= 0) {
      throw new UnreadableInkError('Damaged ink');
    }
    const points: InkPoint[] = [];
    while (points.length < Math.abs(count)) {
      x += read();
      y += read();
      force += read();
      if (force < 0 || force > FORCE_STEPS) {
        throw new UnreadableInkError('Damaged ink');
      }
      points.push({ x: x / GRID, y: y / GRID, force: force / FORCE_STEPS });
    }
    strokes.push({ colour, width, points });
  }
  return strokes;
}
