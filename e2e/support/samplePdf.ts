import { PDFDocument, StandardFonts } from '@cantoo/pdf-lib';

/** An A4 PDF with one page for each text. Its font draws Latin letters only. */
export async function samplePdf(pages: readonly string[]): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  for (const text of pages) {
    pdf.addPage().drawText(text.replace(/[^\n -~]/g, '?'), {
      font,
      size: 18,
      x: 60,
      y: 760,
      maxWidth: 475,
    });
  }
  return pdf.save();
}
