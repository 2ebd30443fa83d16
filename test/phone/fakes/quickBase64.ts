import { Buffer } from 'node:buffer';

export const fromByteArray = (bytes: Uint8Array) =>
  Buffer.from(bytes).toString('base64');

/** Stricter than Node, which skips what it cannot read. */
export function toByteArray(text: string) {
  if (/[^\w+/=-]/.test(text)) {
    throw new Error('Input is not valid base64-encoded data');
  }
  return new Uint8Array(Buffer.from(text, 'base64'));
}
