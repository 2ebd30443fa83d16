import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Overtaken } from '../../repositories/outboxFile';
import { Txt } from '../ui';
import { useProcessedText } from './useProcessedText';

/** The document, who closed it first, and the comment that came too late. */
export function OvertakenLines({ notice }: { notice: Overtaken }) {
  const { t } = useTranslation();
  const { title, comment, processed } = notice;
  const closing = useProcessedText(processed);
  return (
    <View>
      {title ? <Txt numberOfLines={2}>{title}</Txt> : null}
      {closing ? (
        <Txt size="small" tone="secondary">
          {closing}
        </Txt>
      ) : null}
      {comment ? (
        <Txt size="small" tone="secondary" selectable>
          {t('sync.processed.comment', { comment })}
        </Txt>
      ) : null}
    </View>
  );
}
