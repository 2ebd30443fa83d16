/** In pixels. */
export interface LetteringStyle {
  size: number;
  /** The picture's height, and how far below its top the letters stand. */
  height: number;
  baseline: number;
  bold: boolean;
  colour: string;
  rightToLeft: boolean;
}

/** Sets one line in the device's own fonts, which know every script. Its picture has no background. */
export type Lettering = (
  line: string,
  style: LetteringStyle,
) => { width: number; png(): Uint8Array };

/** Hebrew, Arabic, Syriac, Thaana and N'Ko. */
const RIGHT_TO_LEFT = /^\P{L}*[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/u;

/** A paragraph runs the way of its first letter. */
export const isRightToLeft = (paragraph: string): boolean =>
  RIGHT_TO_LEFT.test(paragraph);
