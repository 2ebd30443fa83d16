import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Assignment } from '../../domain/records/assignment';
import type { Query } from '../../domain/text/query';
import { useGo } from '../../hooks/useGo';
import { useRecord } from '../../hooks/useRecords';
import { useWorkspace } from '../../hooks/useWorkspace';
import { useDates } from '../../i18n';
import { explain } from '../../projections/search/explain';
import { assignmentPassages } from '../../projections/search/passages';
import { useLook } from '../../theme';
import { Aside } from '../documents/Aside';
import { Card, Row, Tag, Tap, Txt } from '../ui';
import { Marked } from './Marked';
import { SnippetText } from './SnippetText';

interface Props {
  assignment: Assignment;
  query: Query;
  onOpen(): void;
}

export function AssignmentResult({ assignment, query, onOpen }: Props) {
  const { t } = useTranslation();
  const { colours } = useLook();
  const dates = useDates();
  const go = useGo();
  const { records } = useWorkspace();
  const { id, title, dueAt, authorId } = assignment;
  const sender = useRecord('contact', authorId)?.name ?? '';
  const why = useMemo(
    () =>
      explain(
        { number: '', title, sender },
        () => assignmentPassages(records, assignment),
        query,
      ),
    [assignment, query, records, sender, title],
  );

  function open() {
    onOpen();
    go.navigate('AssignmentDetail', { assignmentId: id });
  }

  return (
    <Tap onPress={open}>
      <Card edge={colours.faint}>
        <Row spread wrap>
          <Tag
            icon="clipboard-check-outline"
            label={t('search.source.assignment')}
          />
          {dueAt && (
            <Txt size="caption" tone="faint">
              {t('documents.due.on', { day: dates.day(dueAt) })}
            </Txt>
          )}
        </Row>
        <View>
          <Txt bold numberOfLines={3}>
            <Marked {...why.title} />
          </Txt>
          <Txt size="small" tone="secondary">
            <Marked {...why.sender} />
          </Txt>
        </View>
        {why.snippet && (
          <Aside lines={3}>
            <SnippetText snippet={why.snippet} />
          </Aside>
        )}
      </Card>
    </Tap>
  );
}
