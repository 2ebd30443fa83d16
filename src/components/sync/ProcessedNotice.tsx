import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Doc } from '../../domain/records/document';
import { processedOf } from '../../domain/rules/decision';
import { useSignal } from '../../hooks/useSignal';
import { useWorkspace } from '../../hooks/useWorkspace';
import { Notice } from '../ui';
import { useProcessedText } from './useProcessedText';

/** Shows when the document is closed elsewhere while it is open here. */
export function ProcessedNotice({ document }: { document: Doc }) {
  const { t } = useTranslation();
  const { outbox } = useWorkspace();
  const overtaken = useSignal(outbox.overtaken);
  const detail = useProcessedText(processedOf(document));
  const [seenWaiting, setSeenWaiting] = useState<string>();
  const done = document.status === 'done';
  if (!done && seenWaiting !== document.id) {
    setSeenWaiting(document.id);
  }
  const inBanner = overtaken.some(
    ({ documentId, seen }) => documentId === document.id && !seen,
  );
  const isNews =
    done && seenWaiting === document.id && !outbox.closes(document.id);
  return isNews && !inBanner ? (
    <Notice tone="danger" message={t('sync.processed.title')} detail={detail} />
  ) : null;
}
