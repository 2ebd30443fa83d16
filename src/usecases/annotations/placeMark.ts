import type { Figure } from '../../domain/marks/geometry';
import { centredOn } from '../../domain/marks/placement';
import type { AnnotationType } from '../../domain/records/annotation';
import type { Spot } from '../../domain/viewerMessages';
import type { Workspace } from '../Workspace';
import { addMark, type MarkEdit } from './markEdits';

/** A mark that is ready, but for its place. */
export interface LooseMark {
  type: AnnotationType;
  figure: Figure;
  mediaKey?: string;
}

export const placeMark = (
  workspace: Workspace,
  documentId: string,
  spot: Spot,
  { figure, ...mark }: LooseMark,
): Promise<MarkEdit> =>
  addMark(workspace, {
    ...mark,
    documentId,
    page: spot.page,
    geometry: centredOn(spot, figure),
  });
