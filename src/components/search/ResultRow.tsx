import { memo } from 'react';
import { View } from 'react-native';
import { shownTo } from '../../domain/desk';
import type { Query } from '../../domain/text/query';
import { useArchivedRecord } from '../../hooks/useArchivedRecord';
import { useMe, useSlice } from '../../hooks/useRecords';
import { assignmentIdIn } from '../../projections/search/entries';
import { makeStyles } from '../../theme';
import { Skeleton } from '../ui';
import { AssignmentResult } from './AssignmentResult';
import { DocumentResult } from './DocumentResult';

interface Props {
  entryId: string;
  query: Query;
  onOpen(): void;
  run(): string[] | undefined;
}

function ResultRowBody({ entryId, run, ...result }: Props) {
  const styles = useStyles();
  const me = useMe();
  const assignmentId = assignmentIdIn(entryId);
  const task = useArchivedRecord('assignment', assignmentId);
  const paper = useArchivedRecord('document', assignmentId ? null : entryId);
  const [assignment, document] = [task.record, paper.record];
  // The index follows the records by a moment, and a hidden document must not show even for that.
  const isShown = useSlice(
    records => !!document && shownTo(records, me)(document),
  );

  return (
    <View style={styles.row}>
      {(task.loading || paper.loading) && <Skeleton cards={1} />}
      {document && isShown && (
        <DocumentResult document={document} run={run} {...result} />
      )}
      {assignment && <AssignmentResult assignment={assignment} {...result} />}
    </View>
  );
}

export const ResultRow = memo(ResultRowBody);

const useStyles = makeStyles(({ space }) => ({
  row: { paddingBottom: space.gap },
}));
