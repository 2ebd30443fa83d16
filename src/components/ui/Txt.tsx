import { Text, type TextProps } from 'react-native';
import { makeStyles, useLook, type ColourName, type Look } from '../../theme';
import { atTextScale } from './textScale';

export interface TxtProps extends TextProps {
  size?: keyof Look['type'];
  tone?: ColourName;
  bold?: boolean;
  centred?: boolean;
}

/** Text in the app's type scale. A nested `Txt` does not inherit, so give it its size and tone. */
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
  return (
    <Text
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
