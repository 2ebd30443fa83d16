import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';
import { isPastDue } from '../../domain/folders/counts';
import type { Doc } from '../../domain/records/document';
import { useNow } from '../../hooks/useNow';
import { useDates } from '../../i18n';
import { makeStyles } from '../../theme';
import { Icon, Row, Txt } from '../ui';

export interface Due {
  words: string;
  overdue: boolean;
  /** Due today or tomorrow. */
  soon: boolean;
}

/** When an open document is due, in words. */
export function useDue(document: Doc): Due | undefined {
  const { t } = useTranslation();
  const dates = useDates();
  const now = useNow();
  const { dueAt, status } = document;
  if (dueAt === null || status === 'done') {
    return undefined;
  }
  const days = differenceInCalendarDays(new Date(dueAt), now);
  if (isPastDue(document, now.toISOString())) {
    const words =
      days === 0
        ? t('common.overdue')
        : t('documents.due.overdue', { count: -days });
    return { words, overdue: true, soon: false };
  }
  const words =
    days === 0
      ? t('documents.due.today')
      : days === 1
        ? t('documents.due.tomorrow')
        : t('documents.due.on', { day: dates.day(dueAt) });
  return { words, overdue: false, soon: days <= 1 };
}

export function DueLabel({ due: { words, overdue, soon } }: { due: Due }) {
  const styles = useStyles();
  return (
    <Row style={styles.due}>
      {overdue && <Icon name="alert-circle-outline" size={14} tone="danger" />}
      <Txt
        size="caption"
        bold={overdue || soon}
        tone={overdue ? 'danger' : soon ? 'secondary' : 'faint'}
        style={styles.words}
      >
        {words}
      </Txt>
    </Row>
  );
}

const useStyles = makeStyles(({ space }) => ({
  due: { gap: space.xs, maxWidth: '100%' },
  words: { flexShrink: 1 },
}));
