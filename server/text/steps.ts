/** One thing that the reading process is asked to do. Pages are counted from 0. */
export type Step =
  | { kind: 'open'; pdf: Uint8Array; ocrFolder: string | undefined }
  | { kind: 'text' | 'ocr'; page: number };

/** `open` gives the number of pages, and the others a page's text. */
export type Outcome = { value: number | string } | { error: string };
