import { useEffect, useRef, useState } from 'react';
import { Animated, useWindowDimensions } from 'react-native';
import { clampDrag, placeAfterDrag } from './dragGeometry';
import type { ScrollControl } from './useScrollControl';

/** Within this distance of the window's top or bottom, a drag scrolls the screen. */
const EDGE = 140;
const FASTEST_STEP = 14;

interface Drag {
  id: string;
  to: number;
  height: number;
}

/** Follows one row of `ids` as it is dragged. Rows may differ in height. */
export function useRowDrag(
  ids: readonly string[],
  scroll: ScrollControl,
  onDrop: (id: string, index: number) => void,
) {
  const { height: windowHeight } = useWindowDimensions();
  const [lift] = useState(() => new Animated.Value(0));
  const [heights] = useState(() => new Map<string, number>());
  const [drag, setDrag] = useState<Drag | null>(null);
  const finger = useRef({ moved: 0, y: 0, began: 0, offset: 0 });

  const follow = (id: string): number => {
    const { moved, began, offset } = finger.current;
    const rows = ids.map(each => heights.get(each) ?? 0);
    const from = ids.indexOf(id);
    const distance = clampDrag(rows, from, moved + offset - began);
    const to = placeAfterDrag(rows, from, distance);
    lift.setValue(distance);
    setDrag(now => (now && now.to !== to ? { ...now, to } : now));
    return to;
  };

  useEffect(() => {
    if (!drag) {
      return;
    }
    const timer = setInterval(() => {
      const { y, moved, offset } = finger.current;
      const way = y < windowHeight / 2 ? -1 : 1;
      const depth = EDGE - (way < 0 ? y : windowHeight - y);
      // A row picked up near an edge does not scroll until it is moved towards that edge.
      const meant = moved * way > 0 || offset !== finger.current.began;
      if (depth > 0 && meant) {
        const step = way * Math.min(1, depth / EDGE) * FASTEST_STEP;
        finger.current.offset = scroll.scrollFrom(offset, step);
        follow(drag.id);
      }
    }, 16);
    return () => clearInterval(timer);
  });

  return {
    drag,
    lift,
    measure: (id: string, height: number) => heights.set(id, height),
    begin(id: string, y: number) {
      const offset = scroll.offset();
      finger.current = { moved: 0, y, began: offset, offset };
      lift.setValue(0);
      setDrag({ id, to: ids.indexOf(id), height: heights.get(id) ?? 0 });
    },
    move(id: string, y: number) {
      const now = finger.current;
      finger.current = { ...now, moved: now.moved + y - now.y, y };
      follow(id);
    },
    end(id: string, cancelled: boolean) {
      const to = follow(id);
      setDrag(null);
      if (!cancelled) {
        onDrop(id, to);
      }
    },
  };
}
