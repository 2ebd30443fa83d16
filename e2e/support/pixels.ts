import { execFileSync } from 'node:child_process';
import { type Box, boxAround, type Point } from '../../src/domain/marks/plane';

/** Four bytes to a pixel. */
export interface Picture {
  width: number;
  height: number;
  data: Uint8Array;
}

export type Colour = (red: number, green: number, blue: number) => boolean;

export const isHighlight: Colour = (r, g, b) =>
  r > 240 && g > 210 && g < 235 && b > 50 && b < 100;
export const isBlue: Colour = (r, g, b) => r < 130 && g < 160 && b > 190;
export const isRed: Colour = (r, g, b) =>
  r > 165 && r < 215 && g > 15 && g < 90 && Math.abs(g - b) < 4;

const poppler = (tool: string, ...options: (string | number)[]) =>
  execFileSync(tool, options.map(String), {
    maxBuffer: Infinity,
    stdio: ['ignore', 'pipe', 'ignore'],
  });

export function hasPoppler(): boolean {
  try {
    return Boolean(poppler('pdftoppm', '-v'));
  } catch {
    return false;
  }
}

const only = (page: number) => ['-cropbox', '-f', page, '-l', page];

export function popplerPage(
  file: string,
  page: number,
  password = '',
): Picture {
  const options = [...only(page), '-scale-to', 1000, '-upw', password];
  const ppm = poppler('pdftoppm', ...options, file);
  const [header, across, down] = /^P6\s(\d+) (\d+)\s255\s/.exec(
    ppm.toString('latin1', 0, 30),
  )!;
  const [width, height] = [Number(across), Number(down)];
  const data = new Uint8Array(width * height * 4).map(
    (_, i) => ppm[header.length + i - (i >> 2)] ?? 0,
  );
  return { width, height, data };
}

/** Where Poppler reads the words that hold a text, in thousandths of the page's width as shown. */
export function popplerWords(file: string, page: number, text: string): Box {
  const xml = String(poppler('pdftotext', ...only(page), '-bbox', file, '-'));
  const figures = (pattern: string) =>
    [...xml.matchAll(new RegExp(pattern, 'g'))].map(([, attributes]) =>
      attributes!.match(/[\d.]+/g)!.map(Number),
    );
  const sides = figures('<page (.*?)>').flat();
  const { width, height } = popplerPage(file, page);
  const unit = 1000 / (width > height ? Math.max : Math.min)(...sides);
  return boxAround(
    figures(`<word ([^>]*)>[^<]*${text}`).flatMap(word =>
      [0, 2].map(at => ({ x: word[at]! * unit, y: word[at + 1]! * unit })),
    ),
  );
}

/** The box in pixels around all of a colour. Empty where there is none. */
export function boxOfColour({ width, data }: Picture, colour: Colour): Box {
  const points: Point[] = [];
  for (let at = 0; at < data.length; at += 4) {
    if (colour(data[at]!, data[at + 1]!, data[at + 2]!)) {
      const [x, y] = [(at / 4) % width, Math.floor(at / 4 / width)];
      points.push({ x, y }, { x: x + 1, y: y + 1 });
    }
  }
  return boxAround(points.length > 0 ? points : [{ x: 0, y: 0 }]);
}

export function crop(picture: Picture, { x, y, width, height }: Box): Picture {
  const data = new Uint8Array(width * height * 4);
  for (let row = 0; row < height; row++) {
    const start = ((y + row) * picture.width + x) * 4;
    data.set(picture.data.subarray(start, start + width * 4), row * width * 4);
  }
  return { width, height, data };
}

const CELLS = 24;

/** How much ink of each primary lies about each crossing of a coarse grid over the picture. */
function inkOnGrid({ width, height, data }: Picture) {
  const ink = new Float64Array((CELLS + 1) ** 2 * 3);
  // A screenshot's rim takes in a sliver of what lies around the page.
  const rim = Math.ceil(width / 200);
  for (let y = rim; y < height - rim; y++) {
    for (let x = rim; x < width - rim; x++) {
      const [across, down] = [(x * CELLS) / width, (y * CELLS) / height];
      const cell = Math.floor(down) * (CELLS + 1) + Math.floor(across);
      const [right, below] = [across % 1, down % 1];
      for (let primary = 0; primary < 3; primary++) {
        const amount = 255 - data[(y * width + x) * 4 + primary]!;
        if (amount > 0) {
          const [upper, lower] = [
            cell * 3 + primary,
            (cell + CELLS + 1) * 3 + primary,
          ];
          ink[upper]! += amount * (1 - right) * (1 - below);
          ink[upper + 3]! += amount * right * (1 - below);
          ink[lower]! += amount * (1 - right) * below;
          ink[lower + 3]! += amount * right * below;
        }
      }
    }
  }
  return ink.map(amount => amount / (width * height));
}

/**
 * From 0 for the same ink in the same places, to 1 for none in common. Renderers differ in how
 * heavily they draw a letter, so totals within a factor of two are made equal first.
 */
export function unlikeness(a: Picture, b: Picture): number {
  const [first, second] = [inkOnGrid(a), inkOnGrid(b)];
  const total = (ink: Float64Array) => ink.reduce((sum, x) => sum + x, 0);
  const [inFirst, inSecond] = [total(first), total(second)];
  if (Math.min(inFirst, inSecond) <= Math.max(inFirst, inSecond) / 2) {
    return inFirst === inSecond ? 0 : 1;
  }
  const apart = first.map((x, i) =>
    Math.abs(x / inFirst - second[i]! / inSecond),
  );
  return total(apart) / 2;
}
