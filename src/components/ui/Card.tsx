import { View, type ViewProps } from 'react-native';
import { makeStyles } from '../../theme';

interface Props extends ViewProps {
  /** The colour of the edge, if it has one. */
  edge?: string;
  edgeAt?: 'left' | 'top';
  /** No padding or gaps, for rows that run from side to side. */
  flush?: boolean;
}

export function Card({
  edge,
  edgeAt = 'left',
  flush,
  style,
  children,
  ...rest
}: Props) {
  const styles = useStyles();
  return (
    <View {...rest} style={[styles.card, !flush && styles.padded, style]}>
      {children}
      {edge ? (
        <View
          style={[styles.edge, styles[edgeAt], { backgroundColor: edge }]}
        />
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ colours, space, radius }) => ({
  card: {
    backgroundColor: colours.card,
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  padded: { padding: space.md, gap: space.sm },
  edge: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  left: { bottom: 0, width: 4 },
  top: { right: 0, height: 4 },
}));
