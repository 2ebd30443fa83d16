import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FolderSummary } from '../../hooks/useFolders';
import { useGo } from '../../hooks/useGo';
import { useUserSettings } from '../../hooks/useRecords';
import { makeStyles, useLook } from '../../theme';
import { Button, Icon, Tap, Txt } from '../ui';
import { Columns } from './Columns';
import { FolderButton } from './FolderButton';
import { useFolderColumns } from './useFolderColumns';

/** Inbox and Archive are landmarks, so they are never dimmed or hidden. */
const isIdle = ({ folder, counts }: FolderSummary) =>
  folder.system === 'none' && counts.total === 0;

export function FolderGrid({ summaries }: { summaries: FolderSummary[] }) {
  const { t } = useTranslation();
  const go = useGo();
  const styles = useStyles();
  const { space } = useLook();
  const { folderLayout: layout = 'tiles', emptyFolders = 'show' } =
    useUserSettings();
  const columns = useFolderColumns(layout);
  const [revealed, setRevealed] = useState(false);
  const hidable = emptyFolders === 'hide' ? summaries.filter(isIdle) : [];
  const shown = revealed
    ? summaries
    : summaries.filter(summary => !hidable.includes(summary));
  // Alone on its line, New folder has no need of a tile's height.
  const besideTiles = layout === 'tiles' && shown.length % columns > 0;

  return (
    <>
      <Columns count={columns} gap={layout === 'tiles' ? space.gap : space.sm}>
        {shown.map(summary => {
          const folderId = summary.folder.id;
          return (
            <FolderButton
              key={folderId}
              {...summary}
              layout={layout}
              dimmed={emptyFolders !== 'show' && isIdle(summary)}
              onOpen={() => go.navigate('DocumentList', { folderId })}
              onEdit={() => go.navigate('FolderEditor', { folderId })}
            />
          );
        })}
        <Tap
          aria-label={t('folders.newFolder')}
          onPress={() => go.navigate('FolderEditor', {})}
          style={[styles.add, besideTiles ? styles.tile : styles.row]}
        >
          <Icon name="folder-plus-outline" tone="faint" />
          <Txt size="small" tone="faint" centred>
            {t('folders.newFolder')}
          </Txt>
        </Tap>
      </Columns>
      {hidable.length > 0 && (
        <Button
          variant="text"
          tone="faint"
          icon={revealed ? 'chevron-up' : 'chevron-down'}
          label={
            revealed
              ? t('folders.hideEmpty')
              : t('folders.showEmpty', { count: hidable.length })
          }
          onPress={() => setRevealed(!revealed)}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colours, space, radius }) => ({
  add: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colours.outline,
  },
  tile: { minHeight: 116 },
  row: { minHeight: 64, flexDirection: 'row', gap: space.sm },
}));
