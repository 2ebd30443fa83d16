import type { TextStyle } from 'react-native';

/** react-native-web sizes text in pixels, which ignores the browser's font size setting. */
const scale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export const useTextScale = (): number => scale;

export function atTextScale(type: TextStyle, most: number): TextStyle {
  const by = Math.min(scale, most);
  return by > 1
    ? {
        ...type,
        fontSize: type.fontSize && type.fontSize * by,
        lineHeight: type.lineHeight && type.lineHeight * by,
      }
    : type;
}
