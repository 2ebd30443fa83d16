export { inkOn, legible, wash } from './contrast';
export { LookProvider, useLook, type LookMode } from './LookProvider';
export { makeStyles } from './makeStyles';
export { LOOKS, type ColourName, type Look, type Scheme } from './tokens';
export { tonesOf, type Tones } from './tones';
