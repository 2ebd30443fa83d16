import type { AssignmentStatus } from '../../domain/records/assignment';
import type { ColourName } from '../../theme';

export const STATUS_TONE: Record<AssignmentStatus, ColourName> = {
  issued: 'familiarise',
  inProgress: 'review',
  done: 'brand',
  cancelled: 'faint',
};
