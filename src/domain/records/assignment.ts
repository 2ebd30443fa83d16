import { z } from 'zod';
import { nameUpTo, textUpTo } from '../characters';
import { LIMITS } from '../limits';
import {
  daySchema,
  editable,
  hashSchema,
  idSchema,
  inkAndVoice,
  instantSchema,
  orNull,
} from './fields';

const assignmentStatusSchema = z.enum([
  'issued',
  'inProgress',
  'done',
  'cancelled',
]);
export type AssignmentStatus = z.infer<typeof assignmentStatusSchema>;

const attachmentSchema = z.object({
  mediaKey: hashSchema,
  name: z.string().max(255),
  type: z.string().max(100),
  size: z.number().int().nonnegative(),
});
export type AttachedFile = z.infer<typeof attachmentSchema>;

export const assignmentSchema = z.object({
  id: idSchema,
  managerId: idSchema.optional(),
  authorId: idSchema,
  documentId: orNull(idSchema),
  resolutionId: idSchema.optional(),
  title: nameUpTo(LIMITS.assignmentTitle),
  text: textUpTo(LIMITS.text).default(''),
  executorIds: z
    .array(idSchema)
    .min(1, 'Name an executor')
    .max(LIMITS.executors),
  /** Who answers for the point of the resolution that this came from. */
  responsibleId: idSchema.optional(),
  dueAt: orNull(daySchema),
  status: assignmentStatusSchema,
  comment: orNull(textUpTo(LIMITS.comment)),
  attachments: z.array(attachmentSchema).max(LIMITS.attachments).optional(),
  ...inkAndVoice,
  transcript: textUpTo(LIMITS.text).nullish(),
  transcriptBy: idSchema.optional(),
  createdAt: instantSchema.optional(),
  ...editable,
});
export type Assignment = z.infer<typeof assignmentSchema>;
