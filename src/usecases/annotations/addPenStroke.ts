import { decodeStrokes, encodeStrokes } from '../../domain/ink/codec';
import { boundsOf, type Stroke } from '../../domain/ink/stroke';
import { geometryOf } from '../../domain/marks/geometry';
import { onSheet, strokeOnSheet } from '../../domain/marks/placement';
import type { Annotation } from '../../domain/records/annotation';
import type { Spot } from '../../domain/viewerMessages';
import type { Workspace } from '../Workspace';
import { addMark, changeMark, type MarkEdit } from './markEdits';

/** Strokes this close in time and in sheet units are one piece of writing. */
const PAUSE_MS = 6000;
const NEAR = 50;
/** Each stroke saves its whole mark again, so a mark's ink is kept to this many characters. */
const LONGEST_INK = 12_000;

function isNear(strokes: readonly Stroke[], stroke: Stroke): boolean {
  const [a, b] = [boundsOf(strokes), boundsOf([stroke])];
  return (
    !!a &&
    !!b &&
    Math.max(a.left - b.right, b.left - a.right) < NEAR &&
    Math.max(a.top - b.bottom, b.top - a.bottom) < NEAR
  );
}

function strokesToJoin(mark: Annotation, spot: Spot, now: Date): Stroke[] {
  const { figure, matrix } = geometryOf(mark) ?? {};
  const goesOn =
    mark.type === 'ink' &&
    mark.page === spot.page &&
    String(matrix) === String(spot.sheetToPdf) &&
    now.getTime() - Date.parse(mark.updatedAt) < PAUSE_MS;
  return goesOn && figure?.kind === 'pen' && figure.ink.length < LONGEST_INK
    ? decodeStrokes(figure.ink)
    : [];
}

/** Saves a stroke at once, joined to the writing that it continues, so that a word moves as one. */
export function addPenStroke(
  workspace: Workspace,
  documentId: string,
  drawn: { spot: Spot; stroke: Stroke },
  last?: MarkEdit,
): Promise<MarkEdit> {
  const { spot } = drawn;
  const stroke = strokeOnSheet(spot, drawn.stroke);
  const geometry = (strokes: Stroke[]) =>
    onSheet(spot, { kind: 'pen', ink: encodeStrokes(strokes) });

  const mark = last && workspace.records.get('annotation', last.markId);
  if (mark?.authorId === workspace.me().id) {
    const earlier = strokesToJoin(mark, spot, workspace.now());
    if (isNear(earlier, stroke)) {
      return changeMark(workspace, mark, {
        geometry: geometry([...earlier, stroke]),
      });
    }
  }
  return addMark(workspace, {
    documentId,
    type: 'ink',
    page: spot.page,
    geometry: geometry([stroke]),
  });
}
