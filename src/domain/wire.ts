import { z } from 'zod';
import { ENTITIES, recordSchemas, type Entity } from './entities';
import { hashSchema, idSchema } from './records/fields';
import { processedSchema } from './refusal';

export const errorBodySchema = z.object({
  error: z.string(),
  message: z.string(),
  processed: processedSchema.optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

export const loginBodySchema = z.object({
  email: z.string().min(1).max(320),
  password: z.string().min(1).max(1024),
  device: z
    .object({
      id: z.string().min(1).max(128),
      name: z.string().max(200),
      /** Base64 SPKI, P-256. */
      publicKey: z.base64().max(512),
    })
    .optional(),
});
export type LoginBody = z.infer<typeof loginBodySchema>;

export const certificateSchema = z.object({
  pem: z.string(),
  serial: z.string(),
  holder: z.string(),
});
export type Certificate = z.infer<typeof certificateSchema>;

export const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type Tokens = z.infer<typeof tokensSchema>;

export const loginReplySchema = tokensSchema.extend({
  certificate: certificateSchema.optional(),
});
export type LoginReply = z.infer<typeof loginReplySchema>;

export const refreshBodySchema = z.object({
  refreshToken: z.string().max(1024),
});

/** The SHA-256 of a refresh token is no credential, so a locked device may keep it and ask. */
export const standingBodySchema = z.object({ refreshHash: hashSchema });
export const standingSchema = z.object({ revoked: z.boolean() });

/** The key under which each entity's records travel in a sync page. */
export const SYNC_KEY = {
  user: 'users',
  contact: 'contacts',
  folder: 'folders',
  document: 'documents',
  annotation: 'annotations',
  resolution: 'resolutions',
  resolutionDraft: 'resolutionDrafts',
  decision: 'decisions',
  assignment: 'assignments',
  template: 'templates',
  settings: 'settings',
} as const satisfies Record<Entity, string>;

export const syncPageSchema = z.object({
  /** An opaque cursor: send it back unchanged as `since`. */
  lastSyncAt: z.string(),
  hasMore: z.boolean(),
  /** The server's clock, by which devices correct theirs. */
  serverTime: z.string().optional(),
  /** The server was restored from before `since`: this page starts again from nothing. */
  restored: z.boolean().optional(),
  users: z.array(recordSchemas.user),
  contacts: z.array(recordSchemas.contact),
  folders: z.array(recordSchemas.folder),
  documents: z.array(recordSchemas.document),
  annotations: z.array(recordSchemas.annotation),
  resolutions: z.array(recordSchemas.resolution),
  resolutionDrafts: z.array(recordSchemas.resolutionDraft),
  decisions: z.array(recordSchemas.decision),
  assignments: z.array(recordSchemas.assignment),
  templates: z.array(recordSchemas.template),
  settings: z.array(recordSchemas.settings),
  deleted: z.array(z.object({ entity: z.enum(ENTITIES), id: idSchema })),
});
export type SyncPage = z.infer<typeof syncPageSchema>;

export const mediaReplySchema = z.object({ mediaKey: hashSchema });

export const fileTextSchema = z.object({
  pages: z.array(
    z.object({
      text: z.string(),
      source: z.enum(['text', 'ocr', 'none']),
      /** For a recognised page: where its words are. See `Scan`. */
      scan: z
        .object({ turns: z.number(), boxes: z.array(z.number()) })
        .optional(),
    }),
  ),
});
export type FileText = z.infer<typeof fileTextSchema>;

export const MAX_TEXT_KEYS = 200;

export const fileTextsBodySchema = z.object({
  fileKeys: z.array(hashSchema).min(1).max(MAX_TEXT_KEYS),
});

/** A key in neither list did not fit the reply, and is to be asked for again. */
export const fileTextsSchema = z.object({
  texts: z.array(fileTextSchema.extend({ fileKey: hashSchema })),
  /** The files that are still being read, and alike those that the caller may not see. */
  pending: z.array(hashSchema),
});
export type FileTexts = z.infer<typeof fileTextsSchema>;
