import { createContext, useEffect, useState } from 'react';
import { AccessibilityInfo, Keyboard, useWindowDimensions } from 'react-native';

/** True while the lock screen is up. Sheets, dialogs and toasts would lie above it, so they hide. */
export const LockedContext = createContext(false);

/** Whether there is room for panes side by side. */
export const useWide = (): boolean => useWindowDimensions().width >= 900;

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
