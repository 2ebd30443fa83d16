import {
  type Box,
  distanceTo,
  mapBox,
  type Matrix,
  type Point,
  unionOf,
} from '../../src/domain/marks/plane';

/** Characters set one after another on a line. */
export interface Run {
  /** Where the run begins in the page's text. */
  start: number;
  /** Where each character starts along the run, and the last ends, from 0 to 1. */
  edges: number[];
  toSheet: Matrix;
}

/** Scripts written without spaces are taken a character at a time. */
const UNSPACED = '\\p{sc=Han}\\p{sc=Hiragana}\\p{sc=Katakana}';
const WORD = new RegExp(`[${UNSPACED}]|[^\\s${UNSPACED}]+`, 'gu');

/** How far from a word a stroke may begin or end and still mean it, in sheet units. */
const REACH = 14;

/** Whether `next` goes on along the same line as `box`, with at most a wide space between. */
function continues(box: Box, next: Box, isUpright: boolean): boolean {
  const [along, length, across, size] = isUpright
    ? (['x', 'width', 'y', 'height'] as const)
    : (['y', 'height', 'x', 'width'] as const);
  const both = unionOf([box, next]);
  const gap = both[length] - box[length] - next[length];
  const isLevel = Math.abs(box[across] - next[across]) < box[size] / 2;
  return isLevel && gap < box[size] && box[along] !== next[along];
}

/** A page's text, and where on the sheet each character of it is. */
export class TextMap {
  constructor(
    readonly text: string,
    private readonly runs: readonly Run[],
  ) {}

  /** One box for each line of the stretch from `start` up to `end`. */
  boxesOf(start: number, end: number): Box[] {
    const boxes: Box[] = [];
    for (const { start: offset, edges, toSheet } of this.runs) {
      const first = Math.max(0, start - offset);
      const last = Math.min(edges.length - 1, end - offset);
      if (first >= last) {
        continue;
      }
      const x = edges[first] ?? 0;
      const width = (edges[last] ?? 0) - x;
      const box = mapBox(toSheet, { x, y: 0, width, height: 1 });
      const previous = boxes.at(-1);
      const isUpright = Math.abs(toSheet[0]) >= Math.abs(toSheet[1]);
      if (previous && continues(previous, box, isUpright)) {
        boxes[boxes.length - 1] = unionOf([previous, box]);
      } else if (box.width > 0 && box.height > 0) {
        boxes.push(box);
      }
    }
    return boxes;
  }

  /** The whole words from one point to another, if either is on text. */
  wordsBetween(from: Point, to: Point) {
    const words = [...this.text.matchAll(WORD)].map(({ 0: word, index }) => ({
      start: index,
      end: index + word.length,
      boxes: this.boxesOf(index, index + word.length),
    }));
    const nearest = (point: Point) => {
      let best = { start: 0, end: 0, distance: Infinity };
      for (const { start, end, boxes } of words) {
        const distance = Math.min(...boxes.map(box => distanceTo(box, point)));
        if (distance < best.distance) {
          best = { start, end, distance };
        }
      }
      return best;
    };
    const [first, last] = [nearest(from), nearest(to)];
    if (Math.min(first.distance, last.distance) > REACH) {
      return undefined;
    }
    const start = Math.min(first.start, last.start);
    const end = Math.max(first.end, last.end);
    return {
      quote: this.text.slice(start, end).replace(/\s+/g, ' '),
      boxes: this.boxesOf(start, end),
    };
  }
}
