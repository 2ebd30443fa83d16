import { useEffect, useState } from 'react';
import { ListAndReading } from '../../components/documents/ListAndReading';
import { RunList } from '../../components/documents/RunList';
import { useReading } from '../../components/documents/useReading';
import { Screen, Skeleton, useWide } from '../../components/ui';
import { useWorkspace } from '../../hooks/useWorkspace';
import { runFrom } from '../../usecases/documents/followRun';
import type { ScreenProps } from '../screenSet';

type Props = ScreenProps<'DocumentViewer'>;

export const DocumentViewerScreen = (props: Props) => (
  <OnceFound key={props.route.params.documentId} {...props} />
);

/** Looks in the archive for a document that is not at hand. It looks once, so a run outlives its first document. */
function OnceFound(props: Props) {
  const { records } = useWorkspace();
  const { documentId } = props.route.params;
  const [looking, setLooking] = useState(
    () => !records.get('document', documentId) && !records.isArchiveOpen(),
  );
  useEffect(() => {
    if (looking) {
      // Thrown from a state update, a failure reaches the screen's error boundary and its Retry.
      records.openArchive().then(
        () => setLooking(false),
        error =>
          setLooking(() => {
            throw error;
          }),
      );
    }
  }, [looking, records]);

  return looking ? (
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
