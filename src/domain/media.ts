const KEY_FIELDS = ['mediaKey', 'inkKey', 'inkImageKey', 'audioKey'];

/** The media that a record, or an item's payload, names. */
export function mediaKeysOf(record: object): string[] {
  const fields = record as Record<string, unknown>;
  const attachments: unknown[] = Array.isArray(fields.attachments)
    ? fields.attachments
    : [];
  const keys = [
    ...KEY_FIELDS.map(field => fields[field]),
    ...attachments.map(
      file => (file as { mediaKey?: unknown } | null)?.mediaKey,
    ),
  ];
  return [...new Set(keys.filter(key => typeof key === 'string'))];
}
