import { ActivityIndicator } from 'react-native';
import { makeStyles, useLook, type ColourName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Txt } from './Txt';
import { useCramped } from './useCramped';

const TONES = {
  primary: 'onBrand',
  outline: 'text',
  text: 'brand',
  danger: 'page',
} satisfies Record<string, ColourName>;

export interface ButtonProps extends Omit<TapProps, 'children'> {
  label: string;
  variant?: keyof typeof TONES;
  icon?: IconName;
  tone?: ColourName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
  /** For a lesser action in a crowded row. */
  small?: boolean;
  /** It stands in a narrow column, so its words grow less. */
  narrow?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  tone = TONES[variant],
  busy,
  grow,
  small,
  narrow,
  style,
  onPress,
  ...rest
}: ButtonProps) {
  const styles = useStyles();
  const { colours } = useLook();
  const cramped = useCramped();
  return (
    <Tap
      aria-label={label}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      {...rest}
      style={[
        styles.base,
        styles[variant],
        grow && styles.grow,
        small && styles.small,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size="small" color={colours[tone]} />
      ) : (
        icon && !cramped && <Icon name={icon} size={20} tone={tone} />
      )}
      <Txt
        bold
        centred
        size={small ? 'small' : 'body'}
        tone={tone}
        maxFontSizeMultiplier={cramped || narrow ? 1.5 : 2}
        style={styles.label}
      >
        {label}
      </Txt>
    </Tap>
  );
}

const useStyles = makeStyles(({ colours, space, radius, target }) => ({
  base: {
    minHeight: 48,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  primary: { backgroundColor: colours.brand },
  outline: {
    backgroundColor: colours.page,
    borderWidth: 1,
    borderColor: colours.line,
  },
  text: { minHeight: target, minWidth: target, paddingHorizontal: space.sm },
  danger: { backgroundColor: colours.danger },
  grow: { flexGrow: 1, minWidth: '40%' },
  small: { minHeight: target, gap: 6, paddingHorizontal: 6 },
  label: { flexShrink: 1 },
}));
