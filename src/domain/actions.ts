import type { DecisionKind, Purpose } from './records/document';
import type { Role } from './records/people';

export const DOCUMENT_ACTIONS = [
  'acknowledge',
  'resolution',
  'approve',
  'reject',
  'endorse',
  'sign',
] as const;
export type DocumentAction = (typeof DOCUMENT_ACTIONS)[number];
export type DecidingAction = Exclude<DocumentAction, 'resolution'>;

export const DECISION_OF: Record<DecidingAction, DecisionKind> = {
  acknowledge: 'acknowledged',
  approve: 'approved',
  reject: 'rejected',
  endorse: 'endorsed',
  sign: 'signed',
};

const BY_PURPOSE: Record<Purpose, readonly DocumentAction[]> = {
  familiarise: ['acknowledge'],
  review: ['resolution', 'acknowledge', 'endorse'],
  approve: ['approve', 'reject', 'endorse'],
  sign: ['sign', 'reject'],
};

/** What a role may do to close a document, the main action first. */
export const actionsFor = (
  purpose: Purpose,
  role: Role,
): readonly DocumentAction[] =>
  role === 'manager'
    ? BY_PURPOSE[purpose]
    : BY_PURPOSE[purpose].filter(action => action === 'acknowledge');
