import { useLayoutEffect, type ReactNode } from 'react';
import {
  BackHandler,
  Keyboard,
  Modal,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import { FULL_WINDOW, LockedContext } from '../../components/ui';

interface Props {
  /** The lock screen, while there is one. */
  cover: ReactNode;
  children: ReactNode;
}

/** Keeps the screens mounted under the lock, out of sight and reach, so that nothing typed is lost. */
export function LockCover({ cover, children }: Props) {
  const locked = Boolean(cover);
  return (
    <View style={styles.fill}>
      <View
        collapsable={false}
        aria-hidden={locked}
        style={[styles.fill, locked && styles.hidden]}
      >
        {locked && <DismissKeyboard />}
        <LockedContext value={locked}>{children}</LockedContext>
      </View>
      {locked && Platform.OS === 'android' ? (
        // Its own window, so that Back and a hardware keyboard cannot reach what is under it.
        <Modal {...FULL_WINDOW} onRequestClose={() => BackHandler.exitApp()}>
          {cover}
        </Modal>
      ) : (
        locked && <View style={StyleSheet.absoluteFill}>{cover}</View>
      )}
    </View>
  );
}

/** Runs before the cover's own field takes the focus. */
function DismissKeyboard() {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return null;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // On a phone, `display: none` would destroy the native views. In a browser only it stops Tab.
  hidden:
    Platform.OS === 'web'
      ? { display: 'none' }
      : { opacity: 0, pointerEvents: 'none' },
});
