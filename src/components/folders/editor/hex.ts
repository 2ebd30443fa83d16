import tinycolor from 'tinycolor2';

/** `#RRGGBB` for 3 or 6 hex digits, with or without the sign. */
export function parseHex(typed: string): string | undefined {
  const digits = /^#?((?:[0-9a-f]{3}){1,2})$/i.exec(typed.trim())?.[1];
  return digits && tinycolor(`#${digits}`).toHexString().toUpperCase();
}
