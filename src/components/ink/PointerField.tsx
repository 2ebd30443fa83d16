import { Platform, View } from 'react-native';
import {
  GestureDetector,
  PointerType,
  usePanGesture,
  type GestureTouchEvent,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { PointerReport, TouchPhase } from '../../domain/ink/PalmRules';
import type { PointerFieldProps } from './pointerFieldProps';

const { STYLUS, MOUSE } = PointerType;

/** An Apple Pencil reports ordinary writing as about a quarter of its greatest force. */
const PRESSURE_GAIN = Platform.OS === 'ios' ? 2 : 1;
/** For a pen's first sample, and for pens that sense no pressure. */
const ASSUMED_PRESSURE = 0.4;

/** Reports every pointer on it, and lets no scroll view beneath have them. */
export function PointerField({
  onReport,
  onWheel: _browserOnly,
  ...view
}: PointerFieldProps) {
  // Touch events tell the pointers apart, but only pan events carry the pressure.
  const pressure = useSharedValue(ASSUMED_PRESSURE);

  const relay = (phase: TouchPhase, event: GestureTouchEvent) => {
    'worklet';
    const tool: PointerReport['tool'] =
      event.pointerType === STYLUS
        ? 'pen'
        : event.pointerType === MOUSE
          ? 'mouse'
          : 'finger';
    if (phase === 'down' && tool === 'pen') {
      pressure.set(ASSUMED_PRESSURE);
    }
    for (const { id, x, y } of event.changedTouches) {
      scheduleOnRN(onReport, {
        phase,
        id,
        tool,
        x,
        y,
        time: Date.now(),
        pressure: pressure.get(),
      });
    }
  };

  const pan = usePanGesture({
    minDistance: 0,
    shouldCancelWhenOutside: false,
    onUpdate: event => {
      'worklet';
      const sensed = event.stylusData?.pressure ?? 0;
      if (sensed > 0) {
        pressure.set(Math.min(1, sensed * PRESSURE_GAIN));
      }
    },
    onTouchesDown: event => {
      'worklet';
      relay('down', event);
    },
    onTouchesMove: event => {
      'worklet';
      relay('move', event);
    },
    onTouchesUp: event => {
      'worklet';
      relay('up', event);
    },
    onTouchesCancel: event => {
      'worklet';
      relay('cancel', event);
    },
  });

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} {...view} />
    </GestureDetector>
  );
}
