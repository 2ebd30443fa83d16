import { z } from 'zod';
import { nameUpTo } from '../characters';
import { LIMITS } from '../limits';
import { purposeSchema } from './document';
import { editable, idSchema } from './fields';

export const sortFieldSchema = z.enum([
  'receivedAt',
  'dueAt',
  'title',
  'sender',
]);
export type SortField = z.infer<typeof sortFieldSchema>;

export const sortDirSchema = z.enum(['asc', 'desc']);

/** Which new documents a folder takes: those of any listed purpose or sender. */
const intakeSchema = z.object({
  purposes: z.array(purposeSchema).max(4),
  senders: z.array(nameUpTo(200)).max(50),
});
export type Intake = z.infer<typeof intakeSchema>;

export const folderSchema = z.object({
  id: idSchema,
  ownerManagerId: idSchema,
  name: nameUpTo(LIMITS.folderName),
  icon: z.string().min(1).max(64),
  colour: z
    .string()
    .regex(/^#([0-9a-f]{3}){1,2}$/i, 'Must be a hex colour, such as #1D4ED8'),
  position: z.number().int(),
  system: z.enum(['inbox', 'archive', 'none']),
  sortField: sortFieldSchema,
  sortDir: sortDirSchema,
  intake: intakeSchema.nullish(),
  ...editable,
});
export type Folder = z.infer<typeof folderSchema>;
