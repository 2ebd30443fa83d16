import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  View,
  useWindowDimensions,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, useLook } from '../../theme';
import { BarTitle } from './BarTitle';
import { LockedContext, useStillness } from './environment';
import { IconButton } from './IconButton';
import { FULL_WINDOW } from './modalProps';

interface Props {
  visible?: boolean;
  title: string;
  onClose(): void;
  footer?: ReactNode;
  /** Turn off for a list that scrolls itself. The sheet then takes its full height. */
  scroll?: boolean;
  /** No side padding, for `ListRow`s. */
  flush?: boolean;
  /** A touch beside the sheet, such as a writer's resting hand, does not close it. */
  sticky?: boolean;
  children: ReactNode;
}

const CENTRED_FROM = 600;

/**
 * Rises from the bottom of a phone, and is centred on a tablet. One sheet may replace another in one
 * render, or hold another: on iOS, ModalTurns.m makes them take turns. Open a system picker or the
 * share sheet while the sheet is still there, and close the sheet after it.
 */
export function Sheet({ visible = true, ...props }: Props) {
  const locked = useContext(LockedContext);
  const still = useStillness();
  return visible && !locked ? <OpenSheet {...props} still={still} /> : null;
}

function OpenSheet({
  title,
  onClose,
  footer,
  scroll = true,
  flush,
  sticky,
  still,
  children,
}: Props & { still: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colours, space } = useLook();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const centred = width >= CENTRED_FROM;
  const close = () => onClose();
  const body = [styles.body, !flush && styles.padded];
  return (
    <Modal
      isVisible
      {...FULL_WINDOW}
      aria-label={title}
      deviceWidth={width}
      deviceHeight={height + insets.top + insets.bottom}
      backdropColor={colours.scrim}
      backdropOpacity={0.45}
      animationIn={centred || still ? 'fadeIn' : 'slideInUp'}
      animationInTiming={still ? 1 : 200}
      backdropTransitionInTiming={still ? 1 : 200}
      // A busy JavaScript thread then cannot stall the sheet halfway.
      useNativeDriver={Platform.OS !== 'web'}
      onBackdropPress={sticky ? undefined : close}
      onBackButtonPress={close}
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={[
          styles.frame,
          centred && styles.frameCentred,
          { paddingTop: insets.top + space.lg },
        ]}
      >
        <GestureHandlerRootView
          onAccessibilityEscape={close}
          style={[
            styles.sheet,
            !scroll && styles.tall,
            centred ? styles.centred : { paddingBottom: insets.bottom },
          ]}
        >
          <View style={styles.header}>
            <BarTitle numberOfLines={3} style={styles.title}>
              {title}
            </BarTitle>
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={close}
            />
          </View>
          {scroll ? (
            <ScrollView
              // A keyboard can scroll a sheet that holds only words once it takes the focus.
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              style={styles.scroller}
              contentContainerStyle={body}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[body, styles.tall]}>{children}</View>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles(({ colours, space, radius }) => ({
  modal: { margin: 0 },
  frame: { flex: 1, justifyContent: 'flex-end' },
  frameCentred: { justifyContent: 'center', alignItems: 'center' },
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    backgroundColor: colours.page,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  tall: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
  centred: {
    width: 520,
    maxHeight: 720,
    marginBottom: space.lg,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colours.line,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
    paddingLeft: space.md,
  },
  title: { flex: 1 },
  scroller: { flexGrow: 0 },
  body: { paddingBottom: space.md },
  padded: { paddingHorizontal: space.md, gap: space.md },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.gap,
    borderTopWidth: 1,
    borderTopColor: colours.line,
  },
}));
