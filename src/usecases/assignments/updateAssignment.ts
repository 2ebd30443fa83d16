import type { Assignment } from '../../domain/records/assignment';
import type { Workspace } from '../Workspace';

type Changed = Partial<Pick<Assignment, 'status' | 'comment' | 'dueAt'>>;

/** A change of status or date is held, so that it can be undone. */
export const updateAssignment = (
  { outbox }: Workspace,
  id: string,
  changed: Changed,
) =>
  outbox.submit(
    [{ entity: 'assignment', op: 'update', payload: { ...changed, id } }],
    { hold: 'status' in changed || 'dueAt' in changed },
  );
