import { assignmentSchema, type Assignment } from './records/assignment';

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
