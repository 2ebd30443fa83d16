import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** Breaks a paragraph into lines that fit: at spaces where it can, and inside a word that is too long. */
export function wrap(text: string, fits: (line: string) => boolean): string[] {
  const lines: string[] = [];
  let line = '';
  const add = (piece: string, glue: string) => {
    if (line && !fits(line + glue + piece)) {
      lines.push(line);
      line = piece;
    } else {
      line += (line && glue) + piece;
    }
  };
  for (const word of text.split(/ +/)) {
    const pieces = fits(word) ? [word] : Array.from(splitGraphemes(word));
    pieces.forEach((piece, index) => add(piece, index ? '' : ' '));
  }
  return [...lines, line];
}
