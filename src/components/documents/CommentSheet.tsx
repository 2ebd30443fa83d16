import { useTranslation } from 'react-i18next';
import type { Commentable } from '../../domain/buttons';
import type { Doc } from '../../domain/records/document';
import { ACTION_ICONS } from './looks';
import { RemarkSheet } from './RemarkSheet';
import { useDecide } from './useDecide';
import type { Outcomes } from './useUndoable';

interface Props {
  document: Doc;
  /** The main one first. */
  actions: readonly Commentable[];
}

export function CommentSheet({ document, actions }: Props) {
  const { t } = useTranslation();
  const decide = useDecide();
  const choices = actions.map((action, index) => ({
    label: t(`documents.action.${action}`),
    icon: ACTION_ICONS[action],
    variant: index === 0 ? ('primary' as const) : ('outline' as const),
    save: (comment: string, outcomes: Outcomes) =>
      decide(document, action, comment, outcomes),
  }));
  return (
    <RemarkSheet
      title={t('documents.menu.comment')}
      subject={`${document.number} · ${document.title}`}
      label={t('documents.remark.comment')}
      choices={choices.reverse()}
    />
  );
}
