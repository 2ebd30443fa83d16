import { useWindowDimensions, type TextStyle } from 'react-native';

/** How much the user has enlarged text. */
export const useTextScale = (): number => useWindowDimensions().fontScale;

/** A phone scales text by itself. */
export const atTextScale = (type: TextStyle, _most: number): TextStyle => type;
