import { z } from 'zod';
import { editable, idSchema } from './fields';

const savedSearchSchema = z.object({
  id: idSchema,
  text: z.string().max(500),
  filters: z.record(z.string(), z.unknown()),
});
export type SavedSearch = z.infer<typeof savedSearchSchema>;

/** A user's choices that follow them across devices. The id is the user's. */
export const settingsSchema = z.object({
  id: idSchema,
  userId: idSchema,
  /** Actions (`endorse`), tools (an annotation type) and swipes that are not shown. */
  hiddenButtons: z.array(z.string().max(64)).max(100),
  afterAction: z.enum(['next', 'list']).optional(),
  folderLayout: z.enum(['tiles', 'rows']).optional(),
  emptyFolders: z.enum(['show', 'dim', 'hide']).optional(),
  savedSearches: z.array(savedSearchSchema).max(50).optional(),
  ...editable,
});
export type Settings = z.infer<typeof settingsSchema>;
