import { useTranslation } from 'react-i18next';
import { isForwarded } from '../../domain/desk';
import { isUnread } from '../../domain/folders/counts';
import type { Doc } from '../../domain/records/document';
import { useMe } from '../../hooks/useRecords';
import { useDates } from '../../i18n';
import { makeStyles } from '../../theme';
import { Icon, Row, Txt } from '../ui';
import { RESULT_LOOKS } from './looks';

/** A document's status or, once it is done, its outcome and date. */
export function Standing({ document }: { document: Doc }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dates = useDates();
  const { role } = useMe();
  const { status, outcome, doneAt } = document;

  if (outcome && doneAt) {
    const { icon, tone } = RESULT_LOOKS[outcome];
    return (
      <Row style={styles.standing}>
        <Icon name={icon} size={18} tone={tone} />
        <Txt size="small" bold tone={tone} style={styles.words}>
          {t(`documents.result.${outcome}`)}
        </Txt>
        <Txt size="caption" tone="faint">
          {dates.dayAndTime(doneAt)}
        </Txt>
      </Row>
    );
  }

  // The assistant still needs to know that a document the manager has opened was forwarded.
  const shown =
    role === 'assistant' && status === 'opened' && isForwarded(document)
      ? (['forwarded', status] as const)
      : [status];
  return (
    <Row style={styles.standing}>
      {isUnread(document) && <Icon name="circle" size={8} tone="familiarise" />}
      <Txt size="caption" tone="faint" style={styles.words}>
        {shown.map(each => t(`documents.status.${each}`)).join(' · ')}
      </Txt>
    </Row>
  );
}

const useStyles = makeStyles(() => ({
  standing: { flexShrink: 1, flexWrap: 'wrap', columnGap: 6, rowGap: 0 },
  words: { flexShrink: 1 },
}));
