import { z } from 'zod';
import { textUpTo } from '../characters';
import { LIMITS } from '../limits';
import {
  daySchema,
  editable,
  idSchema,
  inkAndVoice,
  instantSchema,
  orNull,
} from './fields';

export const pointSchema = z.object({
  text: textUpTo(LIMITS.text).default(''),
  /** The first is the responsible one. */
  executorIds: z.array(idSchema).max(LIMITS.executors).default([]),
  dueAt: orNull(daySchema),
});
export type Point = z.infer<typeof pointSchema>;

/** With `points`, the top-level text, executors and date summarise them. */
export const instructionSchema = pointSchema.extend({
  points: z.array(pointSchema).max(LIMITS.points).nullish(),
  ...inkAndVoice,
});
export type Instruction = z.infer<typeof instructionSchema>;

const authored = {
  id: idSchema,
  documentId: idSchema,
  managerId: idSchema.optional(),
  authorId: idSchema,
  createdAt: instantSchema,
  ...editable,
};

export const resolutionSchema = instructionSchema.extend({
  ...authored,
  /** "Resolution" and the date in the author's language: the title of a point with no text. */
  untitled: z.string().min(1).max(LIMITS.assignmentTitle).optional(),
  /** The assistant's draft that this was issued from. */
  draftId: idSchema.nullish(),
  /** Another resolution that was issued from the same draft, with other content. */
  differsFromId: idSchema.optional(),
  transcript: textUpTo(LIMITS.text).nullish(),
  transcriptBy: idSchema.optional(),
});
export type Resolution = z.infer<typeof resolutionSchema>;

export const resolutionDraftSchema = instructionSchema.extend({
  ...authored,
  status: z.enum(['submitted', 'returned']).default('submitted'),
  /** Why the manager returned it. */
  remark: textUpTo(LIMITS.comment).nullish(),
});
export type ResolutionDraft = z.infer<typeof resolutionDraftSchema>;
