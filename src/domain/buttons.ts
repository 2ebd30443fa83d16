import { actionsFor, type DocumentAction } from './actions';
import { isForwarded } from './desk';
import type { Doc, Purpose } from './records/document';
import type { Role } from './records/people';

/** The names under which the swipes and keyboard shortcuts are hidden in Settings. */
export const SWIPE_ACTION = 'swipeAction';
export const SWIPE_MOVE = 'swipeMove';
export const SHORTCUTS = 'shortcuts';

/** Whatever takes a document off a user's own pile. */
export type QuickAction = DocumentAction | 'forward';

/** The actions for a purpose that the role has and the user has not hidden. */
export const shownActions = (
  purpose: Purpose,
  role: Role,
  hidden: readonly string[],
): DocumentAction[] =>
  actionsFor(purpose, role).filter(action => !hidden.includes(action));

export interface Offer {
  /** The large button, the card's button and the swipe. */
  main?: QuickAction;
  others: DocumentAction[];
}

/** What a user is offered on a document. Reject never stands in for a hidden main action. */
export function offerFor(
  document: Pick<Doc, 'purpose' | 'status' | 'forwardedByAssistant'>,
  role: Role,
  hidden: readonly string[],
): Offer {
  const shown = shownActions(document.purpose, role, hidden);
  if (role === 'assistant') {
    // Once it is with the manager, closing it is no longer a one-tap matter.
    return {
      main: isForwarded(document) ? undefined : 'forward',
      others: shown,
    };
  }
  const main = shown.find(action => action !== 'reject');
  return { main, others: shown.filter(action => action !== main) };
}

export type Commentable = 'approve' | 'endorse';

/** The offered actions that take an optional comment, the main one first. */
export const commentable = ({ main, others }: Offer): Commentable[] =>
  [main, ...others].filter(
    action => action === 'approve' || action === 'endorse',
  );
