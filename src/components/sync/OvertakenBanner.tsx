import { useTranslation } from 'react-i18next';
import { useSignal } from '../../hooks/useSignal';
import { useWorkspace } from '../../hooks/useWorkspace';
import { Txt } from '../ui';
import { FloatingAlert } from './FloatingAlert';
import { OvertakenLines } from './OvertakenLines';

/** Tells of decisions that came second. */
export function OvertakenBanner() {
  const { t } = useTranslation();
  const { outbox } = useWorkspace();
  const news = useSignal(outbox.overtaken).filter(({ seen }) => !seen);
  return news.length > 0 ? (
    <FloatingAlert
      title={t('sync.processed.title')}
      onDismiss={outbox.markSeen}
    >
      {news.map(notice => (
        <OvertakenLines key={notice.documentId} notice={notice} />
      ))}
      {news.some(({ comment }) => comment) && (
        <Txt size="caption" tone="faint">
          {t('sync.processed.kept')}
        </Txt>
      )}
    </FloatingAlert>
  ) : null;
}
