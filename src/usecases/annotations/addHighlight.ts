import { encodeStrokes } from '../../domain/ink/codec';
import type { Stroke } from '../../domain/ink/stroke';
import { LIMITS } from '../../domain/limits';
import { onSheet, strokeOnSheet } from '../../domain/marks/placement';
import type { Spot } from '../../domain/viewerMessages';
import type { Workspace } from '../Workspace';
import { addMark, type MarkEdit } from './markEdits';

/** Covers the words that the stroke ran over, or follows the stroke where there is no text. */
export function addHighlight(
  workspace: Workspace,
  documentId: string,
  { spot, stroke }: { spot: Spot; stroke: Stroke },
): Promise<MarkEdit> {
  const { page, words } = spot;
  return addMark(workspace, {
    documentId,
    type: 'highlight',
    page,
    geometry: onSheet(
      spot,
      words
        ? { kind: 'words', boxes: words.boxes }
        : { kind: 'marker', ink: encodeStrokes([strokeOnSheet(spot, stroke)]) },
    ),
    quote: words && [...words.quote].slice(0, LIMITS.text).join(''),
  });
}
