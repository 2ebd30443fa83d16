export {
  FOLDER_PALETTE,
  PALETTE_NAMES,
  type PaletteName,
} from './folderPalette';
export { LookProvider, useLook, type LookMode } from './LookProvider';
export { makeStyles } from './makeStyles';
export { LOOKS, type ColourName, type Look, type Scheme } from './tokens';
export { tonesOf, type Tones } from './tones';
