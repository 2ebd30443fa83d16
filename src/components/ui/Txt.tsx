import { Text, type TextProps } from 'react-native';
import { makeStyles, useLook, type ColourName, type Look } from '../../theme';
import { atTextScale } from './textScale';
import { useSpoken } from './useSpoken';

export interface TxtProps extends TextProps {
  size?: keyof Look['type'];
  tone?: ColourName;
  bold?: boolean;
  centred?: boolean;
}

function LiveText(props: TextProps) {
  useSpoken(typeof props.children === 'string' && props.children);
  // React Native's Text, unlike its View, ignores `aria-live`.
  return <Text accessibilityLiveRegion="polite" {...props} />;
}

/**
 * Text in the app's type scale. A nested `Txt` does not inherit, so give it its size and tone.
 * A screen reader says an alert, a status or live text whenever it changes.
 */
export function Txt({
  size = 'body',
  tone = 'text',
  bold,
  centred,
  maxFontSizeMultiplier = 2,
  style,
  ...rest
}: TxtProps) {
  const { type, colours } = useLook();
  const styles = useStyles();
  const live =
    rest['aria-live'] || rest.role === 'alert' || rest.role === 'status';
  const Words = live ? LiveText : Text;
  return (
    <Words
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      {...rest}
      style={[
        styles.base,
        atTextScale(type[size], maxFontSizeMultiplier || 2),
        { color: colours[tone] },
        bold && styles.bold,
        centred && styles.centred,
        style,
      ]}
    />
  );
}

const useStyles = makeStyles(() => ({
  // Without it, a browser lets one long word push out of a row and not break.
  base: { minWidth: 0 },
  bold: { fontWeight: '600' },
  centred: { textAlign: 'center' },
}));
