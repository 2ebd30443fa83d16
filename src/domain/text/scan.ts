import { compose, type Matrix } from '../marks/plane';

/** A scan's coordinates run from 0 to this across the page, and down it. */
export const SCAN_UNITS = 1000;

/** Where the words that OCR read are on their page. */
export interface Scan {
  /** How many quarter turns clockwise set the page upright. */
  turns: number;
  /** Left, top, right and bottom on the upright page, for each run of the text between spaces. */
  boxes: number[];
}

export interface ScannedPage {
  /** Counted from 1. */
  page: number;
  text: string;
  scan: Scan;
}

const TURN_BACK: Matrix = [0, -1, 1, 0, 0, SCAN_UNITS];

/**
 * Each word's place in the text, and the map from the unit square onto it, on a page drawn at the
 * given size. OCR knows nothing finer than a word, so its letters share its width evenly.
 */
export function runsOfScan(
  { text, scan }: ScannedPage,
  size: { width: number; height: number },
) {
  let toPage: Matrix = [
    size.width / SCAN_UNITS,
    0,
    0,
    size.height / SCAN_UNITS,
    0,
    0,
  ];
  for (let turn = 0; turn < scan.turns % 4; turn++) {
    toPage = compose(toPage, TURN_BACK);
  }
  return Array.from(text.matchAll(/\S+/g), ({ 0: word, index }, at) => {
    const [left = 0, top = 0, right = 0, bottom = 0] = scan.boxes.slice(
      4 * at,
      4 * at + 4,
    );
    return {
      start: index,
      edges: Array.from(
        { length: word.length + 1 },
        (_, letter) => letter / word.length,
      ),
      toSheet: compose(toPage, [right - left, 0, 0, bottom - top, left, top]),
    };
  });
}
