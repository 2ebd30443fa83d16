import type { Folder } from '../../domain/records/folder';
import { tonesOf, useLook } from '../../theme';
import { Icon } from '../ui';
import { knownIcon } from './glyphs';

interface Props {
  folder: Pick<Folder, 'icon' | 'colour'>;
  size?: number;
}

export function FolderIcon({ folder, size }: Props) {
  const { icon } = tonesOf(folder.colour, useLook());
  return <Icon name={knownIcon(folder.icon)} size={size} colour={icon} />;
}
