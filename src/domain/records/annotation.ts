import { z } from 'zod';
import { textUpTo } from '../characters';
import { LIMITS } from '../limits';
import {
  editable,
  hashSchema,
  idSchema,
  instantSchema,
  orNull,
} from './fields';

export const annotationTypeSchema = z.enum([
  'highlight',
  'ink',
  'stamp',
  'signatureImage',
  'photo',
  'audio',
]);
export type AnnotationType = z.infer<typeof annotationTypeSchema>;

export const annotationSchema = z.object({
  id: idSchema,
  documentId: idSchema,
  managerId: idSchema.optional(),
  authorId: idSchema,
  /** Counted from 1. */
  page: z.number().int().min(0).max(LIMITS.pdfPages),
  type: annotationTypeSchema,
  geometry: z.unknown(),
  mediaKey: orNull(hashSchema),
  /** The author's note. */
  text: orNull(textUpTo(LIMITS.text)),
  /** The words of the page that a highlight covers. */
  quote: textUpTo(LIMITS.text).optional(),
  createdAt: instantSchema,
  ...editable,
});
export type Annotation = z.infer<typeof annotationSchema>;
