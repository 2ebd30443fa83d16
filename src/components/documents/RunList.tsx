import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Doc } from '../../domain/records/document';
import { useRaise } from '../../hooks/useRaise';
import { useMe, useSlice } from '../../hooks/useRecords';
import { useWorkspace } from '../../hooks/useWorkspace';
import { awaits } from '../../domain/run';
import { makeStyles } from '../../theme';
import { documentsIn, runFrom } from '../../usecases/documents/followRun';
import { Screen } from '../ui';
import { DocumentList } from './DocumentList';
import type { ReadingControl } from './useReading';

interface Props {
  ids: readonly string[];
  control: ReadingControl;
  onBack(): void;
}

/** The documents of a run or a search, beside the open one. Those that are done stay, with their outcome. */
export function RunList({ ids, control, onBack }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const workspace = useWorkspace();
  const { role } = useMe();
  const raise = useRaise();
  // A search may have found documents deep in the archive.
  useEffect(() => {
    workspace.records.loadDocuments(ids).catch(raise);
  }, [ids, raise, workspace]);
  useSlice(view => view.revision('document'));
  const documents = documentsIn(workspace, ids);
  const waiting = documents.filter(each => awaits(each, role)).length;
  const { reading } = control;

  // A document of the run that is under way keeps its number in it.
  const runTo = ({ id }: Doc) =>
    reading?.ids.includes(id)
      ? { ids: reading.ids, at: id }
      : runFrom(workspace, ids, id);

  return (
    <Screen
      pane
      scroll={false}
      title={t('common.documents', { count: documents.length })}
      subtitle={
        waiting
          ? t('folders.waiting', { count: waiting })
          : t('folders.allDone')
      }
      onBack={onBack}
    >
      <View style={styles.top} />
      <DocumentList
        rows={documents.map(document => ({
          type: 'document',
          key: document.id,
          document,
        }))}
        currentId={reading?.at}
        onOpen={document => control.start(runTo(document))}
        onResolve={document =>
          control.start({ ...runTo(document), editor: {} })
        }
      />
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({ top: { height: space.gap } }));
