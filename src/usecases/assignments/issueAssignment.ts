import { v4 as newId } from 'uuid';
import {
  assignmentSchema,
  type Assignment,
} from '../../domain/records/assignment';
import type { Workspace } from '../Workspace';

const formSchema = assignmentSchema.pick({
  title: true,
  text: true,
  executorIds: true,
});

export type AssignmentForm = Pick<
  Assignment,
  'title' | 'text' | 'executorIds' | 'dueAt' | 'documentId' | 'attachments'
>;

/** The fields that the server would refuse. */
export const faultyFields = (
  form: AssignmentForm,
): ReadonlySet<PropertyKey | undefined> =>
  new Set(formSchema.safeParse(form).error?.issues.map(issue => issue.path[0]));

export const issueAssignment = ({ outbox }: Workspace, form: AssignmentForm) =>
  outbox.submit(
    [{ entity: 'assignment', op: 'create', payload: { ...form, id: newId() } }],
    { hold: true },
  );
