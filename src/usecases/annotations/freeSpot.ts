import { type Figure, geometryOf } from '../../domain/marks/geometry';
import { centredOn } from '../../domain/marks/placement';
import { SHEET_WIDTH } from '../../domain/marks/plane';
import type { Spot } from '../../domain/viewerMessages';
import type { Workspace } from '../Workspace';

/** In sheet units: a little more than an audio note's side. */
const STEP = 44;
const MARGIN_X = SHEET_WIDTH - 28;

/**
 * A place near `spot` for a mark that the user does not place: where it hides no earlier one and,
 * for a recording, in the margin, off the text.
 */
export function freeSpot(
  { records }: Workspace,
  documentId: string,
  spot: Spot,
  figure: Figure,
): Spot {
  const corners = records
    .children('annotation', documentId)
    .filter(mark => mark.page === spot.page && mark.mediaKey)
    .flatMap(mark => geometryOf(mark) ?? [])
    .map(({ matrix }) => matrix);
  const reach = (STEP / 2) * Math.hypot(spot.sheetToPdf[0], spot.sheetToPdf[1]);
  const isFree = (place: Spot) => {
    const [, , , , x, y] = centredOn(place, figure).matrix;
    return corners.every(one => Math.hypot(one[4] - x, one[5] - y) > reach);
  };
  const x = figure.kind === 'audio' ? MARGIN_X : spot.at.x;
  const places = [0, 1, -1, 2, -2, 3, -3, 4, -4].map(steps => ({
    ...spot,
    at: { x, y: spot.at.y + steps * STEP },
  }));
  return places.find(isFree) ?? places[0]!;
}
