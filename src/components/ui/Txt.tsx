import { Text, type TextProps } from 'react-native';
import { makeStyles, useLook, type ColourName, type Look } from '../../theme';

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
  style,
  ...rest
}: TxtProps) {
  const { type, colours } = useLook();
  const styles = useStyles();
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...rest}
      style={[
        type[size],
        { color: colours[tone] },
        bold && styles.bold,
        centred && styles.centred,
        style,
      ]}
    />
  );
}

const useStyles = makeStyles(() => ({
  bold: { fontWeight: '600' },
  centred: { textAlign: 'center' },
}));
