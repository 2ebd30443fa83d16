import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTextScale } from '../ui';

export const HOME_WIDTH = 1120;
const MARGINS = 32;
const WIDE_FROM = 600;
const LEAST_WIDTH = { tiles: 140, wideTiles: 190, rows: 330 };

/** How many folders fit side by side. Larger text gets wider, and so fewer, columns. */
export function useFolderColumns(layout: 'tiles' | 'rows'): number {
  const { width } = useWindowDimensions();
  const fontScale = useTextScale();
  const { left, right } = useSafeAreaInsets();
  const room = Math.min(width - left - right, HOME_WIDTH) - MARGINS;
  const least =
    LEAST_WIDTH[layout === 'tiles' && room > WIDE_FROM ? 'wideTiles' : layout];
  const scale = 1 + (Math.min(Math.max(fontScale, 1), 2) - 1) * 0.6;
  return Math.max(1, Math.floor(room / (least * scale)));
}
