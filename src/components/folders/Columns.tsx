import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../theme';

interface Props {
  count: number;
  gap: number;
  children: ReactNode;
}

/** A grid of equal columns, each cell as tall as its row. */
export function Columns({ count, gap, children }: Props) {
  const styles = useStyles();
  // Rounded down, so that a full row never wraps by a fraction of a point.
  const width = `${Math.floor(10_000 / count) / 100}%` as const;
  return (
    <View style={[styles.grid, { margin: -gap / 2 }]}>
      {Children.map(children, child =>
        child ? <View style={{ width, padding: gap / 2 }}>{child}</View> : null,
      )}
    </View>
  );
}

const useStyles = makeStyles(() => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
}));
