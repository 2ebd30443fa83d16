import { useId, useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { makeStyles } from '../../../theme';

interface Props {
  label: string;
  /** From 0 to 1. */
  value: number;
  /** The colour that a value would give. */
  colourAt(value: number): string;
  onChange(value: number): void;
}

const THUMB = 28;
const TRACK = 20;
const STEP = 0.05;
const STOPS = [0, 1, 2, 3, 4, 5, 6].map(stop => stop / 6);
const KEY_STEPS: Record<string, number> = {
  ArrowLeft: -STEP,
  ArrowRight: STEP,
};

export function ColourSlider({ label, value, colourAt, onChange }: Props) {
  const styles = useStyles();
  const gradient = `slider${useId().replace(/\W/g, '')}`;
  const [width, setWidth] = useState(0);
  const travel = Math.max(1, width - THUMB);
  const set = (next: number) => onChange(Math.max(0, Math.min(1, next)));
  const [left, setLeft] = useState(0);
  const grab = ({ nativeEvent }: GestureResponderEvent) => {
    setLeft(nativeEvent.pageX - nativeEvent.locationX);
    set((nativeEvent.locationX - THUMB / 2) / travel);
    // Keeps Android's scroll view from taking the touch.
    return true;
  };
  const inBrowser = {
    onKeyDown: ({ key }: { key: string }) => set(value + (KEY_STEPS[key] ?? 0)),
  };
  return (
    <View
      accessible
      focusable
      role="slider"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(value * 100)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        set(value + (nativeEvent.actionName === 'increment' ? STEP : -STEP))
      }
      {...inBrowser}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={grab}
      // On Android `locationX` jumps once the finger leaves the view; `pageX` does not.
      onResponderMove={({ nativeEvent }) =>
        set((nativeEvent.pageX - left - THUMB / 2) / travel)
      }
      pointerEvents="box-only"
      style={styles.slider}
    >
      <Svg width={width} height={TRACK}>
        <Defs>
          <LinearGradient id={gradient} x1="0" y1="0" x2="1" y2="0">
            {STOPS.map(stop => (
              <Stop key={stop} offset={stop} stopColor={colourAt(stop)} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect
          width={width}
          height={TRACK}
          rx={TRACK / 2}
          fill={`url(#${gradient})`}
        />
      </Svg>
      <View
        style={[
          styles.thumb,
          { left: value * travel, backgroundColor: colourAt(value) },
        ]}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colours, radius, target, floating }) => ({
  slider: { height: target, justifyContent: 'center' },
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colours.paper,
    ...floating,
  },
}));
