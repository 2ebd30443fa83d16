import type { Locator, Page } from '@playwright/test';
import { PNG } from 'pngjs';

export interface Touch {
  x: number;
  y: number;
  pressure?: number;
}

/** A pen and fingers on one writing area, in that area's own pixels. */
export async function handOn(page: Page, area: Locator) {
  await area.scrollIntoViewIfNeeded();
  const box = (await area.boundingBox())!;
  const devtools = await page.context().newCDPSession(page);
  const penEvent =
    (type: 'mousePressed' | 'mouseMoved' | 'mouseReleased') =>
    ({ x, y, pressure = 0.6 }: Touch) =>
      devtools.send('Input.dispatchMouseEvent', {
        type,
        x: box.x + x,
        y: box.y + y,
        pointerType: 'pen',
        force: pressure,
        button: 'left',
        buttons: type === 'mouseReleased' ? 0 : 1,
        clickCount: 1,
      });
  const touchEvent =
    (type: 'touchStart' | 'touchMove' | 'touchEnd') =>
    (...touches: Touch[]) =>
      devtools.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: touches.map(({ x, y }, id) => ({
          id,
          x: box.x + x,
          y: box.y + y,
        })),
      });
  const pen = {
    down: penEvent('mousePressed'),
    move: penEvent('mouseMoved'),
    up: penEvent('mouseReleased'),
  };
  const fingers = {
    down: touchEvent('touchStart'),
    move: touchEvent('touchMove'),
    up: touchEvent('touchEnd'),
  };
  return {
    box,
    pen,
    fingers,
    async write(...touches: Touch[]) {
      await Promise.all([
        pen.down(touches[0]!),
        ...touches.slice(1).map(pen.move),
        pen.up(touches[touches.length - 1]!),
      ]);
    },
    async swipe(...touches: Touch[]) {
      await fingers.down(touches[0]!);
      for (const touch of touches.slice(1)) {
        await fingers.move(touch);
      }
      await fingers.up();
    },
    /** Sends each sample when it falls due, without waiting for the page to keep up. */
    async replay(strokes: (Touch & { time: number })[][], speed: number) {
      const sent: Promise<unknown>[] = [];
      let due = Date.now();
      for (const stroke of strokes) {
        for (const [index, sample] of stroke.entries()) {
          due += (sample.time - (stroke[index - 1] ?? sample).time) / speed;
          if (due > Date.now()) {
            await new Promise(later => setTimeout(later, due - Date.now()));
          }
          sent.push((index ? pen.move : pen.down)(sample));
        }
        sent.push(pen.up(stroke[stroke.length - 1]!));
      }
      await Promise.all(sent);
    },
  };
}

/** Which pixels of a picture are inked in a strong colour, as against paper, rules and grey text. */
export function inkIn(picture: Buffer) {
  const { width, height, data } = PNG.sync.read(picture);
  const spots: [number, number][] = [];
  for (let at = 0; at < width * height; at++) {
    const colour = [...data.subarray(4 * at, 4 * at + 3)];
    if (Math.max(...colour) - Math.min(...colour) > 70) {
      spots.push([at % width, Math.floor(at / width)]);
    }
  }
  return { width, spots };
}

/** The share of each picture's ink that has the other's close by, at its least, once both are brought to one size. */
export function likeness(a: Buffer, b: Buffer): number {
  const [first, second] = [a, b].map(picture => {
    const { spots } = inkIn(picture);
    const least = (axis: 0 | 1) =>
      spots.reduce((min, spot) => Math.min(min, spot[axis]), Infinity);
    const [left, top] = [least(0), least(1)];
    const span = spots.reduce((max, [x]) => Math.max(max, x - left), 0);
    const cell = (distance: number) => Math.round((distance * 300) / span);
    return new Set(
      spots.map(([x, y]) => cell(y - top) * 1000 + cell(x - left)),
    );
  });
  const near = [-1001, -1000, -999, -1, 0, 1, 999, 1000, 1001];
  const share = (from: Set<number>, to: Set<number>) =>
    [...from].filter(cell => near.some(step => to.has(cell + step))).length /
    from.size;
  return Math.min(share(first!, second!), share(second!, first!));
}
