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
  const embed = (base64: string) =>
    // Ligatures would read back as other letters when the text is copied or searched.
    pdf.embedFont(base64, { subset: true, features: { liga: false } });
  return {
    regular: await embed(roboto['Roboto-Regular.ttf']),
    bold: await embed(roboto['Roboto-Medium.ttf']),
  };
}
