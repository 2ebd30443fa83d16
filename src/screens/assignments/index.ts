import type { ScreenSet } from '../screenSet';
import { AssignmentDetailScreen } from './AssignmentDetailScreen';
import { AssignmentsScreen } from './AssignmentsScreen';
import { NewAssignmentScreen } from './NewAssignmentScreen';

export const assignmentsScreens: ScreenSet = {
  Assignments: AssignmentsScreen,
  AssignmentDetail: AssignmentDetailScreen,
  NewAssignment: NewAssignmentScreen,
};
