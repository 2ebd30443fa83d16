import { z } from 'zod';
import type { Annotation } from '../records/annotation';
import { audioInfoSchema, daySchema } from '../records/fields';
import { STAMP_KINDS } from './stamps';

const FAR = 1e7;
const coordinate = z.number().min(-FAR).max(FAR);
const length = z.number().positive().max(FAR);

export const pointSchema = z.object({ x: coordinate, y: coordinate });
export const boxSchema = pointSchema.extend({ width: length, height: length });
export const matrixSchema = z
  .tuple([
    coordinate,
    coordinate,
    coordinate,
    coordinate,
    coordinate,
    coordinate,
  ])
  .refine(([a, b, c, d]) => Math.abs(a * d - b * c) > 1e-12);

export const MAX_HIGHLIGHT_BOXES = 2000;

/** What a mark shows, in its own upright space of sheet units. */
const figureSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('words'),
    boxes: z.array(boxSchema).min(1).max(MAX_HIGHLIGHT_BOXES),
  }),
  z.object({ kind: z.literal('marker'), ink: z.string() }),
  z.object({ kind: z.literal('pen'), ink: z.string() }),
  z.object({
    kind: z.literal('stamp'),
    stamp: z.enum(STAMP_KINDS),
    /** In the author's language, so that every device and copy shows the same stamp. */
    word: z.string().max(40),
    day: daySchema,
  }),
  z.object({ kind: z.literal('photo'), width: length, height: length }),
  z.object({ kind: z.literal('audio'), audioInfo: audioInfoSchema }),
]);
export type Figure = z.infer<typeof figureSchema>;

const geometrySchema = z.object({
  v: z.literal(1),
  /** From the figure's space to the PDF page's own coordinates. */
  matrix: matrixSchema,
  figure: figureSchema,
});
export type Geometry = z.infer<typeof geometrySchema>;

/** Another client may have stored anything here, so there may be nothing to draw. */
export const geometryOf = (
  annotation: Pick<Annotation, 'geometry'>,
): Geometry | undefined => geometrySchema.safeParse(annotation.geometry).data;
