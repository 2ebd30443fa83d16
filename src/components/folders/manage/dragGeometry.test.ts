import { clampDrag, placeAfterDrag, stepAside } from './dragGeometry';

const HEIGHTS = [50, 120, 50, 50];

test.each([
  [0, 0, 0],
  [0, 59, 0],
  [0, 61, 1],
  [0, 146, 2],
  [0, 9000, 3],
  [3, -26, 2],
  [3, -109, 2],
  [3, -9000, 0],
])('row %d dragged by %d takes place %d', (from, distance, place) =>
  expect(placeAfterDrag(HEIGHTS, from, distance)).toBe(place),
);

test('a drag stays within the list', () => {
  expect(clampDrag(HEIGHTS, 1, -999)).toBe(-50);
  expect(clampDrag(HEIGHTS, 1, 999)).toBe(100);
});

test('only the rows that were passed step aside', () => {
  expect([0, 2, 3].map(row => stepAside(row, 1, 2))).toEqual([0, -1, 0]);
  expect([0, 1, 2].map(row => stepAside(row, 3, 1))).toEqual([0, 1, 1]);
});
