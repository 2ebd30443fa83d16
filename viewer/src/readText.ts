import { OPS, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { compose, type Matrix } from '../../src/domain/marks/plane';
import { type Run, TextMap } from './TextMap';

type TextContent = Awaited<ReturnType<PDFPageProxy['getTextContent']>>;
type OperatorList = Awaited<ReturnType<PDFPageProxy['getOperatorList']>>;
type Item = Extract<TextContent['items'][number], { str: string }>;

/** By font, then by character, in ems. */
type GlyphWidths = Map<string, Map<string, number>>;

const itemsOf = ({ items }: TextContent) =>
  items.filter((item): item is Item => 'str' in item);
const textOfItem = (item: Item) => item.str + (item.hasEOL ? '\n' : '');

export const plainTextOf = (content: TextContent): string =>
  itemsOf(content).map(textOfItem).join('');

/** Extracted text has a width only for each run; the drawing commands have one for each glyph. */
export function readGlyphWidths({ fnArray, argsArray }: OperatorList) {
  const widths: GlyphWidths = new Map();
  const saved: string[] = [];
  let font = '';
  fnArray.forEach((operator, i) => {
    if (operator === OPS.save) {
      saved.push(font);
    } else if (operator === OPS.restore) {
      font = saved.pop() ?? font;
    } else if (operator === OPS.setFont) {
      [font] = argsArray[i] as [string];
    } else if (operator === OPS.showText) {
      const ofFont = widths.get(font) ?? new Map<string, number>();
      widths.set(font, ofFont);
      const [glyphs] = argsArray[i] as [
        (number | { unicode: string; width: number })[],
      ];
      for (const glyph of glyphs) {
        if (typeof glyph === 'object') {
          ofFont.set(glyph.unicode.normalize('NFKC'), glyph.width / 1000);
        }
      }
    }
  });
  return widths;
}

const USUAL_WIDTH = 0.5;
const USUAL_SPACE = 0.27;

/** Where each character starts along its run, and the last ends, from 0 to 1. */
function edgesOf(item: Item, ems: number, widths?: Map<string, number>) {
  const characters = item.str.split('');
  const natural = characters.map(character =>
    character === ' ' ? 0 : (widths?.get(character) ?? USUAL_WIDTH),
  );
  const spaces = characters.filter(character => character === ' ').length;
  const spare = ems - natural.reduce((sum, width) => sum + width, 0);
  // Justified text stretches its spaces, not its letters.
  const isSpaced = spare > 0 && spare < spaces;
  const space = isSpaced ? spare / spaces : USUAL_SPACE;
  let end = 0;
  const ends = natural.map(
    (width, i) => (end += characters[i] === ' ' ? space : width),
  );
  const edges = [0, ...ends.map(edge => edge / (end || 1))];
  return item.dir === 'rtl' ? edges.map(edge => 1 - edge) : edges;
}

export function mapText(
  content: TextContent,
  widths: GlyphWidths,
  fromPdf: Matrix,
): TextMap {
  const runs: Run[] = [];
  let start = 0;
  for (const item of itemsOf(content)) {
    const [a, b, c, d, e, f] = item.transform as Matrix;
    const isVertical = content.styles[item.fontName]?.vertical === true;
    const ems = isVertical
      ? item.height / Math.hypot(c, d)
      : item.width / Math.hypot(a, b);
    if (item.str.trim() && ems > 0 && Number.isFinite(ems)) {
      // The unit square of a run: x along the writing, y across the letters.
      const inEms: Matrix = isVertical
        ? [0, -ems, 1, 0, -0.5, 0]
        : [ems, 0, 0, 1.15, 0, -0.25];
      runs.push({
        start,
        edges: edgesOf(item, ems, widths.get(item.fontName)),
        toSheet: compose(fromPdf, compose([a, b, c, d, e, f], inEms)),
      });
    }
    start += textOfItem(item).length;
  }
  return new TextMap(plainTextOf(content), runs);
}
