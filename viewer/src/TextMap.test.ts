import { TextMap } from './TextMap';

/** Lines 20 apart and 10 high, of letters 10 wide. */
function page(...lines: string[]) {
  let start = 0;
  const runs = lines.map((line, row) => ({
    start: (start += line.length + 1) - line.length - 1,
    edges: Array.from({ length: line.length + 1 }, (_, i) => i / line.length),
    toSheet: [line.length * 10, 0, 0, 10, 100, row * 20] as const,
  }));
  return new TextMap(
    lines.join('\n'),
    runs.map(run => ({ ...run, toSheet: [...run.toSheet] })),
  );
}

const letter = page('the rent rises', 'from next March');

test.each([
  ['forwards', { x: 155, y: 5 }, { x: 165, y: 25 }],
  ['backwards', { x: 165, y: 25 }, { x: 155, y: 5 }],
])(
  'a stroke drawn %s covers whole words, in a box for each line',
  (_, from, to) => {
    expect(letter.wordsBetween(from, to)).toEqual({
      quote: 'rent rises from next',
      boxes: [
        {
          x: expect.closeTo(140),
          y: 0,
          width: expect.closeTo(100),
          height: 10,
        },
        { x: 100, y: 20, width: expect.closeTo(90), height: 10 },
      ],
    });
  },
);

test('a stroke may begin in the margin, but one wholly off the text covers nothing', () => {
  expect(letter.wordsBetween({ x: 20, y: 5 }, { x: 160, y: 5 })?.quote).toBe(
    'the rent',
  );
  expect(
    letter.wordsBetween({ x: 20, y: 300 }, { x: 160, y: 300 }),
  ).toBeUndefined();
  expect(page().wordsBetween({ x: 0, y: 0 }, { x: 9, y: 9 })).toBeUndefined();
});

test('Japanese is taken a character at a time', () => {
  const words = page('契約を更新する').wordsBetween(
    { x: 135, y: 5 },
    { x: 145, y: 5 },
  );
  expect(words?.quote).toBe('更新');
});
