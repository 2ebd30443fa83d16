import { Canvas, Group, Rect } from '@shopify/react-native-skia';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DrawEvent, MoveEvent } from '../../domain/ink/PalmRules';
import { SHEET } from '../../domain/ink/sheet';
import type { Spot, Stroke } from '../../domain/ink/stroke';
import { makeStyles, useLook } from '../../theme';
import { LiveInk } from './LiveInk';
import { PenSurface } from './PenSurface';
import { StrokePaths } from './StrokePaths';
import type { InkDesk } from './useInkDesk';
import { useLiveStroke } from './useLiveStroke';

interface Props {
  desk: InkDesk;
  label: string;
  /** The spot of the sheet at the top left corner. */
  origin: Spot;
  /** Pixels to a unit of the sheet. */
  scale: number;
  height: number;
  /** Told when the pen comes down, and when it lifts. */
  onContact?(down: boolean): void;
  onStroke?(stroke: Stroke): void;
  onMove?(event: MoveEvent): void;
}

const ERASER_REACH_PX = 8;

/** A window on to the ruled sheet, which is written on and erased in. */
export function InkPaper({
  desk,
  label,
  origin,
  scale,
  height,
  onContact,
  onStroke,
  onMove,
}: Props) {
  const styles = useStyles();
  const { colours } = useLook();

  // A stroke that runs off the sheet follows its edge, where every reader can still see it.
  const place = (x: number, y: number) => ({
    x: Math.max(0, Math.min(SHEET.width, origin.x + x / scale)),
    y: Math.max(0, Math.min(SHEET.maxLines * SHEET.line, origin.y + y / scale)),
  });
  const pen = useLiveStroke({
    ...desk.nib,
    place,
    onStroke(stroke) {
      desk.add(stroke);
      onStroke?.(stroke);
    },
  });

  const sweep = useRef({ at: origin, erased: false });
  function erase(event: DrawEvent) {
    if ('sample' in event) {
      const to = place(event.sample.x, event.sample.y);
      const { at, erased } =
        event.phase === 'start' ? { at: to, erased: false } : sweep.current;
      const hit = desk.erase(at, to, ERASER_REACH_PX / scale, !erased);
      sweep.current = { at: to, erased: erased || hit };
    }
  }

  // A stroke ends with the tool that began it.
  const tool = useRef(desk.tool);
  function draw(event: DrawEvent) {
    if (event.phase === 'start') {
      tool.current = desk.tool;
    }
    (tool.current === 'pen' ? pen.draw : erase)(event);
    if (event.phase !== 'move') {
      desk.inContact.current = event.phase === 'start';
      onContact?.(desk.inContact.current);
    }
  }

  const transform = [
    { scale },
    { translateX: -origin.x },
    { translateY: -origin.y },
  ];
  const firstRule = Math.floor(origin.y / SHEET.line) + 1;
  const rules = Array.from(
    { length: Math.ceil(height / scale / SHEET.line) },
    (_, index) => (firstRule + index) * SHEET.line,
  );

  return (
    <View style={[styles.paper, { height }]}>
      <Canvas style={StyleSheet.absoluteFill}>
        <Group transform={transform}>
          {rules.map(y => (
            <Rect
              key={y}
              x={0}
              y={y}
              width={SHEET.width}
              height={1 / scale}
              color={colours.paperLine}
            />
          ))}
          <StrokePaths strokes={desk.strokes} />
        </Group>
      </Canvas>
      {/* On a canvas of its own, so that a frame does not redraw the finished strokes. */}
      <Canvas style={StyleSheet.absoluteFill}>
        <Group transform={transform}>
          <LiveInk live={pen.live} />
        </Group>
      </Canvas>
      <PenSurface
        accessible
        role="img"
        aria-label={label}
        style={StyleSheet.absoluteFill}
        onDraw={draw}
        onMove={onMove}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  paper: { backgroundColor: colours.paper, overflow: 'hidden' },
}));
