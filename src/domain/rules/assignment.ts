import { assignmentSchema, type Assignment } from '../records/assignment';
import { Refusal } from '../refusal';
import { derive, editsOf, merge } from './edits';
import {
  checkExecutors,
  find,
  parse,
  provenance,
  revised,
  stored,
  type Rules,
} from './rule';

const BY_EXECUTOR = ['status', 'comment'] as const;
const BY_DESK = [
  ...BY_EXECUTOR,
  'title',
  'text',
  'executorIds',
  'dueAt',
  'attachments',
] as const;

export const assignmentRules: Rules = {
  create(request) {
    const assignment = parse(assignmentSchema, {
      ...request.payload,
      ...provenance(request),
      status: 'issued',
      resolutionId: undefined,
      transcript: undefined,
      transcriptBy: undefined,
    });
    if (assignment.documentId) {
      find(request, 'document', assignment.documentId);
    }
    checkExecutors(request, assignment.executorIds);
    return stored('assignment', assignment);
  },

  update(request) {
    const { desk, id, at } = request;
    const assignment = find(request, 'assignment', id);
    const byDesk = assignment.managerId === desk;
    const { status, ...others } = editsOf(
      request,
      assignmentSchema,
      byDesk ? BY_DESK : BY_EXECUTOR,
    );
    if (!byDesk && status && status !== 'inProgress' && status !== 'done') {
      throw new Refusal(
        'forbidden',
        'An executor may set only inProgress or done',
      );
    }
    checkExecutors(request, others.executorIds);

    // Cancelling is final, whichever of two crossing updates is newer.
    const open = assignment.status !== 'cancelled';
    const edits: Partial<Assignment> =
      open && status ? { ...others, status } : others;
    const merged = merge(assignment, edits, at);
    return revised(
      'assignment',
      assignment,
      open && status === 'cancelled' ? derive(merged, { status }, at) : merged,
    );
  },
};
