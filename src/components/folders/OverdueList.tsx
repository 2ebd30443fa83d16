import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shownTo } from '../../domain/desk';
import { isPastDue } from '../../domain/folders/counts';
import type { User } from '../../domain/records/people';
import { byUrgency } from '../../domain/run';
import type { FolderSummary } from '../../hooks/useFolders';
import { useGo } from '../../hooks/useGo';
import { useNow } from '../../hooks/useNow';
import { useWorkspace } from '../../hooks/useWorkspace';
import { useDates } from '../../i18n';
import { ListRow, Section, useWide } from '../ui';
import { FolderIcon } from './FolderIcon';

interface Props {
  manager: User;
  summaries: FolderSummary[];
}

const PAGE = 20;

/** The overdue documents that the manager sees, the longest overdue first. */
export function OverdueList({ manager, summaries }: Props) {
  const { t } = useTranslation();
  const dates = useDates();
  const go = useGo();
  const wide = useWide();
  const { records } = useWorkspace();
  const now = useNow().toISOString();
  const [shown, setShown] = useState(PAGE);
  const overdue = summaries
    .filter(({ counts }) => counts.overdue > 0)
    .flatMap(({ folder, name }) =>
      records
        .children('document', folder.id)
        .filter(shownTo(records, manager))
        .filter(document => isPastDue(document, now))
        .map(document => ({ document, folder, name })),
    )
    .sort((a, b) => byUrgency(a.document, b.document));
  const more = Math.min(PAGE, overdue.length - shown);

  return (
    <Section rows title={t('common.overdue')}>
      {overdue.slice(0, shown).map(({ document, folder, name }) => (
        <ListRow
          key={document.id}
          chevron
          title={document.title}
          subtitle={[
            t('folders.lists.due', { date: dates.day(document.dueAt ?? now) }),
            document.number,
            name,
          ].join(' · ')}
          leading={<FolderIcon folder={folder} />}
          onPress={() =>
            go.navigate('DocumentViewer', {
              documentId: document.id,
              run: wide ? overdue.map(each => each.document.id) : undefined,
            })
          }
        />
      ))}
      {more > 0 && (
        <ListRow
          tone="brand"
          title={t('folders.lists.more', { count: more })}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
      {overdue.length === 0 && (
        <ListRow
          icon="check-circle-outline"
          title={t('folders.lists.noneOverdue')}
        />
      )}
    </Section>
  );
}
