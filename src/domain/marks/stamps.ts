export const STAMP_KINDS = [
  'agreed',
  'seen',
  'urgent',
  'revise',
  'confidential',
] as const;
export type StampKind = (typeof STAMP_KINDS)[number];

/** Part of the document, so the same in either theme. */
export const STAMP_COLOURS: Record<StampKind, string> = {
  agreed: '#007a3a',
  seen: '#1d4ed8',
  urgent: '#b91c1c',
  revise: '#9a4a08',
  confidential: '#6d28d9',
};
