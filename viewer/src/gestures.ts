import type { Point } from '../../src/domain/marks/plane';
import type { Nudge } from '../../src/domain/viewerMessages';
import type { Scroller } from './Scroller';

const DOUBLE_TAP_MS = 300;
const DOUBLE_TAP_REACH = 40;
const DOUBLE_TAP_ZOOM = 2.5;
const KEY_ZOOM: Record<string, number> = { '+': 1.25, '=': 1.25, '-': 0.8 };
/** A zoom that comes in steps, with no end of its own, is over after this pause. */
const PAUSE_MS = 180;

function spanOf({ touches: [a, b] }: TouchEvent) {
  return a && b
    ? {
        x: (a.clientX + b.clientX) / 2,
        y: (a.clientY + b.clientY) / 2,
        reach: Math.hypot(a.clientX - b.clientX, a.clientY - b.clientY) || 1,
      }
    : null;
}

/** Adds pinch, wheel, key and double-tap zoom. Returns the function that takes outside steps. */
export function watchGestures(scroller: Scroller, onTap: (at: Point) => void) {
  const { element } = scroller;

  let pause = 0;
  const nudge = (step: Nudge) => {
    scroller.nudge(step);
    clearTimeout(pause);
    pause = window.setTimeout(() => scroller.settle(), PAUSE_MS);
  };
  const zoomAbout = ({ x, y }: Point, zoom: number) =>
    nudge({ x, y, zoom, dx: 0, dy: 0 });

  let span: ReturnType<typeof spanOf> = null;
  const onTouch = (event: TouchEvent) => {
    const before = span;
    span = spanOf(event);
    if (!span) {
      scroller.settle();
      return;
    }
    if (event.cancelable) {
      event.preventDefault();
    }
    if (before && event.type === 'touchmove') {
      const { x, y, reach } = span;
      const [dx, dy] = [x - before.x, y - before.y];
      scroller.nudge({ x, y, dx, dy, zoom: reach / before.reach });
    }
  };
  for (const type of [
    'touchstart',
    'touchmove',
    'touchend',
    'touchcancel',
  ] as const) {
    element.addEventListener(type, onTouch, { passive: false });
  }

  element.addEventListener(
    'wheel',
    event => {
      if (event.ctrlKey || event.metaKey) {
        event.preventDefault();
        zoomAbout(event, Math.exp(-event.deltaY / 200));
      }
    },
    { passive: false },
  );

  element.addEventListener('keydown', ({ key }) => {
    const zoom = KEY_ZOOM[key];
    if (zoom) {
      zoomAbout({ x: scroller.view.width / 2, y: 0 }, zoom);
    }
  });

  let lastTap: MouseEvent | null = null;
  element.addEventListener('click', tap => {
    const isSecond =
      lastTap &&
      tap.timeStamp - lastTap.timeStamp < DOUBLE_TAP_MS &&
      Math.hypot(tap.x - lastTap.x, tap.y - lastTap.y) < DOUBLE_TAP_REACH;
    lastTap = isSecond ? null : tap;
    if (isSecond) {
      zoomAbout(tap, scroller.zoom > 1.05 ? 0 : DOUBLE_TAP_ZOOM);
      scroller.settle();
    } else {
      onTap({ x: tap.x, y: tap.y });
    }
  });

  return nudge;
}
