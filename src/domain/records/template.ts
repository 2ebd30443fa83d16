import { z } from 'zod';
import { nameUpTo, textUpTo } from '../characters';
import { LIMITS } from '../limits';
import { editable, idSchema } from './fields';

export const templateKindSchema = z.enum(['resolution', 'assignment']);
export type TemplateKind = z.infer<typeof templateKindSchema>;

export const DEADLINE_DAYS = 365;

const deadlineSchema = z.union([
  z.object({
    unit: z.enum(['calendarDays', 'workingDays']),
    days: z.number().int().min(0).max(DEADLINE_DAYS),
  }),
  z.object({ unit: z.literal('documentDue') }),
]);
export type Deadline = z.infer<typeof deadlineSchema>;

export const templatePointSchema = z.object({
  body: textUpTo(LIMITS.text).refine(
    body => body.trim() !== '',
    'Must not be blank',
  ),
  executorIds: z.array(idSchema).max(LIMITS.executors).optional(),
  deadline: deadlineSchema.nullish(),
});
export type TemplatePoint = z.infer<typeof templatePointSchema>;

/** A template is its own first point; any others follow in `morePoints`. */
export const templateSchema = templatePointSchema.extend({
  id: idSchema,
  managerId: idSchema.optional(),
  ownerId: idSchema,
  kind: templateKindSchema,
  name: nameUpTo(LIMITS.templateName),
  morePoints: z
    .array(templatePointSchema)
    .max(LIMITS.points - 1)
    .optional(),
  pinned: z.boolean().optional(),
  position: z.number().int().optional(),
  ...editable,
});
export type Template = z.infer<typeof templateSchema>;
