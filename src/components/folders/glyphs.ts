import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import type { IconName } from '../ui';

export const isIconName = (name: string): name is IconName =>
  Object.prototype.hasOwnProperty.call(glyphs, name);

/** A newer app may have chosen an icon that this one lacks. */
export const knownIcon = (name: string): IconName =>
  isIconName(name) ? name : 'folder';

export const allIcons = () => Object.keys(glyphs) as IconName[];
