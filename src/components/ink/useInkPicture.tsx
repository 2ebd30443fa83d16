import { useEffect, useRef, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { SHEET, writtenBand } from '../../domain/ink/sheet';
import type { Stroke } from '../../domain/ink/stroke';
import { fromBase64 } from '../../services/base64';
import { InkView } from './InkView';

interface Sitting {
  strokes: readonly Stroke[];
  resolve(png: Promise<Uint8Array>): void;
  reject(error: Error): void;
}

const PICTURE_WIDTH = 1200;
const TALLEST_PICTURE = 4096;

function widthFor(strokes: readonly Stroke[]): number {
  const fitting = (TALLEST_PICTURE * SHEET.width) / writtenBand(strokes).height;
  return Math.min(PICTURE_WIDTH, fitting) / PixelRatio.get();
}

/** Takes a PNG of a whole sheet, from a view out of sight. Render `studio` for as long as it may be asked. */
export function useInkPicture() {
  const view = useRef<View>(null);
  const [sitting, setSitting] = useState<Sitting>();
  useEffect(() => () => sitting?.reject(new Error('Closed')), [sitting]);

  const take = () =>
    sitting?.resolve(
      captureRef(view, {
        format: 'png',
        result: 'base64',
        useRenderInContext: true,
      })
        .then(fromBase64)
        .finally(() => setSitting(undefined)),
    );

  return {
    pictureOf: (strokes: readonly Stroke[]) =>
      new Promise<Uint8Array>((resolve, reject) =>
        setSitting({ strokes, resolve, reject }),
      ),
    studio: sitting && (
      <View
        ref={view}
        aria-hidden
        collapsable={false}
        // The layout is reported before its views are mounted.
        onLayout={() => requestAnimationFrame(take)}
        style={[styles.away, { width: widthFor(sitting.strokes) }]}
      >
        <InkView strokes={sitting.strokes} />
      </View>
    ),
  };
}

const styles = StyleSheet.create({
  away: { position: 'absolute', top: 0, left: -10_000 },
});
