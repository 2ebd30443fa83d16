import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, useLook } from '../../theme';
import { useToastClearance } from './toasts';

interface Props {
  maxWidth?: number;
  children: ReactNode;
}

/** A screen's buttons, above the home bar. Toasts rise to stay clear of it. */
export function BottomBar({ maxWidth, children }: Props) {
  const styles = useStyles();
  const { space } = useLook();
  const { bottom } = useSafeAreaInsets();
  const onLayout = useToastClearance();
  return (
    <View
      onLayout={onLayout}
      style={[styles.bar, { paddingBottom: Math.max(bottom, space.gap) }]}
    >
      <View style={[styles.content, { maxWidth }]}>{children}</View>
    </View>
  );
}

const useStyles = makeStyles(({ colours, space }) => ({
  bar: {
    paddingTop: space.gap,
    backgroundColor: colours.card,
    borderTopWidth: 1,
    borderTopColor: colours.line,
  },
  content: {
    width: '100%',
    alignSelf: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
}));
