import tinycolor from 'tinycolor2';

export const TEXT_CONTRAST = 4.5;
export const ICON_CONTRAST = 3;

/** `colour` laid over `ground` at `percent` strength, as an opaque colour. */
export const wash = (colour: string, ground: string, percent = 14): string =>
  tinycolor.mix(ground, colour, percent).toHexString();

/**
 * The nearest shade of `colour` that keeps `ratio` against every ground. The
 * hue stays; lightness moves away from the grounds, which are all light or all dark.
 */
export function legible(
  colour: string,
  grounds: readonly string[],
  ratio: number,
): string {
  const { h, s, l } = tinycolor(colour).toHsl();
  const end = tinycolor(grounds[0]).isDark() ? 1 : 0;
  let shade = colour;
  for (let step = 0; step <= 50; step++) {
    const candidate = tinycolor({ h, s, l: l + ((end - l) * step) / 50 });
    shade = candidate.toHexString();
    if (grounds.every(each => tinycolor.readability(shade, each) >= ratio)) {
      break;
    }
  }
  return shade;
}

/** Black or white, whichever reads better on `fill`. One of them always reaches 4.5:1. */
export const inkOn = (fill: string): string =>
  tinycolor.mostReadable(fill, ['#ffffff', '#000000']).toHexString();
