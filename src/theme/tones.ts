import { ICON_CONTRAST, TEXT_CONTRAST, inkOn, legible, wash } from './contrast';
import type { Look } from './tokens';

/** The ways one colour is drawn, each legible on the page, a card, a field and `wash`. */
export interface Tones {
  /** Icons and edges: at least 3:1. */
  icon: string;
  /** Words: at least 4.5:1. */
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
    const pale = wash(colour, colours.card);
    const grounds = [colours.page, colours.card, colours.field, pale];
    const icon = legible(colour, grounds, ICON_CONTRAST);
    const text = legible(colour, grounds, TEXT_CONTRAST);
    tones = { icon, text, wash: pale, onIcon: inkOn(icon) };
    if (known.size >= KNOWN_LIMIT) {
      known.clear();
    }
    known.set(key, tones);
  }
  return tones;
}
