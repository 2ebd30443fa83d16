import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { naturalSort, type Sort } from '../../domain/folders/sorting';
import { sortFieldSchema } from '../../domain/records/folder';
import { useRecord } from '../../hooks/useRecords';
import { useWorkspace } from '../../hooks/useWorkspace';
import { holdTaps } from '../../store/tapGuard';
import { changeFolder } from '../../usecases/folders/changeFolder';
import { Button, Notice, Select, Sheet } from '../ui';
import { SortDirection } from './SortDirection';

interface Props {
  folderId: string;
  onClose(): void;
}

/** Changes a folder's order at once, so the list behind shows each choice. */
export function SortSheet({ folderId, onClose }: Props) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const folder = useRecord('folder', folderId);
  const [failed, setFailed] = useState(false);
  if (!folder) {
    return null;
  }
  const close = () => {
    // Done lies over a card's action.
    holdTaps();
    onClose();
  };
  const change = (sort: Sort) =>
    changeFolder(workspace, folderId, sort).then(
      () => setFailed(false),
      () => setFailed(true),
    );
  return (
    <Sheet
      title={t('folders.order')}
      onClose={close}
      footer={<Button label={t('common.done')} onPress={close} />}
    >
      <Select
        label={t('folders.sortBy')}
        value={folder.sortField}
        options={sortFieldSchema.options.map(value => ({
          value,
          label: t(`folders.field.${value}`),
        }))}
        onChange={field => change(naturalSort(field))}
      />
      <SortDirection sort={folder} onChange={change} />
      {failed && <Notice tone="danger" message={t('common.saveFailed')} />}
    </Sheet>
  );
}
