import { createContext, useEffect, useState } from 'react';
import {
  AccessibilityInfo,
  Dimensions,
  Keyboard,
  useWindowDimensions,
} from 'react-native';
import { useTextScale } from './textScale';

/** True while the lock screen is up. Sheets, dialogs and toasts would lie above it, so they hide. */
export const LockedContext = createContext(false);

/** Every phone's short side is under this, and every tablet's is over it. */
const PHONE_SIDE = 500;

/** A phone that is held sideways. The screen is asked too, since a keyboard can make any window low. */
export function useSideways(): boolean {
  const { width, height } = useWindowDimensions();
  const screen = Dimensions.get('screen');
  return (
    width > Math.max(height, PHONE_SIDE) &&
    Math.min(screen.width, screen.height) < PHONE_SIDE
  );
}

/** Whether there is room for panes side by side. */
export function useWide(): boolean {
  const { width } = useWindowDimensions();
  return !useSideways() && width >= 900;
}

/** A tablet either way up, or a window of that size. */
export function useTablet(): boolean {
  const { width } = useWindowDimensions();
  return !useSideways() && width >= 760;
}

/** Whether the window is so low, for the size of its text, that every row of buttons counts. */
export const useLow = (): boolean =>
  useWindowDimensions().height < 700 * useTextScale();

/** Whether the user has asked the system for less motion. */
export function useStillness(): boolean {
  const [still, setStill] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(
      asked => asked && setStill(true),
    );
    const listener = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setStill,
    );
    return () => listener?.remove();
  }, []);
  return still;
}

export function useKeyboardHeight(): number {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', event =>
        setHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => listeners.forEach(listener => listener.remove());
  }, []);
  return height;
}
