import { useEffect, useState } from 'react';
import { ListAndReading } from '../../components/documents/ListAndReading';
import { RunList } from '../../components/documents/RunList';
import { useReading } from '../../components/documents/useReading';
import { Screen, Skeleton, useWide } from '../../components/ui';
import { useArchivedRecord } from '../../hooks/useArchivedRecord';
import { useWorkspace } from '../../hooks/useWorkspace';
import { runFrom } from '../../usecases/documents/followRun';
import type { ScreenProps } from '../screenSet';

type Props = ScreenProps<'DocumentViewer'>;

export const DocumentViewerScreen = (props: Props) => (
  <OnceFound key={props.route.params.documentId} {...props} />
);

/** Waits for a document that may be deep in the archive. It waits once, so a run outlives its first document. */
function OnceFound(props: Props) {
  const { loading } = useArchivedRecord(
    'document',
    props.route.params.documentId,
  );
  const [waiting, setWaiting] = useState(loading);
  if (waiting && !loading) {
    setWaiting(false);
  }
  return waiting ? (
    <Screen onBack={props.navigation.goBack}>
      <Skeleton cards={1} />
    </Screen>
  ) : (
    <Viewer {...props} />
  );
}

function Viewer({ navigation, route }: Props) {
  const { documentId, run = [], ...hit } = route.params;
  const workspace = useWorkspace();
  const wide = useWide();
  const control = useReading(() => runFrom(workspace, run, documentId));
  const { reading, hasLeft } = control;
  useEffect(() => {
    if (hasLeft) {
      navigation.goBack();
    }
  }, [hasLeft, navigation]);

  return (
    <ListAndReading
      list={
        wide &&
        run.length > 1 && (
          <RunList ids={run} control={control} onBack={navigation.goBack} />
        )
      }
      reading={reading}
      control={control}
      hit={reading?.at === documentId ? hit : undefined}
      onBack={navigation.goBack}
    />
  );
}
