import type { Scan } from '../../src/domain/text/scan';

/** One thing that the reading process is asked to do. Pages are counted from 0. */
export type Step =
  | { kind: 'open'; path: string; ocrFolder?: string }
  | { kind: 'text' | 'ocr'; page: number };

export interface PageReading {
  text: string;
  scan?: Scan;
}

/** `open` gives the number of pages. */
export type Result = number | PageReading;

export type Outcome = { value: Result } | { error: string };
