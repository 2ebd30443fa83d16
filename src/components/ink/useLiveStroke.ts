import { Skia, type SkPath } from '@shopify/react-native-skia';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import type { DrawEvent } from '../../domain/ink/PalmRules';
import type { Nib, Spot, Stroke } from '../../domain/ink/stroke';
import { StrokeBuilder } from '../../domain/ink/StrokeBuilder';

/** The stroke under the pen. It changes on the UI thread, with no React render. */
export interface Live {
  colour: string;
  settled: SharedValue<SkPath>;
  tail: SharedValue<SkPath>;
}

interface Options extends Nib {
  /** One thickness throughout, as a highlighter has. */
  steady?: boolean;
  /** From the surface's pixels to the units of the stroke. */
  place(x: number, y: number): Spot;
  onStroke(stroke: Stroke): void;
}

/** A finished stroke stays this long, so that its owner has drawn it before it goes. */
const HANDOVER_MS = 120;

function parse(svg: string): SkPath {
  'worklet';
  return (svg && Skia.Path.MakeFromSVGString(svg)) || Skia.Path.Make();
}

/** A browser never collects Skia's objects. A phone does, and its other thread may still hold one. */
const FREED_BY_HAND = Platform.OS === 'web';

function replace(holder: SharedValue<SkPath>, path: SkPath) {
  'worklet';
  const old = holder.get();
  holder.set(path);
  if (FREED_BY_HAND) {
    old.dispose();
  }
}

function show(live: Live, settled: string | undefined, tail: string) {
  'worklet';
  if (settled) {
    const span = parse(settled);
    const whole = Skia.PathBuilder.MakeFromPath(live.settled.get());
    replace(live.settled, whole.addPath(span).detach());
    whole.dispose();
    span.dispose();
  }
  replace(live.tail, parse(tail));
}

function wipe(live: Live) {
  'worklet';
  replace(live.settled, parse(''));
  replace(live.tail, parse(''));
}

const blank = () => parse('');

/** Turns a `PenSurface`'s events into a stroke, which `LiveInk` shows as it grows. */
export function useLiveStroke({ steady, place, onStroke, ...nib }: Options) {
  const live: Live = {
    colour: nib.colour,
    settled: useSharedValue<SkPath>(blank),
    tail: useSharedValue<SkPath>(blank),
  };
  const builder = useRef<StrokeBuilder>(undefined);
  const handover = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(handover.current), []);

  function draw(event: DrawEvent) {
    if (event.phase === 'start') {
      clearTimeout(handover.current);
      scheduleOnUI(wipe, live);
      builder.current = new StrokeBuilder(nib, steady);
    }
    const building = builder.current;
    if (!building) {
      return;
    }
    if ('sample' in event) {
      const { x, y, time, pressure } = event.sample;
      const step = building.add({ ...place(x, y), time, pressure });
      scheduleOnUI(show, live, step.settled, step.tail);
      return;
    }
    builder.current = undefined;
    const kept = event.phase === 'end';
    handover.current = setTimeout(
      () => scheduleOnUI(wipe, live),
      kept ? HANDOVER_MS : 0,
    );
    if (kept) {
      onStroke(building.finish());
    }
  }

  return { live, draw };
}
