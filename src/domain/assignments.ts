import { deskOf, type Actor } from './desk';
import { isDayOverdue } from './due';
import { compare } from './order';
import type { Assignment } from './records/assignment';

export type AssignmentTab = 'issued' | 'toMe';

export const isOpenAssignment = ({ status }: Assignment): boolean =>
  status === 'issued' || status === 'inProgress';

export const isLate = (assignment: Assignment, now: Date): boolean =>
  isOpenAssignment(assignment) && isDayOverdue(assignment.dueAt, now);

export const isFromDesk = (actor: Actor, assignment: Assignment): boolean =>
  assignment.managerId === deskOf(actor);

/** A desk follows up its assignments together, so each sees what the other issued to third parties. */
function belongsIn(
  tab: AssignmentTab,
  actor: Actor,
  assignment: Assignment,
): boolean {
  const toMe = assignment.executorIds.includes(actor.id);
  return tab === 'toMe'
    ? toMe
    : assignment.authorId === actor.id ||
        (isFromDesk(actor, assignment) && !toMe);
}

/** Open ones by due date, which puts the overdue first and the undated last; then closed ones, latest first. */
const byUrgency = (a: Assignment, b: Assignment): number =>
  Number(isOpenAssignment(b)) - Number(isOpenAssignment(a)) ||
  (isOpenAssignment(a)
    ? compare(a.dueAt ?? '~', b.dueAt ?? '~') ||
      compare(b.createdAt ?? '', a.createdAt ?? '')
    : compare(b.updatedAt, a.updatedAt)) ||
  compare(a.id, b.id);

export const assignmentsIn = (
  tab: AssignmentTab,
  actor: Actor,
  all: readonly Assignment[],
): Assignment[] =>
  all.filter(assignment => belongsIn(tab, actor, assignment)).sort(byUrgency);
