import { useContext, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { LockedContext } from './environment';

/** Words that change sooner, such as a count while typing, are passed over. */
const STEADY_MS = 400;

/** Has VoiceOver say the words when they appear or change, since iOS has no live regions. */
export function useSpoken(words: string | false | undefined): void {
  const locked = useContext(LockedContext);
  useEffect(() => {
    if (!words || locked || Platform.OS !== 'ios') {
      return;
    }
    const timer = setTimeout(
      () =>
        AccessibilityInfo.announceForAccessibilityWithOptions(words, {
          queue: true,
        }),
      STEADY_MS,
    );
    return () => clearTimeout(timer);
  }, [locked, words]);
}
