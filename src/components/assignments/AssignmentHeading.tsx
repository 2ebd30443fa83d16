import { useTranslation } from 'react-i18next';
import { isLate } from '../../domain/assignments';
import type { Assignment } from '../../domain/records/assignment';
import { useNow } from '../../hooks/useNow';
import { useDates } from '../../i18n';
import { Row, Tag, Txt } from '../ui';
import { STATUS_TONE } from './status';

/** The status, due date and title, as both the card and the detail show them. */
export function AssignmentHeading({ assignment }: { assignment: Assignment }) {
  const { t } = useTranslation();
  const dates = useDates();
  const late = isLate(assignment, useNow());
  const { status, dueAt, title } = assignment;
  return (
    <>
      <Row spread wrap>
        <Tag
          label={t(`assignments.status.${status}`)}
          tone={STATUS_TONE[status]}
        />
        {dueAt && (
          <Txt size="caption" bold={late} tone={late ? 'danger' : 'faint'}>
            {t(late ? 'assignments.overdueSince' : 'assignments.due', {
              date: dates.weekday(dueAt),
            })}
          </Txt>
        )}
      </Row>
      <Txt bold>{title}</Txt>
    </>
  );
}
