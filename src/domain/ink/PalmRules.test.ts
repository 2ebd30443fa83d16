import { PalmRules, PEN_GRACE_MS, type PointerReport } from './PalmRules';

/** A surface that notes the x of each stroke's samples, and how far the paper was moved. */
function surface() {
  const seen = { strokes: [] as number[][], scrolled: 0, zoom: 1, pen: false };
  let open: number[] = [];
  let time = 1000;
  let alwaysFingers = false;
  const rules = new PalmRules({
    fingersDraw: () => alwaysFingers || !seen.pen,
    onPen: () => (seen.pen = true),
    onMove({ dy, zoom }) {
      seen.scrolled += dy;
      seen.zoom *= zoom;
    },
    onDraw(event) {
      if ('sample' in event) {
        open = [...(event.phase === 'start' ? [] : open), event.sample.x];
      } else if (event.phase === 'end') {
        seen.strokes.push(open);
      }
    },
  });
  const pointer = (id: number, tool: PointerReport['tool'], size?: number) => {
    const send =
      (phase: PointerReport['phase']) =>
      (x = 0, y = 0) =>
        rules.report({ phase, id, tool, size, x, y, time: (time += 10) });
    return {
      down: send('down'),
      move: send('move'),
      up: send('up'),
      cancel: send('cancel'),
      swipe(x: number) {
        this.down(x, 200);
        this.move(x, 180);
        this.move(x, 100);
        this.up();
      },
    };
  };
  return {
    seen,
    pen: pointer(1, 'pen'),
    finger: pointer(2, 'finger'),
    thumb: pointer(3, 'finger'),
    palm: pointer(4, 'finger', 90),
    mouse: pointer(5, 'mouse'),
    wait: (ms = PEN_GRACE_MS) => (time += ms),
    letFingersDraw: () => (alwaysFingers = true),
  };
}

test('a finger draws until a pen is seen, and then scrolls, unless that is switched off', () => {
  const { seen, pen, finger, mouse, wait, letFingersDraw } = surface();
  finger.swipe(1);
  pen.swipe(2);
  wait();
  finger.swipe(3);
  mouse.swipe(4);
  letFingersDraw();
  finger.swipe(5);
  expect(seen.strokes.map(([x]) => x)).toEqual([1, 2, 4, 5]);
  expect(seen.scrolled).toBe(-80);
});

test.each(['pen', 'finger'] as const)(
  'a finger set down in the middle of a %s stroke leaves one stroke and moves nothing',
  tool => {
    const { seen, thumb, wait, ...tools } = surface();
    tools[tool].down(1);
    wait(200);
    thumb.down(300, 300);
    tools[tool].move(2);
    thumb.move(300, 100);
    tools[tool].move(3);
    tools[tool].up();
    thumb.move(300, 0);
    thumb.up();
    expect(seen).toMatchObject({ strokes: [[1, 2, 3]], scrolled: 0 });
  },
);

test('a hand that lands before the very first pen stroke leaves no line, and stays at rest', () => {
  const { seen, pen, finger, wait } = surface();
  finger.down(300, 300);
  finger.move(305, 303);
  pen.swipe(1);
  wait(5000);
  finger.move(300, 100);
  finger.move(300, 0);
  finger.up();
  expect(seen).toMatchObject({ strokes: [[1, 1, 1]], scrolled: 0 });
});

test('a hand that wobbles, shifts between two words, or is broad does not scroll', () => {
  const { seen, pen, finger, palm, wait } = surface();
  pen.swipe(1);
  finger.swipe(2);
  wait();
  finger.down(300, 300);
  finger.move(306, 308);
  finger.move(297, 294);
  finger.up();
  palm.swipe(3);
  expect(seen).toMatchObject({ strokes: [[1, 1, 1]], scrolled: 0 });
});

test('a broad contact never draws, and does not stop a finger from drawing', () => {
  const { seen, finger, palm } = surface();
  palm.down(300, 300);
  palm.move(300, 200);
  finger.swipe(1);
  palm.up();
  expect(seen.strokes).toEqual([[1, 1, 1]]);
});

test('two fingers together scroll and pinch, and draw nothing', () => {
  const { seen, finger, thumb } = surface();
  finger.down(100, 200);
  thumb.down(200, 200);
  for (const y of [180, 140, 100]) {
    finger.move(100, y);
    thumb.move(200, y);
  }
  expect(seen.scrolled).toBe(-80);
  seen.zoom = 1;
  thumb.move(300, 100);
  finger.up();
  thumb.up();
  expect(seen).toMatchObject({ strokes: [], zoom: 2 });
});

test("the system's cancel drops a finger's line and keeps a pen's, as does a lift that never came", () => {
  const { seen, pen, finger } = surface();
  finger.down(1);
  finger.cancel();
  pen.down(2);
  pen.cancel();
  pen.down(3);
  pen.down(4);
  pen.up();
  expect(seen.strokes).toEqual([[2], [3], [4]]);
});
