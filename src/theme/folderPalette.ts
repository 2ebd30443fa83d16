import type { Scheme } from './tokens';

/**
 * The colours differ in lightness as well as hue, so they stay apart for every kind of colour
 * blindness. A folder stores the light one. Each has a dark twin, because merely lightening them
 * all to the same contrast would bring them together.
 */
export const FOLDER_PALETTE = {
  red: { light: '#C20A0A', dark: '#EA2144' },
  gold: { light: '#BA882D', dark: '#FECD35' },
  green: { light: '#045F3C', dark: '#1DAC4B' },
  sky: { light: '#449AC2', dark: '#8FF0F3' },
  blue: { light: '#2563EB', dark: '#83A8FD' },
  purple: { light: '#650A7A', dark: '#AA52D9' },
  grey: { light: '#6B7280', dark: '#7D8188' },
} as const;

export type PaletteName = keyof typeof FOLDER_PALETTE;
export const PALETTE_NAMES = Object.keys(FOLDER_PALETTE) as PaletteName[];

export const inScheme = (colour: string, scheme: Scheme): string =>
  Object.values(FOLDER_PALETTE).find(
    ({ light }) => light === colour.toUpperCase(),
  )?.[scheme] ?? colour;
