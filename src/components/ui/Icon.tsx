import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { useLook, type ColourName } from '../../theme';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  tone?: ColourName;
  /** A colour of the user's own, in place of `tone`. */
  colour?: string;
}

/** Always decorative: the control around it carries the label. */
export function Icon({ name, size = 24, tone = 'text', colour }: Props) {
  const { colours } = useLook();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colour ?? colours[tone]}
    />
  );
}
