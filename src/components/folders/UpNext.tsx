import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useGo } from '../../hooks/useGo';
import { useSlice } from '../../hooks/useRecords';
import { useWorkspace } from '../../hooks/useWorkspace';
import { useLook } from '../../theme';
import { documentsIn } from '../../usecases/documents/followRun';
import { planRun } from '../../usecases/documents/planRun';
import { DocumentCard } from '../documents/DocumentCard';
import { useHoldOnChange } from '../documents/useHoldOnChange';
import { Section } from '../ui';
import { Columns } from './Columns';
import { FolderTitle } from './FolderTitle';
import { useFolderColumns } from './useFolderColumns';

const ROWS = 2;

/** The most urgent documents, in the room that a tablet has below its folders. */
export function UpNext() {
  const { t } = useTranslation();
  const go = useGo();
  const workspace = useWorkspace();
  const { space } = useLook();
  const columns = useFolderColumns('rows');
  useSlice(view => view.revision('document') + view.revision('user'));
  const run = planRun(workspace);
  const first = run.slice(0, ROWS * columns);
  useHoldOnChange(useIsFocused() && first.join());

  return (
    first.length > 0 && (
      <Section title={t('folders.upNext')}>
        <Columns count={columns} gap={space.gap}>
          {documentsIn(workspace, first).map(document => (
            <DocumentCard
              key={document.id}
              document={document}
              place={<FolderTitle small folderId={document.folderId} />}
              onOpen={({ id }) =>
                go.navigate('DocumentViewer', { documentId: id, run })
              }
            />
          ))}
        </Columns>
      </Section>
    )
  );
}
