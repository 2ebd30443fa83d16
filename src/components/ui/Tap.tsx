import type { Ref } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { makeStyles } from '../../theme';

export interface TapProps extends Omit<PressableProps, 'style'> {
  /** Whether it is on or chosen. It is announced in the way that suits the role. */
  selected?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

function stateFor(role: TapProps['role'], selected: boolean | undefined) {
  if (selected === undefined) {
    return undefined;
  }
  if (role === 'button') {
    // Phones know only "selected", and browsers allow a button only "pressed".
    return { accessibilityState: { selected }, 'aria-pressed': selected };
  }
  return role === 'tab' || role === 'option'
    ? { 'aria-selected': selected }
    : { 'aria-checked': selected };
}

type KeyPress = GestureResponderEvent & { key: string };

/** In a browser, react-native-web lets the space bar press only a button. */
const spaceBarFor = ({ role, disabled, onPress }: TapProps) =>
  role === 'button' || disabled
    ? undefined
    : {
        onKeyDown(event: KeyPress) {
          if (event.key === ' ') {
            event.preventDefault();
            onPress?.(event);
          }
        },
      };

/** The base of every control: it has a role, and shows that it is pressed or disabled. */
export function Tap({ role = 'button', selected, style, ...rest }: TapProps) {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      {...stateFor(role, selected)}
      {...spaceBarFor({ ...rest, role })}
      {...rest}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = makeStyles(() => ({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
}));
