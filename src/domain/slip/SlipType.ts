import { rgb, type PDFDocument, type PDFPage } from '@cantoo/pdf-lib';
import type { PdfFonts } from '../pdf/embedFonts';
import { isRightToLeft, type Lettering } from './lettering';

export const colourOf = (hex: string) => {
  const value = parseInt(hex.slice(1), 16);
  const part = (shift: number) => ((value >> shift) & 255) / 255;
  return rgb(part(16), part(8), part(0));
};

export interface Face {
  size: number;
  bold: boolean;
  colour: string;
}

/** One paragraph, ready to be broken into lines and drawn. */
export interface Paragraph {
  text: string;
  rightToLeft: boolean;
  widthOf(line: string): number;
  draw(page: PDFPage, line: string, x: number, baseline: number): void;
}

/** Stands for a letter that nothing at hand can draw. */
export const UNPRINTABLE = '\ufffd';
const UNSEEN = /[\p{Cc}\p{Cf}]/u;
/** 288 to the inch. */
const PIXELS_A_POINT = 4;

/** Sets a paragraph as text if the embedded font has all its letters, and otherwise as pictures from the device's fonts. */
export class SlipType {
  /** Whether any paragraph cannot be copied from the page as it was written. */
  inexact = false;
  private readonly known: Set<number>;
  private readonly pictures: (() => Promise<void>)[] = [];

  constructor(
    private readonly pdf: PDFDocument,
    private readonly fonts: PdfFonts,
    private readonly lettering?: Lettering,
  ) {
    this.known = new Set(fonts.regular.getCharacterSet());
  }

  paragraph(written: string, face: Face): Paragraph {
    const text = written.normalize('NFC').replace(/[^\S\u00a0]/g, ' ');
    let lacking = false;
    const printable = text.replace(/[^]/gu, letter => {
      if (UNSEEN.test(letter)) {
        return '';
      }
      const isKnown = this.known.has(letter.codePointAt(0)!);
      lacking ||= !isKnown;
      return isKnown ? letter : UNPRINTABLE;
    });
    this.inexact ||= lacking;
    return lacking && this.lettering
      ? this.asPictures(text, face, this.lettering)
      : this.asText(printable, face);
  }

  /** Call before saving. */
  async embedPictures() {
    for (const embed of this.pictures) {
      await embed();
    }
  }

  private asText(text: string, { size, bold, colour }: Face): Paragraph {
    const font = bold ? this.fonts.bold : this.fonts.regular;
    return {
      text,
      rightToLeft: false,
      widthOf: line => font.widthOfTextAtSize(line, size),
      draw: (page, line, x, y) =>
        page.drawText(line, { font, size, color: colourOf(colour), x, y }),
    };
  }

  private asPictures(text: string, face: Face, set: Lettering): Paragraph {
    const size = face.size * PIXELS_A_POINT;
    const style = {
      ...face,
      size,
      height: Math.round(1.8 * size),
      baseline: Math.round(1.25 * size),
      rightToLeft: isRightToLeft(text),
    };
    return {
      text,
      rightToLeft: style.rightToLeft,
      widthOf: line => set(line, style).width / PIXELS_A_POINT,
      draw: (page, line, x, y) =>
        this.pictures.push(async () => {
          const image = await this.pdf.embedPng(set(line, style).png());
          page.drawImage(image, {
            ...image.scale(1 / PIXELS_A_POINT),
            x,
            y: y - (style.height - style.baseline) / PIXELS_A_POINT,
          });
        }),
    };
  }
}
