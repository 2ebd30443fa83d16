import { ScrollView, View, type ViewProps } from 'react-native';
import { makeStyles } from '../../theme';

interface Props extends ViewProps {
  /** One line that scrolls sideways, in place of wrapping. */
  scroll?: boolean;
  /** With `scroll`: runs to the screen's edges through its parent's padding. */
  bleed?: boolean;
}

export function PillRow({ scroll, bleed, style, ...rest }: Props) {
  const styles = useStyles();
  if (!scroll) {
    return <View {...rest} style={[styles.row, styles.wrap, style]} />;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      {...rest}
      style={[styles.strip, bleed && styles.bleed]}
      contentContainerStyle={[styles.row, bleed && styles.inset, style]}
    />
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexWrap: 'wrap' },
  strip: { flexGrow: 0, flexShrink: 0 },
  bleed: { marginHorizontal: -space.md },
  inset: { paddingHorizontal: space.md },
}));
