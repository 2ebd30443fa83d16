import { useMemo, useRef } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

/** Lets a drag scroll the screen that it is on. Spread `props` on the scroll view. */
export function useScrollControl() {
  const ref = useRef<ScrollView>(null);
  return useMemo(() => {
    const at = { offset: 0, content: 0, window: 0 };
    const props: ScrollViewProps & { ref: typeof ref } = {
      ref,
      scrollEventThrottle: 16,
      onScroll: event => (at.offset = event.nativeEvent.contentOffset.y),
      onLayout: event => (at.window = event.nativeEvent.layout.height),
      onContentSizeChange: (_, height) => (at.content = height),
    };
    /** Scrolls from `offset` as far as the content allows, and returns the new offset. */
    const scrollFrom = (offset: number, by: number) => {
      const y = Math.max(0, Math.min(offset + by, at.content - at.window));
      ref.current?.scrollTo({ y, animated: false });
      return y;
    };
    return { props, scrollFrom, offset: () => at.offset };
  }, []);
}

export type ScrollControl = ReturnType<typeof useScrollControl>;
