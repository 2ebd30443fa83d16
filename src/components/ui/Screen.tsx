import type { ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, useLook } from '../../theme';
import { BottomBar } from './BottomBar';
import { TopBar, type TopBarProps } from './TopBar';

export const READING_WIDTH = 720;

interface Props extends TopBarProps {
  footer?: ReactNode;
  /** Turn off for a list or viewer that scrolls itself: the body is then a bare, full-height view. */
  scroll?: boolean;
  scrollProps?: ScrollViewProps & { ref?: Ref<ScrollView> };
  /** The body's greatest width on a tablet. */
  maxWidth?: number | 'none';
  /** One of several side by side, whose parent keeps clear of the side insets. */
  pane?: boolean;
  children?: ReactNode;
}

export function Screen({
  footer,
  scroll = true,
  scrollProps,
  maxWidth = READING_WIDTH,
  pane,
  children,
  ...bar
}: Props) {
  const styles = useStyles();
  const { space } = useLook();
  const insets = useSafeAreaInsets();
  const hasBar = Boolean(bar.title ?? bar.onBack ?? bar.onClose);
  const limit = maxWidth === 'none' ? undefined : maxWidth;
  const paddingBottom = space.lg + (footer ? 0 : insets.bottom);
  return (
    <View
      style={[
        styles.screen,
        !hasBar && { paddingTop: insets.top },
        !pane && { paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {hasBar && <TopBar {...bar} />}
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            {...scrollProps}
            contentContainerStyle={[
              styles.column,
              styles.padded,
              { maxWidth: limit, paddingBottom },
              scrollProps?.contentContainerStyle,
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, styles.column, { maxWidth: limit }]}>
            {children}
          </View>
        )}
        {footer ? <BottomBar maxWidth={limit}>{footer}</BottomBar> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = makeStyles(({ colours, space }) => ({
  screen: { flex: 1, backgroundColor: colours.page },
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  padded: { flexGrow: 1, padding: space.md, gap: space.md },
}));
