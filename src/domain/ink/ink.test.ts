import fc from 'fast-check';
import {
  cursive,
  NIB,
  strokeOf,
  wacomSamples,
} from '../../../test/support/handwriting';
import { decodeStrokes, encodeStrokes, UnreadableInkError } from './codec';
import { outlineOf, SPAN } from './outline';
import { paperHeight, SHEET, sheetFromBytes, sheetToBytes } from './sheet';
import { followWriting, stepStrip, STRIP, stripAt } from './strip';
import { boundsOf, radiusAt, type Spot } from './stroke';
import { StrokeBuilder, type Sample } from './StrokeBuilder';
import { touches } from './touches';

const line = (from: Spot, to: Spot, more: Partial<Sample> = {}, ms = 200) =>
  Array.from({ length: 21 }, (_, step) => ({
    x: from.x + ((to.x - from.x) * step) / 20,
    y: from.y + ((to.y - from.y) * step) / 20,
    time: (ms * step) / 20,
    ...more,
  }));
const dot = (x: number, y: number) => strokeOf([{ x, y, time: 0 }]);

/** Whether a path, filled by the non-zero rule, covers the spot. */
function covers(path: string, { x, y }: Spot): boolean {
  let winding = 0;
  for (const shape of path.split('Z').slice(0, -1)) {
    const corners = shape
      .slice(1)
      .split('L')
      .map(pair => pair.split(' ').map(Number) as [number, number]);
    corners.forEach(([ax, ay], index) => {
      const [bx, by] = corners[(index + 1) % corners.length]!;
      if (ay <= y !== by <= y && ax + ((y - ay) * (bx - ax)) / (by - ay) > x) {
        winding += by > ay ? 1 : -1;
      }
    });
  }
  return winding !== 0;
}

const scribbles = (reach: number) =>
  fc
    .array(
      fc.record({
        x: fc.double({ min: -reach, max: reach, noNaN: true }),
        y: fc.double({ min: -reach, max: reach, noNaN: true }),
        pressure: fc.double({ min: 0, max: 1, noNaN: true }),
      }),
      { minLength: 1, maxLength: 60, size: 'max' },
    )
    .map(samples => samples.map((sample, time) => ({ ...sample, time })));

describe('storing ink', () => {
  test('strokes come back exactly as they were drawn', () => {
    const nibs = fc.record({
      colour: fc.constantFrom('#000000', '#1d4ed8', '#ffffff'),
      width: fc.constantFrom(0.7, 3.25, 14),
    });
    fc.assert(
      fc.property(fc.array(fc.tuple(scribbles(20_000), nibs)), drawn => {
        const strokes = drawn.map(([samples, nib]) => strokeOf(samples, nib));
        expect(sheetFromBytes(sheetToBytes(strokes))).toEqual(strokes);
      }),
    );
  });

  test('the first version of the format still reads', () => {
    expect(decodeStrokes('1Dwtn1DoDgKgUQgBfEC_JAD')).toEqual([
      {
        ...NIB,
        points: [
          { x: 10, y: 20, force: 0.5 },
          { x: 11, y: 19, force: 0.625 },
        ],
      },
      { ...NIB, points: [{ x: 1, y: 19, force: 0.5 }] },
    ]);
  });

  test.each([
    ['a newer version', '2AAAA'],
    ['nothing', ''],
    ['a cut stroke', encodeStrokes([dot(300, 300)]).slice(0, -2)],
    ['a foreign character', '1B<svg>'],
    ['a stroke with no pen', '1CAAA'],
    ['a number with no end', `1${'_'.repeat(100)}`],
  ])('%s is refused', (_, text) => {
    expect(() => decodeStrokes(text)).toThrow(UnreadableInkError);
  });

  const real = wacomSamples(SHEET.width);
  (real ? test : test.skip)(
    'real handwriting takes at most 6 bytes a point (needs ../shared)',
    () => {
      const strokes = real!.map(samples => strokeOf(samples));
      const points = strokes.flatMap(stroke => stroke.points).length;
      expect(strokes).toHaveLength(177);
      expect(sheetToBytes(strokes).length / points).toBeLessThanOrEqual(6);
    },
  );
});

describe('the outline', () => {
  test('the spans settled while drawing are those of the stored stroke', () => {
    fc.assert(
      fc.property(scribbles(30), samples => {
        const builder = new StrokeBuilder(NIB);
        const steps = samples.map(sample => builder.add(sample));
        const stroke = builder.finish();
        fc.pre(stroke.points.length > SPAN + 1);
        const settled = steps.map(step => step.settled ?? '').join('');
        expect(outlineOf(stroke).slice(0, settled.length)).toBe(settled);
        expect(settled).not.toBe('');
      }),
    );
  });

  test('the work for one sample does not grow with the stroke', () => {
    const builder = new StrokeBuilder(NIB);
    const sizes = cursive(5000).map(sample => builder.add(sample).tail.length);
    const early = Math.max(...sizes.slice(0, 500));
    expect(Math.max(...sizes.slice(-500))).toBeLessThan(early * 1.5);
  });

  test('no turn, however sharp, leaves a hole in the line', () => {
    fc.assert(
      fc.property(scribbles(15), samples => {
        const stroke = strokeOf(samples);
        const path = outlineOf(stroke);
        expect(path).toMatch(/^[MLZ\d .-]+$/);
        stroke.points.forEach((point, index) => {
          const next = stroke.points[index + 1] ?? point;
          const middle = {
            x: (point.x + next.x) / 2,
            y: (point.y + next.y) / 2,
          };
          expect(covers(path, middle)).toBe(true);
        });
      }),
      { seed: 5, numRuns: 200 },
    );
  });

  test('a tap is a round dot, even a light one', () => {
    const tap = { x: 50, y: 50, time: 0, pressure: 0.02 };
    const path = outlineOf(strokeOf([tap, { ...tap, time: 30 }]));
    const radius = radiusAt(NIB.width, 0.5);
    for (let angle = 0; angle < 6.3; angle += 0.5) {
      const at = (share: number) => ({
        x: 50 + share * radius * Math.cos(angle),
        y: 50 + share * radius * Math.sin(angle),
      });
      expect([covers(path, at(0.9)), covers(path, at(1.1))]).toEqual([
        true,
        false,
      ]);
    }
  });

  test('a pen thickens with pressure, a finger with slowness, and a highlighter never', () => {
    const [from, to] = [
      { x: 0, y: 0 },
      { x: 200, y: 0 },
    ];
    const thickness = (samples: Sample[], steady = false) => {
      const builder = new StrokeBuilder(NIB, steady);
      samples.forEach(sample => builder.add(sample));
      return radiusAt(NIB.width, builder.finish().points[15]!.force);
    };
    const [hard, light] = [0.9, 0.2].map(pressure =>
      line(from, to, { pressure }),
    );
    expect(thickness(hard!)).toBeGreaterThan(thickness(light!) * 1.8);
    expect(thickness(line(from, to, {}, 2000))).toBeGreaterThan(
      thickness(line(from, to, {}, 100)) * 1.5,
    );
    expect(thickness(hard!, true)).toBe(thickness(light!, true));
  });
});

test('the eraser takes a stroke that it crosses between two samples, and spares a neighbour', () => {
  const sparse = strokeOf([
    { x: 0, y: 100, time: 0 },
    { x: 200, y: 100, time: 10 },
  ]);
  expect(touches(sparse, { x: 100, y: 0 }, { x: 100, y: 200 }, 4)).toBe(true);
  expect(touches(sparse, { x: 100, y: 104 }, { x: 100, y: 104 }, 4)).toBe(true);
  expect(touches(sparse, { x: 0, y: 110 }, { x: 200, y: 110 }, 4)).toBe(false);
  expect(touches(dot(5, 5), { x: 0, y: 5 }, { x: 90, y: 5 }, 1)).toBe(true);
});

test('the paper keeps blank lines below the writing, up to its limit', () => {
  expect(paperHeight([])).toBe(4 * SHEET.line);
  for (const y of [200, 260, 1000]) {
    const { bottom } = boundsOf([dot(10, y)])!;
    expect(paperHeight([dot(10, y)]) - bottom).toBeGreaterThan(SHEET.line);
  }
  expect(paperHeight([dot(10, 1e5)])).toBe(SHEET.maxLines * SHEET.line);
});

test('the strip follows the writing along a line, and on to the next', () => {
  const start = stripAt(0, 0);
  const end = stripAt(SHEET.width, 0);
  expect(followWriting(start, [dot(60, 30)])).toBe(start);
  expect(followWriting(start, [])).toBe(start);
  expect(followWriting(start, [dot(170, 30)]).x).toBeCloseTo(122, 0);
  expect(followWriting(end, [dot(560, 30)])).toBe(end);
  expect(followWriting(end, [dot(590, 30)])).toEqual({ x: 0, line: 1 });
  expect(stepStrip(start, 1)).toEqual({ x: STRIP.width / 2, line: 0 });
  expect(stepStrip(stepStrip(end, 1), -1)).toEqual(end);
  expect(stepStrip(start, -1)).toEqual(start);
});
