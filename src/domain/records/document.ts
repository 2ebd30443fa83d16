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

export const purposeSchema = z.enum([
  'familiarise',
  'review',
  'approve',
  'sign',
]);
export type Purpose = z.infer<typeof purposeSchema>;

export const documentStatusSchema = z.enum([
  'new',
  'forwarded',
  'opened',
  'done',
]);
export type DocumentStatus = z.infer<typeof documentStatusSchema>;

export const decisionKindSchema = z.enum([
  'acknowledged',
  'approved',
  'rejected',
  'endorsed',
  'signed',
]);
export type DecisionKind = z.infer<typeof decisionKindSchema>;

/** How a document was closed: by a decision, or by a resolution. */
export const outcomeSchema = z.enum([
  ...decisionKindSchema.options,
  'resolved',
]);
export type Outcome = z.infer<typeof outcomeSchema>;

export const documentSchema = z.object({
  id: idSchema,
  managerId: idSchema,
  number: z.string(),
  title: z.string(),
  sender: z.string(),
  purpose: purposeSchema,
  status: documentStatusSchema,
  folderId: idSchema,
  fileKey: idSchema,
  sha256: hashSchema,
  receivedAt: instantSchema,
  dueAt: orNull(instantSchema),
  forwardedByAssistant: z.boolean(),
  /** The file's size in bytes. */
  size: z.number().int().nonnegative().optional(),
  /** Absent for a file that needs a password. */
  pages: z.number().int().positive().optional(),
  /** The assistant's note to the manager. */
  note: textUpTo(LIMITS.comment).nullish(),
  forwardedAt: instantSchema.optional(),
  openedAt: instantSchema.optional(),
  outcome: outcomeSchema.optional(),
  doneAt: instantSchema.optional(),
  doneBy: idSchema.optional(),
  ...editable,
});
export type Doc = z.infer<typeof documentSchema>;

export const decisionSchema = z.object({
  id: idSchema,
  documentId: idSchema,
  managerId: idSchema.optional(),
  userId: idSchema,
  kind: decisionKindSchema,
  comment: orNull(textUpTo(LIMITS.comment)),
  signature: orNull(z.base64().max(200)),
  certSerial: orNull(z.string().max(64)),
  /** The signer's certificate in PEM, for a server restored from before it was issued. */
  certificate: z.string().max(4096).optional(),
  createdAt: instantSchema,
});
export type Decision = z.infer<typeof decisionSchema>;
