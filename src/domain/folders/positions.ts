import type { Folder } from '../records/folder';

type Placed = Pick<Folder, 'id' | 'position'>;

/** Positions are far apart, so that a move changes one folder and two devices' moves both stand. */
export const POSITION_GAP = 65_536;

/** The position after all of `folders`, which leave out Archive: that is always last. */
export const positionAfter = (folders: readonly Placed[]): number =>
  Math.max(0, ...folders.map(({ position }) => position)) + POSITION_GAP;

/** The new positions that put a folder at `index` of an ordered list. */
export function positionsForMove(
  ordered: readonly Placed[],
  id: string,
  index: number,
): Placed[] {
  const from = ordered.findIndex(folder => folder.id === id);
  const to = Math.max(0, Math.min(index, ordered.length - 1));
  if (from < 0 || from === to) {
    return [];
  }
  const rest = ordered.filter(folder => folder.id !== id);
  const above = rest[to - 1]?.position;
  const below = rest[to]?.position;
  const low = above ?? (below ?? 0) - 2 * POSITION_GAP;
  const high = below ?? low + 2 * POSITION_GAP;
  const position = low + Math.floor((high - low) / 2);
  if (position > low && Number.isSafeInteger(position)) {
    return [{ id, position }];
  }
  const ids = rest.map(folder => folder.id);
  ids.splice(to, 0, id);
  return ids.map((each, at) => ({ id: each, position: at * POSITION_GAP }));
}
