import { useWindowDimensions } from 'react-native';
import { useTextScale } from './textScale';

const LEAST_WIDTH_PER_SCALE = 180;

/** The largest text on the narrowest phones, where one long word outgrows a button or a bar. */
export const useCramped = (): boolean =>
  useWindowDimensions().width / useTextScale() < LEAST_WIDTH_PER_SCALE;
