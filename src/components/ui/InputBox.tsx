import { useState, type ReactNode, type Ref } from 'react';
import {
  Platform,
  TextInput,
  View,
  type TextInputProps,
  type TextStyle,
} from 'react-native';
import { makeStyles, useLook } from '../../theme';
import { atTextScale } from './textScale';

export interface InputBoxProps extends TextInputProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

/** The recessed box of every text input. Its border shows focus and errors. */
export function InputBox({
  leading,
  trailing,
  invalid,
  style,
  onFocus,
  onBlur,
  ...rest
}: InputBoxProps) {
  const styles = useStyles();
  const { colours, scheme } = useLook();
  const [focused, setFocused] = useState(false);
  return (
    <View
      style={[styles.box, focused && styles.focused, invalid && styles.invalid]}
    >
      {leading ? <View style={styles.leading}>{leading}</View> : null}
      <TextInput
        aria-invalid={invalid}
        placeholderTextColor={colours.faint}
        cursorColor={colours.brand}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        {...rest}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, rest.multiline && styles.multiline, style]}
      />
      {trailing}
    </View>
  );
}

const useStyles = makeStyles(({ colours, space, radius, target, type }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colours.field,
    backgroundColor: colours.field,
  },
  focused: { borderColor: colours.brand },
  invalid: { borderColor: colours.danger },
  leading: { paddingLeft: 10 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: target,
    paddingHorizontal: 10,
    paddingVertical: space.sm,
    ...atTextScale({ fontSize: type.body.fontSize }, 2),
    color: colours.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 96,
    paddingTop: 10,
    textAlignVertical: 'top',
    // A phone's field grows with its text by itself.
    ...Platform.select({ web: { fieldSizing: 'content' } as TextStyle }),
  },
}));
