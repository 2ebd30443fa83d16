import { useTranslation } from 'react-i18next';
import type { Doc } from '../../domain/records/document';
import { useWorkspace } from '../../hooks/useWorkspace';
import {
  reasonsToOffer,
  rememberReason,
} from '../../usecases/documents/recentReasons';
import { ACTION_ICONS } from './looks';
import { RemarkSheet } from './RemarkSheet';
import { useDecide } from './useDecide';

const COMMON_REASONS = ['rework', 'figures', 'visas'] as const;

export function RejectSheet({ document }: { document: Doc }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const decide = useDecide();
  const common = COMMON_REASONS.map(key => t(`documents.remark.${key}`));

  return (
    <RemarkSheet
      title={`${t('documents.action.reject')} ${document.number}`}
      subject={document.title}
      label={t('documents.remark.reason')}
      needed={t('documents.remark.reasonNeeded')}
      suggestions={{
        title: t('documents.remark.suggested'),
        texts: reasonsToOffer(workspace, common),
      }}
      choices={[
        {
          label: t('documents.action.reject'),
          icon: ACTION_ICONS.reject,
          variant: 'danger',
          async save(reason, outcomes) {
            if (await decide(document, 'reject', reason, outcomes)) {
              await rememberReason(workspace, reason);
            }
          },
        },
      ]}
    />
  );
}
