import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

/** Length as a person counts it: an emoji or an accented letter is one character. */
export const countCharacters = (text: string): number => countGraphemes(text);

export const fitsIn = (text: string, max: number): boolean =>
  text.length <= max || countCharacters(text) <= max;

/** Cuts text to `max` characters, the last being an ellipsis. */
export function shorten(text: string, max: number): string {
  return fitsIn(text, max)
    ? text
    : `${Array.from(splitGraphemes(text))
        .slice(0, max - 1)
        .join('')}…`;
}

export const textUpTo = (max: number) =>
  z.string().refine(text => fitsIn(text, max), `At most ${max} characters`);

/** A trimmed name or title that is not blank. */
export const nameUpTo = (max: number) =>
  z.string().trim().min(1, 'Must not be blank').pipe(textUpTo(max));
