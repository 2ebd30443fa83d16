import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../../hooks/useWorkspace';
import type { Overtaken } from '../../repositories/outboxFile';
import { Button, Card, Row, Txt } from '../ui';
import { OvertakenLines } from './OvertakenLines';

/** The comment of a decision that came second. */
export function KeptComment({ notice }: { notice: Overtaken }) {
  const { t } = useTranslation();
  const { outbox } = useWorkspace();
  return (
    <Card>
      <Row spread wrap>
        <Txt size="small" bold>
          {t('sync.processed.title')}
        </Txt>
        <Button
          variant="text"
          label={t('common.remove')}
          aria-label={t('sync.processed.forget', { title: notice.title ?? '' })}
          onPress={() => outbox.forget(notice.documentId)}
        />
      </Row>
      <OvertakenLines notice={notice} />
    </Card>
  );
}
