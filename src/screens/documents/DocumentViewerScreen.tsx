import { useEffect } from 'react';
import { Panes } from '../../components/documents/Panes';
import { ReadingPanes } from '../../components/documents/ReadingPanes';
import { useReading } from '../../components/documents/useReading';
import { Screen, Skeleton } from '../../components/ui';
import { useSlice } from '../../hooks/useRecords';
import { useWorkspace } from '../../hooks/useWorkspace';
import type { ScreenProps } from '../screenSet';

export function DocumentViewerScreen(props: ScreenProps<'DocumentViewer'>) {
  const { records } = useWorkspace();
  const { documentId } = props.route.params;
  const mayBeArchived = useSlice(
    view => !view.get('document', documentId) && !view.isArchiveOpen(),
  );
  useEffect(() => {
    if (mayBeArchived) {
      void records.openArchive();
    }
  }, [mayBeArchived, records]);

  return mayBeArchived ? (
    <Screen onBack={props.navigation.goBack}>
      <Skeleton cards={1} />
    </Screen>
  ) : (
    <Viewer key={documentId} {...props} />
  );
}

function Viewer({ navigation, route }: ScreenProps<'DocumentViewer'>) {
  const { documentId, run = [documentId], ...hit } = route.params;
  const control = useReading({ ids: run, at: documentId });
  const { reading, hasLeft } = control;
  useEffect(() => {
    if (hasLeft) {
      navigation.goBack();
    }
  }, [hasLeft, navigation]);

  return (
    <Panes>
      {reading && (
        <ReadingPanes
          reading={reading}
          control={control}
          hit={reading.at === documentId ? hit : undefined}
          onBack={navigation.goBack}
        />
      )}
    </Panes>
  );
}
