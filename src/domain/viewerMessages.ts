/** All that passes between the app and the PDF page, as JSON text. Pages count from 1. */
import { z } from 'zod';
import {
  boxSchema,
  type Geometry,
  matrixSchema,
  MAX_HIGHLIGHT_BOXES,
  pointSchema,
} from './marks/geometry';
import type { Point } from './marks/plane';
import type { ScannedPage } from './text/scan';

export interface ShownFile {
  id: string;
  size: number;
  /** For screen readers. */
  title: string;
}

export interface PageMark {
  id: string;
  page: number;
  geometry: Geometry;
  mediaKey: string | null;
  hasNote: boolean;
}

export interface Look {
  backdrop: string;
  accent: string;
}

export interface Sought {
  text: string;
  /** A phrase is matched as typed; words one by one, as Search matches them. */
  as: 'phrase' | 'words';
}

/** A step of a pan or pinch about a point, in view pixels. */
export interface Nudge extends Point {
  dx: number;
  dy: number;
  zoom: number;
}

/** Orders for the document on show. */
export type DocumentOrder =
  | { type: 'password'; password: string }
  | { type: 'goTo'; page: number }
  | ({ type: 'nudge' } & Nudge)
  /** Pages with no text of their own, as the server's OCR read them. */
  | { type: 'scans'; scans: ScannedPage[] }
  | { type: 'find'; sought: Sought | null }
  | { type: 'findStep'; step: 1 | -1 }
  | { type: 'marks'; reset: boolean; put: PageMark[]; drop: string[] }
  | { type: 'select'; markId: string | null; movable: boolean }
  /** Asks what lies at a view point, or mid-view; with `through`, also the words up to there. */
  | { type: 'locate'; request: number; at?: Point; through?: Point };

export type ToPage =
  | ({ type: 'look' } & Look)
  | {
      type: 'show';
      current: ShownFile | null;
      next: ShownFile | null;
      page?: number;
    }
  | { type: 'bytes'; request: number; base64: string | null }
  | (DocumentOrder & { id: string });

const count = z.number().int().nonnegative();

const sourceSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('range'),
    id: z.string(),
    start: count,
    end: count,
  }),
  z.object({ kind: z.literal('photo'), id: z.string(), mediaKey: z.string() }),
  z.object({ kind: z.literal('asset'), name: z.string() }),
]);
export type ByteSource = z.infer<typeof sourceSchema>;

const spotSchema = z.object({
  page: count,
  /** The point asked about, on the sheet. */
  at: pointSchema,
  sheetHeight: z.number().positive(),
  viewToSheet: matrixSchema,
  sheetToPdf: matrixSchema,
  words: z
    .object({
      quote: z.string(),
      boxes: z.array(boxSchema).min(1).max(MAX_HIGHLIGHT_BOXES),
    })
    .optional()
    // A highlight over more boxes than a mark may have follows its stroke instead.
    .catch(undefined),
});
/** A place on a page. */
export type Spot = z.infer<typeof spotSchema>;

const stageSchema = z.enum([
  'opening',
  'locked',
  'wrongPassword',
  'failed',
  'drawn',
]);
export type Stage = z.infer<typeof stageSchema>;

const about = <T extends string, S extends z.ZodRawShape>(type: T, shape: S) =>
  z.object({ type: z.literal(type), id: z.string(), ...shape });

/** The page parses files from outside, so the app checks all that it says. */
export const fromPageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('read'), request: count, source: sourceSchema }),
  z.object({
    type: z.literal('located'),
    request: count,
    // Every later mark waits for this answer, so a faulty one must still arrive.
    spot: spotSchema.nullable().catch(null),
  }),
  about('stage', { stage: stageSchema }),
  about('position', {
    page: count,
    pages: count,
    /** View pixels to a sheet unit. */
    scale: z.number().positive(),
    /** Whether the page in view could not be drawn. */
    broken: z.boolean(),
  }),
  about('found', { index: count, total: count, done: z.boolean() }),
  about('tapped', { spot: spotSchema, markId: z.string().nullable() }),
  about('moved', { markId: z.string(), matrix: matrixSchema }),
]);
export type FromPage = z.infer<typeof fromPageSchema>;
export type PageEvent<T extends FromPage['type']> = Extract<
  FromPage,
  { type: T }
>;
