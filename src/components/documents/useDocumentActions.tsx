import { useTranslation } from 'react-i18next';
import { commentable, offerFor, type QuickAction } from '../../domain/buttons';
import { isForwarded } from '../../domain/desk';
import type { Doc } from '../../domain/records/document';
import { useGo } from '../../hooks/useGo';
import { useMe, useUserSettings } from '../../hooks/useRecords';
import { useWorkspace } from '../../hooks/useWorkspace';
import { retellProcessed } from '../../usecases/documents/retellProcessed';
import { useDraft } from '../resolutions/useDraft';
import { useActionsHost } from './actionsHost';
import { CommentSheet } from './CommentSheet';
import { DetailsSheet } from './DetailsSheet';
import { ForwardSheet } from './ForwardSheet';
import { ACTION_ICONS } from './looks';
import { MenuSheet, type MenuItem } from './MenuSheet';
import { MoveDocumentsSheet } from './MoveDocumentsSheet';
import { NoteSheet } from './NoteSheet';
import { RejectSheet } from './RejectSheet';
import { SignSheet } from './SignSheet';
import { useDecide } from './useDecide';
import { useForward } from './useForward';

/** Opens the resolution editor somewhere other than on a screen of its own. */
export type Resolve = (document: Doc) => void;

/** All that can be done to one document, alike from a card, a swipe, a key and the viewer. */
export function useDocumentActions(document: Doc, onResolve?: Resolve) {
  const { t } = useTranslation();
  const go = useGo();
  const workspace = useWorkspace();
  const { role } = useMe();
  const { present } = useActionsHost();
  const decide = useDecide();
  const forward = useForward();
  const offer = offerFor(document, role, useUserSettings().hiddenButtons);
  const { draft, issue } = useDraft(document);
  const documentId = document.id;
  const open = document.status !== 'done';

  const resolve = () =>
    onResolve
      ? onResolve(document)
      : go.navigate('ResolutionEditor', { documentId });

  function perform(action: QuickAction) {
    if (!open) {
      return retellProcessed(workspace, document);
    }
    switch (action) {
      case 'resolution':
        return resolve();
      case 'reject':
        return present(<RejectSheet document={document} />);
      case 'sign':
        return present(<SignSheet documents={[document]} />);
      case 'forward':
        return forward([document]);
      default:
        return decide(document, action);
    }
  }

  const itemFor = (action: QuickAction): MenuItem => ({
    label: t(`documents.action.${action}`),
    icon: ACTION_ICONS[action],
    run: () => perform(action),
  });

  const withComment = commentable(offer);
  const comment: MenuItem | undefined =
    role === 'assistant'
      ? {
          label: t(
            `documents.menu.${isForwarded(document) ? 'note' : 'forwardWithNote'}`,
          ),
          icon: 'message-text-outline',
          run: () =>
            present(
              isForwarded(document) ? (
                <NoteSheet document={document} />
              ) : (
                <ForwardSheet documents={[document]} />
              ),
            ),
        }
      : withComment.length > 0
        ? {
            label: t('documents.menu.comment'),
            icon: 'message-text-outline',
            run: () =>
              present(
                <CommentSheet document={document} actions={withComment} />,
              ),
          }
        : undefined;
  const resolves =
    role === 'manager'
      ? offer.main === 'resolution'
      : document.purpose === 'review';
  const usual = offer.main && itemFor(offer.main);
  const main = open && resolves && issue ? issue : usual;
  const prepare: MenuItem | undefined =
    resolves && role === 'assistant' && !draft
      ? {
          label: t('resolutions.draft.prepare'),
          icon: ACTION_ICONS.resolution,
          run: resolve,
        }
      : undefined;
  const move: MenuItem = {
    label: t('documents.menu.move'),
    icon: 'folder-move-outline',
    run: () => present(<MoveDocumentsSheet documents={[document]} />),
  };
  const assign: MenuItem = {
    label: t('documents.menu.assign'),
    icon: 'clipboard-plus-outline',
    run: () => go.navigate('NewAssignment', { documentId }),
  };
  const details: MenuItem = {
    label: t('documents.menu.details'),
    icon: 'information-outline',
    run: () => present(<DetailsSheet opened={document} />),
  };

  return {
    main,
    others: offer.others.map(itemFor),
    /** Opens the resolution editor, where that is not the main action. */
    write: main === usual ? prepare : usual,
    draft,
    /** Whether the user can write a resolution, or a draft of one. */
    resolves,
    offered: (action: QuickAction) =>
      [offer.main, ...offer.others].includes(action)
        ? itemFor(action)
        : undefined,
    comment,
    /** What stands beside the lesser actions. Sorting is half of the assistant's work. */
    extras: [comment, role === 'assistant' && open ? move : undefined].flatMap(
      item => item ?? [],
    ),
    move,
    details,
    /** Shows a menu: the given items, then those that every document has. */
    showMenu: (first: readonly MenuItem[], last: readonly MenuItem[] = []) =>
      present(
        <MenuSheet
          title={document.number}
          items={[...first, ...(open ? [move] : []), assign, details, ...last]}
        />,
      ),
  };
}

export type DocumentActions = ReturnType<typeof useDocumentActions>;
