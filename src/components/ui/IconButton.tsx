import { makeStyles, type ColourName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';

interface Props extends Omit<TapProps, 'children'> {
  icon: IconName;
  label: string;
  variant?: 'plain' | 'round' | 'filled' | 'floating';
  tone?: ColourName;
  size?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  tone = 'text',
  size = variant === 'floating' ? 28 : 24,
  style,
  ...rest
}: Props) {
  const styles = useStyles();
  const solid = rest.selected || variant === 'filled' || variant === 'floating';
  return (
    <Tap
      aria-label={label}
      {...rest}
      style={[styles.base, styles[variant], solid && styles.solid, style]}
    >
      <Icon name={icon} size={size} tone={solid ? 'onBrand' : tone} />
    </Tap>
  );
}

const useStyles = makeStyles(({ colours, radius, target, floating }) => ({
  base: {
    width: target,
    height: target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  plain: { borderRadius: radius.control },
  round: {
    backgroundColor: colours.card,
    borderWidth: 1,
    borderColor: colours.line,
  },
  filled: {},
  floating: { width: 56, height: 56, ...floating },
  solid: { backgroundColor: colours.brand },
}));
