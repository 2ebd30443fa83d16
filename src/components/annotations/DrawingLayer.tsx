import { Canvas } from '@shopify/react-native-skia';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { INK_COLOURS, INK_WIDTHS } from '../../domain/ink/pens';
import type { Stroke } from '../../domain/ink/stroke';
import { HIGHLIGHT_COLOUR } from '../../domain/marks/drawing';
import { useWorkspace } from '../../hooks/useWorkspace';
import { addHighlight } from '../../usecases/annotations/addHighlight';
import { addPenStroke } from '../../usecases/annotations/addPenStroke';
import type { PenChoices } from '../../usecases/ink/penChoices';
import { LiveInk } from '../ink/LiveInk';
import { PenSurface } from '../ink/PenSurface';
import { useLiveStroke } from '../ink/useLiveStroke';
import { useReport } from '../viewer/usePageLink';
import type { Marking } from './useMarking';

interface Props {
  marking: Marking;
  pen: PenChoices;
  /** The surface may have just seen its first stylus. */
  onStroke(): void;
}

/** In sheet units. A page's print is smaller than the ruled pad's lines, and so is its pen. */
const MARKER_WIDTH = 14;
const PEN_SHARE = 0.7;

/**
 * Lies over the pages while the pen or highlighter is on. The stroke under the pen is drawn here,
 * at once; a finished one is saved, and the page draws it from then on.
 */
export function DrawingLayer({ marking, pen, onStroke }: Props) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { link, documentId, history, mode } = marking;
  const scale = useReport(link, documentId, 'position')?.scale ?? 1;
  const isMarker = mode.tool === 'highlight';

  const save = (stroke: Stroke) => {
    const { points } = stroke;
    // Asked at once, before the view can move. The history keeps the strokes in order.
    const located = isMarker
      ? link.locate(documentId, points[0], points[points.length - 1])
      : // A stroke that starts just off a page still belongs to it.
        link.locate(documentId, points[Math.floor(points.length / 2)]);
    return history.record(async last => {
      const spot = await located;
      if (!spot) {
        throw new Error('No page is under the stroke');
      }
      return isMarker
        ? addHighlight(workspace, documentId, { spot, stroke })
        : addPenStroke(workspace, documentId, { spot, stroke }, last);
    });
  };
  const { live, draw } = useLiveStroke({
    colour: isMarker ? HIGHLIGHT_COLOUR : INK_COLOURS[pen.colour],
    width:
      scale * (isMarker ? MARKER_WIDTH : INK_WIDTHS[pen.width] * PEN_SHARE),
    steady: isMarker,
    place: (x, y) => ({ x, y }),
    onStroke(stroke) {
      marking.showFailure(save(stroke));
      onStroke();
    },
  });

  return (
    <View style={StyleSheet.absoluteFill}>
      <Canvas style={StyleSheet.absoluteFill}>
        <LiveInk live={live} opacity={isMarker ? 0.5 : undefined} />
      </Canvas>
      <PenSurface
        accessible
        role="img"
        aria-label={t('viewer.marks.surface')}
        style={StyleSheet.absoluteFill}
        onDraw={draw}
        onMove={step => link.order(documentId, { ...step, type: 'nudge' })}
      />
    </View>
  );
}
