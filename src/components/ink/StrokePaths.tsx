import {
  createPicture,
  Picture,
  Skia,
  type SkPath,
} from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { outlineOf } from '../../domain/ink/outline';
import type { Stroke } from '../../domain/ink/stroke';

const paths = new WeakMap<Stroke, SkPath>();

function pathOf(stroke: Stroke): SkPath {
  const path =
    paths.get(stroke) ??
    Skia.Path.MakeFromSVGString(outlineOf(stroke)) ??
    Skia.Path.Make();
  paths.set(stroke, path);
  return path;
}

/** Draws finished strokes inside a Skia canvas. They are recorded once, not on each frame. */
export function StrokePaths({ strokes }: { strokes: readonly Stroke[] }) {
  const picture = useMemo(
    () =>
      createPicture(canvas => {
        const paint = Skia.Paint();
        for (const stroke of strokes) {
          paint.setColor(Skia.Color(stroke.colour));
          canvas.drawPath(pathOf(stroke), paint);
        }
        paint.dispose();
      }),
    [strokes],
  );
  return <Picture picture={picture} />;
}
