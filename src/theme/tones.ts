import { ICON_CONTRAST, TEXT_CONTRAST, inkOn, legible, wash } from './contrast';
import { inScheme } from './folderPalette';
import type { Look } from './tokens';

/** The ways one colour is drawn, whatever it is. */
export interface Tones {
  /** Icons and edges: at least 3:1 on the page and on a card. */
  icon: string;
  /** Words: at least 4.5:1 on those, on a field and on `wash`. */
  text: string;
  /** A pale ground. */
  wash: string;
  /** Words or an icon on a ground of `icon`. */
  onIcon: string;
}

const known = new Map<string, Tones>();
const KNOWN_LIMIT = 500;

export function tonesOf(colour: string, { scheme, colours }: Look): Tones {
  const key = scheme + colour;
  let tones = known.get(key);
  if (!tones) {
    const base = inScheme(colour, scheme);
    const pale = wash(base, colours.card);
    const grounds = [colours.page, colours.card];
    const icon = legible(base, grounds, ICON_CONTRAST);
    const text = legible(
      base,
      [...grounds, colours.field, pale],
      TEXT_CONTRAST,
    );
    tones = { icon, text, wash: pale, onIcon: inkOn(icon) };
    if (known.size >= KNOWN_LIMIT) {
      known.clear();
    }
    known.set(key, tones);
  }
  return tones;
}
