import { Platform } from 'react-native';

/** A browser reports every scroll as a drag, ours included, and would take the focus from the field. */
export const DISMISS_ON_DRAG = Platform.OS === 'web' ? 'none' : 'on-drag';
