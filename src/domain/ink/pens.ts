/** Ink colours are stored with the strokes, and always lie on white paper, whatever the theme. */
export const INK_COLOURS = {
  blue: '#1d4ed8',
  black: '#111827',
  red: '#b91c1c',
  green: '#007a3a',
} as const;
export type InkColour = keyof typeof INK_COLOURS;

/** In the units of a sheet. */
export const INK_WIDTHS = { fine: 1.5, medium: 2.5, bold: 4.5 } as const;
export type InkWidth = keyof typeof INK_WIDTHS;
