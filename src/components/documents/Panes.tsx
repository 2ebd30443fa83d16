import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../../theme';

/** Sets panes side by side, clear of the side insets, with a line between them. */
export function Panes({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingLeft: left, paddingRight: right }]}>
      <View style={styles.panes}>{children}</View>
    </View>
  );
}

interface PaneProps {
  /** With no width, it takes what is left. */
  width?: number;
  /** It keeps its state, such as its scroll position, while out of sight. */
  hidden?: boolean;
  children: ReactNode;
}

export function Pane({ width, hidden, children }: PaneProps) {
  const styles = useStyles();
  return (
    <View style={[width ? { width } : styles.rest, hidden && styles.hidden]}>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  page: { flex: 1, backgroundColor: colours.page },
  panes: {
    flex: 1,
    flexDirection: 'row',
    gap: 1,
    backgroundColor: colours.line,
  },
  rest: { flex: 1 },
  hidden: { display: 'none' },
}));
