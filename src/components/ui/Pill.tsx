import { makeStyles } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Txt } from './Txt';

interface Props extends Omit<TapProps, 'children'> {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Draws the icon alone; the label is still announced. */
  iconOnly?: boolean;
}

export function Pill({
  label,
  icon,
  trailingIcon,
  iconOnly,
  style,
  ...rest
}: Props) {
  const styles = useStyles();
  const tone = rest.selected ? 'onBrand' : 'secondary';
  return (
    <Tap
      aria-label={label}
      {...rest}
      style={[
        styles.pill,
        iconOnly && styles.iconOnly,
        rest.selected && styles.selected,
        style,
      ]}
    >
      {icon && <Icon name={icon} size={18} tone={tone} />}
      {!iconOnly && (
        <Txt
          size="small"
          tone={tone}
          bold={rest.selected}
          numberOfLines={2}
          style={styles.label}
        >
          {label}
        </Txt>
      )}
      {trailingIcon && <Icon name={trailingIcon} size={18} tone={tone} />}
    </Tap>
  );
}

const useStyles = makeStyles(({ colours, space, radius, target }) => ({
  pill: {
    minHeight: target,
    minWidth: target,
    maxWidth: 280,
    flexShrink: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    backgroundColor: colours.field,
  },
  iconOnly: { paddingHorizontal: 0 },
  selected: { backgroundColor: colours.brand },
  label: { flexShrink: 1 },
}));
