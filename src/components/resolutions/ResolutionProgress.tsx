import { useTranslation } from 'react-i18next';
import { isLate } from '../../domain/assignments';
import { shorten } from '../../domain/characters';
import { compare } from '../../domain/order';
import { useNames } from '../../hooks/useContacts';
import { useGo } from '../../hooks/useGo';
import { useNow } from '../../hooks/useNow';
import { useChildren } from '../../hooks/useRecords';
import { STATUS_TONE } from '../assignments/status';
import { ListRow, Section, Tag } from '../ui';

/** How far each executor has got with a resolution. A row opens the assignment. */
export function ResolutionProgress({ resolutionId }: { resolutionId: string }) {
  const { t } = useTranslation();
  const go = useGo();
  const names = useNames();
  const now = useNow();
  const assignments = [...useChildren('assignment', resolutionId)].sort(
    (a, b) =>
      compare(a.title, b.title) ||
      compare(names(a.executorIds), names(b.executorIds)),
  );
  const titles = new Set(assignments.map(({ title }) => title));
  return assignments.length > 0 ? (
    <Section rows title={t('assignments.title')}>
      {assignments.map(assignment => {
        const { id, title, status, comment, executorIds } = assignment;
        const late = isLate(assignment, now);
        const who = names(executorIds);
        const state = t(
          late ? 'common.overdue' : `assignments.status.${status}`,
        );
        return (
          <ListRow
            key={id}
            title={who}
            subtitle={[titles.size > 1 && title, comment]
              .flatMap(text => (text ? shorten(text, 80) : []))
              .join('\n')}
            aria-label={`${who}: ${state}`}
            trailing={
              <Tag label={state} tone={late ? 'danger' : STATUS_TONE[status]} />
            }
            onPress={() => go.push('AssignmentDetail', { assignmentId: id })}
          />
        );
      })}
    </Section>
  ) : null;
}
