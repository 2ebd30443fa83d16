import { useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';
import type { TouchPhase } from '../../domain/ink/PalmRules';
import type { PointerFieldProps } from './pointerFieldProps';

const PHASES = {
  pointerdown: 'down',
  pointermove: 'move',
  pointerup: 'up',
  pointercancel: 'cancel',
} as const satisfies Record<string, TouchPhase>;

/**
 * Reads the browser's pointer events itself. In a browser, gesture-handler gives every pointer the
 * kind of the first one down, and drops the samples that arrive between two frames.
 */
export function PointerField({
  onReport,
  onWheel,
  ...view
}: PointerFieldProps) {
  const ref = useRef<View>(null);

  const relay = useEffectEvent((event: PointerEvent, field: HTMLElement) => {
    const phase = PHASES[event.type as keyof typeof PHASES];
    if (phase === 'down') {
      if (event.button !== 0) {
        return;
      }
      field.setPointerCapture(event.pointerId);
    }
    const { left, top } = field.getBoundingClientRect();
    const between = event.getCoalescedEvents?.() ?? [];
    for (const sample of between.length ? between : [event]) {
      onReport({
        phase,
        id: event.pointerId,
        tool:
          event.pointerType === 'pen' || event.pointerType === 'mouse'
            ? event.pointerType
            : 'finger',
        x: sample.clientX - left,
        y: sample.clientY - top,
        time: sample.timeStamp,
        pressure: sample.pressure,
        size: Math.max(event.width, event.height),
      });
    }
  });

  const turn = useEffectEvent((event: WheelEvent, field: HTMLElement) => {
    if (onWheel) {
      event.preventDefault();
      const { left, top } = field.getBoundingClientRect();
      // A trackpad's pinch arrives as a wheel with Ctrl held.
      const step = event.ctrlKey
        ? { dx: 0, dy: 0, zoom: Math.exp(-event.deltaY / 100) }
        : { dx: -event.deltaX, dy: -event.deltaY, zoom: 1 };
      onWheel({ ...step, x: event.clientX - left, y: event.clientY - top });
    }
  });

  useEffect(() => {
    const field = ref.current as unknown as HTMLElement;
    Object.assign(field.style, {
      touchAction: 'none',
      userSelect: 'none',
      cursor: 'crosshair',
    });
    const mounted = new AbortController();
    const options = { signal: mounted.signal, passive: false };
    for (const type of Object.keys(PHASES) as (keyof typeof PHASES)[]) {
      field.addEventListener(type, event => relay(event, field), options);
    }
    field.addEventListener('wheel', event => turn(event, field), options);
    // A pen or a hand that rests would otherwise open the browser's menu.
    field.addEventListener('contextmenu', e => e.preventDefault(), options);
    return () => mounted.abort();
  }, []);

  return <View ref={ref} {...view} />;
}
