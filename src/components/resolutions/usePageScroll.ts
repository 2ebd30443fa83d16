import { useEffect, useRef, useState } from 'react';
import {
  Platform,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
  type ViewStyle,
} from 'react-native';
import { PEN_GRACE_MS } from '../../domain/ink/PalmRules';

/** A browser's scroll bar would come and go, and resize the paper under the pen. */
const STEADY_WIDTH = Platform.select({
  web: { scrollbarWidth: 'none' } as ViewStyle,
});

/** Ties a scrolling page to the pad on it: the page holds still for the pen, and follows a finger on the pad. */
export function usePageScroll() {
  const ref = useRef<ScrollView>(null);
  const top = useRef(0);
  const [writing, setWriting] = useState(false);
  const grace = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(grace.current), []);

  function scrollTo(y: number) {
    top.current = Math.max(0, y);
    ref.current?.scrollTo({ y: top.current, animated: false });
  }

  return {
    writing,
    scrollProps: {
      ref,
      style: STEADY_WIDTH,
      scrollEnabled: !writing,
      scrollEventThrottle: 16,
      onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
        top.current = nativeEvent.contentOffset.y;
      },
    },
    pad: {
      onScrollPast: (distance: number) => scrollTo(top.current + distance),
      onContact(down: boolean) {
        clearTimeout(grace.current);
        if (down) {
          setWriting(true);
        } else {
          grace.current = setTimeout(() => setWriting(false), PEN_GRACE_MS);
        }
      },
    },
  };
}
