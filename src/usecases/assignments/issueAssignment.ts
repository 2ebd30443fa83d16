import { v4 as newId } from 'uuid';
import type { AssignmentForm } from '../../domain/assignmentForm';
import type { Workspace } from '../Workspace';

export const issueAssignment = ({ outbox }: Workspace, form: AssignmentForm) =>
  outbox.submit(
    [{ entity: 'assignment', op: 'create', payload: { ...form, id: newId() } }],
    { hold: true },
  );
