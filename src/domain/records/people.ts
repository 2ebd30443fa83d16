import { z } from 'zod';
import { editable, idSchema, orNull } from './fields';

export const roleSchema = z.enum(['manager', 'assistant']);
export type Role = z.infer<typeof roleSchema>;

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  name: z.string(),
  role: roleSchema,
  managerId: orNull(idSchema),
  receiveOnlyForwarded: z.boolean(),
  ...editable,
});
export type User = z.infer<typeof userSchema>;

/** Someone who can be named as an executor. Every user is a contact with the same id. */
export const contactSchema = z.object({
  id: idSchema,
  name: z.string(),
  position: orNull(z.string()),
  hasAccount: z.boolean(),
});
export type Contact = z.infer<typeof contactSchema>;

export const PIN_ATTEMPTS = 3;

export const deviceSchema = z.object({
  id: z.string().min(1).max(128),
  userId: idSchema,
  lastSyncAt: orNull(z.string()),
  failedPinCount: z.number().int().min(0).max(PIN_ATTEMPTS),
  faceUnlock: z.boolean(),
});
export type Device = z.infer<typeof deviceSchema>;
