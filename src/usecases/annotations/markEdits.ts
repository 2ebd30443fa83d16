import { v4 as uuid } from 'uuid';
import type { Geometry } from '../../domain/marks/geometry';
import type { Annotation } from '../../domain/records/annotation';
import type { Intent, Workspace } from '../Workspace';

/** An edit that has been saved, and how to take it back once it has been sent. */
export interface MarkEdit {
  markId: string;
  itemIds: string[];
  reverse?: Intent;
}

export interface NewMark
  extends
    Pick<Annotation, 'documentId' | 'page' | 'type'>,
    Partial<Pick<Annotation, 'mediaKey' | 'quote'>> {
  geometry: Geometry;
}

export type MarkChanges = Partial<
  Pick<Annotation, 'page' | 'geometry' | 'text'>
>;

const intent = (op: Intent['op'], payload: Intent['payload']): Intent => ({
  entity: 'annotation',
  op,
  payload,
});

export async function addMark(
  { outbox }: Workspace,
  mark: NewMark,
): Promise<MarkEdit> {
  const id = uuid();
  const itemIds = await outbox.submit([intent('create', { ...mark, id })]);
  return { markId: id, itemIds, reverse: intent('delete', { id }) };
}

export async function changeMark(
  { outbox }: Workspace,
  mark: Annotation,
  changes: MarkChanges,
): Promise<MarkEdit> {
  const { id } = mark;
  const fields = Object.keys(changes) as (keyof MarkChanges)[];
  const before = Object.fromEntries(fields.map(field => [field, mark[field]]));
  const itemIds = await outbox.submit([intent('update', { ...changes, id })]);
  return { markId: id, itemIds, reverse: intent('update', { ...before, id }) };
}

/**
 * A deleted record never comes back, so a later undo makes a new one. That would change the author
 * of a colleague's mark, which can therefore be restored only while the delete is held.
 */
export async function deleteMark(
  workspace: Workspace,
  mark: Annotation,
): Promise<MarkEdit> {
  const { id, documentId, page, type, geometry, mediaKey, text, quote } = mark;
  const again = { documentId, page, type, geometry, mediaKey, text, quote };
  const itemIds = await workspace.outbox.submit([intent('delete', { id })], {
    hold: true,
  });
  const isMine = mark.authorId === workspace.me().id;
  return {
    markId: id,
    itemIds,
    reverse: isMine ? intent('create', { ...again, id: uuid() }) : undefined,
  };
}
