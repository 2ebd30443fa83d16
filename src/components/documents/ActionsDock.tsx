import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, useLook } from '../../theme';
import { useSideways, useToastClearance } from '../ui';
import { MAIN_HEIGHT } from './MainAction';

interface Props {
  actions: ReactNode;
  /** Is told how wide the actions' bar or column is. */
  onWidth(width: number): void;
  children: ReactNode;
}

/**
 * Sets the actions below a document, or beside it on a phone that is held sideways. Only styles
 * differ, so turning the phone restarts neither the pages nor a dictation.
 */
export function ActionsDock({ actions, onWidth, children }: Props) {
  const styles = useStyles();
  const { space } = useLook();
  const sideways = useSideways();
  const { top, bottom } = useSafeAreaInsets();
  const onLayout = useToastClearance();
  const paddingTop = space.gap + (sideways ? top : 0);
  const paddingBottom = Math.max(bottom, space.gap);
  return (
    <View style={[styles.fill, sideways && styles.across]}>
      <View
        style={[
          styles.fill,
          (sideways || !actions) && { paddingBottom: bottom },
        ]}
      >
        {children}
      </View>
      <View
        onLayout={event => onWidth(event.nativeEvent.layout.width)}
        style={[
          styles.dock,
          sideways ? styles.beside : styles.below,
          { paddingTop, paddingBottom },
          !actions && styles.hidden,
        ]}
      >
        {actions}
        {/* Toasts rise above this: all of a bar, but only the main action of a column. */}
        <View
          onLayout={onLayout}
          style={[
            styles.gauge,
            sideways ? { height: MAIN_HEIGHT + paddingBottom } : styles.whole,
          ]}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colours, space }) => ({
  fill: { flex: 1, backgroundColor: colours.page },
  across: { flexDirection: 'row' },
  dock: {
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingHorizontal: space.md,
    backgroundColor: colours.card,
    borderColor: colours.line,
  },
  below: { borderTopWidth: 1 },
  beside: { width: 320, maxWidth: '50%', borderLeftWidth: 1 },
  hidden: { display: 'none' },
  gauge: { position: 'absolute', bottom: 0, width: 1, pointerEvents: 'none' },
  whole: { top: 0 },
}));
