import { memo, useEffect } from 'react';
import { View } from 'react-native';
import { shownTo } from '../../domain/desk';
import type { Query } from '../../domain/text/query';
import { useMe, useRecord, useSlice } from '../../hooks/useRecords';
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
  /** The index knows older archived documents without their being loaded; their cards need them. */
  onNeedArchive(): void;
}

function ResultRowBody({ entryId, onNeedArchive, run, ...result }: Props) {
  const styles = useStyles();
  const me = useMe();
  const assignmentId = assignmentIdIn(entryId);
  const assignment = useRecord('assignment', assignmentId);
  const document = useRecord('document', assignmentId ? null : entryId);
  // The index follows the records by a moment, and a hidden document must not show even for that.
  const isShown = useSlice(
    records => !!document && shownTo(records, me)(document),
  );
  const isShelved = useSlice(
    records => !assignmentId && !document && !records.isArchiveOpen(),
  );

  useEffect(() => {
    if (isShelved) {
      onNeedArchive();
    }
  }, [isShelved, onNeedArchive]);

  return (
    <View style={styles.row}>
      {isShelved && <Skeleton cards={1} />}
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
