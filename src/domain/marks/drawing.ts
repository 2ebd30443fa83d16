import { decodeStrokes, UnreadableInkError } from '../ink/codec';
import { outlineOf } from '../ink/outline';
import { INK_COLOURS } from '../ink/pens';
import { boundsOf } from '../ink/stroke';
import type { Figure } from './geometry';
import { type Box, cornersOf, unionOf } from './plane';
import { STAMP_COLOURS } from './stamps';

export type Shape =
  | { kind: 'fill'; path: string; colour: string }
  | { kind: 'line'; path: string; colour: string; width: number }
  /** Bold, centred on `x`, with its baseline at `y`. */
  | {
      kind: 'text';
      text: string;
      x: number;
      y: number;
      size: number;
      colour: string;
    }
  | { kind: 'photo' };

/** How a figure looks. The page, the stamp picker and the shared copy all draw from this. */
export interface Drawing {
  box: Box;
  shapes: Shape[];
  /** Multiplied with the page, so that the print shows through. */
  tint?: boolean;
}

export const HIGHLIGHT_COLOUR = '#fde047';
const PAPER = '#ffffff';

const STAMP_BOX: Box = { x: 0, y: 0, width: 170, height: 58 };
const AUDIO_BOX: Box = { x: 0, y: 0, width: 36, height: 36 };
const SPEAKER = 'M9 14.5H13.5L19 10V26L13.5 21.5H9Z';
const SOUND = 'M22.5 14.5Q25 18 22.5 21.5M25.5 11.5Q30 18 25.5 24.5';

const rectangle = (box: Box) =>
  `M${cornersOf(box)
    .map(({ x, y }) => `${x} ${y}`)
    .join('L')}Z`;

function rounded({ width, height }: Box, inset: number, radius: number) {
  const [near, right, bottom] = [inset, width - inset, height - inset];
  return [
    `M${near + radius} ${near}`,
    `H${right - radius}Q${right} ${near} ${right} ${near + radius}`,
    `V${bottom - radius}Q${right} ${bottom} ${right - radius} ${bottom}`,
    `H${near + radius}Q${near} ${bottom} ${near} ${bottom - radius}`,
    `V${near + radius}Q${near} ${near} ${near + radius} ${near}Z`,
  ].join('');
}

function inkDrawing(ink: string, tint: boolean): Drawing | undefined {
  try {
    const strokes = decodeStrokes(ink);
    const bounds = boundsOf(strokes);
    return (
      bounds && {
        box: {
          x: bounds.left,
          y: bounds.top,
          width: bounds.right - bounds.left,
          height: bounds.bottom - bounds.top,
        },
        shapes: strokes.map(stroke => ({
          kind: 'fill',
          path: outlineOf(stroke),
          colour: stroke.colour,
        })),
        tint,
      }
    );
  } catch (error) {
    if (error instanceof UnreadableInkError) {
      return undefined;
    }
    throw error;
  }
}

export type StampFigure = Extract<Figure, { kind: 'stamp' }>;

export function stampDrawing({ stamp, word, day }: StampFigure): Drawing {
  const colour = STAMP_COLOURS[stamp];
  const x = STAMP_BOX.width / 2;
  // A bold capital is at most about three quarters of an em wide.
  const size = Math.min(21, (STAMP_BOX.width - 20) / (0.75 * word.length));
  const date = day.split('-').reverse().join('.');
  return {
    box: STAMP_BOX,
    shapes: [
      { kind: 'line', path: rounded(STAMP_BOX, 1.5, 9), colour, width: 3 },
      { kind: 'text', text: word, x, y: 21 + size / 3, size, colour },
      { kind: 'text', text: date, x, y: 47, size: 13, colour },
    ],
  };
}

/** Nothing, for ink that is damaged or empty. */
export function drawingOf(figure: Figure): Drawing | undefined {
  switch (figure.kind) {
    case 'words': {
      const path = figure.boxes.map(rectangle).join('');
      return {
        box: unionOf(figure.boxes),
        shapes: [{ kind: 'fill', path, colour: HIGHLIGHT_COLOUR }],
        tint: true,
      };
    }
    case 'marker':
    case 'pen':
      return inkDrawing(figure.ink, figure.kind === 'marker');
    case 'stamp':
      return stampDrawing(figure);
    case 'photo': {
      const box = { x: 0, y: 0, width: figure.width, height: figure.height };
      const colour = INK_COLOURS.black;
      return {
        box,
        shapes: [
          { kind: 'photo' },
          { kind: 'line', path: rectangle(box), colour, width: 1 },
        ],
      };
    }
    case 'audio': {
      const path = rounded(AUDIO_BOX, 0, 12);
      return {
        box: AUDIO_BOX,
        shapes: [
          { kind: 'fill', path, colour: INK_COLOURS.blue },
          { kind: 'fill', path: SPEAKER, colour: PAPER },
          { kind: 'line', path: SOUND, colour: PAPER, width: 1.8 },
        ],
      };
    }
  }
}
