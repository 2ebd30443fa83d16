import { z } from 'zod';

/**
 * A backup is a tar file. In order it holds the manifest, `blobs/<key>` for every file, the rows
 * as `tables/<name>/<n>.json`, and the SHA-256 of the manifest and the rows.
 */
export const MANIFEST = 'execdocs.json';
export const CHECKSUM = 'sha256';
export const FORMAT = 1;

export const manifestSchema = z.object({
  format: z.number(),
  schema: z.string(),
  createdAt: z.string(),
  seq: z.number(),
  users: z.number(),
  files: z.number(),
});
export type Manifest = z.infer<typeof manifestSchema>;
