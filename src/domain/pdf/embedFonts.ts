/// <reference path="./roboto.d.ts" />
import type { PDFDocument, PDFFont } from '@cantoo/pdf-lib';
import fontkit from '@cantoo/fontkit';
import roboto from 'pdfmake/build/vfs_fonts';

export interface PdfFonts {
  regular: PDFFont;
  bold: PDFFont;
}

/**
 * Embeds Roboto, since a PDF's standard fonts have no Cyrillic. The font comes as a JavaScript
 * module, so the phone, the browser and the server all load it the same way.
 */
export async function embedFonts(pdf: PDFDocument): Promise<PdfFonts> {
  pdf.registerFontkit(fontkit);
  const embed = (face: 'Roboto-Regular' | 'Roboto-Medium') =>
    pdf.embedFont(roboto[`${face}.ttf`], {
      subset: true,
      // The name inside the font is UTF-16, which the phone has no decoder for.
      customName: face,
      // Ligatures would read back as other letters when the text is copied or searched.
      features: { liga: false },
    });
  return {
    regular: await embed('Roboto-Regular'),
    bold: await embed('Roboto-Medium'),
  };
}
