import {
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTapsHeld } from '../../store/tapGuard';
import { makeStyles, useLook } from '../../theme';
import { Button } from './Button';
import { LockedContext, useKeyboardHeight } from './environment';
import { ToastContext, type Toast, type Toasts } from './toasts';
import { Txt } from './Txt';
import { useCramped } from './useCramped';
import { useSpoken } from './useSpoken';

const PLAIN_MS = 4000;
const WITH_ACTION_MS = 6000;

export function ToastHost({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { space } = useLook();
  const insets = useSafeAreaInsets();
  const cramped = useCramped();
  const keyboard = useKeyboardHeight();
  const locked = useContext(LockedContext);
  // Undo appears under the finger, where the second tap of a double tap would hit it.
  const held = useTapsHeld();
  const [toast, setToast] = useState<Toast | null>(null);
  const [reserved, setReserved] = useState<ReadonlyMap<string, number>>(
    new Map(),
  );

  const toasts = useMemo<Toasts>(
    () => ({
      show(given) {
        const next = typeof given === 'string' ? { message: given } : given;
        setToast(next);
        return () => setToast(shown => (shown === next ? null : shown));
      },
      reserve: (key, height) =>
        setReserved(before => {
          if ((before.get(key) ?? 0) === height) {
            return before;
          }
          const after = new Map(before).set(key, height);
          if (height === 0) {
            after.delete(key);
          }
          return after;
        }),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return;
    }
    const ms = toast.ms ?? (toast.action ? WITH_ACTION_MS : PLAIN_MS);
    const timer = setTimeout(() => setToast(null), ms);
    return () => clearTimeout(timer);
  }, [toast]);

  useSpoken(toast?.message);

  const bottom =
    keyboard + Math.max(insets.bottom, ...reserved.values()) + space.gap;
  return (
    <ToastContext value={toasts}>
      <View style={styles.host}>
        {children}
        <View
          aria-live="polite"
          pointerEvents={held ? 'none' : 'box-none'}
          style={[styles.dock, { bottom }]}
        >
          {toast && !locked && (
            <View role="status" style={styles.toast}>
              <Txt
                size="small"
                tone="onToast"
                maxFontSizeMultiplier={cramped ? 1.4 : 2}
                style={styles.message}
              >
                {toast.message}
              </Txt>
              {toast.action && (
                <Button
                  variant="text"
                  tone="toastAction"
                  label={toast.action.label}
                  onPress={() => {
                    setToast(null);
                    toast.action?.onPress();
                  }}
                />
              )}
            </View>
          )}
        </View>
      </View>
    </ToastContext>
  );
}

const useStyles = makeStyles(({ colours, space, radius, floating }) => ({
  host: { flex: 1 },
  dock: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
  },
  toast: {
    width: '100%',
    maxWidth: 480,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderRadius: radius.control,
    backgroundColor: colours.toast,
    ...floating,
  },
  message: { flex: 1, paddingVertical: space.sm },
}));
