import { Platform } from 'react-native';
import { PIN_DIGITS } from '../../domain/credentials';
import { makeStyles } from '../../theme';
import { Field } from '../ui';
import type { FieldProps } from '../ui/Field';

interface Props extends FieldProps {
  onChangeText(pin: string): void;
}

export function PinField({ onChangeText, ...field }: Props) {
  const styles = useStyles();
  return (
    <Field
      secureTextEntry
      inputMode="numeric"
      // Browsers ignore "off" and would offer to keep the PIN as the account's password.
      autoComplete={Platform.OS === 'web' ? 'one-time-code' : 'off'}
      importantForAutofill="no"
      autoCorrect={false}
      maxLength={PIN_DIGITS.max}
      submitBehavior="submit"
      blurOnSubmit={false}
      style={styles.digits}
      {...field}
      onChangeText={text => onChangeText(text.replace(/\D/g, ''))}
    />
  );
}

const useStyles = makeStyles(({ type }) => ({
  digits: {
    fontSize: type.title.fontSize,
    letterSpacing: 6,
    textAlign: 'center',
  },
}));
