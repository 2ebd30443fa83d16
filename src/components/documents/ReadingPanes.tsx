import { useTranslation } from 'react-i18next';
import { useRecord } from '../../hooks/useRecords';
import { useWorkspace } from '../../hooks/useWorkspace';
import { nextIn } from '../../usecases/documents/followRun';
import {
  EDITOR_WIDTH,
  ResolutionEditor,
} from '../resolutions/ResolutionEditor';
import { EmptyState, Screen, useWide } from '../ui';
import type { TopBarProps } from '../ui/TopBar';
import { DocumentPane, type Hit } from './DocumentPane';
import { Pane } from './Panes';
import { RunSummary } from './RunSummary';
import type { Reading, ReadingControl } from './useReading';

interface Props extends Pick<TopBarProps, 'onBack' | 'leading'> {
  reading: Reading;
  control: ReadingControl;
  hit?: Hit;
}

/** The open document or the run's summary, and the editor where it stands beside them. */
export function ReadingPanes({ reading, control, hit, ...bar }: Props) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const wide = useWide();
  const document = useRecord('document', reading.at);

  if (!document) {
    const skip = {
      label: t('documents.viewer.skip'),
      onPress: () => control.show(nextIn(workspace, reading)?.id),
    };
    return (
      <Pane>
        {reading.at ? (
          <Screen pane title="" {...bar}>
            <EmptyState
              icon="file-remove-outline"
              title={t('documents.viewer.gone')}
              hint={t('documents.viewer.goneHint')}
              action={reading.ids.length > 1 ? skip : undefined}
            />
          </Screen>
        ) : (
          <RunSummary ids={reading.ids} control={control} {...bar} />
        )}
      </Pane>
    );
  }

  // A tablet that is turned upright keeps the editor, which then has the whole width.
  const { editor } = reading;
  return (
    <>
      <Pane hidden={editor && !wide}>
        <DocumentPane
          document={document}
          reading={reading}
          control={control}
          hit={hit}
          {...bar}
        />
      </Pane>
      {editor && (
        <Pane width={wide ? EDITOR_WIDTH : undefined}>
          <ResolutionEditor
            {...editor}
            document={document}
            onClose={control.closeEditor}
            onShowDocument={wide ? undefined : control.closeEditor}
          />
        </Pane>
      )}
    </>
  );
}
