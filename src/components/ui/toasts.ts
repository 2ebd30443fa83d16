import { NavigationContext } from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useId,
  useState,
} from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
  /** How long it stays. */
  ms?: number;
}

export interface Toasts {
  /** Replaces the toast now showing. Returns a function that takes this one away. */
  show(toast: Toast | string): () => void;
  /** Keeps toasts `height` above the bottom edge, until called again with 0. */
  reserve(key: string, height: number): void;
}

export const ToastContext = createContext<Toasts>({
  show: () => () => {},
  reserve: () => {},
});

export const useToast = () => useContext(ToastContext).show;

/** An `onLayout` for a view on the bottom edge, which toasts must not cover while its screen is in front. */
export function useToastClearance() {
  const { reserve } = useContext(ToastContext);
  const navigation = useContext(NavigationContext);
  const key = useId();
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const update = () =>
      reserve(key, (navigation?.isFocused() ?? true) ? height : 0);
    update();
    const stopFocus = navigation?.addListener('focus', update);
    const stopBlur = navigation?.addListener('blur', () => reserve(key, 0));
    return () => {
      stopFocus?.();
      stopBlur?.();
      reserve(key, 0);
    };
  }, [height, key, navigation, reserve]);
  return useCallback(
    (event: LayoutChangeEvent) => setHeight(event.nativeEvent.layout.height),
    [],
  );
}
