import {
  BlendMode,
  concatTransformationMatrix,
  EncryptedPDFError,
  PDFDict,
  PDFDocument,
  PDFHexString,
  PDFName,
  type PDFPage,
  popGraphicsState,
  pushGraphicsState,
  rgb,
} from '@cantoo/pdf-lib';
import { embedFonts, type PdfFonts } from '../pdf/embedFonts';
import { type Drawing, drawingOf } from './drawing';
import type { Geometry } from './geometry';
import { type Box, compose, mapBox, type Matrix } from './plane';

export interface CopiedMark {
  page: number;
  geometry?: Geometry;
  /** A JPEG. */
  photo?: Uint8Array;
  author: string;
  note: string | null;
}

export type CopyRefusal = 'encrypted' | 'signed' | 'unreadable';

/** pdf-lib draws with y growing upwards. */
const FLIP: Matrix = [1, 0, 0, -1, 0, 0];
const NOTE_SIDE = 18;

function colourOf(hex: string) {
  const part = (at: number) => parseInt(hex.slice(at, at + 2), 16) / 255;
  return rgb(part(1), part(3), part(5));
}

const isSignature = (object: unknown) =>
  object instanceof PDFDict && object.has(PDFName.of('ByteRange'));

/** An empty signature field does not count. A signature is an object, or lies inside its field. */
const isSigned = (pdf: PDFDocument) =>
  pdf.context
    .enumerateIndirectObjects()
    .some(
      ([, object]) =>
        isSignature(object) ||
        (object instanceof PDFDict && isSignature(object.get(PDFName.of('V')))),
    );

async function draw(
  page: PDFPage,
  { box, shapes, tint }: Drawing,
  photo: Uint8Array | undefined,
  fonts: () => Promise<PdfFonts>,
) {
  const blendMode = tint ? BlendMode.Multiply : undefined;
  for (const shape of shapes) {
    if (shape.kind === 'fill') {
      page.drawSvgPath(shape.path, {
        color: colourOf(shape.colour),
        blendMode,
      });
    } else if (shape.kind === 'line') {
      const borderColor = colourOf(shape.colour);
      page.drawSvgPath(shape.path, { borderColor, borderWidth: shape.width });
    } else if (shape.kind === 'text') {
      const { text, size } = shape;
      const { bold: font } = await fonts();
      const x = shape.x - font.widthOfTextAtSize(text, size) / 2;
      const color = colourOf(shape.colour);
      page.drawText(text, { x, y: -shape.y, size, font, color });
    } else if (photo) {
      // pdf-lib reads the whole buffer behind a view, so it gets one of its own. Another client
      // may have stored a picture that is no JPEG: then only its frame shows.
      const image = await page.doc.embedJpg(photo.slice()).catch(() => null);
      if (image) {
        page.drawImage(image, { ...box, y: -box.height });
      }
    }
  }
}

/** A note stays a PDF comment, which every reader lists and shows in any script. */
function attachNote(page: PDFPage, at: Box, author: string, note: string) {
  const { context } = page.doc;
  const comment = context.obj({
    Type: 'Annot',
    Subtype: 'Text',
    Name: 'Comment',
    Rect: [at.x, at.y, at.x + at.width, at.y + at.height],
    C: [0.99, 0.88, 0.28],
    T: PDFHexString.fromText(author),
    Contents: PDFHexString.fromText(note),
  });
  page.node.addAnnot(context.register(comment));
}

async function addMark(
  page: PDFPage,
  { geometry, photo, author, note }: CopiedMark,
  fonts: () => Promise<PdfFonts>,
) {
  const square = { width: NOTE_SIDE, height: NOTE_SIDE };
  let noteBox: Box = { ...page.getCropBox(), ...square };
  const drawing = geometry && drawingOf(geometry.figure);
  if (drawing) {
    page.pushOperators(
      pushGraphicsState(),
      concatTransformationMatrix(...compose(geometry.matrix, FLIP)),
    );
    await draw(page, drawing, photo, fonts);
    page.pushOperators(popGraphicsState());
    const { x, y, width } = drawing.box;
    const corner = { x: x + width - NOTE_SIDE / 2, y: y - NOTE_SIDE };
    noteBox = mapBox(geometry.matrix, { ...corner, ...square });
  }
  if (note) {
    attachNote(page, noteBox, author, note);
  }
}

/** A new PDF with the marks drawn into its pages, or the reason that there cannot be one. */
export async function writeAnnotatedCopy(
  original: Uint8Array,
  marks: readonly CopiedMark[],
): Promise<Uint8Array | CopyRefusal> {
  try {
    const pdf = await PDFDocument.load(original, { updateMetadata: false });
    if (isSigned(pdf)) {
      return 'signed';
    }
    let embedded: Promise<PdfFonts> | undefined;
    const fonts = () => (embedded ??= embedFonts(pdf));
    const pages = pdf.getPages();
    for (const mark of marks) {
      const page = pages[mark.page - 1];
      if (page) {
        await addMark(page, mark, fonts);
      }
    }
    return await pdf.save({ updateFieldAppearances: false });
  } catch (error) {
    return error instanceof EncryptedPDFError ? 'encrypted' : 'unreadable';
  }
}
