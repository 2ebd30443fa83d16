import { Skia } from '@shopify/react-native-skia';
import { act, render, renderHook } from '@testing-library/react-native';
import * as Gestures from 'react-native-gesture-handler';
import * as Reanimated from 'react-native-reanimated';
import * as Worklets from 'react-native-worklets';
import { SwipeRow } from '../../src/components/documents/SwipeRow';
import { PointerField } from '../../src/components/ink/PointerField';
import { useLiveStroke } from '../../src/components/ink/useLiveStroke';
import { onUi, remote, shared } from './uiRuntime';

jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  scheduleOnUI: jest.fn(),
  scheduleOnRN: jest.fn(),
}));
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated'),
  __esModule: true,
  useAnimatedStyle: jest.fn(),
}));
jest.mock('react-native-gesture-handler', () => ({
  ...jest.requireActual('react-native-gesture-handler'),
  usePanGesture: jest.fn(),
  GestureDetector: ({ children }: { children: unknown }) => children,
}));

[Skia, Worklets.scheduleOnRN, Reanimated.withTiming].forEach(one =>
  shared.add(one),
);
jest
  .mocked(Worklets.scheduleOnUI)
  .mockImplementation((worklet, ...args) => onUi(worklet)(...onUi(args)));
jest
  .mocked(Worklets.scheduleOnRN)
  .mockImplementation((call, ...args) => remote.get(call)!(...args));

/** Calls a callback of the latest pan gesture, on the UI thread. */
function pan(callback: string, event: object) {
  const [config] = jest.mocked(Gestures.usePanGesture).mock.lastCall!;
  const callbacks = config as Record<string, (event: object) => void>;
  act(() => onUi(callbacks[callback]!)(event));
}

test('the UI thread refuses a plain function and a change to what was captured', () => {
  const plain = () => 1;
  const tally = { count: 0 };
  const calls = () => {
    'worklet';
    return plain();
  };
  const counts = () => {
    'worklet';
    tally.count++;
  };
  expect(onUi(calls)).toThrow('plain is not a worklet');
  onUi(counts)();
  expect(tally.count).toBe(0);
});

test('a pen is reported with its pressure', () => {
  const onReport = jest.fn();
  render(<PointerField onReport={onReport} />);
  const at = (x: number) => ({
    pointerType: Gestures.PointerType.STYLUS,
    changedTouches: [{ id: 3, x, y: 7 }],
  });
  pan('onTouchesDown', at(1));
  pan('onUpdate', { stylusData: { pressure: 1 } });
  pan('onTouchesMove', at(2));
  pan('onTouchesUp', at(3));
  pan('onTouchesCancel', at(4));
  expect(onReport.mock.calls.flat()).toMatchObject([
    { phase: 'down', tool: 'pen', id: 3, x: 1, y: 7, pressure: 0.4 },
    { phase: 'move', x: 2, pressure: 1 },
    { phase: 'up', x: 3 },
    { phase: 'cancel', x: 4 },
  ]);
});

test('the stroke under the pen grows, and is wiped by the next', () => {
  const { result } = renderHook(() =>
    useLiveStroke({
      colour: '#000000',
      width: 2,
      place: (x, y) => ({ x, y }),
      onStroke: () => {},
    }),
  );
  const { draw, live } = result.current;
  for (let x = 0; x <= 200; x += 5) {
    draw({ phase: x ? 'move' : 'start', sample: { x, y: 10, time: x } });
  }
  expect(live.settled.get().getBounds().width).toBeGreaterThan(150);
  const tail = live.tail.get().getBounds();
  expect(tail.x + tail.width).toBeCloseTo(201, 0);
  draw({ phase: 'start', sample: { x: 0, y: 0, time: 300 } });
  expect(live.settled.get().isEmpty()).toBe(true);
});

test('a card acts only when it is swiped far enough', () => {
  const run = jest.fn();
  render(
    <SwipeRow rightwards={{ label: 'Approve', icon: 'check', run }}>
      {null}
    </SwipeRow>,
  );
  for (const translationX of [-300, 40, 300]) {
    expect(run).not.toHaveBeenCalled();
    pan('onUpdate', { translationX });
    pan('onDeactivate', { canceled: false });
  }
  expect(run).toHaveBeenCalledTimes(1);
  pan('onUpdate', { translationX: 60 });
  const [style] = jest.mocked(Reanimated.useAnimatedStyle).mock.lastCall!;
  expect(onUi(style)()).toEqual({ transform: [{ translateX: 60 }] });
});
