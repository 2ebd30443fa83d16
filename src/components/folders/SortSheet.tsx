import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Sort } from '../../domain/folders/sorting';
import { sortFieldSchema } from '../../domain/records/folder';
import { useRecord } from '../../hooks/useRecords';
import { useWorkspace } from '../../hooks/useWorkspace';
import { holdTaps } from '../../store/tapGuard';
import { changeFolder } from '../../usecases/folders/changeFolder';
import { Notice, Section, Sheet } from '../ui';
import { SortDirection } from './SortDirection';

interface Props {
  folderId: string;
  onClose(): void;
}

/** Every order of a folder, each one tap away. */
export function SortSheet({ folderId, onClose }: Props) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const folder = useRecord('folder', folderId);
  const [failed, setFailed] = useState(false);
  if (!folder) {
    return null;
  }
  const close = () => {
    // The sheet lies over the cards' actions.
    holdTaps();
    onClose();
  };
  const choose = (sort: Sort) =>
    changeFolder(workspace, folderId, sort).then(close, () => setFailed(true));
  return (
    <Sheet title={t('folders.sortBy')} onClose={close}>
      {failed && <Notice tone="danger" message={t('common.saveFailed')} />}
      {sortFieldSchema.options.map(field => (
        <Section key={field} title={t(`folders.field.${field}`)}>
          <SortDirection sortField={field} current={folder} onChange={choose} />
        </Section>
      ))}
    </Sheet>
  );
}
