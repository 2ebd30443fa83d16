import { z } from 'zod';

/** Ids appear in addresses and file names, so they hold no separators. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w.@+-]{0,127}$/);

/** A moment in time, normalised to UTC so that two of them compare as text. */
export const instantSchema = z.iso
  .datetime({ offset: true })
  .transform(value => new Date(value).toISOString())
  // An offset can carry a moment into a year that would neither compare nor be read again.
  .refine(value => /^\d/.test(value), 'The year must be from 0000 to 9999');

/** A calendar day, the same in every time zone. */
export const daySchema = z.iso.date();

/** Lower-case hex SHA-256. A media key is the hash of the media's bytes. */
export const hashSchema = z.string().regex(/^[0-9a-f]{64}$/);

export const orNull = <T extends z.ZodType>(schema: T) =>
  schema.nullable().default(null);

export const editable = {
  updatedAt: instantSchema,
  /** When each field was last edited; `*` covers the rest. Absent until the first edit. */
  stamps: z.record(z.string(), z.string()).optional(),
};

export const audioInfoSchema = z.object({
  ms: z.number().int().nonnegative(),
  type: z.string().max(100),
  /** Loudness from 0 to 100 at even steps, for the waveform. */
  peaks: z.array(z.number().int().min(0).max(100)).max(200),
});
export type AudioInfo = z.infer<typeof audioInfoSchema>;

/** The pen and voice parts of a resolution, carried on to its assignments. */
export const inkAndVoice = {
  inkKey: orNull(hashSchema),
  inkImageKey: hashSchema.nullish(),
  audioKey: orNull(hashSchema),
  audioInfo: audioInfoSchema.nullish(),
};
