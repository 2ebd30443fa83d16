import { z } from 'zod';
import { ENTITIES } from './entities';
import { idSchema } from './records/fields';

export const opSchema = z.enum(['create', 'update', 'delete']);
export type Op = z.infer<typeof opSchema>;

/** One action of a user, as it is sent. Its id is the idempotency key. */
export const sentItemSchema = z.object({
  id: idSchema,
  entity: z.enum(ENTITIES),
  op: opSchema,
  payload: z.record(z.string(), z.unknown()),
});
export type SentItem = z.infer<typeof sentItemSchema>;

export interface OutboxItem extends SentItem {
  attempts: number;
}
