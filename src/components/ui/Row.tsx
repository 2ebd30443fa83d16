import { View, type ViewProps } from 'react-native';
import { makeStyles } from '../../theme';

interface Props extends ViewProps {
  wrap?: boolean;
  /** Pushes the first and last child to the ends. */
  spread?: boolean;
}

/** Children side by side, centred on one line. */
export function Row({ wrap, spread, style, ...rest }: Props) {
  const styles = useStyles();
  return (
    <View
      {...rest}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
    />
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
}));
