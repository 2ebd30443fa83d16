import { useTranslation } from 'react-i18next';
import type { Doc } from '../../domain/records/document';
import { ACTION_ICONS } from './looks';
import { RemarkSheet } from './RemarkSheet';
import { useForward } from './useForward';

interface Props {
  documents: readonly Doc[];
  onDone?(): void;
}

export function ForwardSheet({ documents, onDone }: Props) {
  const { t } = useTranslation();
  const forward = useForward();
  const only = documents.length === 1 ? documents[0] : undefined;
  return (
    <RemarkSheet
      title={t('documents.menu.note')}
      subject={
        only
          ? `${only.number} · ${only.title}`
          : t('common.documents', { count: documents.length })
      }
      label={t('documents.remark.note')}
      initial={only?.note ?? ''}
      choices={[
        {
          label: t('documents.action.forward'),
          icon: ACTION_ICONS.forward,
          async save(note, outcomes) {
            if (await forward(documents, note, outcomes)) {
              onDone?.();
            }
          },
        },
      ]}
    />
  );
}
